import { useEffect, useMemo } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useUndoToast } from '../../components/overlays/useUndoToast';
import { calculateReviewResult } from '../../domain/suggestions/reviewResult';
import { useLocalization } from '../../i18n/localization';
import {
  selectAppliedChanges,
  selectPendingCancellation,
  selectRecords,
  selectToday,
} from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';
import { useCanShowQueuedSheet } from '../useCanShowQueuedSheet';
import { ResultSheet } from './ResultSheet';

/** Shows the result of an applied review once its cancellations are finished or skipped. */
export function ApplyFlow() {
  const hasAppliedChanges = useAppStore((state) => selectAppliedChanges(state).length > 0);
  const isQueueEmpty = useAppStore((state) => selectPendingCancellation(state) === null);
  return hasAppliedChanges && isQueueEmpty && <FinishedReview />;
}

function FinishedReview() {
  const { t } = useLocalization();
  const { showToast } = useOverlayActions();
  const showUndoToast = useUndoToast();
  const { closeReviewResult } = useAppActions();
  const canShowSheet = useCanShowQueuedSheet();
  const undoStack = useFlowStore((state) => state.reviewUndoStack);
  const changes = useAppStore(selectAppliedChanges);
  const records = useAppStore(selectRecords);
  const today = useAppStore(selectToday);
  const result = useMemo(
    () => calculateReviewResult(changes, records, today),
    [changes, records, today],
  );
  const changeCount = result.switchedRecords.length + result.cancelledRecords.length;
  const canUndo = undoStack.length > 0;

  useEffect(() => {
    if (changeCount === 0) {
      closeReviewResult();
      showToast({ message: t('review.result.unchanged') });
    }
  }, [changeCount, closeReviewResult, showToast, t]);

  // The last undo function also removes `appliedChanges`, which closes the result.
  function undoReview() {
    if (undoStack.every((undo) => undo())) {
      showToast({ message: t('review.result.undone') });
    }
  }

  function closeResult() {
    closeReviewResult();
    const message = t('review.result.applied', { count: changeCount });
    if (canUndo) {
      showUndoToast(message, undoReview);
    } else {
      showToast({ message });
    }
  }

  if (changeCount === 0 || !canShowSheet) {
    return null;
  }
  return <ResultSheet result={result} onUndo={canUndo ? undoReview : null} onClose={closeResult} />;
}
