import { useCallback, useMemo, useState } from 'react';

import { calculateProjection } from '../../domain/suggestions/reviewChanges';
import type { ResolvedSuggestion } from '../../domain/suggestions/suggestionLists';
import {
  EMPTY_SELECTION,
  listSelectedChanges,
  toggleSuggestion,
} from '../../domain/suggestions/suggestionSelection';
import { useApplyChanges } from '../../flows/apply/useApplyChanges';
import { useServices } from '../../services/useServices';
import { selectRecords, selectToday } from '../../store/selectors/stateSelectors';
import { selectSuggestions } from '../../store/selectors/suggestionSelectors';
import { useAppStore } from '../../store/useAppStore';

/** The ticked suggestions, their projected totals and the actions on them. */
export function useReviewSelection() {
  const { haptics } = useServices();
  const applyChanges = useApplyChanges();
  const suggestions = useAppStore(selectSuggestions);
  const records = useAppStore(selectRecords);
  const today = useAppStore(selectToday);
  const [selection, setSelection] = useState(EMPTY_SELECTION);

  const changes = useMemo(
    () => listSelectedChanges(suggestions, selection),
    [suggestions, selection],
  );
  const projection = useMemo(
    () => calculateProjection(records, changes, today),
    [records, changes, today],
  );

  // Independent of `selection`, so that memoized cards skip the renders of other cards' ticks.
  const toggleSelection = useCallback(
    (suggestion: ResolvedSuggestion, shareCount?: number) => {
      haptics.playLightImpact();
      setSelection((current) => toggleSuggestion(current, suggestion, shareCount));
    },
    [haptics],
  );

  function applySelection() {
    if (applyChanges(changes)) {
      setSelection(EMPTY_SELECTION);
    }
  }

  return { selection, changeCount: changes.length, projection, toggleSelection, applySelection };
}
