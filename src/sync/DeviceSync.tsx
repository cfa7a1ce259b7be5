import { useNotificationSync } from './notifications/useNotificationSync';
import { useAppIconSync } from './useAppIconSync';
import { useCatalogSync } from './useCatalogSync';
import { useEntitlementSync } from './useEntitlementSync';
import { useStorageSync } from './useStorageSync';
import { useTodaySync } from './useTodaySync';
import { useWidgetSync } from './widget/useWidgetSync';

/** Synchronizes the device with the store. Mounted once; it renders nothing. */
export function DeviceSync() {
  useTodaySync();
  useStorageSync();
  useEntitlementSync();
  useAppIconSync();
  useCatalogSync();
  useNotificationSync();
  useWidgetSync();
  return null;
}
