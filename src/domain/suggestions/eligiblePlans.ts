import type { CatalogPlan } from '../catalog/catalogSchema';
import { type Catalog, findPlan, listServicePlans } from '../catalog/indexCatalog';
import { findMinimumBy } from '../collections';
import type { Status } from '../settings/settingsSchema';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { getMonthlyEquivalent } from '../subscriptions/totals';
import type { PlanSwitchReason } from './suggestionSchema';

/** Lists the plans that `record` may move to, at any price. Empty without a catalog plan. */
export function listEligiblePlans(
  record: SubscriptionRecord,
  catalog: Catalog,
  status: Status,
): CatalogPlan[] {
  const currentPlan = findPlan(catalog, record.planId);
  if (currentPlan === null) {
    return [];
  }
  return listServicePlans(catalog, currentPlan.serviceId).filter(
    (plan) =>
      plan.id !== currentPlan.id &&
      plan.seats === currentPlan.seats &&
      !plan.hasEligibilityConditions &&
      (plan.kind !== 'student' || status === 'student'),
  );
}

/** Returns the cheapest of `plans` per month, or null unless it costs less than `record`. */
export function findCheaperPlan(
  record: SubscriptionRecord,
  plans: CatalogPlan[],
): CatalogPlan | null {
  const plan = findMinimumBy(plans, getMonthlyEquivalent);
  return plan !== null && getMonthlyEquivalent(plan) < getMonthlyEquivalent(record) ? plan : null;
}

/** Returns the cheapest student plan of the same tier, or null unless it is eligible and cheaper. */
export function findCheaperStudentPlan(
  record: SubscriptionRecord,
  catalog: Catalog,
  status: Status,
): CatalogPlan | null {
  const tier = findPlan(catalog, record.planId)?.tier;
  const studentPlans = listEligiblePlans(record, catalog, status).filter(
    (plan) => plan.kind === 'student' && plan.tier === tier,
  );
  return findCheaperPlan(record, studentPlans);
}

/** Tiers have no declared order, so they are ranked by their undiscounted monthly price. */
function getTierPrice({ serviceId, tier, seats }: CatalogPlan, catalog: Catalog): number {
  const tierPlans = listServicePlans(catalog, serviceId).filter(
    (plan) => plan.tier === tier && plan.seats === seats,
  );
  return Math.max(...tierPlans.map(getMonthlyEquivalent));
}

export function getPlanSwitchReason(
  currentPlan: CatalogPlan,
  targetPlan: CatalogPlan,
  catalog: Catalog,
): PlanSwitchReason {
  if (getTierPrice(targetPlan, catalog) < getTierPrice(currentPlan, catalog)) {
    return 'lowerTier';
  }
  if (targetPlan.kind === 'student') {
    return 'student';
  }
  return targetPlan.cycle === 'year' ? 'yearly' : 'rarelyUsed';
}
