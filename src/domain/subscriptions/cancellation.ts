import { type Catalog, findService } from '../catalog/indexCatalog';
import { addDays } from '../dates/calendar';
import { getRenewalDate } from '../dates/chargeSchedule';
import type { IsoDate } from '../dates/dateSchemas';
import { BILLING_PROVIDER_URLS, getProviderForRoute } from './billingProviders';
import type { Subscription, SubscriptionRecord } from './subscriptionSchema';

export interface CancellationPage {
  /** Null if no cancellation page is known. */
  url: string | null;
  /** The catalog service's official site, to offer when `url` is null or fails to open. */
  officialUrl: string | null;
}

function getProviderUrl({ route, billingProvider }: SubscriptionRecord): string | null {
  const provider = getProviderForRoute(route, billingProvider);
  return provider === null ? null : BILLING_PROVIDER_URLS[provider];
}

export function getCancellationPage(
  record: SubscriptionRecord,
  catalog: Catalog,
): CancellationPage {
  const service = findService(catalog, record.serviceId);
  const catalogUrl = service?.routes.find(({ route }) => route === record.route)?.cancelUrl;
  const providerUrl = getProviderUrl(record);
  const storeUrl = record.route === 'appstore' ? providerUrl : null;
  return {
    url: record.cancelUrl ?? storeUrl ?? catalogUrl ?? providerUrl,
    officialUrl: service?.officialUrl ?? null,
  };
}

/** Returns the page of the store or carrier that bills `record`, or else the official site. */
export function getPlanChangeUrl(record: SubscriptionRecord, catalog: Catalog): string | null {
  return getProviderUrl(record) ?? findService(catalog, record.serviceId)?.officialUrl ?? null;
}

/** Returns the day before the next renewal, or null unless that day is after `today`. */
export function getDayBeforeNextCharge(record: SubscriptionRecord, today: IsoDate): IsoDate | null {
  const date = addDays(getRenewalDate(record, today), -1);
  return date > today ? date : null;
}

/** True if `cancelDate` has come and the user has not said that the cancellation was made. */
export function isCancellationConfirmationDue(subscription: Subscription): boolean {
  return subscription.state === 'cancelled' && !subscription.isCancellationConfirmed;
}
