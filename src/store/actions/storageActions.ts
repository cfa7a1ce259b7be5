import { EMPTY_DATA } from '../../domain/data/dataSchema';
import type { ActionContext } from '../actionContext';
import { readLatestText, saveLastGoodCopy } from '../persistence';

export function createStorageActions({ getState, setState, storage, replaceData }: ActionContext) {
  return {
    /** Validates all stored data, so call it after launch and in the background, not on a tap. */
    saveLastGoodCopy: (): void => {
      saveLastGoodCopy(storage);
    },

    /** Starts over with no data. Unreadable data stays under `unreadableData`. */
    startEmpty: (): boolean => replaceData(EMPTY_DATA),

    /** Saves the recovered copy as the current data and ends the `recovered` status. */
    acceptRecoveredData: (): boolean =>
      getState().storageStatus === 'recovered' && replaceData(getState().data),

    /** Returns the text that is unreadable now, or else what earlier recoveries preserved. */
    readUnreadableData: (): string | null =>
      getState().storageStatus === 'unreadable'
        ? readLatestText(storage)
        : storage.getString('unreadableData'),

    dismissWriteFailure: (): void => {
      setState({ hasWriteFailed: false });
    },
  };
}
