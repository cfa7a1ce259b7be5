import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/primitives/Chip';
import { listBudgetPresets } from '../../domain/budget/listBudgetPresets';
import { formatInteger, formatYen } from '../../i18n/formatters';
import { selectBudgetTotal } from '../../store/selectors/budgetSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

interface BudgetPresetsProps {
  onSelect: (budgetText: string) => void;
}

export const BudgetPresets = memo(function BudgetPresets({ onSelect }: BudgetPresetsProps) {
  const presets = listBudgetPresets(useAppStore(selectBudgetTotal));
  return (
    <View style={styles.row}>
      {presets.map((presetYen) => (
        <Chip
          key={presetYen}
          label={formatYen(presetYen)}
          onPress={() => onSelect(formatInteger(presetYen))}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
