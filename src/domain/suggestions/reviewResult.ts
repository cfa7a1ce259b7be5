import { z } from 'zod';

import { indexById, sumBy } from '../collections';
import type { IsoDate } from '../dates/dateSchemas';
import { idSchema, priceYenSchema } from '../input/fieldSchemas';
import { cycleSchema, type SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import {
  calculateMonthlyTotal,
  getMonthlyEquivalent,
  getYearlyCost,
  isCountedInTotal,
} from '../subscriptions/totals';

/** What a review's result needs to know about one change. It is stored to survive a restart. */
export const appliedChangeSchema = z.object({
  subscriptionId: idSchema,
  isPlanSwitch: z.boolean(),
  previousPrice: z.object({ priceYen: priceYenSchema, cycle: cycleSchema }),
});

export type AppliedChange = z.infer<typeof appliedChangeSchema>;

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
  changes: AppliedChange[],
  records: SubscriptionRecord[],
  today: IsoDate,
): ReviewResult {
  const recordsById = indexById(records);
  const switchedRecords: SubscriptionRecord[] = [];
  const cancelledRecords: SubscriptionRecord[] = [];
  const previousRecords: SubscriptionRecord[] = [];
  for (const { subscriptionId, isPlanSwitch, previousPrice } of changes) {
    const record = recordsById.get(subscriptionId);
    if (record && (isPlanSwitch || record.cancelDate !== null)) {
      (isPlanSwitch ? switchedRecords : cancelledRecords).push(record);
      previousRecords.push({ ...record, ...previousPrice, cancelDate: null });
    }
  }

  const monthlyTotalYen = calculateMonthlyTotal(records, today);
  const unchangedTotalYen =
    monthlyTotalYen - calculateMonthlyTotal([...switchedRecords, ...cancelledRecords], today);
  const endingRecords = cancelledRecords.filter((record) => isCountedInTotal(record, today));
  const lastCancelDate = endingRecords
    .flatMap(({ cancelDate }) => cancelDate ?? [])
    .sort()
    .pop();

  return {
    switchedRecords,
    cancelledRecords,
    previousTotalYen: unchangedTotalYen + calculateMonthlyTotal(previousRecords, today),
    monthlyTotalYen,
    savingYenYearly: sumBy(previousRecords, getYearlyCost) - sumBy(switchedRecords, getYearlyCost),
    futureTotal:
      lastCancelDate === undefined
        ? null
        : {
            date: lastCancelDate,
            monthlyTotalYen: monthlyTotalYen - sumBy(endingRecords, getMonthlyEquivalent),
          },
  };
}
