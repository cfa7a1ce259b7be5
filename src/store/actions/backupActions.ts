import type { Backup } from '../../domain/backup/backupFile';
import {
  buildErasedData,
  buildRestoredData,
  buildRevertedData,
  getRestoreUndoDeadline,
} from '../../domain/backup/dataReplacement';
import type { ActionContext } from '../actionContext';
import { parseStoredData, saveText } from '../persistence';

const COPY_KEYS = ['lastGoodData', 'restoreUndoData', 'unreadableData'] as const;

export function createBackupActions(context: ActionContext) {
  const { getState, setState, storage, clock, writeData, replaceData } = context;
  return {
    recordBackup: (): boolean => writeData((data, { now }) => ({ ...data, lastBackupAt: now })),

    dismissBackupPrompt: (): boolean =>
      writeData((data, { now }) => ({ ...data, backupPromptDismissedAt: now })),

    /** Saves the current data under `restoreUndoData`, then replaces it in one write. */
    restoreBackup: (backup: Backup): boolean => {
      const { data } = getState();
      const earlierUndoText = storage.getString('restoreUndoData');
      if (!saveText(storage, 'restoreUndoData', JSON.stringify(data))) {
        setState({ hasWriteFailed: true });
        return false;
      }
      const isRestored = replaceData(buildRestoredData(backup, data, clock.getNow().toISOString()));
      if (!isRestored && earlierUndoText !== null) {
        saveText(storage, 'restoreUndoData', earlierUndoText);
      }
      return isRestored;
    },

    undoRestore: (): 'undone' | 'copyUnreadable' | 'writeFailed' => {
      const replacedData = parseStoredData(storage.getString('restoreUndoData'));
      if (replacedData === null) {
        return 'copyUnreadable';
      }
      if (!replaceData(buildRevertedData(replacedData, getState().data))) {
        return 'writeFailed';
      }
      storage.remove('restoreUndoData');
      return 'undone';
    },

    removeExpiredUndoCopy: (): void => {
      const { data, today, storageStatus } = getState();
      if (storageStatus === 'ok' && getRestoreUndoDeadline(data.lastRestoreAt, today) === null) {
        storage.remove('restoreUndoData');
      }
    },

    /** Erases the data and every stored copy of it. */
    deleteAllData: (): boolean => {
      if (!replaceData(buildErasedData(getState().data))) {
        return false;
      }
      COPY_KEYS.forEach((key) => storage.remove(key));
      return true;
    },
  };
}
