import type { CatalogPlan } from '../../src/domain/catalog/catalogSchema';
import { indexCatalog, listServicePlans } from '../../src/domain/catalog/indexCatalog';
import type { Suggestion } from '../../src/domain/suggestions/suggestionSchema';
import { readCatalogFile } from './catalogFiles';
import { type Subscriber, suggestForPlans } from './suggestForPlans';

const SUBSCRIBERS: Subscriber[] = [
  { status: 'worker', answer: null },
  { status: 'worker', answer: 'few' },
  { status: 'student', answer: null },
  { status: 'student', answer: 'few' },
];

const catalog = indexCatalog(readCatalogFile());

function formatSuggestion({ reason, targetPlanId, savingYenMonthly }: Suggestion): string {
  return `${targetPlanId ?? 'cancel'} (${reason}, saves ¥${savingYenMonthly})`;
}

function printPlanSuggestions(plan: CatalogPlan): void {
  console.log(`${plan.id} ¥${plan.priceYen}`);
  for (const subscriber of SUBSCRIBERS) {
    const advice = suggestForPlans(catalog, [plan.id], subscriber).map(formatSuggestion).join(', ');
    console.log(`  ${subscriber.status}, ${subscriber.answer ?? 'no answer'}: ${advice || 'none'}`);
  }
}

/** Each service is represented by its first plan. */
function printOverlaps(): void {
  const planIds = catalog.services
    .filter((service) => service.contentTags.length > 0)
    .flatMap((service) => listServicePlans(catalog, service.id)[0]?.id ?? []);
  const planIdPairs = planIds.flatMap((planId, index) =>
    planIds.slice(index + 1).map((otherPlanId) => [planId, otherPlanId]),
  );
  const suggestions = planIdPairs.flatMap((pair) =>
    suggestForPlans(catalog, pair, { status: 'worker', answer: null }),
  );
  for (const { subscriptionId, overlappingSubscriptionId } of suggestions) {
    if (overlappingSubscriptionId !== null) {
      console.log(`overlap: drop ${subscriptionId}, keep ${overlappingSubscriptionId}`);
    }
  }
}

catalog.plans.forEach(printPlanSuggestions);
printOverlaps();
