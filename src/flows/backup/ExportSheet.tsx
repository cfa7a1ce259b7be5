import { useState } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { Sheet } from '../../components/overlays/Sheet';
import { Button } from '../../components/primitives/Button';
import { IconBadge } from '../../components/primitives/IconBadge';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { useAppStoreApi } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';
import { useRunWithoutLocking } from '../lock/useRunWithoutLocking';
import { buildExportFile, type ExportKind } from './buildExportFile';
import { EXPORT_ICONS } from './exportIcons';

type ExportMethod = 'shareFile' | 'saveFile';

export function ExportSheet({ exportKind }: { exportKind: ExportKind }) {
  const { t, language } = useLocalization();
  const { clock, files, haptics } = useServices();
  const store = useAppStoreApi();
  const { showDialog, showToast } = useOverlayActions();
  const closeSheet = useFlowStore((state) => state.closeSheet);
  const runWithoutLocking = useRunWithoutLocking();
  const [activeMethod, setActiveMethod] = useState<ExportMethod | null>(null);

  async function exportFile(method: ExportMethod) {
    const file = buildExportFile(exportKind, { store, language, now: clock.getNow() });
    const result = await runWithoutLocking<unknown>(() => files[method](file));
    if (result === 'cancelled') {
      return;
    }
    closeSheet();
    // The share sheet does not report its outcome, so only a save is confirmed.
    if (result === 'saved') {
      haptics.playLightImpact();
      showToast({ message: t(`backup.export.${exportKind}.saved`) });
    }
    if (exportKind === 'backup') {
      store.actions.recordBackup();
    }
  }

  function showFailure() {
    showDialog({
      title: t('backup.export.failedTitle'),
      message: t('backup.export.failedMessage'),
      actions: [{ label: t('common.ok') }],
    });
  }

  function getButtonProps(method: ExportMethod) {
    return {
      isBusy: activeMethod === method,
      isDisabled: activeMethod !== null && activeMethod !== method,
      onPress: () => {
        setActiveMethod(method);
        exportFile(method)
          .catch(showFailure)
          .finally(() => setActiveMethod(null));
      },
    };
  }

  return (
    <Sheet
      illustration={<IconBadge name={EXPORT_ICONS[exportKind]} size={56} />}
      title={t(`backup.export.${exportKind}.title`)}
      message={t(`backup.export.${exportKind}.message`)}
      onClose={closeSheet}
    >
      <Button
        label={t('backup.export.share')}
        icon="share-variant-outline"
        {...getButtonProps('shareFile')}
      />
      <Button
        label={t('backup.export.save')}
        icon="folder-outline"
        variant="secondary"
        {...getButtonProps('saveFile')}
      />
    </Sheet>
  );
}
