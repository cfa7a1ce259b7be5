import { removeWhere } from '../collections';
import { getSuggestionKey } from '../suggestions/suggestionLists';
import type { StoredData } from './dataSchema';
import { removeOrphanedRows } from './tableUpdates';

/** A value before a change, right after it, and now. */
interface Versions<Value> {
  before: Value;
  after: Value;
  current: Value;
}

function revertFields<Row extends object>({ before, after, current }: Versions<Row>): Row {
  const row = { ...current };
  for (const field in before) {
    if (before[field] !== after[field]) {
      row[field] = before[field];
    }
  }
  return row;
}

function revertRows<Row extends object>(
  { before, after, current }: Versions<Row[]>,
  getKey: (row: Row) => string,
): Row[] {
  if (before === after) {
    return current;
  }
  const beforeRows = new Map(before.map((row) => [getKey(row), row]));
  const afterRows = new Map(after.map((row) => [getKey(row), row]));
  const rows = current.flatMap((row) => {
    const beforeRow = beforeRows.get(getKey(row));
    const afterRow = afterRows.get(getKey(row));
    if (afterRow === undefined || afterRow === beforeRow) {
      return [row];
    }
    return beforeRow === undefined
      ? []
      : [revertFields({ before: beforeRow, after: afterRow, current: row })];
  });

  const currentKeys = new Set(current.map(getKey));
  before.forEach((row, index) => {
    if (!afterRows.has(getKey(row)) && !currentKeys.has(getKey(row))) {
      rows.splice(index, 0, row);
    }
  });
  return rows;
}

function getRowId(row: { id: string }): string {
  return row.id;
}

/**
 * Reverts in `current` only the rows and fields that differ between `before` and `after`, so that
 * later changes survive. A cancellation question that the change closed stays closed.
 */
export function revertChange({ before, after, current }: Versions<StoredData>): StoredData {
  const getVersions = <Table extends keyof StoredData>(table: Table) => ({
    before: before[table],
    after: after[table],
    current: current[table],
  });
  const queuedIds = new Set(
    after.pendingCancellations
      .filter((entry) => !before.pendingCancellations.includes(entry))
      .map((entry) => entry.subscriptionId),
  );
  return removeOrphanedRows({
    ...current,
    subscriptions: revertRows(getVersions('subscriptions'), getRowId),
    usageAnswers: revertRows(getVersions('usageAnswers'), getRowId),
    reviewEvents: revertRows(getVersions('reviewEvents'), getRowId),
    scheduledNotifications: revertRows(getVersions('scheduledNotifications'), getRowId),
    dismissedSuggestions: revertRows(getVersions('dismissedSuggestions'), getSuggestionKey),
    appliedChanges: revertRows(getVersions('appliedChanges'), (row) => row.subscriptionId),
    pendingCancellations: removeWhere(current.pendingCancellations, (entry) =>
      queuedIds.has(entry.subscriptionId),
    ),
  });
}
