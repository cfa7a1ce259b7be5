import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/primitives/Button';
import { Card } from '../../components/primitives/Card';
import { ProgressBar } from '../../components/primitives/ProgressBar';
import { Text } from '../../components/primitives/Text';
import type { CategoryTotal } from '../../domain/subscriptions/totals';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import {
  selectCategoryTotals,
  selectMonthlyTotal,
} from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';

const COLLAPSED_ROW_COUNT = 3;

function formatShare(share: number): string {
  return share < 0.01 ? '<1%' : `${Math.round(share * 100)}%`;
}

function CategoryRow({ category, totalYen, share }: CategoryTotal & { share: number }) {
  const { t } = useLocalization();
  const name = t(`common.category.${category}`);
  const amountText = formatYen(totalYen);
  const shareText = formatShare(share);
  return (
    <View accessible aria-label={`${name}, ${amountText}, ${shareText}`} style={styles.row}>
      <View style={styles.line}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="detail" color="muted" style={styles.share}>
          {shareText}
        </Text>
        <Text variant="bodyStrong">{amountText}</Text>
      </View>
      <ProgressBar fraction={share} />
    </View>
  );
}

export function CategoryCard() {
  const { t } = useLocalization();
  const categoryTotals = useAppStore(selectCategoryTotals);
  const monthlyTotalYen = useAppStore(selectMonthlyTotal);
  const [isExpanded, setIsExpanded] = useState(false);

  if (categoryTotals.length === 0) {
    return null;
  }
  const visibleTotals = isExpanded ? categoryTotals : categoryTotals.slice(0, COLLAPSED_ROW_COUNT);
  const toggleLabel = isExpanded
    ? t('history.categories.showFewer')
    : t('history.categories.showAll', { categoryCount: categoryTotals.length });

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="rowTitle">
        {t('history.categories.title')}
      </Text>
      {visibleTotals.map((total) => (
        <CategoryRow key={total.category} {...total} share={total.totalYen / monthlyTotalYen} />
      ))}
      {categoryTotals.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          label={toggleLabel}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { gap: spacing.xs + 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  share: { flexGrow: 1 },
  toggle: { marginTop: -spacing.xs, marginBottom: -spacing.md },
});
