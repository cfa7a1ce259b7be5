import { memo, useMemo } from 'react';
import { SectionList, type SectionListRenderItemInfo, StyleSheet, View } from 'react-native';

import { useScrollContentStyle } from '../../components/layout/contentColumn';
import { SectionHeader } from '../../components/layout/SectionHeader';
import type { MonthKey } from '../../domain/dates/dateSchemas';
import { groupEventsByMonth } from '../../domain/history/groupEventsByMonth';
import type { ReviewEvent } from '../../domain/history/historySchema';
import { useLocalization } from '../../i18n/localization';
import { selectReviewEvents } from '../../store/selectors/historySelectors';
import { useAppStore } from '../../store/useAppStore';
import { spacing } from '../../theme/tokens';
import { CategoryCard } from './CategoryCard';
import { EventRow } from './EventRow';
import { MonthChartCard } from './MonthChartCard';
import { NoEventsCard } from './NoEventsCard';
import { SavedCard } from './SavedCard';

/** The cards above the events fill a phone's first screen. */
const INITIAL_ITEM_COUNT = 6;

const SummaryCards = memo(function SummaryCards() {
  return (
    <View style={styles.cards}>
      <SavedCard />
      <MonthChartCard />
      <CategoryCard />
    </View>
  );
});

function renderEvent({ item, index, section }: SectionListRenderItemInfo<ReviewEvent>) {
  return <EventRow event={item} isFirst={index === 0} isLast={index === section.data.length - 1} />;
}

export function HistoryList() {
  const { t, formatDate } = useLocalization();
  const contentStyle = useScrollContentStyle();
  const events = useAppStore(selectReviewEvents);
  const sections = useMemo(
    () => Array.from(groupEventsByMonth(events), ([month, data]) => ({ key: month, month, data })),
    [events],
  );

  return (
    <SectionList<ReviewEvent, { month: MonthKey }>
      sections={sections}
      renderItem={renderEvent}
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={t('history.events.monthTitle', {
              month: formatDate(section.month, 'yearMonth'),
            })}
          />
        </View>
      )}
      ListHeaderComponent={SummaryCards}
      ListEmptyComponent={NoEventsCard}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ITEM_COUNT}
      windowSize={5}
      contentContainerStyle={contentStyle}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  sectionHeader: { marginTop: spacing.md },
});
