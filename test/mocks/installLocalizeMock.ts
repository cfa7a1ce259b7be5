import { registerNativeModule } from './nativeRuntime';

/** Replaces the native module of react-native-localize. `languageTags` are in preference order. */
export function installLocalizeMock(languageTags: string[]): void {
  registerNativeModule('RNLocalize', {
    getLocales: () =>
      languageTags.map((languageTag) => {
        const [languageCode, countryCode] = languageTag.split('-');
        return { languageTag, languageCode, countryCode, isRTL: false };
      }),
  });
}
