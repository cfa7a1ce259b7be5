import { applyReviewChanges } from '../../domain/data/applyReviewChanges';
import { hideSuggestion, showSuggestions } from '../../domain/data/hiddenSuggestionChanges';
import type { Language } from '../../domain/settings/settingsSchema';
import type { ReviewChange } from '../../domain/suggestions/reviewChanges';
import type { DismissedSuggestion } from '../../domain/suggestions/suggestionSchema';
import type { ActionContext, Undo } from '../actionContext';

export function createReviewActions({
  writeData,
  writeUndoableData,
  writeDismissal,
}: ActionContext) {
  return {
    hideSuggestion: (suggestion: DismissedSuggestion): boolean =>
      writeData((data) => hideSuggestion(data, suggestion)),

    showSuggestions: (suggestions: DismissedSuggestion[]): boolean =>
      writeData((data) => showSuggestions(data, suggestions)),

    /** The undo reverts the plan switches and dequeues the cancellations that are still open. */
    applyChanges: (changes: ReviewChange[], language: Language): Undo | null =>
      writeUndoableData((data, context) => applyReviewChanges(data, changes, language, context)),

    closeReviewResult: (): void => writeDismissal((data) => ({ ...data, appliedChanges: [] })),
  };
}
