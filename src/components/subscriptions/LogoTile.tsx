import { memo } from 'react';
import { Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import logos from '../../../catalog/logos.json';
import { getInitials } from '../../domain/subscriptions/getInitials';
import { withOpacity } from '../../theme/colorMath';
import { createUseStyles } from '../../theme/createUseStyles';
import { getGlyphColor } from '../../theme/tileColors';
import { TILE_RADIUS_RATIO } from '../../theme/tokens';

const LOGOS: Record<string, { path: string; style: string } | undefined> = logos;

interface LogoTileProps {
  /** A key of `catalog/logos.json`. Without a logo, the tile shows the initials of `name`. */
  logoKey: string | null;
  name: string;
  color: string;
  size: number;
}

export const LogoTile = memo(function LogoTile({ logoKey, name, color, size }: LogoTileProps) {
  const styles = useStyles();
  const logo = logoKey === null ? undefined : LOGOS[logoKey];
  const glyphColor = getGlyphColor(color);
  const shape = { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO };

  return (
    <View aria-hidden style={[styles.tile, shape, { backgroundColor: color }]}>
      {logo === undefined && (
        <Text
          allowFontScaling={false}
          style={[styles.initials, { color: glyphColor, fontSize: size * 0.4 }]}
        >
          {getInitials(name)}
        </Text>
      )}
      {logo?.style === 'fill' && (
        <Svg width={size * 0.6} height={size * 0.6} viewBox="0 0 24 24">
          <Path d={logo.path} fill={glyphColor} />
        </Svg>
      )}
      {logo?.style === 'stroke' && (
        <Svg width={size * 0.74} height={size * 0.74} viewBox="0 0 48 48">
          <Path
            d={logo.path}
            fill="none"
            stroke={glyphColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});

const useStyles = createUseStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    // Separates a black tile from the dark background and a white tile from the light one.
    borderColor: withOpacity(colors.text, 0.1),
  },
  initials: { fontWeight: '800', includeFontPadding: false },
}));
