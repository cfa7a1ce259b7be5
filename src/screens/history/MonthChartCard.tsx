import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/primitives/Card';
import { Divider } from '../../components/primitives/Divider';
import { IconButton } from '../../components/primitives/IconButton';
import { Text } from '../../components/primitives/Text';
import type { MonthKey } from '../../domain/dates/dateSchemas';
import { calculateMonthlyDifference } from '../../domain/history/snapshots';
import { useLocalization } from '../../i18n/localization';
import { selectMonthSeries } from '../../store/selectors/historySelectors';
import { useAppStore } from '../../store/useAppStore';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { MonthChart, type MonthChartHandle } from './MonthChart';
import { MonthSummary } from './MonthSummary';

/** The card's padding and border on one side. */
const CARD_INSET = spacing.lg + 1;

export function MonthChartCard() {
  const { t } = useLocalization();
  const { contentWidth } = useTheme();
  const series = useAppStore(selectMonthSeries);
  const chartRef = useRef<MonthChartHandle>(null);
  const [pickedMonth, setPickedMonth] = useState<MonthKey | null>(null);
  const selected = series.find(({ month }) => month === pickedMonth) ?? series.at(-1);

  if (selected === undefined) {
    return null;
  }
  const selectedIndex = series.indexOf(selected);
  const hasSingleMonth = series.length === 1;

  function selectIndex(index: number) {
    setPickedMonth(series[index]?.month ?? null);
    chartRef.current?.scrollToIndex(index);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {t('history.chart.title')}
        </Text>
        {!hasSingleMonth && (
          <View style={styles.buttons}>
            <IconButton
              icon="chevron-left"
              variant="plain"
              label={t('history.chart.previousMonth')}
              isDisabled={selectedIndex === 0}
              onPress={() => selectIndex(selectedIndex - 1)}
            />
            <IconButton
              icon="chevron-right"
              variant="plain"
              label={t('history.chart.nextMonth')}
              isDisabled={selectedIndex === series.length - 1}
              onPress={() => selectIndex(selectedIndex + 1)}
            />
          </View>
        )}
      </View>
      <MonthChart
        ref={chartRef}
        series={series}
        width={contentWidth - 2 * CARD_INSET}
        selectedMonth={selected.month}
        onSelect={setPickedMonth}
      />
      <Divider />
      <MonthSummary
        {...selected}
        differenceYen={calculateMonthlyDifference(series, selected.totalYen, selected.month)}
      />
      {hasSingleMonth && (
        <Text variant="detail" color="muted">
          {t('history.chart.oneMonth')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  title: { flex: 1 },
  // The negative margins keep the full-size targets from adding height to the header.
  buttons: { flexDirection: 'row', marginVertical: -spacing.md, marginRight: -spacing.md },
});
