import type { Configuration } from 'react-native-mmkv';

interface MmkvState {
  /** The contents of each instance's file, by instance id. */
  files: Map<string, Map<string, unknown>>;
  /** Ids of the instances whose checksum fails when they are opened. */
  corruptIds: Set<string>;
  /** True to make `set` throw part-way, as it does when the disk is full. */
  failsWrites: boolean;
}

/** Replaces react-native-mmkv, whose built-in Jest mock neither persists nor fails. */
export function installMmkvMock(): MmkvState {
  const state: MmkvState = { files: new Map(), corruptIds: new Set(), failsWrites: false };

  function createMMKV({ id, recoveryStrategy }: Configuration) {
    const entries = state.files.get(id) ?? new Map<string, unknown>();
    state.files.set(id, entries);
    if (state.corruptIds.has(id) && recoveryStrategy !== 'recover-on-error') {
      entries.clear();
    }
    return {
      contains: (key: string) => entries.has(key),
      getString: (key: string) => entries.get(key),
      remove: (key: string) => entries.delete(key),

      set(key: string, value: unknown) {
        if (state.failsWrites) {
          // An instance with a single key is overwritten in place.
          if (entries.size === 1) {
            entries.delete(key);
          }
          throw new Error(`Failed to set value for key "${key}"!`);
        }
        entries.set(key, value);
      },
    };
  }

  jest.doMock('react-native-mmkv', () => ({ createMMKV }));
  return state;
}
