import { StyleSheet, View } from 'react-native';

import { Amount } from '../../components/primitives/Amount';
import { Card } from '../../components/primitives/Card';
import { Text } from '../../components/primitives/Text';
import { getYearlyCost } from '../../domain/subscriptions/totals';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { selectTotalSaved } from '../../store/selectors/historySelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

export function SavedCard() {
  const { t } = useLocalization();
  const savedYen = useAppStore(selectTotalSaved);
  const yearlySavedYen = getYearlyCost({ priceYen: savedYen, cycle: 'month' });
  const hasSaved = savedYen > 0;

  return (
    <Card variant="hero" style={styles.card}>
      <Text aria-hidden variant="label" color="muted">
        {t('history.saved')}
      </Text>
      <View style={styles.amount}>
        <Amount
          label={t('history.saved')}
          amountYen={savedYen}
          color={hasSaved ? 'success' : 'text'}
        />
        <Text color="muted">{t('common.perCycle.month')}</Text>
      </View>
      <Text variant="detail" color="secondary">
        {hasSaved
          ? t('history.savedPerYear', { amount: formatYen(yearlySavedYen) })
          : t('history.nothingSaved')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2 },
  amount: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
