import { useCallback } from 'react';

import { isPlanSwitch, type ReviewChange } from '../../domain/suggestions/reviewChanges';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { useAppStoreApi } from '../../store/useAppStore';
import { useOpenCancellationPage } from '../cancellation/useOpenCancellationPage';
import { useFlowStoreApi } from '../flowStore';

/**
 * Returns a function that saves the plan switches of `changes` and queues their cancellations;
 * `ApplyFlow` shows the result once the queue is empty. The function returns false and does
 * nothing if `changes` is empty, the previous result is still open or the write fails.
 */
export function useApplyChanges(): (changes: ReviewChange[]) => boolean {
  const { haptics } = useServices();
  const { language } = useLocalization();
  const store = useAppStoreApi();
  const flowStore = useFlowStoreApi();
  const openCancellationPage = useOpenCancellationPage();

  return useCallback(
    (changes) => {
      const [firstChange] = changes;
      if (firstChange === undefined || flowStore.getState().appliedReview !== null) {
        return false;
      }
      const previousRecords = store.getState().data.subscriptions;
      const undo = store.actions.applyChanges(changes, language);
      if (undo === null) {
        return false;
      }
      haptics.playLightImpact();
      flowStore.setState({
        sheet: null,
        appliedReview: { changes, previousRecords, undoStack: [undo] },
      });
      // A single cancellation needs no introduction, so its page opens on the same tap.
      if (changes.length === 1 && !isPlanSwitch(firstChange)) {
        void openCancellationPage(firstChange.subscriptionId);
      }
      return true;
    },
    [haptics, language, store, flowStore, openCancellationPage],
  );
}
