import { useUndoToast } from '../../components/overlays/useUndoToast';
import { useDisplayNames } from '../../components/subscriptions/useDisplayNames';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import type { Subscription } from '../../domain/subscriptions/subscriptionSchema';
import { useLocalization } from '../../i18n/localization';
import { useServices } from '../../services/useServices';
import { selectAppliedChanges, selectToday } from '../../store/selectors/stateSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { useFlowStoreApi } from '../flowStore';

/**
 * Returns a function that saves `cancelDate` and returns false if the write fails. The undo is
 * offered in a toast or, for a change of an undoable review, by that review's result.
 */
export function useMarkCancelled(subscription: Subscription): (cancelDate: IsoDate) => boolean {
  const { haptics } = useServices();
  const { t, formatNearDate } = useLocalization();
  const { markCancelled } = useAppActions();
  const today = useAppStore(selectToday);
  const isPartOfReview = useAppStore((state) =>
    selectAppliedChanges(state).some(({ subscriptionId }) => subscriptionId === subscription.id),
  );
  const flowStore = useFlowStoreApi();
  const showUndoToast = useUndoToast();
  const name = useDisplayNames().getName(subscription);

  return (cancelDate) => {
    const undo = markCancelled(subscription.id, cancelDate);
    if (undo === null) {
      return false;
    }
    haptics.playLightImpact();
    const { reviewUndoStack } = flowStore.getState();
    if (isPartOfReview && reviewUndoStack.length > 0) {
      flowStore.setState({ reviewUndoStack: [undo, ...reviewUndoStack] });
    } else if (cancelDate > today) {
      const date = formatNearDate(cancelDate, today);
      showUndoToast(t('cancellation.markedAhead', { name, date }), undo);
    } else {
      showUndoToast(t('cancellation.marked', { name }), undo);
    }
    return true;
  };
}
