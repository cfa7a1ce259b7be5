import type { CatalogPlan, CatalogService } from '../../src/domain/catalog/catalogSchema';
import { type Catalog, findPlan, findService } from '../../src/domain/catalog/indexCatalog';
import type { Status } from '../../src/domain/settings/settingsSchema';
import { createSubscriptionRecord } from '../../src/domain/subscriptions/subscriptionRecords';
import type { SubscriptionRecord } from '../../src/domain/subscriptions/subscriptionSchema';
import { buildSuggestions } from '../../src/domain/suggestions/buildSuggestions';
import type { Suggestion } from '../../src/domain/suggestions/suggestionSchema';
import type { UsageAnswer, UsageFrequency } from '../../src/domain/usage/usageSchema';

// The advice for an active subscription does not depend on the date.
const TODAY = '2027-01-01';
const NOW = '2027-01-01T00:00:00.000Z';

export interface Subscriber {
  status: Status;
  answer: UsageFrequency | null;
}

function findProduct(catalog: Catalog, planId: string): [CatalogService, CatalogPlan] {
  const plan = findPlan(catalog, planId);
  const service = findService(catalog, plan?.serviceId ?? null);
  if (plan === null || service === null) {
    throw new Error(`planId "${planId}" is not in the catalog`);
  }
  return [service, plan];
}

function createPlanRecord(catalog: Catalog, planId: string): SubscriptionRecord {
  const [service, plan] = findProduct(catalog, planId);
  return createSubscriptionRecord(
    {
      product: { kind: 'catalog', service, plan, language: 'en' },
      priceYen: plan.priceYen,
      charge: null,
      route: service.defaultRoute,
      billingProvider: null,
      cancelUrl: null,
      trialEndDate: null,
    },
    planId,
    { today: TODAY, now: NOW },
  );
}

function createUsageAnswer(subscriptionId: string, answer: UsageFrequency): UsageAnswer {
  return { id: subscriptionId, subscriptionId, answer, askedFor: TODAY, answeredAt: NOW };
}

/**
 * Returns the suggestions for a subscriber who holds `planIds` at their listed prices and gives the
 * same answer for each. A suggestion's `subscriptionId` is the id of the held plan.
 */
export function suggestForPlans(
  catalog: Catalog,
  planIds: string[],
  { status, answer }: Subscriber,
): Suggestion[] {
  return buildSuggestions({
    records: planIds.map((planId) => createPlanRecord(catalog, planId)),
    usageAnswers: answer === null ? [] : planIds.map((planId) => createUsageAnswer(planId, answer)),
    catalog,
    status,
    today: TODAY,
  });
}
