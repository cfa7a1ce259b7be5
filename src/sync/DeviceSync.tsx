import { useStorageSync } from './useStorageSync';
import { useTodaySync } from './useTodaySync';

/** Keeps the device and the store in step. Mounted once; it draws nothing. */
export function DeviceSync() {
  useTodaySync();
  useStorageSync();
  return null;
}
