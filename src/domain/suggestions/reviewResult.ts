import { indexById, sumBy } from '../collections';
import type { IsoDate } from '../dates/dateSchemas';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import {
  calculateMonthlyTotal,
  getMonthlyEquivalent,
  getYearlyCost,
  isCountedInTotal,
} from '../subscriptions/totals';
import { isPlanSwitch, type ReviewChange } from './reviewChanges';

export interface AppliedReview {
  changes: ReviewChange[];
  /** Every record as it was before `changes` were applied. */
  previousRecords: SubscriptionRecord[];
}

export interface ReviewResult {
  switchedRecords: SubscriptionRecord[];
  cancelledRecords: SubscriptionRecord[];
  previousTotalYen: number;
  monthlyTotalYen: number;
  /** From the real prices. A trial counts at its paid price. */
  savingYenYearly: number;
  /** The total once the last future `cancelDate` has come, or null if none lowers the total. */
  futureTotal: { date: IsoDate; monthlyTotalYen: number } | null;
}

/** Summarizes the changes that `records` reflect. A skipped cancellation adds nothing. */
export function calculateReviewResult(
  { changes, previousRecords }: AppliedReview,
  records: SubscriptionRecord[],
  today: IsoDate,
): ReviewResult {
  const recordsById = indexById(records);
  const switchedRecords: SubscriptionRecord[] = [];
  const cancelledRecords: SubscriptionRecord[] = [];
  for (const change of changes) {
    const record = recordsById.get(change.subscriptionId);
    if (record && isPlanSwitch(change)) {
      switchedRecords.push(record);
    } else if (record && record.cancelDate !== null) {
      cancelledRecords.push(record);
    }
  }

  const changedRecordsById = indexById([...switchedRecords, ...cancelledRecords]);
  const replacedRecords = previousRecords.filter(({ id }) => changedRecordsById.has(id));
  const monthlyTotalYen = calculateMonthlyTotal(records, today);
  const endingRecords = cancelledRecords.filter((record) => isCountedInTotal(record, today));
  const lastCancelDate = endingRecords
    .flatMap(({ cancelDate }) => cancelDate ?? [])
    .sort()
    .pop();

  return {
    switchedRecords,
    cancelledRecords,
    previousTotalYen: calculateMonthlyTotal(previousRecords, today),
    monthlyTotalYen,
    savingYenYearly: sumBy(replacedRecords, getYearlyCost) - sumBy(switchedRecords, getYearlyCost),
    futureTotal:
      lastCancelDate === undefined
        ? null
        : {
            date: lastCancelDate,
            monthlyTotalYen: monthlyTotalYen - sumBy(endingRecords, getMonthlyEquivalent),
          },
  };
}
