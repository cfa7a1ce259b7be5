import { indexById, removeWhere } from '../collections';
import { getSuggestionKey } from '../suggestions/suggestionLists';
import type { DismissedSuggestion } from '../suggestions/suggestionSchema';
import { findLatestAnswers } from '../usage/usageAnswers';
import type { StoredData } from './dataSchema';

export function showSuggestions(data: StoredData, suggestions: DismissedSuggestion[]): StoredData {
  const keys = new Set(suggestions.map(getSuggestionKey));
  const dismissedSuggestions = removeWhere(data.dismissedSuggestions, (entry) =>
    keys.has(getSuggestionKey(entry)),
  );
  return { ...data, dismissedSuggestions };
}

export function hideSuggestion(data: StoredData, suggestion: DismissedSuggestion): StoredData {
  const { subscriptionId, type, targetPlanId } = suggestion;
  const otherEntries = showSuggestions(data, [suggestion]).dismissedSuggestions;
  return {
    ...data,
    dismissedSuggestions: [...otherEntries, { subscriptionId, type, targetPlanId }],
  };
}

/** Returns a function that encodes a subscription's plan, price and latest answer as a string. */
function createFingerprintReader(data: StoredData): (subscriptionId: string) => string {
  const recordsById = indexById(data.subscriptions);
  const latestAnswers = findLatestAnswers(data.usageAnswers);
  return (subscriptionId) => {
    const record = recordsById.get(subscriptionId);
    const answer = latestAnswers.get(subscriptionId)?.answer;
    return [record?.planId, record?.priceYen, record?.cycle, answer].join();
  };
}

/**
 * Shows the hidden suggestions of each subscription whose plan, price or latest answer differs
 * from `previousData`. Entries that the change itself added, as an undo does, are kept.
 */
export function removeOutdatedHiddenSuggestions(
  data: StoredData,
  previousData: StoredData,
): StoredData {
  if (previousData.dismissedSuggestions.length === 0) {
    return data;
  }
  const previousEntries = new Set(previousData.dismissedSuggestions);
  const getPreviousFingerprint = createFingerprintReader(previousData);
  const getFingerprint = createFingerprintReader(data);
  const dismissedSuggestions = removeWhere(
    data.dismissedSuggestions,
    (entry) =>
      previousEntries.has(entry) &&
      getFingerprint(entry.subscriptionId) !== getPreviousFingerprint(entry.subscriptionId),
  );
  return { ...data, dismissedSuggestions };
}
