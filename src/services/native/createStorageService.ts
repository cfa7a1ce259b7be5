import { createMMKV, type MMKV } from 'react-native-mmkv';

import type { StorageKey, StorageService } from '../StorageService';

/**
 * MMKV overwrites an instance that holds a single key in place, so an interrupted write would
 * destroy the previous value. With a second key, which is never removed, it appends instead.
 */
const SENTINEL_KEY = 'sentinel';

/** Keeps each key in an MMKV instance of its own, so that one corrupt file loses one value. */
export function createStorageService(): StorageService {
  const instances = new Map<StorageKey, MMKV>();

  function getInstance(key: StorageKey): MMKV {
    const instance =
      instances.get(key) ?? createMMKV({ id: key, recoveryStrategy: 'recover-on-error' });
    instances.set(key, instance);
    return instance;
  }

  return {
    getString: (key) => getInstance(key).getString(key) ?? null,

    setString(key, value) {
      const instance = getInstance(key);
      if (!instance.contains(SENTINEL_KEY)) {
        instance.set(SENTINEL_KEY, true);
      }
      instance.set(key, value);
    },

    remove(key) {
      getInstance(key).remove(key);
    },
  };
}
