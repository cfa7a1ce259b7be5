import type { CatalogPlan } from '../catalog/catalogSchema';
import type { IsoDate } from '../dates/dateSchemas';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { calculateMonthlyTotal, calculateYearlyTotal, type Price } from '../subscriptions/totals';
import { getSharePrice } from './familyShares';

export type PlanSwitch =
  | { type: 'cheaperPlan'; subscriptionId: string; targetPlan: CatalogPlan }
  | { type: 'family'; subscriptionId: string; targetPlan: CatalogPlan; shareCount: number };

/** What a review or a budget rebuild does to one subscription. */
export type ReviewChange = PlanSwitch | { type: 'cancel' | 'overlap'; subscriptionId: string };

export interface Projection {
  monthlyTotalYen: number;
  savingYenMonthly: number;
  /** From the real prices, so not always 12 times `savingYenMonthly`. */
  savingYenYearly: number;
}

export function isPlanSwitch(change: ReviewChange): change is PlanSwitch {
  return change.type === 'cheaperPlan' || change.type === 'family';
}

export function getPriceAfterSwitch(planSwitch: PlanSwitch): Price {
  const shareCount = planSwitch.type === 'family' ? planSwitch.shareCount : 1;
  return getSharePrice(planSwitch.targetPlan, shareCount);
}

/** Returns the totals once `changes`, at most one per subscription, have taken effect. */
export function calculateProjection(
  records: SubscriptionRecord[],
  changes: ReviewChange[],
  today: IsoDate,
): Projection {
  const changesById = new Map(changes.map((change) => [change.subscriptionId, change]));
  const projectedRecords = records.flatMap((record) => {
    const change = changesById.get(record.id);
    if (change === undefined) {
      return record;
    }
    return isPlanSwitch(change) ? { ...record, ...getPriceAfterSwitch(change) } : [];
  });
  const monthlyTotalYen = calculateMonthlyTotal(projectedRecords, today);
  return {
    monthlyTotalYen,
    savingYenMonthly: calculateMonthlyTotal(records, today) - monthlyTotalYen,
    savingYenYearly:
      calculateYearlyTotal(records, today) - calculateYearlyTotal(projectedRecords, today),
  };
}
