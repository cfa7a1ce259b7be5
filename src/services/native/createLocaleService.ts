import { findBestLanguageTag } from 'react-native-localize';

import type { Language } from '../../domain/settings/settingsSchema';
import type { LocaleService } from '../LocaleService';

export function createLocaleService(): LocaleService {
  return {
    getDeviceLanguage: () => findBestLanguageTag<Language>(['en', 'ja'])?.languageTag ?? 'en',
  };
}
