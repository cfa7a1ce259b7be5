import { registerNativeModule } from './nativeRuntime';

/** Replaces the native module of react-native-haptic-feedback. */
export function installHapticsMock() {
  const nativeModule = { trigger: jest.fn() };
  registerNativeModule('RNHapticFeedback', nativeModule);
  return nativeModule;
}
