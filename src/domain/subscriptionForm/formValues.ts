import type { CatalogPlan } from '../catalog/catalogSchema';
import { findPlan, findService, listServicePlans } from '../catalog/indexCatalog';
import { getDisplayName, getLocalizedName } from '../subscriptions/displayNames';
import { isInTrialPeriod } from '../subscriptions/resolveSubscription';
import type {
  BillingProvider,
  Route,
  SubscriptionRecord,
} from '../subscriptions/subscriptionSchema';
import type { FormEnvironment, FormValues } from './formSchema';

const EMPTY_VALUES: FormValues = {
  planId: null,
  hasOwnPrice: false,
  price: '',
  cycle: 'month',
  name: '',
  category: 'other',
  chargeDay: null,
  chargeDate: null,
  firstChargeDate: null,
  route: 'web',
  billingProvider: null,
  cancelUrl: '',
  trialEndDate: null,
};

/** The store defaults to `deviceStore`. A carrier has no default. */
export function getDefaultProvider(
  route: Route,
  deviceStore: BillingProvider,
): BillingProvider | null {
  return route === 'appstore' ? deviceStore : null;
}

export function getManualValues(name: string): FormValues {
  return { ...EMPTY_VALUES, name };
}

/** Preselects the service's first plan. Returns empty values if the catalog lacks `serviceId`. */
export function getServiceValues(
  serviceId: string,
  deviceStore: BillingProvider,
  { catalog, language }: FormEnvironment,
): FormValues {
  const service = findService(catalog, serviceId);
  const [plan] = listServicePlans(catalog, serviceId);
  if (service === null || plan === undefined) {
    return EMPTY_VALUES;
  }
  return {
    ...EMPTY_VALUES,
    planId: plan.id,
    price: String(plan.priceYen),
    cycle: plan.cycle,
    name: getLocalizedName(service, language),
    category: service.category,
    route: service.defaultRoute,
    billingProvider: getDefaultProvider(service.defaultRoute, deviceStore),
  };
}

export function getRecordValues(
  record: SubscriptionRecord,
  { catalog, language, today }: FormEnvironment,
): FormValues {
  return {
    ...EMPTY_VALUES,
    planId: record.planId,
    hasOwnPrice: record.priceYen !== findPlan(catalog, record.planId)?.priceYen,
    price: String(record.priceYen),
    cycle: record.cycle,
    name: getDisplayName(record, catalog, language),
    category: record.category,
    route: record.route,
    billingProvider: record.billingProvider,
    cancelUrl: record.cancelUrl ?? '',
    trialEndDate: isInTrialPeriod(record, today) ? record.trialEndDate : null,
  };
}

/** The price text for `plan` before any typing. A saved own price belongs to its saved plan only. */
export function getPrefilledPrice(plan: CatalogPlan, record: SubscriptionRecord | null): string {
  return String(record?.planId === plan.id ? record.priceYen : plan.priceYen);
}
