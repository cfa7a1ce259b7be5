import { groupBy } from '../../domain/collections';
import { buildSuggestions } from '../../domain/suggestions/buildSuggestions';
import {
  calculateMaximumSaving,
  groupSuggestionsByType,
  type ResolvedSuggestion,
  resolveSuggestions,
} from '../../domain/suggestions/suggestionLists';
import type { AppStoreState } from '../appStoreState';
import { createSelector } from './createSelector';
import {
  selectCatalog,
  selectRecords,
  selectStatus,
  selectToday,
  selectUsageAnswers,
} from './stateSelectors';
import { selectSubscriptionsById } from './subscriptionSelectors';

const NO_SUGGESTIONS: ResolvedSuggestion[] = [];

const selectDismissedSuggestions = (state: AppStoreState) => state.data.dismissedSuggestions;

const selectUnresolvedSuggestions = createSelector(
  [selectRecords, selectUsageAnswers, selectCatalog, selectStatus, selectToday],
  (records, usageAnswers, catalog, status, today) =>
    buildSuggestions({ records, usageAnswers, catalog, status, today }),
);

const selectAllSuggestions = createSelector(
  [selectUnresolvedSuggestions, selectDismissedSuggestions, selectSubscriptionsById, selectCatalog],
  resolveSuggestions,
);

/** The suggestions that are not hidden, largest saving first. */
export const selectSuggestions = createSelector([selectAllSuggestions], (suggestions) =>
  suggestions.filter(({ isHidden }) => !isHidden),
);

export const selectHiddenSuggestions = createSelector([selectAllSuggestions], (suggestions) =>
  suggestions.filter(({ isHidden }) => isHidden),
);

export const selectSuggestionCount = (state: AppStoreState) => selectSuggestions(state).length;

export const selectSuggestionGroups = createSelector([selectSuggestions], groupSuggestionsByType);

/** The monthly amount of "Save up to". */
export const selectMaximumSaving = createSelector([selectSuggestions], calculateMaximumSaving);

const selectSuggestionsBySubscriptionId = createSelector([selectSuggestions], (suggestions) =>
  groupBy(suggestions, ({ subscriptionId }) => subscriptionId),
);

export function selectSubscriptionSuggestions(
  state: AppStoreState,
  subscriptionId: string,
): ResolvedSuggestion[] {
  return selectSuggestionsBySubscriptionId(state).get(subscriptionId) ?? NO_SUGGESTIONS;
}
