import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useOverlayActions } from '../../components/overlays/overlayStore';
import { Button } from '../../components/primitives/Button';
import { EmptyState } from '../../components/primitives/EmptyState';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';
import { RestoreButton } from '../backup/RestoreButton';
import { useFlowStore } from '../flowStore';

export function RecoveryScreen() {
  const { t } = useLocalization();
  const { startEmpty } = useAppActions();
  const { showDialog } = useOverlayActions();
  const openSheet = useFlowStore((state) => state.openSheet);

  function confirmStartEmpty() {
    showDialog({
      title: t('recovery.startEmptyTitle'),
      message: t('recovery.startEmptyMessage'),
      actions: [
        { label: t('recovery.startEmpty'), variant: 'danger', onPress: startEmpty },
        { label: t('common.back'), variant: 'mutedText' },
      ],
    });
  }

  return (
    <Screen>
      <ScrollContent isCentered>
        <EmptyState
          icon="database-alert-outline"
          tone="warning"
          title={t('recovery.title')}
          message={t('recovery.message')}
        >
          <RestoreButton />
          <Button
            label={t('backup.export.unreadableData.title')}
            variant="secondary"
            onPress={() => openSheet({ kind: 'export', exportKind: 'unreadableData' })}
          />
          <Button
            label={t('recovery.startEmpty')}
            variant="dangerText"
            onPress={confirmStartEmpty}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
