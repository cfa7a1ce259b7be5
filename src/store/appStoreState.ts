import type { Catalog } from '../domain/catalog/indexCatalog';
import type { StoredData } from '../domain/data/dataSchema';
import type { IsoDate } from '../domain/dates/dateSchemas';
import type { NotificationPermission } from '../services/NotificationService';

/**
 * `recovered`: the stored data was unreadable, and `data` is the last good copy.
 * `unreadable`: no copy is usable either, so `data` is empty and changes are refused.
 */
type StorageStatus = 'ok' | 'recovered' | 'unreadable';

export interface AppStoreState {
  data: StoredData;
  today: IsoDate;
  catalog: Catalog;
  storageStatus: StorageStatus;
  hasWriteFailed: boolean;
  /** Null until the device has been queried. */
  notificationPermission: NotificationPermission | null;
}
