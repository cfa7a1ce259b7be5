import { useCallback } from 'react';

import { getCancellationPage } from '../../domain/subscriptions/cancellation';
import { useServices } from '../../services/useServices';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppStoreApi } from '../../store/useAppStore';
import { useFlowStoreApi } from '../flowStore';

/** Returns a function that opens the page of a queued cancellation and records the outcome. */
export function useOpenCancellationPage(): (subscriptionId: string) => Promise<void> {
  const { links } = useServices();
  const store = useAppStoreApi();
  const flowStore = useFlowStoreApi();

  return useCallback(
    async (subscriptionId) => {
      const state = store.getState();
      const subscription = selectSubscription(state, subscriptionId);
      const url = subscription && getCancellationPage(subscription, state.catalog).url;
      if (url === null) {
        return;
      }
      try {
        await links.openUrl(url);
      } catch {
        flowStore.setState({ failedCancellationUrl: url });
        return;
      }
      flowStore.setState({ failedCancellationUrl: null });
      store.actions.markCancellationPageOpened(subscriptionId);
    },
    [links, store, flowStore],
  );
}
