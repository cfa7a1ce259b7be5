import type { ReviewChange } from './reviewChanges';
import type { ResolvedSuggestion } from './suggestionLists';

/** The ticked suggestion of each subscription id, so that a subscription has at most one. */
export type SuggestionSelection = ReadonlyMap<string, { key: string; shareCount: number | null }>;

export const EMPTY_SELECTION: SuggestionSelection = new Map();

export function isSuggestionSelected(
  selection: SuggestionSelection,
  suggestion: ResolvedSuggestion,
): boolean {
  return selection.get(suggestion.subscriptionId)?.key === suggestion.key;
}

/**
 * Ticks `suggestion` in place of any other for its subscription, or unticks it.
 * `shareCount` applies to a family suggestion and defaults to the plan's `seats`.
 */
export function toggleSuggestion(
  selection: SuggestionSelection,
  suggestion: ResolvedSuggestion,
  shareCount: number | null = null,
): SuggestionSelection {
  const nextSelection = new Map(selection);
  if (isSuggestionSelected(selection, suggestion)) {
    nextSelection.delete(suggestion.subscriptionId);
  } else {
    nextSelection.set(suggestion.subscriptionId, { key: suggestion.key, shareCount });
  }
  return nextSelection;
}

/**
 * Lists the changes for the ticked ones among the current `suggestions`. A tick whose suggestion
 * is gone has no effect. So both sides of an overlap are never cancelled together: once the side
 * that stays gets a `cancel` suggestion, no overlap names it.
 */
export function listSelectedChanges(
  suggestions: ResolvedSuggestion[],
  selection: SuggestionSelection,
): ReviewChange[] {
  return suggestions
    .filter((suggestion) => isSuggestionSelected(selection, suggestion))
    .flatMap(({ type, subscriptionId, targetPlan }): ReviewChange[] => {
      if (type === 'cancel' || type === 'overlap') {
        return [{ type, subscriptionId }];
      }
      if (targetPlan === null) {
        return [];
      }
      if (type === 'cheaperPlan') {
        return [{ type, subscriptionId, targetPlan }];
      }
      const shareCount = selection.get(subscriptionId)?.shareCount ?? targetPlan.seats;
      return [{ type, subscriptionId, targetPlan, shareCount }];
    });
}
