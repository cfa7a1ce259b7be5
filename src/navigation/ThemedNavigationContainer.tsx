import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { type ReactNode, useMemo } from 'react';

import { useTheme } from '../theme/theme';

/** Gives the navigator the theme's background, which shows during screen transitions. */
export function ThemedNavigationContainer({ children }: { children: ReactNode }) {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
    }),
    [colors, colorScheme],
  );
  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
