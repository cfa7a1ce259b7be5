import { removeWhere } from '../collections';
import type { ReviewEvent } from '../history/historySchema';
import {
  type SubscriptionRecord,
  subscriptionRecordSchema,
} from '../subscriptions/subscriptionSchema';
import type { ChangeContext } from './changeContext';
import type { StoredData } from './dataSchema';

export function findRecord(data: StoredData, subscriptionId: string): SubscriptionRecord | null {
  return data.subscriptions.find(({ id }) => id === subscriptionId) ?? null;
}

/**
 * Replaces the record with `subscriptionId`, if there is one.
 * Throws if the result is invalid, because saving it would make the stored data unreadable.
 */
export function updateRecord(
  data: StoredData,
  subscriptionId: string,
  update: (record: SubscriptionRecord) => SubscriptionRecord,
): StoredData {
  const subscriptions = data.subscriptions.map((record) =>
    record.id === subscriptionId ? subscriptionRecordSchema.parse(update(record)) : record,
  );
  return { ...data, subscriptions };
}

export function createReviewEvent(
  record: SubscriptionRecord,
  fields: Pick<ReviewEvent, 'type' | 'beforeYen' | 'afterYen'>,
  { createId, now }: ChangeContext,
): ReviewEvent {
  return {
    id: createId(),
    subscriptionId: record.id,
    serviceId: record.serviceId,
    savedName: record.savedName,
    category: record.category,
    ...fields,
    at: now,
    resumedAt: null,
  };
}

/** Removes the rows that name a missing subscription. Review events are kept. */
export function removeOrphanedRows(data: StoredData): StoredData {
  const subscriptionIds = new Set(data.subscriptions.map(({ id }) => id));
  const isOrphaned = ({ subscriptionId }: { subscriptionId: string | null }) =>
    subscriptionId !== null && !subscriptionIds.has(subscriptionId);
  return {
    ...data,
    usageAnswers: removeWhere(data.usageAnswers, isOrphaned),
    dismissedSuggestions: removeWhere(data.dismissedSuggestions, isOrphaned),
    pendingCancellations: removeWhere(data.pendingCancellations, isOrphaned),
    scheduledNotifications: removeWhere(data.scheduledNotifications, isOrphaned),
  };
}
