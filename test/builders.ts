import type { CatalogPlan, CatalogService } from '../src/domain/catalog/catalogSchema';
import { EMPTY_DATA, type StoredData } from '../src/domain/data/dataSchema';
import type { ReviewEvent } from '../src/domain/history/historySchema';
import { DEFAULT_SETTINGS, type Settings } from '../src/domain/settings/settingsSchema';
import type { SubscriptionInput } from '../src/domain/subscriptions/subscriptionInput';
import type { SubscriptionRecord } from '../src/domain/subscriptions/subscriptionSchema';
import type { UsageAnswer } from '../src/domain/usage/usageSchema';

let idCount = 0;

function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${String(idCount)}`;
}

/** A manual ¥1,000 monthly subscription that is charged on the 20th, with a unique id. */
export function buildSubscriptionRecord(
  overrides: Partial<SubscriptionRecord> = {},
): SubscriptionRecord {
  const name = overrides.customName ?? overrides.savedName ?? 'Gym';
  return {
    id: createId('subscription'),
    serviceId: null,
    planId: null,
    customName: typeof overrides.serviceId === 'string' ? null : name,
    savedName: name,
    savedPlanName: null,
    planChangedAt: null,
    category: 'other',
    note: '',
    priceYen: 1000,
    cycle: 'month',
    catalogPriceYen: null,
    route: 'web',
    cancelUrl: null,
    billingProvider: null,
    billingAnchorDate: '2026-12-20',
    trialEndDate: null,
    isTrialContinued: false,
    cancelDate: null,
    isCancellationConfirmed: false,
    keep: false,
    createdAt: '2026-12-20T03:00:00.000Z',
    ...overrides,
  };
}

/** The form values of a manual ¥1,000 monthly subscription. */
export function buildSubscriptionInput(
  overrides: Partial<SubscriptionInput> = {},
): SubscriptionInput {
  return {
    product: { kind: 'manual', name: 'Gym', category: 'other', cycle: 'month' },
    priceYen: 1000,
    charge: null,
    route: 'web',
    billingProvider: null,
    cancelUrl: null,
    trialEndDate: null,
    ...overrides,
  };
}

/** A `weekly` answer, given on 10 January 2027 for the charge on the 20th. */
export function buildUsageAnswer(overrides: Partial<UsageAnswer> = {}): UsageAnswer {
  return {
    id: createId('answer'),
    subscriptionId: 'subscription',
    answer: 'weekly',
    askedFor: '2027-01-20',
    answeredAt: '2027-01-10T03:00:00.000Z',
    ...overrides,
  };
}

/** A cancellation that saves ¥1,000 a month. */
export function buildReviewEvent(overrides: Partial<ReviewEvent> = {}): ReviewEvent {
  return {
    id: createId('event'),
    subscriptionId: 'subscription',
    serviceId: null,
    savedName: 'Gym',
    category: 'other',
    type: 'cancel',
    beforeYen: 1000,
    afterYen: 0,
    at: '2027-01-04T03:00:00.000Z',
    resumedAt: null,
    ...overrides,
  };
}

/** Empty tables, with onboarding complete. */
export function buildStoredData(
  overrides: Partial<Omit<StoredData, 'settings'>> & { settings?: Partial<Settings> } = {},
): StoredData {
  return {
    ...EMPTY_DATA,
    ...overrides,
    settings: { ...DEFAULT_SETTINGS, isOnboardingComplete: true, ...overrides.settings },
  };
}

/** A service whose URLs are derived from its id. */
export function buildCatalogService(overrides: Partial<CatalogService> = {}): CatalogService {
  const id = overrides.id ?? 'service';
  return {
    id,
    name: 'Service',
    nameJa: 'サービス',
    aliases: [],
    logoKey: null,
    brandColor: null,
    category: 'video',
    contentTags: [],
    officialUrl: `https://${id}.example.com/`,
    defaultRoute: 'web',
    routes: [{ route: 'web', cancelUrl: `https://${id}.example.com/cancel` }],
    isPopular: false,
    ...overrides,
  };
}

export function buildCatalogPlan(overrides: Partial<CatalogPlan> = {}): CatalogPlan {
  return {
    id: createId('plan'),
    serviceId: 'service',
    name: 'Standard',
    nameJa: 'スタンダード',
    priceYen: 1000,
    cycle: 'month',
    kind: 'standard',
    seats: 1,
    tier: 'standard',
    hasEligibilityConditions: false,
    priceSourceMonth: '2026-12',
    ...overrides,
  };
}
