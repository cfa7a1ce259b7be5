import { Appearance, Dimensions, PixelRatio } from 'react-native';

import type { AppearanceService } from '../AppearanceService';

export function createAppearanceService(): AppearanceService {
  return {
    getColorScheme: () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light'),

    setColorScheme(colorScheme) {
      Appearance.setColorScheme(colorScheme === 'system' ? 'unspecified' : colorScheme);
    },

    getFontScale: () => PixelRatio.getFontScale(),

    onChange(handler) {
      const colorSchemeListener = Appearance.addChangeListener(handler);
      // React Native reports the font scale as part of the window's dimensions.
      const fontScaleListener = Dimensions.addEventListener('change', handler);
      return () => {
        colorSchemeListener.remove();
        fontScaleListener.remove();
      };
    },
  };
}
