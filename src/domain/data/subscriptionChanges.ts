import { removeWhere } from '../collections';
import { getRenewalDate } from '../dates/chargeSchedule';
import { getSubscriptionState } from '../subscriptions/resolveSubscription';
import {
  type SubscriptionRecord,
  subscriptionRecordSchema,
} from '../subscriptions/subscriptionSchema';
import { getMonthlyEquivalent } from '../subscriptions/totals';
import { upsertAnswer } from '../usage/usageAnswers';
import type { UsageFrequency } from '../usage/usageSchema';
import type { ChangeContext } from './changeContext';
import type { StoredData } from './dataSchema';
import { createReviewEvent, findRecord, removeOrphanedRows, updateRecord } from './tableUpdates';

/** Throws if `record` is invalid. */
export function insertSubscription(data: StoredData, record: SubscriptionRecord): StoredData {
  return {
    ...data,
    subscriptions: [...data.subscriptions, subscriptionRecordSchema.parse(record)],
  };
}

export function deleteSubscription(data: StoredData, subscriptionId: string): StoredData {
  const subscriptions = removeWhere(data.subscriptions, ({ id }) => id === subscriptionId);
  return removeOrphanedRows({ ...data, subscriptions });
}

/** The answer belongs to the subscription's next renewal. */
export function recordUsageAnswer(
  data: StoredData,
  fields: { subscriptionId: string; answer: UsageFrequency },
  { createId, today, now }: ChangeContext,
): StoredData {
  const record = findRecord(data, fields.subscriptionId);
  if (record === null) {
    return data;
  }
  const usageAnswers = upsertAnswer(data.usageAnswers, {
    id: createId(),
    subscriptionId: record.id,
    answer: fields.answer,
    askedFor: getRenewalDate(record, today),
    answeredAt: now,
  });
  return { ...data, usageAnswers };
}

/** Does nothing unless the subscription is in the `trial` state. */
export function continueTrial(
  data: StoredData,
  subscriptionId: string,
  context: ChangeContext,
): StoredData {
  const record = findRecord(data, subscriptionId);
  if (record === null || getSubscriptionState(record, context.today) !== 'trial') {
    return data;
  }
  const event = createReviewEvent(
    record,
    { type: 'trialContinue', beforeYen: 0, afterYen: getMonthlyEquivalent(record) },
    context,
  );
  return {
    ...updateRecord(data, subscriptionId, () => ({ ...record, isTrialContinued: true })),
    reviewEvents: [...data.reviewEvents, event],
  };
}
