import { useScrollToTop } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { FlatList, type ListRenderItemInfo } from 'react-native';

import { useScrollContentStyle } from '../../components/layout/contentColumn';
import { SectionHeader } from '../../components/layout/SectionHeader';
import {
  getShareCount,
  isSuggestionSelected,
  type SuggestionSelection,
} from '../../domain/suggestions/suggestionSelection';
import { useLocalization } from '../../i18n/localization';
import {
  selectHiddenSuggestions,
  selectSuggestionGroups,
} from '../../store/selectors/suggestionSelectors';
import { useAppStore } from '../../store/useAppStore';
import { HiddenSuggestionRow, HiddenSuggestionsHeader } from './HiddenSuggestions';
import { buildReviewRows, type ReviewRow } from './reviewRows';
import { SuggestionCard, type SuggestionCardProps } from './SuggestionCard';

/** In screen heights. A tick visits every mounted row, so few are kept mounted. */
const WINDOW_SIZE = 7;

interface ReviewListProps {
  header: ReactElement;
  selection: SuggestionSelection;
  onToggle: SuggestionCardProps['onToggle'];
}

export function ReviewList({ header, selection, onToggle }: ReviewListProps) {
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
        return (
          <SuggestionCard
            suggestion={row.suggestion}
            isSelected={isSuggestionSelected(selection, row.suggestion)}
            shareCount={getShareCount(selection, row.suggestion)}
            onToggle={onToggle}
          />
        );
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
      ListHeaderComponent={header}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={contentStyle}
    />
  );
}
