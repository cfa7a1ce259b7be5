import { registerNativeModule } from '../../../test/mocks/nativeRuntime';

test('passes each change to the native module', () => {
  const setEnabled = jest.fn();
  registerNativeModule('SenteiPrivacyOverlay', { setEnabled });
  const service = jest.requireActual('./createPrivacyOverlayService').createPrivacyOverlayService();

  service.setEnabled(true);
  service.setEnabled(false);

  expect(setEnabled.mock.calls).toEqual([[true], [false]]);
});
