import { removeWhere } from '../collections';
import type { IsoDate } from '../dates/dateSchemas';
import type { ReviewEvent } from '../history/historySchema';
import { getSubscriptionState } from '../subscriptions/resolveSubscription';
import { getMonthlyEquivalent } from '../subscriptions/totals';
import type { ChangeContext } from './changeContext';
import type { PendingCancellation, StoredData } from './dataSchema';
import { createReviewEvent, findRecord, updateRecord } from './tableUpdates';

/** True for the event of the subscription's current cancellation. */
function isCurrentCancellationEvent(event: ReviewEvent, subscriptionId: string): boolean {
  return (
    event.subscriptionId === subscriptionId &&
    (event.type === 'cancel' || event.type === 'overlap') &&
    event.resumedAt === null
  );
}

/** Appends to the queue, skipping subscriptions that are missing or already queued. */
export function queueCancellations(
  data: StoredData,
  requests: Pick<PendingCancellation, 'subscriptionId' | 'eventType'>[],
): StoredData {
  const subscriptionIds = new Set(data.subscriptions.map(({ id }) => id));
  const queuedIds = new Set(data.pendingCancellations.map((entry) => entry.subscriptionId));
  const newEntries = requests
    .filter(({ subscriptionId: id }) => subscriptionIds.has(id) && !queuedIds.has(id))
    .map((request) => ({ ...request, isPageOpened: false }));
  return { ...data, pendingCancellations: [...data.pendingCancellations, ...newEntries] };
}

/** Queues the subscription ahead of all others, because its page is the one that opens now. */
export function startCancellation(data: StoredData, subscriptionId: string): StoredData {
  const queue = queueCancellations(data, [
    { subscriptionId, eventType: 'cancel' },
  ]).pendingCancellations;
  const pendingCancellations = [
    ...queue.filter((entry) => entry.subscriptionId === subscriptionId),
    ...queue.filter((entry) => entry.subscriptionId !== subscriptionId),
  ];
  return { ...data, pendingCancellations };
}

export function markCancellationPageOpened(data: StoredData, subscriptionId: string): StoredData {
  const pendingCancellations = data.pendingCancellations.map((entry) =>
    entry.subscriptionId === subscriptionId ? { ...entry, isPageOpened: true } : entry,
  );
  return { ...data, pendingCancellations };
}

export function removePendingCancellation(data: StoredData, subscriptionId: string): StoredData {
  const pendingCancellations = removeWhere(
    data.pendingCancellations,
    (entry) => entry.subscriptionId === subscriptionId,
  );
  return { ...data, pendingCancellations };
}

/** Sets `cancelDate` and writes the review event. Marking again only moves the date. */
export function markCancelled(
  data: StoredData,
  subscriptionId: string,
  cancelDate: IsoDate,
  context: ChangeContext,
): StoredData {
  const record = findRecord(data, subscriptionId);
  if (record === null) {
    return data;
  }
  const pendingEntry = data.pendingCancellations.find(
    (entry) => entry.subscriptionId === subscriptionId,
  );
  const isCancellationConfirmed =
    record.isCancellationConfirmed ||
    pendingEntry?.isPageOpened === true ||
    cancelDate <= context.today;
  const markedData = updateRecord(
    removePendingCancellation(data, subscriptionId),
    subscriptionId,
    () => ({ ...record, cancelDate, isCancellationConfirmed }),
  );
  if (record.cancelDate !== null) {
    return markedData;
  }
  const type = pendingEntry?.eventType ?? 'cancel';
  const beforeYen = getMonthlyEquivalent(record);
  const event = createReviewEvent(record, { type, beforeYen, afterYen: 0 }, context);
  return { ...markedData, reviewEvents: [...data.reviewEvents, event] };
}

export function confirmCancellation(data: StoredData, subscriptionId: string): StoredData {
  return updateRecord(data, subscriptionId, (record) => ({
    ...record,
    isCancellationConfirmed: record.cancelDate !== null,
  }));
}

function clearCancelDate(data: StoredData, subscriptionId: string): StoredData {
  return updateRecord(data, subscriptionId, (record) => ({
    ...record,
    cancelDate: null,
    isCancellationConfirmed: false,
  }));
}

/** Removes a cancellation that never took effect, together with its review event. */
export function withdrawCancellation(data: StoredData, subscriptionId: string): StoredData {
  const reviewEvents = removeWhere(data.reviewEvents, (event) =>
    isCurrentCancellationEvent(event, subscriptionId),
  );
  return { ...clearCancelDate(data, subscriptionId), reviewEvents };
}

/** Before `cancelDate` this removes the review event. From then on it sets its `resumedAt`. */
export function resumeSubscription(
  data: StoredData,
  subscriptionId: string,
  { today, now }: ChangeContext,
): StoredData {
  const record = findRecord(data, subscriptionId);
  if (record === null) {
    return data;
  }
  if (getSubscriptionState(record, today) === 'cancelling') {
    return withdrawCancellation(data, subscriptionId);
  }
  const reviewEvents = data.reviewEvents.map((event) =>
    isCurrentCancellationEvent(event, subscriptionId) ? { ...event, resumedAt: now } : event,
  );
  return { ...clearCancelDate(data, subscriptionId), reviewEvents };
}
