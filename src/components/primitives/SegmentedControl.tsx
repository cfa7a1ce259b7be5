import { View } from 'react-native';

import { createUseStyles } from '../../theme/createUseStyles';
import { MIN_TARGET_SIZE, radius, spacing } from '../../theme/tokens';
import type { ChoiceProps } from './ChoiceProps';
import { Pressable } from './Pressable';
import { Text } from './Text';

export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>) {
  const { label, options, getOptionLabel, value, onChange } = props;
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => (
        <Pressable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => {
            onChange(option);
          }}
          style={[styles.segment, option === value && styles.selected]}
        >
          <Text variant="bodyStrong" color={option === value ? 'onFill' : 'muted'} isCentered>
            {getOptionLabel(option)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ colors, isStacked }) => ({
  control: {
    flexDirection: isStacked ? 'column' : 'row',
    padding: 3,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  segment: {
    flex: isStacked ? undefined : 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button - 3,
  },
  selected: { backgroundColor: colors.primaryFill },
}));
