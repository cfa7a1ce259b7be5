import { useCallback } from 'react';

import { useOverlayActions } from '../../components/overlays/overlayStore';
import { isPlanSwitch, type ReviewChange } from '../../domain/suggestions/reviewChanges';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { selectAppliedChanges } from '../../store/selectors/stateSelectors';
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
  const { hideToast } = useOverlayActions();
  const store = useAppStoreApi();
  const flowStore = useFlowStoreApi();
  const openCancellationPage = useOpenCancellationPage();

  return useCallback(
    (changes) => {
      const [firstChange] = changes;
      if (firstChange === undefined || selectAppliedChanges(store.getState()).length > 0) {
        return false;
      }
      const undo = store.actions.applyChanges(changes, language);
      if (undo === null) {
        return false;
      }
      haptics.playLightImpact();
      // The Undo of an earlier change could revert only some fields of a record changed again.
      hideToast();
      flowStore.setState({ sheet: null, reviewUndoStack: [undo] });
      // A single cancellation needs no introduction, so its page opens on the same tap.
      if (changes.length === 1 && !isPlanSwitch(firstChange)) {
        void openCancellationPage(firstChange.subscriptionId);
      }
      return true;
    },
    [haptics, language, hideToast, store, flowStore, openCancellationPage],
  );
}
