import { type Catalog, findPlan } from '../catalog/indexCatalog';
import type { ReviewChange } from '../suggestions/reviewChanges';
import type { BudgetPlan } from './rebuildBudget';

/** Expresses `budgetPlan` as the changes that a review applies. */
export function listBudgetChanges(budgetPlan: BudgetPlan, catalog: Catalog): ReviewChange[] {
  const planSwitches = budgetPlan.planSwitches.flatMap<ReviewChange>(
    ({ subscriptionId, targetPlanId }) => {
      const targetPlan = findPlan(catalog, targetPlanId);
      return targetPlan === null ? [] : { type: 'cheaperPlan', subscriptionId, targetPlan };
    },
  );
  const cancellations = budgetPlan.droppedSubscriptionIds.map<ReviewChange>((subscriptionId) => ({
    type: 'cancel',
    subscriptionId,
  }));
  return [...planSwitches, ...cancellations];
}
