import { useState } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { type BackupFailure, readBackupFile } from '../../domain/backup/backupFile';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { useFlowStore } from '../flowStore';
import { useRunWithoutLocking } from '../lock/useRunWithoutLocking';
import { describeBackupFailure } from './describeBackupFailure';

/** `pickBackup` opens the document picker, then the file's preview or the cause of its refusal. */
export function usePickBackup(): { pickBackup: () => void; isPicking: boolean } {
  const { t } = useLocalization();
  const { files } = useServices();
  const { showDialog } = useOverlayActions();
  const openSheet = useFlowStore((state) => state.openSheet);
  const runWithoutLocking = useRunWithoutLocking();
  const [isPicking, setIsPicking] = useState(false);

  function showFailure(cause: BackupFailure) {
    showDialog({
      title: t('backup.failure.title'),
      message: `${describeBackupFailure(cause, t)}\n\n${t('backup.failure.unchanged')}`,
      actions: [
        { label: t('backup.failure.pickAgain'), onPress: pickBackup },
        { label: t('common.close'), variant: 'mutedText' },
      ],
    });
  }

  async function previewPickedFile() {
    const file = await runWithoutLocking(files.pickFile);
    if (file === null) {
      return;
    }
    const result = await readBackupFile(file);
    if (result.isValid) {
      openSheet({ kind: 'restore', backup: result.data });
    } else {
      showFailure(result.cause);
    }
  }

  function pickBackup() {
    setIsPicking(true);
    previewPickedFile()
      .catch(() => showFailure({ kind: 'unreadable' }))
      .finally(() => setIsPicking(false));
  }

  return { pickBackup, isPicking };
}
