import { buildCatalogService, buildSubscriptionRecord } from '../../../test/builders';
import {
  buildRecordForPlan,
  FIXTURE_CATALOG,
  FIXTURE_CATALOG_FILE,
} from '../../../test/fixtureCatalog';
import { indexCatalog } from '../catalog/indexCatalog';
import { getCancellationPage, getDayBeforeNextCharge, getPlanChangeUrl } from './cancellation';

describe('getCancellationPage', () => {
  const service = buildCatalogService({
    id: 'anime',
    routes: [
      { route: 'web', cancelUrl: 'https://example.com/web' },
      { route: 'appstore', cancelUrl: 'https://example.com/store' },
      { route: 'carrier', cancelUrl: 'https://example.com/carrier' },
    ],
  });
  const catalog = indexCatalog({ ...FIXTURE_CATALOG_FILE, services: [service] });

  test.each([
    [
      "the subscription's own URL before the store's page",
      { route: 'appstore', billingProvider: 'apple', cancelUrl: 'https://example.com/own' },
      'https://example.com/own',
    ],
    [
      "the store's page before the catalog's URL",
      { route: 'appstore', billingProvider: 'google' },
      'https://play.google.com/store/account/subscriptions',
    ],
    ["the catalog's URL for the route", { route: 'web' }, 'https://example.com/web'],
    [
      "the catalog's URL before the carrier's page",
      { route: 'carrier', billingProvider: 'au' },
      'https://example.com/carrier',
    ],
    [
      "the carrier's page without a catalog URL",
      { serviceId: null, route: 'carrier', billingProvider: 'au' },
      'https://www.au.com/my-au/',
    ],
  ] as const)('returns %s', (_, fields, expected) => {
    const record = buildSubscriptionRecord({ serviceId: 'anime', ...fields });

    expect(getCancellationPage(record, catalog).url).toBe(expected);
  });

  test('returns only the official site for a route without a page', () => {
    const record = buildSubscriptionRecord({ serviceId: 'anime', route: 'other' });

    expect(getCancellationPage(record, catalog)).toEqual({
      url: null,
      officialUrl: 'https://anime.example.com/',
    });
  });
});

test.each([
  ['2027-01-18', '2027-01-19'],
  ['2027-01-19', null],
])('on %s the day before a charge on the 20th is offered as %s', (today, expected) => {
  expect(getDayBeforeNextCharge(buildSubscriptionRecord(), today)).toBe(expected);
});

describe('getPlanChangeUrl', () => {
  test("returns the store's page for a subscription that a store bills", () => {
    const record = buildRecordForPlan('melodia-standard', {
      route: 'appstore',
      billingProvider: 'google',
    });

    expect(getPlanChangeUrl(record, FIXTURE_CATALOG)).toBe(
      'https://play.google.com/store/account/subscriptions',
    );
  });

  test('returns the official site for a subscription that the service bills', () => {
    const record = buildRecordForPlan('melodia-standard');

    expect(getPlanChangeUrl(record, FIXTURE_CATALOG)).toBe('https://melodia.example.com/');
  });
});
