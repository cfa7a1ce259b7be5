import { useScrollToTop } from '@react-navigation/native';
import { memo, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { useScrollContentStyle } from '../../components/layout/contentColumn';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { getShareCount, isSuggestionSelected } from '../../domain/suggestions/suggestionSelection';
import { useLocalization } from '../../i18n/localization';
import {
  selectHiddenSuggestions,
  selectSuggestionGroups,
} from '../../store/selectors/suggestionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { HiddenSuggestionRow, HiddenSuggestionsHeader } from './HiddenSuggestions';
import { buildReviewRows, type ReviewRow } from './reviewRows';
import { ReviewSummary } from './ReviewSummary';
import { useSelectionContext } from './selectionContext';
import { SuggestionCard, type SuggestionCardProps } from './SuggestionCard';

/** A group's header and the cards that fit below the summary on a large phone. */
const INITIAL_ROW_COUNT = 5;

function SelectableCard({ suggestion }: Pick<SuggestionCardProps, 'suggestion'>) {
  const { selection, toggleSelection } = useSelectionContext();
  return (
    <SuggestionCard
      suggestion={suggestion}
      isSelected={isSuggestionSelected(selection, suggestion)}
      shareCount={getShareCount(selection, suggestion)}
      onToggle={toggleSelection}
    />
  );
}

export const ReviewList = memo(function ReviewList() {
  const { t } = useLocalization();
  const contentStyle = useScrollContentStyle();
  const groups = useAppStore(selectSuggestionGroups);
  const hiddenSuggestions = useAppStore(selectHiddenSuggestions);
  const [isHiddenExpanded, setIsHiddenExpanded] = useState(false);
  const listRef = useRef<FlatList<ReviewRow>>(null);
  useScrollToTop(listRef);

  const rows = useMemo(
    () => buildReviewRows(groups, hiddenSuggestions, isHiddenExpanded),
    [groups, hiddenSuggestions, isHiddenExpanded],
  );

  function renderRow({ item: row }: ListRenderItemInfo<ReviewRow>) {
    switch (row.kind) {
      case 'groupHeader':
        return <SectionHeader title={t(`review.group.${row.type}`)} />;
      case 'suggestion':
        return <SelectableCard suggestion={row.suggestion} />;
      case 'hiddenHeader':
        return (
          <HiddenSuggestionsHeader
            hiddenCount={hiddenSuggestions.length}
            isExpanded={isHiddenExpanded}
            onPress={() => setIsHiddenExpanded(!isHiddenExpanded)}
          />
        );
      case 'hiddenSuggestion':
        return <HiddenSuggestionRow suggestion={row.suggestion} isLast={row.isLast} />;
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      ListHeaderComponent={ReviewSummary}
      initialNumToRender={INITIAL_ROW_COUNT}
      maxToRenderPerBatch={INITIAL_ROW_COUNT}
      windowSize={5}
      contentContainerStyle={contentStyle}
    />
  );
});
