import { createInstance, type TFunction } from 'i18next';

import { createRequiredContext } from '../createRequiredContext';
import type { Language } from '../domain/settings/settingsSchema';
import { en } from './en/messages';
import { createDateFormatters } from './formatters';
import { ja } from './ja/messages';

export interface Localization extends ReturnType<typeof createDateFormatters> {
  language: Language;
  t: TFunction;
}

const MESSAGES = { en, ja };

export function createLocalization(language: Language): Localization {
  const i18next = createInstance();
  void i18next.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: MESSAGES[language] } },
    initAsync: false,
    // Messages are rendered as native text, so HTML escaping would corrupt names such as "A&B".
    interpolation: { escapeValue: false },
  });
  return { language, t: i18next.t, ...createDateFormatters(language) };
}

export const [LocalizationContext, useLocalization] =
  createRequiredContext<Localization>('Localization');
