import type { AccentColor } from '../domain/settings/settingsSchema';

export interface AppIconService {
  /** True where the system may close the app when its icon changes. */
  mayCloseAppOnChange: boolean;
  /** Does nothing if `iconName` is already in use. Rejects if the system refuses. */
  setIcon: (iconName: AccentColor) => Promise<void>;
}
