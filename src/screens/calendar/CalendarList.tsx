import { SectionList, type SectionListRenderItemInfo, StyleSheet, View } from 'react-native';

import { useScrollContentStyle } from '../../components/layout/contentColumn';
import { SectionHeader, type SectionHeaderProps } from '../../components/layout/SectionHeader';
import { TextLink } from '../../components/primitives/TextLink';
import type { Charge } from '../../domain/calendar/monthCharges';
import { type Localization, useLocalization } from '../../i18n/localization';
import { spacing } from '../../theme/tokens';
import { ChargeRow } from './ChargeRow';
import { MonthGrid } from './MonthGrid';
import { EmptyDay, EmptyMonth } from './NoCharges';
import { PaymentSummary } from './PaymentSummary';
import type { CalendarState } from './useCalendar';
import { useRevealListStart } from './useRevealListStart';

/** The grid leaves room for about three rows on a phone's first screen. */
const INITIAL_ITEM_COUNT = 4;

interface ChargeSection extends SectionHeaderProps {
  key: string;
  data: Charge[];
}

/** Returns one section for the selected day, or else the month's sections that have charges. */
function buildSections(calendar: CalendarState, { t, formatDate }: Localization): ChargeSection[] {
  const { charges, selectedDate, toggleDate } = calendar;
  if (selectedDate === null) {
    return [
      { key: 'upcoming', title: t('calendar.upcoming'), data: charges.upcomingCharges },
      { key: 'past', title: t('calendar.past'), data: charges.pastCharges },
    ].filter(({ data }) => data.length > 0);
  }
  return [
    {
      key: 'day',
      title: formatDate(selectedDate, 'weekdayMonthDay'),
      action: <TextLink label={t('calendar.showMonth')} onPress={() => toggleDate(selectedDate)} />,
      data: charges.chargesByDate.get(selectedDate) ?? [],
    },
  ];
}

function renderCharge({ item, index, section }: SectionListRenderItemInfo<Charge, ChargeSection>) {
  return (
    <ChargeRow charge={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
  );
}

export function CalendarList({ calendar }: { calendar: CalendarState }) {
  const localization = useLocalization();
  const contentStyle = useScrollContentStyle();
  const { listRef, onListLayout, onHeaderLayout } = useRevealListStart<ChargeSection>(
    calendar.selectedDate,
  );

  return (
    <SectionList
      ref={listRef}
      sections={buildSections(calendar, localization)}
      keyExtractor={({ record }) => record.id}
      renderItem={renderCharge}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader title={section.title} action={section.action} />
        </View>
      )}
      renderSectionFooter={({ section }) => (section.data.length === 0 ? <EmptyDay /> : null)}
      ListHeaderComponent={
        <View style={styles.header} onLayout={onHeaderLayout}>
          <PaymentSummary charges={calendar.charges} isCurrentMonth={calendar.isCurrentMonth} />
          <MonthGrid calendar={calendar} />
        </View>
      }
      ListEmptyComponent={<EmptyMonth month={calendar.month} />}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={5}
      onLayout={onListLayout}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  sectionHeader: { marginTop: spacing.sm },
});
