import { View } from 'react-native';

import type { AccentColor } from '../../domain/settings/settingsSchema';
import { createPalette } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { radius } from '../../theme/tokens';

export function ColorSwatch({ accentColor, size }: { accentColor: AccentColor; size: number }) {
  const backgroundColor = createPalette(useTheme().colorScheme, accentColor).primaryFill;
  return <View style={{ width: size, height: size, borderRadius: radius.pill, backgroundColor }} />;
}
