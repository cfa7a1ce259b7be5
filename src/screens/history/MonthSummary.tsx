import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/primitives/Text';
import { MonthlyDifference } from '../../components/subscriptions/MonthlyDifference';
import type { MonthlySnapshot } from '../../domain/history/historySchema';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';

interface MonthSummaryProps extends MonthlySnapshot {
  /** The change from the month before, or null if that month has no total. */
  differenceYen: number | null;
}

/** The total and the change of the month that is selected in the chart. */
export function MonthSummary({ month, totalYen, differenceYen }: MonthSummaryProps) {
  const { t, formatDate } = useLocalization();
  return (
    <View accessible aria-live="polite">
      <Text variant="detail" color="muted">
        {formatDate(month, 'yearMonth')}
      </Text>
      <View style={styles.amounts}>
        <Text variant="title">{formatYen(totalYen)}</Text>
        <MonthlyDifference
          month={month}
          differenceYen={differenceYen}
          placeholder={t('history.chart.firstMonth')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
