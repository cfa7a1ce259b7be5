import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Button } from '../../components/primitives/Button';
import { listBudgetChanges } from '../../domain/budget/listBudgetChanges';
import { budgetFieldSchema } from '../../domain/input/formFieldSchemas';
import { useApplyChanges } from '../../flows/apply/useApplyChanges';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog } from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';
import { BudgetCard } from './BudgetCard';
import { BudgetList } from './BudgetList';
import { BudgetPresets } from './BudgetPresets';
import { BudgetResultNotice } from './BudgetResultNotice';
import { useBudgetResult } from './useBudgetResult';

export function BudgetEditor() {
  const { t } = useLocalization();
  const applyChanges = useApplyChanges();
  const catalog = useAppStore(selectCatalog);
  const [budgetText, setBudgetText] = useState('');
  const budgetYen = budgetFieldSchema.safeParse(budgetText).data ?? null;
  const result = useBudgetResult(budgetYen);
  const changes = result?.kind === 'withinBudget' ? listBudgetChanges(result, catalog) : [];

  return (
    <Screen
      header={<ScreenHeader title={t('budget.title')} />}
      footer={
        changes.length > 0 && (
          <Button
            label={t('review.apply', { count: changes.length })}
            onPress={() => applyChanges(changes)}
          />
        )
      }
    >
      <BudgetList
        result={result}
        header={
          <View style={styles.header}>
            <BudgetCard
              budgetText={budgetText}
              budgetYen={budgetYen}
              result={result}
              onChangeText={setBudgetText}
            />
            <BudgetPresets onSelect={setBudgetText} />
            {changes.length === 0 && result !== null && <BudgetResultNotice result={result} />}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
});
