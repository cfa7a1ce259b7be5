import { memo, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Pressable } from '../../components/primitives/Pressable';
import { Text } from '../../components/primitives/Text';
import type { MonthKey } from '../../domain/dates/dateSchemas';
import type { MonthlySnapshot } from '../../domain/history/historySchema';
import { formatInteger, formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { ANIMATION_DURATION_MS, spacing } from '../../theme/tokens';

const MAX_BAR_HEIGHT = 104;
/** Keeps the bar of a ¥0 month visible. */
const MIN_BAR_HEIGHT = 3;

interface MonthBarProps extends MonthlySnapshot {
  /** The total that a bar of full height stands for. */
  maxTotalYen: number;
  width: number;
  isYearShown: boolean;
  isSelected: boolean;
  onSelect: (month: MonthKey) => void;
}

export const MonthBar = memo(function MonthBar(props: MonthBarProps) {
  const { month, totalYen, maxTotalYen, width, isYearShown, isSelected, onSelect } = props;
  const { formatDate } = useLocalization();
  const styles = useStyles();
  const targetHeight = Math.max(MIN_BAR_HEIGHT, (totalYen / maxTotalYen) * MAX_BAR_HEIGHT);
  const height = useSharedValue(MIN_BAR_HEIGHT);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  useEffect(() => {
    // withTiming jumps to the target when the system's Reduce Motion setting is on.
    height.set(withTiming(targetHeight, { duration: ANIMATION_DURATION_MS }));
  }, [height, targetHeight]);

  const textProps = isSelected
    ? ({ color: 'text', style: styles.selectedText } as const)
    : ({ color: 'muted' } as const);

  return (
    <Pressable
      role="radio"
      label={`${formatDate(month, 'yearMonth')}, ${formatYen(totalYen)}`}
      aria-checked={isSelected}
      onPress={() => onSelect(month)}
      style={[styles.column, { width }]}
    >
      <View style={styles.plot}>
        <Text variant="gridCaption" {...textProps}>
          {formatInteger(totalYen)}
        </Text>
        <Animated.View style={[styles.bar, isSelected && styles.selectedBar, heightStyle]} />
      </View>
      <Text variant="gridCaption" {...textProps}>
        {formatDate(month, 'shortMonth')}
      </Text>
      <Text variant="gridCaption" color="muted" style={!isYearShown && styles.hiddenYear}>
        {month.slice(0, 4)}
      </Text>
    </Pressable>
  );
});

const useStyles = createUseStyles(({ colors, typography }) => ({
  column: { alignItems: 'center' },
  plot: {
    height: MAX_BAR_HEIGHT + spacing.xs + typography.gridCaption.lineHeight,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginBottom: spacing.xs + 2,
  },
  bar: { width: 32, borderRadius: spacing.sm, backgroundColor: colors.primaryGlow },
  selectedBar: { backgroundColor: colors.primaryFill },
  selectedText: { fontWeight: '700' },
  hiddenYear: { opacity: 0 },
}));
