import type { StorageKey, StorageService } from '../../src/services/StorageService';
import type { FakeDevice } from './fakeDevice';

/** The subset of the browser's `Storage` that the fake needs. */
export interface StorageBackend {
  getItem: (key: string) => string | null;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
  clear: () => void;
}

export interface FakeStorage extends StorageService {
  /** While true, `setString` throws and stores nothing. */
  setFailing: (isFailing: boolean) => void;
  /** Truncates the stored value, as an interrupted write would. */
  corrupt: (key: StorageKey) => void;
  clear: () => void;
}

function createMemoryBackend(): StorageBackend {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
    clear: () => values.clear(),
  };
}

export function createFakeStorage(
  device: FakeDevice,
  backend = createMemoryBackend(),
): FakeStorage {
  return {
    getString: (key) => backend.getItem(key),
    setString(key, value) {
      if (device.getState().isStorageFailing) {
        throw new Error(`Cannot write the key ${key}: no space left on device`);
      }
      backend.setItem(key, value);
    },
    remove: (key) => backend.removeItem(key),
    setFailing: (isStorageFailing) => device.setState({ isStorageFailing }),
    corrupt(key) {
      const value = backend.getItem(key) ?? '{}';
      backend.setItem(key, value.slice(0, Math.ceil(value.length / 2)));
    },
    clear: () => backend.clear(),
  };
}
