import type { ReviewChange } from './reviewChanges';
import type { ResolvedSuggestion } from './suggestionLists';

/** The selected suggestion of each subscription id, so that a subscription has at most one. */
export type SuggestionSelection = ReadonlyMap<string, { key: string; shareCount: number | null }>;

export const EMPTY_SELECTION: SuggestionSelection = new Map();

export function isSuggestionSelected(
  selection: SuggestionSelection,
  suggestion: ResolvedSuggestion,
): boolean {
  return selection.get(suggestion.subscriptionId)?.key === suggestion.key;
}

/**
 * Selects `suggestion` in place of any other for its subscription, or deselects it.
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

/** Returns the `shareCount` that `suggestion` was selected with, or null. */
export function getShareCount(
  selection: SuggestionSelection,
  suggestion: ResolvedSuggestion,
): number | null {
  const entry = selection.get(suggestion.subscriptionId);
  return entry?.key === suggestion.key ? entry.shareCount : null;
}

/** Returns null for a plan suggestion whose `targetPlan` is not in the catalog. */
export function toReviewChange(
  { type, subscriptionId, targetPlan }: ResolvedSuggestion,
  shareCount: number | null,
): ReviewChange | null {
  if (type === 'cancel' || type === 'overlap') {
    return { type, subscriptionId };
  }
  if (targetPlan === null) {
    return null;
  }
  return type === 'cheaperPlan'
    ? { type, subscriptionId, targetPlan }
    : { type, subscriptionId, targetPlan, shareCount: shareCount ?? targetPlan.seats };
}

/**
 * Lists the changes of the selected `suggestions`, and ignores an entry of `selection` whose
 * suggestion no longer exists. So both sides of an overlap are never cancelled together: once the
 * retained side gets a `cancel` suggestion, no overlap names it.
 */
export function listSelectedChanges(
  suggestions: ResolvedSuggestion[],
  selection: SuggestionSelection,
): ReviewChange[] {
  return suggestions
    .filter((suggestion) => isSuggestionSelected(selection, suggestion))
    .flatMap(
      (suggestion) => toReviewChange(suggestion, getShareCount(selection, suggestion)) ?? [],
    );
}
