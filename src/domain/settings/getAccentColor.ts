import { type AccentColor, DEFAULT_SETTINGS, type Settings } from './settingsSchema';

/** The chosen colour applies only with Plus. */
export function getAccentColor({ plus: isPlus, themeColor }: Settings): AccentColor {
  return isPlus ? themeColor : DEFAULT_SETTINGS.themeColor;
}
