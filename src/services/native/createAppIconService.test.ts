import {
  registerNativeModule,
  rejectWithCode,
  resetNativeRuntime,
} from '../../../test/mocks/nativeRuntime';

function createService(platform, setIcon = jest.fn()) {
  resetNativeRuntime(platform);
  registerNativeModule('SenteiAppIcon', { setIcon });
  return jest.requireActual('./createAppIconService').createAppIconService();
}

test.each([
  ['android', true],
  ['ios', false],
])('mayCloseAppOnChange on %s is %s', (platform, expectedValue) => {
  expect(createService(platform).mayCloseAppOnChange).toBe(expectedValue);
});

test('passes the icon name to the native module', async () => {
  const setIcon = jest.fn().mockResolvedValue(undefined);

  await createService('ios', setIcon).setIcon('sakura');

  expect(setIcon).toHaveBeenCalledWith('sakura');
});

test('rejects if the system refuses the icon', async () => {
  const service = createService('ios', () => rejectWithCode('E_APP_ICON'));

  await expect(service.setIcon('sakura')).rejects.toThrow('E_APP_ICON');
});
