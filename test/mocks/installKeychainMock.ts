import type { SetOptions } from 'react-native-keychain';

import { isAndroid, registerNativeModule, rejectWithCode } from './nativeRuntime';

interface KeychainState {
  hasPasscode: boolean;
  biometryType: string | null;
  /** `errorCode` makes the item unreadable. */
  item: { isProtected: boolean; errorCode?: string } | null;
  /** True if a write succeeds but leaves no item. */
  dropsWrites: boolean;
  /** The code that a prompt rejects with, or null if the user authenticates. */
  promptErrorCode: string | null;
  promptTitles: (string | undefined)[];
}

const ANDROID_AUTHENTICATION_VALIDITY_MS = 5_000;

/** Replaces the native module of react-native-keychain. The library's JavaScript stays real. */
export function installKeychainMock(initialState: Partial<KeychainState> = {}): KeychainState {
  const state: KeychainState = {
    hasPasscode: true,
    biometryType: null,
    item: null,
    dropsWrites: false,
    promptErrorCode: null,
    promptTitles: [],
    ...initialState,
  };
  let authenticatedAtMs = -Infinity;

  async function showPrompt(options: SetOptions) {
    if (isAndroid() && Date.now() - authenticatedAtMs < ANDROID_AUTHENTICATION_VALIDITY_MS) {
      return;
    }
    state.promptTitles.push(options.authenticationPrompt?.title);
    if (state.promptErrorCode !== null) {
      await rejectWithCode(state.promptErrorCode);
    }
    authenticatedAtMs = Date.now();
  }

  registerNativeModule('RNKeychainManager', {
    isPasscodeAuthAvailable: () => Promise.resolve(state.hasPasscode),
    getSupportedBiometryType: () => Promise.resolve(state.biometryType),

    resetGenericPasswordForOptions() {
      state.item = null;
      return Promise.resolve(true);
    },

    async setGenericPasswordForOptions(options: SetOptions, username: string, password: string) {
      if (!state.hasPasscode) {
        return rejectWithCode('E_PASSCODE_NOT_SET');
      }
      if (isAndroid() && (username === '' || password === '')) {
        return rejectWithCode('E_INVALID_PARAMETERS');
      }
      const isProtected = isAndroid()
        ? String(options.storage) === 'KeystoreAESGCM'
        : options.accessControl !== undefined;
      if (isProtected && isAndroid()) {
        await showPrompt(options);
      }
      state.item = state.dropsWrites ? null : { isProtected };
      return { service: options.service };
    },

    async getGenericPasswordForOptions(options: SetOptions) {
      const { item } = state;
      if (item === null) {
        return false;
      }
      if (item.errorCode !== undefined) {
        return rejectWithCode(item.errorCode);
      }
      if (item.isProtected) {
        await showPrompt(options);
      }
      return { service: options.service };
    },
  });
  return state;
}
