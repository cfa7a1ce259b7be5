import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { useAppActions } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';

/** Returns a function that asks for confirmation and then deletes all data. */
export function useDeleteAllData(): () => void {
  const { t } = useLocalization();
  const { files } = useServices();
  const { deleteAllData } = useAppActions();
  const { showDialog, hideToast } = useOverlayActions();
  const openSheet = useFlowStore((state) => state.openSheet);

  function deleteDataAndExports() {
    if (deleteAllData()) {
      // The action of an earlier toast, such as Undo, would bring deleted rows back.
      hideToast();
      // A failure is retried at the next launch.
      files.deleteTemporaryFiles().catch(() => undefined);
      showDialog({ title: t('backup.deleteAll.deleted'), actions: [{ label: t('common.ok') }] });
    }
  }

  return () => {
    showDialog({
      title: t('backup.deleteAll.title'),
      message: t('backup.deleteAll.message'),
      actions: [
        { label: t('backup.deleteAll.confirm'), variant: 'danger', onPress: deleteDataAndExports },
        {
          label: t('backup.deleteAll.backUpFirst'),
          variant: 'secondary',
          onPress: () => openSheet({ kind: 'export', exportKind: 'backup' }),
        },
        { label: t('backup.deleteAll.keep'), variant: 'mutedText' },
      ],
    });
  };
}
