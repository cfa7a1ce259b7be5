import { useEffect, useMemo } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { useUndoToast } from '../../components/overlays/useUndoToast';
import { calculateReviewResult } from '../../domain/suggestions/reviewResult';
import { useLocalization } from '../../i18n/localization';
import {
  selectPendingCancellation,
  selectRecords,
  selectToday,
} from '../../store/selectors/stateSelectors';
import { useAppStore } from '../../store/useAppStore';
import { type UndoableReview, useFlowStore, useFlowStoreApi } from '../flowStore';
import { useCanShowQueuedSheet } from '../useCanShowQueuedSheet';
import { ResultSheet } from './ResultSheet';

/** Shows the result of an applied review once its cancellations are finished or skipped. */
export function ApplyFlow() {
  const appliedReview = useFlowStore((state) => state.appliedReview);
  const isQueueEmpty = useAppStore((state) => selectPendingCancellation(state) === null);
  return appliedReview && isQueueEmpty && <FinishedReview review={appliedReview} />;
}

function FinishedReview({ review }: { review: UndoableReview }) {
  const { t } = useLocalization();
  const { showToast } = useOverlayActions();
  const showUndoToast = useUndoToast();
  const flowStore = useFlowStoreApi();
  const canShowSheet = useCanShowQueuedSheet();
  const records = useAppStore(selectRecords);
  const today = useAppStore(selectToday);
  const result = useMemo(
    () => calculateReviewResult(review, records, today),
    [review, records, today],
  );
  const changeCount = result.switchedRecords.length + result.cancelledRecords.length;

  useEffect(() => {
    if (changeCount === 0) {
      flowStore.setState({ appliedReview: null });
      showToast({ message: t('review.result.unchanged') });
    }
  }, [changeCount, flowStore, showToast, t]);

  function undoReview() {
    if (review.undoStack.every((undo) => undo())) {
      flowStore.setState({ appliedReview: null });
      showToast({ message: t('review.result.undone') });
    }
  }

  function closeResult() {
    flowStore.setState({ appliedReview: null });
    showUndoToast(t('review.result.applied', { count: changeCount }), undoReview);
  }

  if (changeCount === 0 || !canShowSheet) {
    return null;
  }
  return <ResultSheet result={result} onUndo={undoReview} onClose={closeResult} />;
}
