import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import appMark from '../../../assets/appMark.json';
import type { AccentColor } from '../../domain/settings/settingsSchema';
import { useTheme } from '../../theme/theme';
import { TILE_RADIUS_RATIO } from '../../theme/tokens';

interface AppMarkProps {
  size: number;
  /** Defaults to the theme's accent colour. */
  accentColor?: AccentColor;
}

/** The app icon. */
export function AppMark({ size, accentColor }: AppMarkProps) {
  const theme = useTheme();
  const gradientId = useId();
  const { viewBoxSize, paths, gradients } = appMark;
  const [startColor, endColor] = gradients[accentColor ?? theme.accentColor];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
        </Defs>
        <Rect
          width={viewBoxSize}
          height={viewBoxSize}
          rx={viewBoxSize * TILE_RADIUS_RATIO}
          fill={`url(#${gradientId})`}
        />
        {paths.map((path) => (
          <Path key={path} d={path} fill={theme.colors.onFill} />
        ))}
      </Svg>
    </View>
  );
}
