import type { Language } from '../../src/domain/settings/settingsSchema';
import type { LocaleService } from '../../src/services/LocaleService';
import type { FakeDevice } from './fakeDevice';

export interface FakeLocale extends LocaleService {
  setDeviceLanguage: (language: Language) => void;
}

export function createFakeLocale(device: FakeDevice): FakeLocale {
  return {
    getDeviceLanguage: () => device.getState().language,
    setDeviceLanguage: (language) => device.setState({ language }),
  };
}
