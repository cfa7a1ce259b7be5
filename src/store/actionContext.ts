import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';

import { applyMissedPriceChanges } from '../domain/catalog/priceChanges';
import { applyChange } from '../domain/data/applyChange';
import type { ChangeContext, DataChange } from '../domain/data/changeContext';
import type { StoredData } from '../domain/data/dataSchema';
import { revertChange } from '../domain/data/revertChange';
import { toIsoDate } from '../domain/dates/calendar';
import { refreshSnapshots } from '../domain/history/snapshots';
import { MAX_SUBSCRIPTION_COUNT } from '../domain/subscriptions/subscriptionSchema';
import type { ClockService } from '../services/ClockService';
import type { StorageService } from '../services/StorageService';
import type { AppStoreState } from './appStoreState';
import { preserveUnreadableData, saveText } from './persistence';

/** Reverts one action and keeps later changes. Returns false if it could not be saved. */
export type Undo = () => boolean;

/** The store access and write functions that every group of actions receives. */
export interface ActionContext extends Pick<StoreApi<AppStoreState>, 'getState' | 'setState'> {
  storage: StorageService;
  clock: ClockService;
  /** Saves the result of `change`, then updates the state. On failure only `hasWriteFailed` changes. */
  writeData: (change: DataChange) => boolean;
  /** Like `writeData`, but a failure changes nothing. For writes that the user did not ask for. */
  writeDataSilently: (change: DataChange) => boolean;
  /** Like `writeData`, but returns an undo function, or null on failure. */
  writeUndoableData: (change: DataChange) => Undo | null;
  /** Like `writeData`, but the state changes even on failure, so that a sheet can always close. */
  writeDismissal: (change: (data: StoredData) => StoredData) => void;
  /** Replaces all data, as a restore does. Unlike `writeData`, it works on unreadable storage. */
  replaceData: (data: StoredData) => boolean;
}

export function createActionContext(
  { getState, setState }: StoreApi<AppStoreState>,
  storage: StorageService,
  clock: ClockService,
): ActionContext {
  function createChangeContext(): ChangeContext {
    const now = clock.getNow();
    return { today: toIsoDate(now), now: now.toISOString(), createId: () => createUuid() };
  }

  function reportWriteFailure(): false {
    setState({ hasWriteFailed: true });
    return false;
  }

  function commitState(nextState: Partial<AppStoreState> & { data: StoredData }): boolean {
    if (!saveText(storage, 'data', JSON.stringify(nextState.data))) {
      return false;
    }
    setState(nextState);
    return true;
  }

  /** Returns the data that was written, or null on failure. */
  function commitChange(change: DataChange): StoredData | null {
    const { data, storageStatus } = getState();
    // `data` is empty in this state, and saving it would overwrite the unreadable text.
    if (storageStatus === 'unreadable') {
      return null;
    }
    const context = createChangeContext();
    const nextData = applyChange(data, change, context);
    if (nextData.subscriptions.length > MAX_SUBSCRIPTION_COUNT) {
      return null;
    }
    const isSaved = nextData === data || commitState({ data: nextData, today: context.today });
    return isSaved ? nextData : null;
  }

  function writeDataSilently(change: DataChange): boolean {
    return commitChange(change) !== null;
  }

  function writeData(change: DataChange): boolean {
    return writeDataSilently(change) || reportWriteFailure();
  }

  function writeDismissal(change: (data: StoredData) => StoredData): void {
    if (!writeData(change)) {
      setState({ data: change(getState().data) });
    }
  }

  /** A resume or an undo can bring back a record that a catalog update has skipped. */
  function includeMissedPriceChanges(change: DataChange): DataChange {
    return (data, context) =>
      applyMissedPriceChanges(change(data, context), getState().catalog, context.today);
  }

  function writeUndoableData(change: DataChange): Undo | null {
    const before = getState().data;
    const after = commitChange(includeMissedPriceChanges(change));
    if (after === null) {
      reportWriteFailure();
      return null;
    }
    return () =>
      writeData(includeMissedPriceChanges((current) => revertChange({ before, after, current })));
  }

  function replaceData(data: StoredData): boolean {
    if (getState().storageStatus === 'unreadable' && !preserveUnreadableData(storage)) {
      return reportWriteFailure();
    }
    const { today } = createChangeContext();
    return (
      commitState({ data: refreshSnapshots(data, today), today, storageStatus: 'ok' }) ||
      reportWriteFailure()
    );
  }

  return {
    getState,
    setState,
    storage,
    clock,
    writeData,
    writeDataSilently,
    writeUndoableData,
    writeDismissal,
    replaceData,
  };
}
