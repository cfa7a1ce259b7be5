import type { AppStoreState } from '../appStoreState';

export const selectToday = (state: AppStoreState) => state.today;
export const selectCatalog = (state: AppStoreState) => state.catalog;
export const selectIsStorageReadable = (state: AppStoreState) =>
  state.storageStatus !== 'unreadable';
export const selectSettings = (state: AppStoreState) => state.data.settings;
export const selectStatus = (state: AppStoreState) => state.data.settings.status;
export const selectIsLockEnabled = (state: AppStoreState) => state.data.settings.lockEnabled;
export const selectSortOrder = (state: AppStoreState) => state.data.settings.sortOrder;
export const selectIsPlus = (state: AppStoreState) => state.data.settings.plus;
export const selectRecords = (state: AppStoreState) => state.data.subscriptions;
export const selectAppliedChanges = (state: AppStoreState) => state.data.appliedChanges;
export const selectUsageAnswers = (state: AppStoreState) => state.data.usageAnswers;

/** The cancellation that the user is to handle now, or null if the queue is empty. */
export const selectPendingCancellation = (state: AppStoreState) =>
  state.data.pendingCancellations[0] ?? null;
