import type { DeviceState } from '../fakes/fakeDevice';
import type { StorageBackend } from '../fakes/fakeStorage';

const APP_KEY_PREFIX = 'app.';
const DEVICE_STATE_KEY = 'deviceState';
const SEED_KEY = 'seed';
const CATALOG_UPDATE_COUNT_KEY = 'catalogUpdateCount';

export const appStorageBackend: StorageBackend = {
  getItem: (key) => localStorage.getItem(APP_KEY_PREFIX + key),
  setItem: (key, value) => localStorage.setItem(APP_KEY_PREFIX + key, value),
  removeItem: (key) => localStorage.removeItem(APP_KEY_PREFIX + key),
  clear() {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(APP_KEY_PREFIX))
      .forEach((key) => localStorage.removeItem(key));
  },
};

export function loadDeviceState(): Partial<DeviceState> {
  return JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>;
}

export function saveDeviceState(state: DeviceState): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state));
}

/** The seed identifies the URL parameters that were last applied to storage and the clock. */
export function loadSeed(): string | null {
  return localStorage.getItem(SEED_KEY);
}

export function saveSeed(seed: string): void {
  localStorage.setItem(SEED_KEY, seed);
}

/** Makes the dev server serve this browser the next catalog version. */
export function saveCatalogUpdate(publishedDate: string): void {
  const updateCount = Number(localStorage.getItem(CATALOG_UPDATE_COUNT_KEY)) + 1;
  localStorage.setItem(CATALOG_UPDATE_COUNT_KEY, String(updateCount));
  document.cookie = `catalogUpdate=${updateCount}_${publishedDate}; path=/`;
}

export function eraseDevice(): void {
  localStorage.clear();
  document.cookie = 'catalogUpdate=; path=/; max-age=0';
}
