import { useCallback } from 'react';

import { useAppStoreApi } from '../../store/useAppStore';
import { useFlowStore } from '../flowStore';
import { useOpenCancellationPage } from './useOpenCancellationPage';

/**
 * Returns a stable function that opens a subscription's cancellation page and closes any flow
 * sheet. `CancellationFlow` then asks for the outcome, or reports that no page could be opened.
 */
export function useStartCancellation(): (subscriptionId: string) => void {
  const store = useAppStoreApi();
  const closeSheet = useFlowStore((state) => state.closeSheet);
  const openCancellationPage = useOpenCancellationPage();

  return useCallback(
    (subscriptionId) => {
      const isAlreadyQueued = store
        .getState()
        .data.pendingCancellations.some((entry) => entry.subscriptionId === subscriptionId);
      if (!store.actions.startCancellation(subscriptionId)) {
        return;
      }
      closeSheet();
      if (!isAlreadyQueued) {
        void openCancellationPage(subscriptionId);
      }
    },
    [store, closeSheet, openCancellationPage],
  );
}
