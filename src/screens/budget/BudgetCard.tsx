import { StyleSheet, View } from 'react-native';

import { AmountInput } from '../../components/primitives/AmountInput';
import { Card } from '../../components/primitives/Card';
import { FieldError } from '../../components/primitives/FieldError';
import { ProgressBar } from '../../components/primitives/ProgressBar';
import { Text } from '../../components/primitives/Text';
import type { BudgetResult } from '../../domain/budget/rebuildBudget';
import { MAX_AMOUNT_YEN } from '../../domain/input/fieldSchemas';
import { formatInteger, formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectBudgetTotal } from '../../store/selectors/budgetSelectors';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

interface BudgetCardProps {
  budgetText: string;
  /** Null while `budgetText` is empty or invalid, as is `result`. */
  budgetYen: number | null;
  result: BudgetResult | null;
  onChangeText: (text: string) => void;
}

export function BudgetCard({ budgetText, budgetYen, result, onChangeText }: BudgetCardProps) {
  const { t } = useLocalization();
  const currentTotalYen = useAppStore(selectBudgetTotal);
  const isInvalid = budgetYen === null && budgetText !== '';

  return (
    <Card variant="hero" style={styles.card}>
      <Text aria-hidden variant="label" color="muted">
        {t('budget.monthlyBudget')}
      </Text>
      <AmountInput
        label={t('budget.monthlyBudget')}
        value={budgetText}
        onChangeText={onChangeText}
      />
      {isInvalid && (
        <FieldError message={t('budget.invalid', { maxAmount: formatInteger(MAX_AMOUNT_YEN) })} />
      )}
      {budgetYen !== null && result !== null ? (
        <BudgetMeter budgetYen={budgetYen} result={result} />
      ) : (
        <Text variant="detail" color="muted">
          {t('budget.currentTotal', { amount: formatYen(currentTotalYen) })}
        </Text>
      )}
    </Card>
  );
}

function BudgetMeter({ budgetYen, result }: { budgetYen: number; result: BudgetResult }) {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const isShortfall = result.kind === 'shortfall';
  const totalYen = isShortfall ? budgetYen + result.shortfallYen : result.totalYen;
  const tone = isShortfall ? 'danger' : 'success';

  return (
    <>
      <ProgressBar fraction={totalYen / budgetYen} color={colors[tone]} />
      <View aria-live="polite" style={styles.amounts}>
        <Text variant="detailStrong" color="secondary">
          {t(isShortfall ? 'budget.keepTotal' : 'budget.newTotal', { amount: formatYen(totalYen) })}
        </Text>
        <Text variant="detailStrong" color={tone}>
          {t(isShortfall ? 'budget.short' : 'budget.spare', {
            amount: formatYen(Math.abs(budgetYen - totalYen)),
          })}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
  },
});
