import dayjs from 'dayjs';
import { useState, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '../../src/services/DatePicker';
import { useServices } from '../../src/services/useServices';

const DAYS_PER_WEEK = 7;
const TEXT_COLORS = {
  light: { primary: '#1A1C2E', muted: '#5B6478' },
  dark: { primary: '#F8FAFC', muted: '#94A3B8' },
};
const MONTH_STEPS = [
  { label: 'Previous year', symbol: '«', monthCount: -12 },
  { label: 'Previous month', symbol: '‹', monthCount: -1 },
  { label: 'Next month', symbol: '›', monthCount: 1 },
  { label: 'Next year', symbol: '»', monthCount: 12 },
];

/** An inline month calendar, like the iOS picker. Each day's label is its ISO date. */
export function FakeDatePicker(props: DatePickerProps) {
  const { value, minimumDate, language, accentColor, onSelect, onDismiss } = props;
  const { appearance } = useServices();
  const colors = TEXT_COLORS[useSyncExternalStore(appearance.onChange, appearance.getColorScheme)];
  const [month, setMonth] = useState(() => dayjs(value).startOf('month'));

  const days = Array.from({ length: month.daysInMonth() }, (_, index) => month.add(index, 'day'));
  const weekdayFormat = new Intl.DateTimeFormat(language, { weekday: 'short' });
  const monthFormat = new Intl.DateTimeFormat(language, { year: 'numeric', month: 'long' });

  return (
    <View>
      <View style={styles.header}>
        <Text style={[styles.title, { color: colors.primary }]}>
          {monthFormat.format(month.toDate())}
        </Text>
        {MONTH_STEPS.map(({ label, symbol, monthCount }) => (
          <Pressable
            key={label}
            role="button"
            aria-label={label}
            style={styles.stepButton}
            onPress={() => setMonth(month.add(monthCount, 'month'))}
          >
            <Text style={[styles.stepSymbol, { color: colors.primary }]}>{symbol}</Text>
          </Pressable>
        ))}
      </View>
      <View style={styles.grid} aria-hidden>
        {Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => (
          <Text key={weekday} style={[styles.weekday, { color: colors.muted }]}>
            {weekdayFormat.format(month.day(weekday).toDate())}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        {Array.from({ length: month.day() }, (_, weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {days.map((day) => {
          const date = day.format('YYYY-MM-DD');
          const isSelected = date === value;
          const isDisabled = date < (minimumDate ?? date);
          return (
            <Pressable
              key={date}
              role="button"
              aria-label={date}
              aria-selected={isSelected}
              disabled={isDisabled}
              style={[styles.cell, isDisabled && styles.disabled]}
              onPress={() => {
                onSelect(date);
                onDismiss();
              }}
            >
              <View style={[styles.day, isSelected && { backgroundColor: accentColor }]}>
                <Text
                  style={[styles.dayText, isSelected ? styles.selected : { color: colors.primary }]}
                >
                  {day.date()}
                </Text>
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const COLUMN_WIDTH = '14.28%';

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 8 },
  title: { flex: 1, fontSize: 16, fontWeight: '600' },
  stepButton: { width: 36, height: 44, alignItems: 'center', justifyContent: 'center' },
  stepSymbol: { fontSize: 22 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN_WIDTH, paddingVertical: 4, textAlign: 'center', fontSize: 12 },
  cell: { width: COLUMN_WIDTH, height: 44, alignItems: 'center', justifyContent: 'center' },
  day: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  dayText: { fontSize: 17 },
  selected: { color: '#FFFFFF', fontWeight: '700' },
  disabled: { opacity: 0.3 },
});
