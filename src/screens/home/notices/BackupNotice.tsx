import { IconBadge } from '../../../components/primitives/IconBadge';
import { NoticeCard } from '../../../components/primitives/NoticeCard';
import { EXPORT_ICONS } from '../../../flows/backup/exportIcons';
import { useFlowStore } from '../../../flows/flowStore';
import { useLocalization } from '../../../i18n/localization';
import { selectIsBackupDue } from '../../../store/selectors/backupSelectors';
import { useAppActions, useAppStore } from '../../../store/useAppStore';

export function BackupNotice() {
  const { t } = useLocalization();
  const isBackupDue = useAppStore(selectIsBackupDue);
  const { dismissBackupPrompt } = useAppActions();
  const openSheet = useFlowStore((state) => state.openSheet);

  if (!isBackupDue) {
    return null;
  }
  return (
    <NoticeCard
      leading={<IconBadge name={EXPORT_ICONS.backup} />}
      title={t('backup.noticeTitle')}
      message={t('backup.noticeMessage')}
      onPress={() => openSheet({ kind: 'export', exportKind: 'backup' })}
      onDismiss={dismissBackupPrompt}
    />
  );
}
