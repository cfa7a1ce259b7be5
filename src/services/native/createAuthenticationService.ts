import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  isPasscodeAuthAvailable,
  resetGenericPassword,
  setGenericPassword,
  type SetOptions,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type {
  AuthenticationMethod,
  AuthenticationResult,
  AuthenticationService,
} from '../AuthenticationService';
import { hasErrorCode } from './hasErrorCode';

// The keychain has no call that only authenticates, so the lock reads a protected item. The item
// holds no secret, but Android rejects an empty value.
const ITEM_VALUE = 'app-lock';

const ITEM_OPTIONS: SetOptions = {
  service: 'com.sentei.app.lock',
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  // Without an explicit type, Android may select storage that requires no authentication.
  storage: STORAGE_TYPE.AES_GCM,
};

function isUnreadableItemError(error: unknown): boolean {
  return (
    hasErrorCode(error, ERROR_CODE.AUTH_INVALIDATED) ||
    hasErrorCode(error, ERROR_CODE.STORAGE_ACCESS_ERROR) ||
    // A transfer to a new Android device copies the item without its key, and decryption fails.
    (Platform.OS === 'android' && hasErrorCode(error, ERROR_CODE.INTERNAL_ERROR))
  );
}

/** Resolves false if the item is missing or unreadable. Rejects if authentication fails. */
async function readItem(options: SetOptions): Promise<boolean> {
  try {
    return (await getGenericPassword(options)) !== false;
  } catch (error) {
    if (isUnreadableItemError(error)) {
      return false;
    }
    throw error;
  }
}

async function runPrompt(promptTitle: string): Promise<AuthenticationResult> {
  const options = { ...ITEM_OPTIONS, authenticationPrompt: { title: promptTitle } };
  try {
    if (await readItem(options)) {
      return 'authenticated';
    }
    await resetGenericPassword(options);
    await setGenericPassword(ITEM_VALUE, ITEM_VALUE, options);
    // iOS writes without a prompt, so only this read proves the user's presence.
    return (await readItem(options)) ? 'authenticated' : 'failed';
  } catch (error) {
    return hasErrorCode(error, ERROR_CODE.AUTH_CANCELED) ? 'cancelled' : 'failed';
  }
}

async function getMethod(): Promise<AuthenticationMethod> {
  if (!(await isPasscodeAuthAvailable())) {
    return 'none';
  }
  switch (await getSupportedBiometryType()) {
    case null:
      return 'passcode';
    case BIOMETRY_TYPE.FACE_ID:
      return 'faceId';
    case BIOMETRY_TYPE.TOUCH_ID:
      return 'touchId';
    default:
      return 'biometrics';
  }
}

export function createAuthenticationService(): AuthenticationService {
  let pendingResult: Promise<AuthenticationResult> | null = null;

  return {
    getMethod,

    // Concurrent calls share one prompt.
    authenticate(promptTitle) {
      pendingResult ??= runPrompt(promptTitle).finally(() => {
        pendingResult = null;
      });
      return pendingResult;
    },
  };
}
