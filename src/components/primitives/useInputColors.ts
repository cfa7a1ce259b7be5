import { Platform } from 'react-native';

import { useTheme } from '../../theme/theme';

/** The colour props that every `TextInput` shares. */
export function useInputColors() {
  const { colors } = useTheme();
  return {
    placeholderTextColor: colors.muted,
    // iOS makes the highlight translucent and also uses this colour for the cursor.
    selectionColor: Platform.OS === 'android' ? colors.primaryGlow : colors.primary,
    cursorColor: colors.primary,
    selectionHandleColor: colors.primary,
  };
}
