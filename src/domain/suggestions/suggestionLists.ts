import type { CatalogPlan } from '../catalog/catalogSchema';
import { type Catalog, findPlan } from '../catalog/indexCatalog';
import { groupBy, sumBy } from '../collections';
import type { Subscription } from '../subscriptions/subscriptionSchema';
import {
  type DismissedSuggestion,
  type Suggestion,
  type SuggestionType,
  suggestionTypeSchema,
} from './suggestionSchema';

/** A suggestion with its ids resolved: everything that its card shows. */
export interface ResolvedSuggestion extends Suggestion {
  key: string;
  subscription: Subscription;
  targetPlan: CatalogPlan | null;
  overlappingSubscription: Subscription | null;
  isHidden: boolean;
}

export interface SuggestionGroup {
  type: SuggestionType;
  suggestions: ResolvedSuggestion[];
}

/** Identifies a suggestion across recomputations. */
export function getSuggestionKey(suggestion: DismissedSuggestion): string {
  return `${suggestion.subscriptionId}:${suggestion.type}:${suggestion.targetPlanId ?? ''}`;
}

export function resolveSuggestions(
  suggestions: Suggestion[],
  dismissedSuggestions: DismissedSuggestion[],
  subscriptionsById: ReadonlyMap<string, Subscription>,
  catalog: Catalog,
): ResolvedSuggestion[] {
  const hiddenKeys = new Set(dismissedSuggestions.map(getSuggestionKey));
  const findSubscription = (id: string | null) =>
    id === null ? null : (subscriptionsById.get(id) ?? null);

  return suggestions.flatMap((suggestion) => {
    const subscription = findSubscription(suggestion.subscriptionId);
    if (subscription === null) {
      return [];
    }
    const key = getSuggestionKey(suggestion);
    return {
      ...suggestion,
      key,
      subscription,
      targetPlan: findPlan(catalog, suggestion.targetPlanId),
      overlappingSubscription: findSubscription(suggestion.overlappingSubscriptionId),
      isHidden: hiddenKeys.has(key),
    };
  });
}

/** Returns the non-empty groups in the order of `suggestionTypeSchema`. */
export function groupSuggestionsByType(suggestions: ResolvedSuggestion[]): SuggestionGroup[] {
  const groups = groupBy(suggestions, ({ type }) => type);
  return suggestionTypeSchema.options
    .map((type) => ({ type, suggestions: groups.get(type) ?? [] }))
    .filter((group) => group.suggestions.length > 0);
}

/** Sums each subscription's largest monthly saving, leaving out advisory family suggestions. */
export function calculateMaximumSaving(suggestions: Suggestion[]): number {
  const groups = groupBy(
    suggestions.filter(({ type }) => type !== 'family'),
    ({ subscriptionId }) => subscriptionId,
  );
  return sumBy(Array.from(groups.values()), (group) =>
    Math.max(...group.map(({ savingYenMonthly }) => savingYenMonthly)),
  );
}
