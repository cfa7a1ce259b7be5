import { indexById } from '../collections';
import type { StoredData } from '../data/dataSchema';
import { removeOrphanedRows } from '../data/tableUpdates';
import { addDays, toIsoDate, toLocalDateTime } from '../dates/calendar';
import type { Timestamp } from '../dates/dateSchemas';
import type { ScheduledNotification } from './notificationSchema';
import { getPriceAlertId, isPriceAlertId } from './reminders';

/** Longer than any reminder can stay due. */
const RETENTION_DAY_COUNT = 7;

/** Applied to the latest rows, because they can change while the device is being updated. */
export interface ScheduleUpdate {
  removedIds: string[];
  savedRows: ScheduledNotification[];
}

function isDelivered(row: ScheduledNotification, now: Timestamp): boolean {
  // A price alert is never scheduled ahead, so its row counts even after the clock is set back.
  return row.at <= now || isPriceAlertId(row.id);
}

export function collectDeliveredIds(rows: ScheduledNotification[], now: Date): Set<string> {
  const timestamp = now.toISOString();
  return new Set(rows.filter((row) => isDelivered(row, timestamp)).map(({ id }) => id));
}

/** Lists the delivered rows that must be kept to prevent a second delivery. */
export function listRetainedRows(
  rows: ScheduledNotification[],
  now: Date,
): ScheduledNotification[] {
  const timestamp = now.toISOString();
  const oldestAt = toLocalDateTime(addDays(toIsoDate(now), -RETENTION_DAY_COUNT), 0).toISOString();
  return rows.filter(({ id, at }) => isPriceAlertId(id) || (oldestAt <= at && at <= timestamp));
}

/** Among `nextRows` with the same id, the last one wins. */
export function diffScheduledRows(
  previousRows: ScheduledNotification[],
  nextRows: ScheduledNotification[],
): ScheduleUpdate {
  const previousRowsById = indexById(previousRows);
  const nextRowsById = indexById(nextRows);
  return {
    removedIds: [...previousRowsById.keys()].filter((id) => !nextRowsById.has(id)),
    savedRows: [...nextRowsById.values()].filter(
      ({ id, at }) => previousRowsById.get(id)?.at !== at,
    ),
  };
}

/** Returns `data` itself if the update is empty. */
export function applyScheduleUpdate(
  data: StoredData,
  { removedIds, savedRows }: ScheduleUpdate,
): StoredData {
  if (removedIds.length === 0 && savedRows.length === 0) {
    return data;
  }
  const rowsById = indexById([...data.scheduledNotifications, ...savedRows]);
  removedIds.forEach((id) => rowsById.delete(id));
  return removeOrphanedRows({ ...data, scheduledNotifications: [...rowsById.values()] });
}

/** Counts every price change in `data` as alerted, as a restored one must be. */
export function skipPriceAlerts(data: StoredData, now: Timestamp): StoredData {
  const savedRows = data.priceChanges.map((change) => ({
    id: getPriceAlertId(change),
    subscriptionId: null,
    at: now,
  }));
  return applyScheduleUpdate(data, { removedIds: [], savedRows });
}
