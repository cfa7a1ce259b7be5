import { ScrollView, StyleSheet, View } from 'react-native';

import { GUTTER, spacing } from '../../theme/tokens';
import { Chip } from './Chip';
import type { ChoiceProps } from './ChoiceProps';

interface ChipGroupProps<Value extends string> extends ChoiceProps<Value> {
  /** Scrolls in one line from screen edge to screen edge instead of wrapping. */
  isScrollable?: boolean;
}

export function ChipGroup<Value extends string>(props: ChipGroupProps<Value>) {
  const { label, options, getOptionLabel, value, onChange, isScrollable } = props;
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, !isScrollable && styles.wrapped]}
    >
      {options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => {
            onChange(option);
          }}
        />
      ))}
    </View>
  );

  if (!isScrollable) {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: spacing.sm },
  wrapped: { flexWrap: 'wrap' },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  scrollContent: { paddingHorizontal: GUTTER },
});
