import { getRestoreUndoDeadline } from '../../domain/backup/dataReplacement';
import { isBackupDue } from '../../domain/backup/isBackupDue';
import type { AppStoreState } from '../appStoreState';
import { createSelector } from './createSelector';
import { selectRecords, selectToday } from './stateSelectors';

export const selectLastBackupAt = (state: AppStoreState) => state.data.lastBackupAt;

export const selectRestoreUndoDeadline = (state: AppStoreState) =>
  getRestoreUndoDeadline(state.data.lastRestoreAt, state.today);

export const selectIsBackupDue = createSelector(
  [selectRecords, selectLastBackupAt, (state) => state.data.backupPromptDismissedAt, selectToday],
  (subscriptions, lastBackupAt, backupPromptDismissedAt, today) =>
    isBackupDue({ subscriptions, lastBackupAt, backupPromptDismissedAt }, today),
);
