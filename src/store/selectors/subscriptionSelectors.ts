import { indexById } from '../../domain/collections';
import type { IsoDate } from '../../domain/dates/dateSchemas';
import { isCancellationConfirmationDue } from '../../domain/subscriptions/cancellation';
import { resolveSubscription } from '../../domain/subscriptions/resolveSubscription';
import {
  compareByCancelDate,
  compareByNextCharge,
} from '../../domain/subscriptions/sortSubscriptions';
import type {
  Subscription,
  SubscriptionRecord,
} from '../../domain/subscriptions/subscriptionSchema';
import {
  calculateCategoryTotals,
  calculateMonthlyTotal,
  calculateYearlyTotal,
} from '../../domain/subscriptions/totals';
import { listEndingTrials } from '../../domain/subscriptions/trials';
import type { AppStoreState } from '../appStoreState';
import { createSelector } from './createSelector';
import { selectRecords, selectToday } from './stateSelectors';

const resolvedByRecord = new WeakMap<
  SubscriptionRecord,
  { today: IsoDate; subscription: Subscription }
>();

/** Returns the same object for the same `record` and `today`, so that memoized rows skip renders. */
function resolveWithCache(record: SubscriptionRecord, today: IsoDate): Subscription {
  let entry = resolvedByRecord.get(record);
  if (entry?.today !== today) {
    entry = { today, subscription: resolveSubscription(record, today) };
    resolvedByRecord.set(record, entry);
  }
  return entry.subscription;
}

/** Every subscription, in stored order. */
export const selectSubscriptions = createSelector([selectRecords, selectToday], (records, today) =>
  records.map((record) => resolveWithCache(record, today)),
);

export const selectSubscriptionsById = createSelector([selectSubscriptions], (subscriptions) =>
  indexById(subscriptions),
);

export function selectSubscription(
  state: AppStoreState,
  subscriptionId: string,
): Subscription | null {
  return selectSubscriptionsById(state).get(subscriptionId) ?? null;
}

/** The trial, active and cancelling subscriptions, soonest charge first. */
export const selectListedSubscriptions = createSelector([selectSubscriptions], (subscriptions) =>
  subscriptions.filter(({ state }) => state !== 'cancelled').sort(compareByNextCharge),
);

/** Latest cancellation first. */
export const selectCancelledSubscriptions = createSelector([selectSubscriptions], (subscriptions) =>
  subscriptions.filter(({ state }) => state === 'cancelled').sort(compareByCancelDate),
);

export const selectUnconfirmedCancellations = createSelector(
  [selectCancelledSubscriptions],
  (subscriptions) => subscriptions.filter(isCancellationConfirmationDue),
);

export const selectEndingTrials = createSelector(
  [selectSubscriptions, selectToday],
  listEndingTrials,
);

export const selectMonthlyTotal = createSelector(
  [selectRecords, selectToday],
  calculateMonthlyTotal,
);

export const selectYearlyTotal = createSelector([selectRecords, selectToday], calculateYearlyTotal);

export const selectCategoryTotals = createSelector(
  [selectRecords, selectToday],
  calculateCategoryTotals,
);
