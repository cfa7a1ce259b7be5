import { View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a radio button. Without it the chip is a plain button. */
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'secondary';
  return (
    <Pressable
      label={label}
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="detailStrong" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  target: { minHeight: MIN_TARGET_SIZE, paddingVertical: 3, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.lg - 1,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primaryFill, borderColor: colors.primaryFill },
}));
