import { toMonthKey } from '../dates/calendar';
import { refreshSnapshots } from '../history/snapshots';
import type { ChangeContext, DataChange } from './changeContext';
import type { StoredData } from './dataSchema';
import { removeOutdatedHiddenSuggestions } from './hiddenSuggestionChanges';

/** Runs `change` and keeps the snapshots, `lastChangeMonth` and hidden suggestions consistent. */
export function applyChange(
  data: StoredData,
  change: DataChange,
  context: ChangeContext,
): StoredData {
  // Months since the last change are completed first, from the subscriptions that they had.
  const previousData = refreshSnapshots(data, context.today);
  const changedData = change(previousData, context);
  if (changedData === previousData) {
    return previousData;
  }
  const nextData = removeOutdatedHiddenSuggestions(changedData, previousData);
  if (nextData.subscriptions === previousData.subscriptions) {
    return nextData;
  }
  const lastChangeMonth = toMonthKey(context.today);
  return refreshSnapshots({ ...nextData, lastChangeMonth }, context.today);
}
