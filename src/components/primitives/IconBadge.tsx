import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted circle. */
export function IconBadge({ name, tone = 'primary', size = 36 }: IconBadgeProps) {
  const { colors } = useTheme();
  const circle = { width: size, height: size, backgroundColor: colors[`${tone}Soft`] };
  return (
    <View style={[styles.badge, circle]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
