import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN } from '../../components/layout/contentColumn';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { IconButton } from '../../components/primitives/IconButton';
import { Text } from '../../components/primitives/Text';
import { useLocalization } from '../../i18n/localization';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import type { CalendarState } from './useCalendar';

/** The content width, at the default text size, that fits a month's name beside three buttons. */
const MIN_SINGLE_ROW_WIDTH = 340;

export function CalendarHeader({ calendar }: { calendar: CalendarState }) {
  const { t, formatDate } = useLocalization();
  const { contentWidth, fontScale } = useTheme();
  const title = formatDate(calendar.month, 'yearMonth');
  const previousButton = (
    <IconButton
      icon="chevron-left"
      label={t('calendar.previousMonth')}
      isDisabled={calendar.isCurrentMonth}
      onPress={() => calendar.moveMonth(-1)}
    />
  );
  const nextButton = (
    <IconButton
      icon="chevron-right"
      label={t('calendar.nextMonth')}
      isDisabled={calendar.isLastMonth}
      onPress={() => calendar.moveMonth(1)}
    />
  );

  if (contentWidth / fontScale > MIN_SINGLE_ROW_WIDTH) {
    const actions = (
      <View style={styles.row}>
        {previousButton}
        {nextButton}
      </View>
    );
    return <ScreenHeader title={title} actions={actions} />;
  }
  return (
    <>
      <ScreenHeader title={t('calendar.title')} />
      <View style={[styles.row, styles.monthRow]}>
        {previousButton}
        <Text role="heading" variant="section" isCentered style={styles.month}>
          {title}
        </Text>
        {nextButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  monthRow: { ...CONTENT_COLUMN, paddingBottom: spacing.sm },
  month: { flex: 1 },
});
