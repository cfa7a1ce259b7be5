import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components/primitives/Tag';
import { Text } from '../../components/primitives/Text';
import { addMonths } from '../../domain/dates/calendar';
import type { MonthlySnapshot } from '../../domain/history/historySchema';
import { formatYen } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';

interface MonthSummaryProps extends MonthlySnapshot {
  /** The change from the month before, or null if that month has no total. */
  differenceYen: number | null;
}

function DifferenceTag({ month, differenceYen }: Omit<MonthSummaryProps, 'totalYen'>) {
  const { t, formatDate } = useLocalization();
  if (differenceYen === null) {
    return <Tag tone="muted" label={t('history.chart.firstMonth')} />;
  }
  const values = {
    amount: formatYen(Math.abs(differenceYen)),
    month: formatDate(addMonths(month, -1), 'shortMonth'),
  };
  if (differenceYen === 0) {
    return <Tag tone="muted" label={t('history.chart.noChange', values)} />;
  }
  return differenceYen > 0 ? (
    <Tag tone="danger" icon="arrow-up" label={t('history.chart.increase', values)} />
  ) : (
    <Tag tone="success" icon="arrow-down" label={t('history.chart.decrease', values)} />
  );
}

/** The total and the change of the month that is selected in the chart. */
export function MonthSummary({ month, totalYen, differenceYen }: MonthSummaryProps) {
  const { formatDate } = useLocalization();
  return (
    <View accessible aria-live="polite">
      <Text variant="detail" color="muted">
        {formatDate(month, 'yearMonth')}
      </Text>
      <View style={styles.amounts}>
        <Text variant="title">{formatYen(totalYen)}</Text>
        <DifferenceTag month={month} differenceYen={differenceYen} />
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
