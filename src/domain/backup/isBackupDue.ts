import type { StoredData } from '../data/dataSchema';
import { countDaysBetween, toIsoDate } from '../dates/calendar';
import type { IsoDate, Timestamp } from '../dates/dateSchemas';

const BACKUP_INTERVAL_DAY_COUNT = 90;

/**
 * True once the interval has passed since both the last backup and the last dismissal of the
 * offer. Without a backup, it is counted from the earliest `createdAt` of `subscriptions`.
 */
export function isBackupDue(
  data: Pick<StoredData, 'subscriptions' | 'lastBackupAt' | 'backupPromptDismissedAt'>,
  today: IsoDate,
): boolean {
  const { subscriptions, lastBackupAt, backupPromptDismissedAt } = data;
  if (subscriptions.length === 0) {
    return false;
  }
  const hasIntervalPassed = (startAt: Timestamp) =>
    countDaysBetween(toIsoDate(startAt), today) >= BACKUP_INTERVAL_DAY_COUNT;
  const firstCreatedAt = subscriptions
    .map(({ createdAt }) => createdAt)
    .reduce((earliest, createdAt) => (createdAt < earliest ? createdAt : earliest));
  return (
    hasIntervalPassed(lastBackupAt ?? firstCreatedAt) &&
    (backupPromptDismissedAt === null || hasIntervalPassed(backupPromptDismissedAt))
  );
}
