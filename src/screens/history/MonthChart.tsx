import { type Ref, useImperativeHandle, useRef } from 'react';
import { FlatList } from 'react-native';

import type { MonthKey } from '../../domain/dates/dateSchemas';
import type { MonthlySnapshot } from '../../domain/history/historySchema';
import { formatInteger } from '../../i18n/formatters';
import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../theme/theme';
import { calculateChartLayout } from './chartLayout';
import { MonthBar } from './MonthBar';

export interface MonthChartHandle {
  /** Centres the bar of `series[index]`, as far as the ends of the chart allow. */
  scrollToIndex: (index: number) => void;
}

interface MonthChartProps {
  ref: Ref<MonthChartHandle>;
  /** Oldest first, and not empty. */
  series: MonthlySnapshot[];
  width: number;
  selectedMonth: MonthKey;
  onSelect: (month: MonthKey) => void;
}

export function MonthChart({ ref, series, width, selectedMonth, onSelect }: MonthChartProps) {
  const { t } = useLocalization();
  const { typography, isReduceMotionEnabled } = useTheme();
  const listRef = useRef<FlatList<MonthlySnapshot>>(null);
  const maxTotalYen = Math.max(1, ...series.map(({ totalYen }) => totalYen));
  const { columnWidth, visibleColumnCount } = calculateChartLayout({
    chartWidth: width,
    monthCount: series.length,
    valueLength: formatInteger(maxTotalYen).length,
    fontSize: typography.gridCaption.fontSize,
  });

  useImperativeHandle(ref, () => ({
    scrollToIndex: (index) => {
      const firstIndex = Math.max(0, index - Math.floor(visibleColumnCount / 2));
      const offset = firstIndex * columnWidth;
      listRef.current?.scrollToOffset({ offset, animated: !isReduceMotionEnabled });
    },
  }));

  return (
    <FlatList
      // `initialScrollIndex` applies only on mount, so a change of layout mounts the list again.
      key={`${series.length}-${columnWidth}`}
      ref={listRef}
      role="radiogroup"
      aria-label={t('history.chart.title')}
      horizontal
      data={series}
      keyExtractor={({ month }) => month}
      renderItem={({ item, index }) => (
        <MonthBar
          {...item}
          maxTotalYen={maxTotalYen}
          width={columnWidth}
          isYearShown={index === 0 || item.month.endsWith('-01')}
          isSelected={item.month === selectedMonth}
          onSelect={onSelect}
        />
      )}
      getItemLayout={(_, index) => ({ index, length: columnWidth, offset: index * columnWidth })}
      initialScrollIndex={series.length - visibleColumnCount}
      initialNumToRender={visibleColumnCount}
      windowSize={3}
      snapToInterval={columnWidth}
      showsHorizontalScrollIndicator={false}
      style={{ width, flexGrow: 0 }}
    />
  );
}
