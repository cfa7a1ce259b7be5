import type { ColorScheme, Settings } from '../domain/settings/settingsSchema';
import type { Unsubscribe } from './Unsubscribe';

export interface AppearanceService {
  /** The scheme in effect: the override if one is set, otherwise the system's. */
  getColorScheme: () => ColorScheme;
  /** Overrides the scheme of native controls such as the keyboard and the date picker. */
  setColorScheme: (colorScheme: Settings['colorScheme']) => void;
  /** The system's text size, where 1 is the default. */
  getFontScale: () => number;
  /** Reports a change of colour scheme or font scale. */
  onChange: (handler: () => void) => Unsubscribe;
}
