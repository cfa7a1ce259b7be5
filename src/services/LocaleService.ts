import type { Language } from '../domain/settings/settingsSchema';

export interface LocaleService {
  /** The first supported language among the device's preferences, or English. */
  getDeviceLanguage: () => Language;
}
