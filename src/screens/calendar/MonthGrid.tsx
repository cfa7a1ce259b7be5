import { useMemo } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/primitives/Text';
import { buildMonthGrid, DAYS_PER_WEEK } from '../../domain/calendar/monthGrid';
import { useLocalization } from '../../i18n/localization';
import { createUseStyles } from '../../theme/createUseStyles';
import { MIN_TARGET_SIZE, spacing } from '../../theme/tokens';
import { DayCell } from './DayCell';
import type { CalendarState } from './useCalendar';

export function MonthGrid({ calendar }: { calendar: CalendarState }) {
  const { month, today, charges, selectedDate, toggleDate } = calendar;
  const { formatDate } = useLocalization();
  const styles = useStyles();
  const weeks = useMemo(() => buildMonthGrid(month), [month]);
  // The second week of a month is always complete.
  const weekdayNames = weeks[1]?.map((date) => date && formatDate(date, 'shortWeekday'));

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.week, styles.weekdays]}>
        {weekdayNames?.map((name) => (
          <Text key={name} variant="gridCaption" color="muted" isCentered style={styles.column}>
            {name}
          </Text>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.column}>
              {date !== null && (
                <DayCell
                  date={date}
                  today={today}
                  charges={charges.chargesByDate.get(date)}
                  isSelected={date === selectedDate}
                  onPress={toggleDate}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createUseStyles(({ contentWidth }) => ({
  // On a narrow phone the grid extends into the gutters, so that each day is a full-size target.
  grid: {
    width: Math.max(contentWidth + spacing.xs, DAYS_PER_WEEK * MIN_TARGET_SIZE),
    alignSelf: 'center',
  },
  week: { flexDirection: 'row' },
  weekdays: { marginBottom: spacing.xs },
  column: { flex: 1 },
}));
