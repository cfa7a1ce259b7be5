import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { Text } from '../../components/primitives/Text';
import type { Backup } from '../../domain/backup/backupFile';
import { RESTORE_UNDO_DAY_COUNT } from '../../domain/backup/dataReplacement';
import { toIsoDate } from '../../domain/dates/calendar';
import { useLocalization } from '../../i18n/localization';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { useFlowStoreApi } from '../flowStore';
import { BackupContents } from './BackupContents';

export function RestoreSheet({ backup }: { backup: Backup }) {
  const { t, formatDate } = useLocalization();
  const { restoreBackup } = useAppActions();
  const flowStore = useFlowStoreApi();
  const { closeSheet } = flowStore.getState();
  const hasData = useAppStore(
    ({ data }) => data.subscriptions.length > 0 || data.monthlySnapshots.length > 0,
  );

  function confirmRestore() {
    // After a double tap, a second restore would replace the undo copy with the restored data.
    if (flowStore.getState().sheet !== null && restoreBackup(backup)) {
      flowStore.setState({
        sheet: null,
        restoreOutcome: { kind: 'restored', wasLockEnabled: backup.settings.lockEnabled },
      });
    }
  }

  return (
    <Sheet
      title={t('backup.restore.title')}
      message={t('backup.restore.createdOn', {
        date: formatDate(toIsoDate(backup.createdAt), 'yearMonthDay'),
      })}
      onClose={closeSheet}
    >
      <BackupContents backup={backup} />
      {hasData && (
        <Text variant="detail" color="warning" isCentered>
          {t('backup.restore.warning', { dayCount: RESTORE_UNDO_DAY_COUNT })}
        </Text>
      )}
      <Button
        label={t(hasData ? 'backup.restore.replace' : 'backup.restore.confirm')}
        onPress={confirmRestore}
      />
      <Button label={t('common.notNow')} variant="mutedText" onPress={closeSheet} />
    </Sheet>
  );
}
