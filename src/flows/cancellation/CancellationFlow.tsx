import { useState } from 'react';

import type { PendingCancellation } from '../../domain/data/dataSchema';
import { selectPendingCancellation } from '../../store/selectors/stateSelectors';
import { selectSubscription } from '../../store/selectors/subscriptionSelectors';
import { useAppActions, useAppStore } from '../../store/useAppStore';
import { useFlowStoreApi } from '../flowStore';
import { useCanShowQueuedSheet } from '../useCanShowQueuedSheet';
import { CancellationSheet } from './CancellationSheet';

/** Takes the user through the stored queue of cancellations, one at a time. */
export function CancellationFlow() {
  const entry = useAppStore(selectPendingCancellation);
  // The queue's progress is reset by unmounting when the queue is empty.
  return entry && <CancellationQueue entry={entry} />;
}

function CancellationQueue({ entry }: { entry: PendingCancellation }) {
  const { abandonCancellation, abandonAllCancellations } = useAppActions();
  const flowStore = useFlowStoreApi();
  const canShowSheet = useCanShowQueuedSheet();
  const queueLength = useAppStore((state) => state.data.pendingCancellations.length);
  const subscription = useAppStore((state) => selectSubscription(state, entry.subscriptionId));
  const [finishedCount, setFinishedCount] = useState(0);

  function advanceQueue() {
    flowStore.setState({ failedCancellationUrl: null });
    setFinishedCount(finishedCount + 1);
  }

  function skipEntry() {
    if (abandonCancellation(entry.subscriptionId)) {
      advanceQueue();
    }
  }

  function stopQueue() {
    flowStore.setState({ failedCancellationUrl: null });
    abandonAllCancellations();
  }

  if (subscription === null || !canShowSheet) {
    return null;
  }
  return (
    <CancellationSheet
      subscription={subscription}
      isPageOpened={entry.isPageOpened}
      position={finishedCount + 1}
      totalCount={finishedCount + queueLength}
      onMarked={advanceQueue}
      onSkip={skipEntry}
      onStop={stopQueue}
    />
  );
}
