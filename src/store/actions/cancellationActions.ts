import {
  confirmCancellation,
  markCancellationPageOpened,
  markCancelled,
  removePendingCancellation,
  resumeSubscription,
  startCancellation,
  withdrawCancellation,
} from '../../domain/data/cancellationChanges';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import type { ActionContext, Undo } from '../actionContext';

export function createCancellationActions(context: ActionContext) {
  const { writeData, writeUndoableData, writeDismissal } = context;
  return {
    /** Puts the subscription first in `pendingCancellations`. */
    startCancellation: (subscriptionId: string): boolean =>
      writeData((data) => startCancellation(data, subscriptionId)),

    markCancellationPageOpened: (subscriptionId: string): boolean =>
      writeData((data) => markCancellationPageOpened(data, subscriptionId)),

    abandonCancellation: (subscriptionId: string): boolean =>
      writeData((data) => removePendingCancellation(data, subscriptionId)),

    abandonAllCancellations: (): void =>
      writeDismissal((data) => ({ ...data, pendingCancellations: [] })),

    markCancelled: (subscriptionId: string, cancelDate: IsoDate): Undo | null =>
      writeUndoableData((data, changeContext) =>
        markCancelled(data, subscriptionId, cancelDate, changeContext),
      ),

    /** Records that a cancellation which was dated ahead has been carried out. */
    confirmCancellation: (subscriptionId: string): boolean =>
      writeData((data) => confirmCancellation(data, subscriptionId)),

    /** Records that a cancellation which was dated ahead has not been carried out. */
    withdrawCancellation: (subscriptionId: string): Undo | null =>
      writeUndoableData((data) => withdrawCancellation(data, subscriptionId)),

    resumeSubscription: (subscriptionId: string): Undo | null =>
      writeUndoableData((data, changeContext) =>
        resumeSubscription(data, subscriptionId, changeContext),
      ),
  };
}
