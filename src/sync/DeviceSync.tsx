import { useTodaySync } from './useTodaySync';

/** Keeps the device and the store in step. Mounted once; it draws nothing. */
export function DeviceSync() {
  useTodaySync();
  return null;
}
