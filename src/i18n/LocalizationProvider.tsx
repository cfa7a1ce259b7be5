import { type ReactNode, useMemo, useSyncExternalStore } from 'react';

import { useServices } from '../services/useServices';
import { useAppStore } from '../store/useAppStore';
import { createLocalization, LocalizationContext } from './localization';

export function LocalizationProvider({ children }: { children: ReactNode }) {
  const { appState, locale } = useServices();
  const languageSetting = useAppStore((state) => state.data.settings.language);
  // Android can change the device language while the app is in the background.
  const deviceLanguage = useSyncExternalStore(appState.onChange, locale.getDeviceLanguage);
  const language = languageSetting === 'system' ? deviceLanguage : languageSetting;
  const localization = useMemo(() => createLocalization(language), [language]);

  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}
