import { useNotificationSync } from './notifications/useNotificationSync';
import { useStorageSync } from './useStorageSync';
import { useTodaySync } from './useTodaySync';
import { useWidgetSync } from './widget/useWidgetSync';

/** Keeps the device and the store in step. Mounted once; it draws nothing. */
export function DeviceSync() {
  useTodaySync();
  useStorageSync();
  useNotificationSync();
  useWidgetSync();
  return null;
}
