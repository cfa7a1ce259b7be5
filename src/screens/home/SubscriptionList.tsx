import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef, useState } from 'react';
import { type FlatList, StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import { useScrollContentStyle } from '../../components/layout/contentColumn';
import { sortSubscriptions } from '../../domain/subscriptions/sortSubscriptions';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { selectCatalog, selectSortOrder } from '../../store/selectors/stateSelectors';
import {
  selectCancelledSubscriptions,
  selectListedSubscriptions,
} from '../../store/selectors/subscriptionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { ANIMATION_DURATION_MS, spacing } from '../../theme/tokens';
import { CancelledHeader } from './CancelledHeader';
import { HomeNotices } from './HomeNotices';
import { ListTitle } from './ListTitle';
import { SubscriptionRow } from './SubscriptionRow';
import { TotalCard } from './TotalCard';
import { TotalDetails } from './TotalDetails';

const CANCELLED_HEADER = 'cancelledHeader';
const ROW_TRANSITION = LinearTransition.duration(ANIMATION_DURATION_MS);

/** The rows that fit below the total card and one notice. Later rows fade in. */
const INITIAL_ROW_COUNT = 4;

type ListItem = Subscription | typeof CANCELLED_HEADER;

function useListItems(isCancelledExpanded: boolean): ListItem[] {
  const { language } = useLocalization();
  const catalog = useAppStore(selectCatalog);
  const sortOrder = useAppStore(selectSortOrder);
  const listed = useAppStore(selectListedSubscriptions);
  const cancelled = useAppStore(selectCancelledSubscriptions);

  return useMemo(() => {
    const sorted = sortSubscriptions(listed, sortOrder, catalog, language);
    if (cancelled.length === 0) {
      return sorted;
    }
    return [...sorted, CANCELLED_HEADER, ...(isCancelledExpanded ? cancelled : [])];
  }, [listed, cancelled, isCancelledExpanded, sortOrder, catalog, language]);
}

function getItemKey(item: ListItem): string {
  return item === CANCELLED_HEADER ? item : item.id;
}

export function SubscriptionList() {
  const contentStyle = useScrollContentStyle();
  const listRef = useRef<FlatList<ListItem>>(null);
  const [isCancelledExpanded, setIsCancelledExpanded] = useState(false);
  const items = useListItems(isCancelledExpanded);
  useScrollToTop(listRef);

  return (
    <Animated.FlatList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item }) =>
        item === CANCELLED_HEADER ? (
          <CancelledHeader isExpanded={isCancelledExpanded} onToggle={setIsCancelledExpanded} />
        ) : (
          <SubscriptionRow subscription={item} />
        )
      }
      ListHeaderComponent={ListHeader}
      itemLayoutAnimation={ROW_TRANSITION}
      skipEnteringExitingAnimations
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={5}
      contentContainerStyle={contentStyle}
    />
  );
}

const ListHeader = memo(function ListHeader() {
  return (
    <>
      <View style={styles.cards}>
        <TotalCard>
          <TotalDetails />
        </TotalCard>
        <HomeNotices />
      </View>
      <ListTitle />
    </>
  );
});

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
