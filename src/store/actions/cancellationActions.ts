import {
  confirmCancellation,
  markCancellationPageOpened,
  markCancelled,
  queueCancellations,
  removePendingCancellation,
  resumeSubscription,
  withdrawCancellation,
} from '../../domain/data/cancellationChanges';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import type { ActionContext, Undo } from '../actionContext';

export function createCancellationActions({ writeData, writeUndoableData }: ActionContext) {
  return {
    /** Appends the subscription to `pendingCancellations`. */
    startCancellation: (subscriptionId: string): boolean =>
      writeData((data) => queueCancellations(data, [{ subscriptionId, eventType: 'cancel' }])),

    markCancellationPageOpened: (subscriptionId: string): boolean =>
      writeData((data) => markCancellationPageOpened(data, subscriptionId)),

    abandonCancellation: (subscriptionId: string): boolean =>
      writeData((data) => removePendingCancellation(data, subscriptionId)),

    abandonAllCancellations: (): boolean =>
      writeData((data) => ({ ...data, pendingCancellations: [] })),

    markCancelled: (subscriptionId: string, cancelDate: IsoDate): Undo | null =>
      writeUndoableData((data, context) =>
        markCancelled(data, subscriptionId, cancelDate, context),
      ),

    /** Records that a cancellation which was dated ahead has been carried out. */
    confirmCancellation: (subscriptionId: string): boolean =>
      writeData((data) => confirmCancellation(data, subscriptionId)),

    /** Records that a cancellation which was dated ahead has not been carried out. */
    withdrawCancellation: (subscriptionId: string): Undo | null =>
      writeUndoableData((data) => withdrawCancellation(data, subscriptionId)),

    resumeSubscription: (subscriptionId: string): Undo | null =>
      writeUndoableData((data, context) => resumeSubscription(data, subscriptionId, context)),
  };
}
