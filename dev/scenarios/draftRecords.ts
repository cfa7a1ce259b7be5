import { type Catalog, findPlan, findService } from '../../src/domain/catalog/indexCatalog';
import {
  addDays,
  addMonths,
  getDateInMonth,
  getDayOfMonth,
  toLocalDateTime,
  toMonthKey,
} from '../../src/domain/dates/calendar';
import type { IsoDate, Timestamp } from '../../src/domain/dates/dateSchemas';
import type { Language } from '../../src/domain/settings/settingsSchema';
import type { SubscriptionInput } from '../../src/domain/subscriptions/subscriptionInput';
import { createSubscriptionRecord } from '../../src/domain/subscriptions/subscriptionRecords';
import type {
  Category,
  Cycle,
  SubscriptionRecord,
} from '../../src/domain/subscriptions/subscriptionSchema';
import type { UsageFrequency } from '../../src/domain/usage/usageSchema';

/** A subscription described relative to today. */
export interface SubscriptionDraft {
  id: string;
  /** A catalog plan id, or the fields of a manual subscription. */
  product: string | { name: string; category: Category; cycle: Cycle; priceYen: number };
  daysUntilCharge: number;
  /** Months from the first charge to the next one. 0 is a trial that ends with the next charge. */
  ageMonthCount: number;
  /** The answers about past charges, the most recent charge first. */
  answers?: UsageFrequency[];
  overrides?: Partial<SubscriptionRecord>;
}

export interface DraftContext {
  catalog: Catalog;
  language: Language;
  today: IsoDate;
}

export function toMidnightTimestamp(date: IsoDate): Timestamp {
  return toLocalDateTime(date, 0).toISOString();
}

function getProductInput(
  { product }: SubscriptionDraft,
  { catalog, language }: DraftContext,
): Pick<SubscriptionInput, 'product' | 'priceYen' | 'route'> {
  if (typeof product !== 'string') {
    return { product: { kind: 'manual', ...product }, priceYen: product.priceYen, route: 'other' };
  }
  const plan = findPlan(catalog, product);
  const service = plan && findService(catalog, plan.serviceId);
  if (!plan || !service) {
    throw new Error(`The catalog has no plan with the id ${product}`);
  }
  return {
    product: { kind: 'catalog', service, plan, language },
    priceYen: plan.priceYen,
    route: service.defaultRoute,
  };
}

export function buildRecord(draft: SubscriptionDraft, context: DraftContext): SubscriptionRecord {
  const nextChargeDate = addDays(context.today, draft.daysUntilCharge);
  const firstChargeDate = getDateInMonth(
    addMonths(toMonthKey(nextChargeDate), -draft.ageMonthCount),
    getDayOfMonth(nextChargeDate),
  );
  const createdDate = firstChargeDate < context.today ? firstChargeDate : context.today;
  const input: SubscriptionInput = {
    ...getProductInput(draft, context),
    charge: { date: firstChargeDate },
    billingProvider: 'apple',
    cancelUrl: null,
    trialEndDate: draft.ageMonthCount === 0 ? nextChargeDate : null,
  };
  const createdTime = { today: createdDate, now: toMidnightTimestamp(createdDate) };
  return { ...createSubscriptionRecord(input, draft.id, createdTime), ...draft.overrides };
}
