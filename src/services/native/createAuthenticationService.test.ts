import { installKeychainMock } from '../../../test/mocks/installKeychainMock';
import { PLATFORMS, resetNativeRuntime } from '../../../test/mocks/nativeRuntime';

const TITLE = 'Unlock Sentei';
const PROTECTED_ITEM = { isProtected: true };

function createAdapter(platform, keychainState = {}) {
  resetNativeRuntime(platform);
  const keychain = installKeychainMock(keychainState);
  const { createAuthenticationService } = jest.requireActual('./createAuthenticationService');
  return { keychain, authentication: createAuthenticationService() };
}

test.each([
  [{ biometryType: 'FaceID' }, 'faceId'],
  [{ biometryType: 'TouchID' }, 'touchId'],
  [{ biometryType: 'Fingerprint' }, 'biometrics'],
  [{ biometryType: 'Face' }, 'biometrics'],
  [{ biometryType: null }, 'passcode'],
  [{ biometryType: 'FaceID', hasPasscode: false }, 'none'],
])('maps %j to the method %s', async (keychainState, expectedMethod) => {
  const { authentication } = createAdapter('ios', keychainState);

  expect(await authentication.getMethod()).toBe(expectedMethod);
});

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    ['present', PROTECTED_ITEM],
    ['missing', null],
    ['invalidated', { ...PROTECTED_ITEM, errorCode: 'E_AUTH_INVALIDATED' }],
    ['undecodable', { ...PROTECTED_ITEM, errorCode: 'E_STORAGE_ACCESS_ERROR' }],
  ])('authenticates with one prompt when the item is %s', async (_description, item) => {
    const { authentication, keychain } = createAdapter(platform, { item });

    expect(await authentication.authenticate(TITLE)).toBe('authenticated');
    expect(keychain.promptTitles).toEqual([TITLE]);
  });

  test('does not authenticate on a read that resolves false', async () => {
    const { authentication } = createAdapter(platform, { dropsWrites: true });

    expect(await authentication.authenticate(TITLE)).toBe('failed');
  });

  test('does not authenticate when the prompt for a recreated item is cancelled', async () => {
    const { authentication } = createAdapter(platform, { promptErrorCode: 'E_AUTH_CANCELED' });

    expect(await authentication.authenticate(TITLE)).toBe('cancelled');
  });

  test.each([
    ['E_AUTH_CANCELED', 'cancelled'],
    ['E_AUTH_ERROR', 'failed'],
    ['E_BIOMETRIC_LOCKOUT', 'failed'],
  ])('maps %s to %s without a second prompt', async (promptErrorCode, expectedResult) => {
    const { authentication, keychain } = createAdapter(platform, {
      item: PROTECTED_ITEM,
      promptErrorCode,
    });

    expect(await authentication.authenticate(TITLE)).toBe(expectedResult);
    expect(keychain.promptTitles).toHaveLength(1);
  });

  test('fails when the device has no passcode', async () => {
    const { authentication } = createAdapter(platform, { hasPasscode: false });

    expect(await authentication.authenticate(TITLE)).toBe('failed');
  });

  test('shares one prompt between concurrent calls', async () => {
    const { authentication, keychain } = createAdapter(platform, {
      item: PROTECTED_ITEM,
      promptErrorCode: 'E_AUTH_CANCELED',
    });

    await Promise.all([authentication.authenticate(TITLE), authentication.authenticate(TITLE)]);

    expect(keychain.promptTitles).toHaveLength(1);
  });

  test('prompts again on a retry', async () => {
    const { authentication, keychain } = createAdapter(platform, {
      promptErrorCode: 'E_AUTH_ERROR',
    });
    await authentication.authenticate(TITLE);
    keychain.promptErrorCode = null;

    expect(await authentication.authenticate(TITLE)).toBe('authenticated');
  });
});

test('recreates an item that Android cannot decrypt after a device transfer', async () => {
  const { authentication } = createAdapter('android', {
    item: { ...PROTECTED_ITEM, errorCode: 'E_INTERNAL_ERROR' },
  });

  expect(await authentication.authenticate(TITLE)).toBe('authenticated');
});

test('shows no second prompt after an unclassified iOS error', async () => {
  const { authentication, keychain } = createAdapter('ios', {
    item: PROTECTED_ITEM,
    promptErrorCode: 'E_INTERNAL_ERROR',
  });

  expect(await authentication.authenticate(TITLE)).toBe('failed');
  expect(keychain.promptTitles).toHaveLength(1);
});
