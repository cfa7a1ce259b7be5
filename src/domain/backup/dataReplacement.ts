import { EMPTY_DATA, type StoredData, userDataSchema } from '../data/dataSchema';
import { removeOrphanedRows } from '../data/tableUpdates';
import { addDays, toIsoDate } from '../dates/calendar';
import type { IsoDate, Timestamp } from '../dates/dateSchemas';
import { skipPriceAlerts } from '../notifications/deliveryRecords';
import { DEFAULT_SETTINGS } from '../settings/settingsSchema';
import type { Backup } from './backupFile';

export const RESTORE_UNDO_DAY_COUNT = 7;

/** Returns `data` with the fields of `current` that mirror the device or the store account. */
function keepDeviceFields(data: StoredData, current: StoredData): StoredData {
  const { plus, lockEnabled, iconName } = current.settings;
  return removeOrphanedRows({
    ...data,
    settings: { ...data.settings, plus, lockEnabled, iconName },
    scheduledNotifications: current.scheduledNotifications,
    lastCatalogCheckAt: current.lastCatalogCheckAt,
  });
}

export function buildRestoredData(backup: Backup, current: StoredData, now: Timestamp): StoredData {
  const restoredData = {
    ...EMPTY_DATA,
    ...userDataSchema.parse(backup),
    settings: { ...backup.settings, isOnboardingComplete: true },
    lastBackupAt: backup.createdAt,
    lastRestoreAt: now,
  };
  return skipPriceAlerts(keepDeviceFields(restoredData, current), now);
}

/** Returns to `replacedData`, which a restore replaced. Only one restore can be undone. */
export function buildRevertedData(replacedData: StoredData, current: StoredData): StoredData {
  return keepDeviceFields({ ...replacedData, lastRestoreAt: null }, current);
}

/** Empties every table and restarts onboarding. Plus, the lock and preferences are kept. */
export function buildErasedData({ settings }: StoredData): StoredData {
  const { status, isOnboardingComplete } = DEFAULT_SETTINGS;
  return { ...EMPTY_DATA, settings: { ...settings, status, isOnboardingComplete } };
}

/** Returns the last date on which the latest restore can be undone, or null if it cannot be. */
export function getRestoreUndoDeadline(
  lastRestoreAt: Timestamp | null,
  today: IsoDate,
): IsoDate | null {
  if (lastRestoreAt === null) {
    return null;
  }
  const deadline = addDays(toIsoDate(lastRestoreAt), RESTORE_UNDO_DAY_COUNT);
  return today <= deadline ? deadline : null;
}
