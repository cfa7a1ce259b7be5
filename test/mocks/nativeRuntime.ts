import type * as ReactNative from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

/** The instance in the current module registry, which a static import is not after a reset. */
export function getReactNative(): typeof ReactNative {
  return jest.requireActual('react-native');
}

/**
 * Simulates a new process on `platform`. Libraries read the platform and their native module at
 * import, so install the mocks next and only then load the adapter with `jest.requireActual`.
 */
export function resetNativeRuntime(platform: (typeof PLATFORMS)[number]): void {
  jest.resetModules();
  Object.assign(getReactNative().Platform, { OS: platform });
}

export function isAndroid(): boolean {
  return getReactNative().Platform.OS === 'android';
}

/** Under Jest, `TurboModuleRegistry` also resolves names through `NativeModules`. */
export function registerNativeModule(name: string, nativeModule: object): void {
  getReactNative().NativeModules[name] = nativeModule;
}

export function rejectWithCode(code: string): Promise<never> {
  return Promise.reject(Object.assign(new Error(code), { code }));
}
