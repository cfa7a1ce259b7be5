import type { ResolvedSuggestion } from '../../domain/suggestions/suggestionLists';
import { useLocalization } from '../../i18n/localization';
import { useAppActions } from '../../store/useAppStore';
import { useUndoToast } from '../overlays/useUndoToast';
import { useDisplayNames } from '../subscriptions/useDisplayNames';

/** Returns a function that hides `suggestion` with an Undo toast. */
export function useHideSuggestion(suggestion: ResolvedSuggestion): () => void {
  const { t } = useLocalization();
  const { getName } = useDisplayNames();
  const { hideSuggestion, showSuggestions } = useAppActions();
  const showUndoToast = useUndoToast();

  return () => {
    if (!hideSuggestion(suggestion)) {
      return;
    }
    const message = t('review.hiddenToast', { name: getName(suggestion.subscription) });
    showUndoToast(message, () => showSuggestions([suggestion]));
  };
}
