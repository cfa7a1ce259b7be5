import { type ReactNode, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { StatusBar, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getAccentColor } from '../domain/settings/getAccentColor';
import { useServices } from '../services/useServices';
import { useAppStore } from '../store/useAppStore';
import { createTheme, ThemeContext } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useServices();
  const schemeSetting = useAppStore((state) => state.data.settings.colorScheme);
  const accentColor = useAppStore((state) => getAccentColor(state.data.settings));
  const deviceScheme = useSyncExternalStore(appearance.onChange, appearance.getColorScheme);
  const fontScale = useSyncExternalStore(appearance.onChange, appearance.getFontScale);
  const windowWidth = useWindowDimensions().width;
  const isReduceMotionEnabled = useReducedMotion();
  const colorScheme = schemeSetting === 'system' ? deviceScheme : schemeSetting;

  useLayoutEffect(() => {
    appearance.setColorScheme(schemeSetting);
  }, [appearance, schemeSetting]);

  const theme = useMemo(
    () => createTheme({ colorScheme, accentColor, fontScale, windowWidth, isReduceMotionEnabled }),
    [colorScheme, accentColor, fontScale, windowWidth, isReduceMotionEnabled],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
