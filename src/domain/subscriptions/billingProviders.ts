import type { BillingProvider, Route } from './subscriptionSchema';

export const BILLING_PROVIDERS_BY_ROUTE: Record<Route, BillingProvider[]> = {
  web: [],
  appstore: ['apple', 'google'],
  carrier: ['docomo', 'au', 'softbank', 'rakuten'],
  other: [],
};

/** Each store's subscription page and each carrier's account page. */
export const BILLING_PROVIDER_URLS: Record<BillingProvider, string> = {
  apple: 'https://apps.apple.com/account/subscriptions',
  google: 'https://play.google.com/store/account/subscriptions',
  docomo: 'https://www.docomo.ne.jp/mydocomo/',
  au: 'https://www.au.com/my-au/',
  softbank: 'https://www.softbank.jp/mysoftbank/',
  rakuten: 'https://portal.mobile.rakuten.co.jp/my-rakuten-mobile',
};

/** Returns `billingProvider` if it bills through `route`, otherwise null. */
export function getProviderForRoute(
  route: Route,
  billingProvider: BillingProvider | null,
): BillingProvider | null {
  return BILLING_PROVIDERS_BY_ROUTE[route].find((provider) => provider === billingProvider) ?? null;
}
