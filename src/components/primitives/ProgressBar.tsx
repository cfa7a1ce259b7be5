import { View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { useTheme } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1; other values are clamped. */
  fraction: number;
  color?: string;
}

/** Decorative: the text beside it must state the value. */
export function ProgressBar({ fraction, color }: ProgressBarProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const flex = Math.min(1, Math.max(0, fraction));
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { flex, backgroundColor: color ?? colors.primaryFill }]} />
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  track: {
    height: spacing.sm,
    flexDirection: 'row',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  fill: { borderRadius: radius.pill },
}));
