import type { CatalogFile, CatalogPlan, CatalogService } from '../src/domain/catalog/catalogSchema';
import { indexCatalog } from '../src/domain/catalog/indexCatalog';
import type { SubscriptionRecord } from '../src/domain/subscriptions/subscriptionSchema';
import { buildCatalogPlan, buildCatalogService, buildSubscriptionRecord } from './builders';

const services = [
  // Three tiers, of which Standard also has a yearly plan.
  buildCatalogService({
    id: 'streamly',
    name: 'Streamly',
    nameJa: 'ストリームリー',
    aliases: ['ストリ'],
    brandColor: '#E50914',
    isPopular: true,
  }),
  // Student, family and conditional plans. Shares its tag with Melodia.
  buildCatalogService({
    id: 'tunebox',
    name: 'Tunebox',
    nameJa: 'チューンボックス',
    brandColor: '#1DB954',
    category: 'music',
    contentTags: ['music-streaming'],
    isPopular: true,
  }),
  buildCatalogService({
    id: 'melodia',
    name: 'Melodia',
    nameJa: 'メロディア',
    category: 'music',
    contentTags: ['music-streaming'],
  }),
  // One plan and no cancellation URL.
  buildCatalogService({
    id: 'newsly',
    name: 'Newsly',
    nameJa: 'ニューズリー',
    category: 'news',
    routes: [],
  }),
];

function buildPlans(serviceId: string, plans: (Partial<CatalogPlan> & { id: string })[]) {
  return plans.map((plan) => buildCatalogPlan({ ...plan, serviceId }));
}

const plans = [
  ...buildPlans('streamly', [
    { id: 'streamly-basic', name: 'Basic', nameJa: 'ベーシック', priceYen: 800, tier: 'basic' },
    { id: 'streamly-standard', priceYen: 1200 },
    {
      id: 'streamly-yearly',
      name: 'Standard Yearly',
      nameJa: 'スタンダード年額',
      priceYen: 12000,
      cycle: 'year',
      kind: 'annual',
    },
    {
      id: 'streamly-premium',
      name: 'Premium',
      nameJa: 'プレミアム',
      priceYen: 2000,
      tier: 'premium',
    },
  ]),
  ...buildPlans('tunebox', [
    { id: 'tunebox-individual', name: 'Individual', nameJa: '個人', priceYen: 980 },
    { id: 'tunebox-student', name: 'Student', nameJa: '学生', priceYen: 480, kind: 'student' },
    {
      id: 'tunebox-family',
      name: 'Family',
      nameJa: 'ファミリー',
      priceYen: 1680,
      kind: 'family',
      seats: 6,
    },
    {
      id: 'tunebox-members',
      name: 'Members Only',
      nameJa: '会員限定',
      priceYen: 380,
      hasEligibilityConditions: true,
    },
  ]),
  ...buildPlans('melodia', [{ id: 'melodia-standard', priceYen: 1080 }]),
  ...buildPlans('newsly', [{ id: 'newsly-standard', priceYen: 500 }]),
];

/** Invented services, for use as `bundledCatalog`. */
export const FIXTURE_CATALOG_FILE: CatalogFile = {
  catalogVersion: 1,
  publishedDate: '2026-12-01',
  services,
  plans,
};

export const FIXTURE_CATALOG = indexCatalog(FIXTURE_CATALOG_FILE);

export function getFixtureProduct(planId: string): { service: CatalogService; plan: CatalogPlan } {
  const plan = FIXTURE_CATALOG.plansById.get(planId);
  const service = plan && FIXTURE_CATALOG.servicesById.get(plan.serviceId);
  if (plan === undefined || service === undefined) {
    throw new Error(`The fixture catalog has no plan with planId ${planId}`);
  }
  return { service, plan };
}

/** A subscription to the fixture plan `planId` at its listed price. */
export function buildRecordForPlan(
  planId: string,
  overrides: Partial<SubscriptionRecord> = {},
): SubscriptionRecord {
  const { service, plan } = getFixtureProduct(planId);
  return buildSubscriptionRecord({
    serviceId: service.id,
    planId,
    savedName: service.name,
    savedPlanName: plan.name,
    category: service.category,
    priceYen: plan.priceYen,
    cycle: plan.cycle,
    catalogPriceYen: plan.priceYen,
    ...overrides,
  });
}

/** Version 2 of the fixture catalog, published on 10 January 2027, with the given prices. */
export function buildCatalogUpdate(pricesByPlanId: Record<string, number>): CatalogFile {
  return {
    catalogVersion: 2,
    publishedDate: '2027-01-10',
    services,
    plans: plans.map((plan) => ({ ...plan, priceYen: pricesByPlanId[plan.id] ?? plan.priceYen })),
  };
}
