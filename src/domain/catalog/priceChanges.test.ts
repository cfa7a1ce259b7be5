import { buildStoredData } from '../../../test/builders';
import { buildCatalogUpdate, buildRecordForPlan } from '../../../test/fixtureCatalog';
import { indexCatalog } from './indexCatalog';
import { applyCatalogPrices } from './priceChanges';

const PLAN_ID = 'streamly-standard';
const TODAY = '2027-01-11';
const CATALOG = indexCatalog(buildCatalogUpdate({ [PLAN_ID]: 1500 }));

function applyUpdate(subscriptions = [buildRecordForPlan(PLAN_ID)], settings = {}) {
  const data = buildStoredData({
    subscriptions,
    settings: { catalogVersion: 1, plus: true, ...settings },
  });
  return applyCatalogPrices(data, CATALOG, TODAY);
}

test('a price change is effective on the published date', () => {
  expect(applyUpdate().priceChanges).toEqual([
    { planId: PLAN_ID, oldYen: 1200, newYen: 1500, effective: '2027-01-10', seen: false },
  ]);
});

test('a price that equalled the official price follows it', () => {
  expect(applyUpdate().subscriptions).toMatchObject([{ priceYen: 1500, catalogPriceYen: 1500 }]);
});

test('a custom price is kept', () => {
  const { subscriptions } = applyUpdate([buildRecordForPlan(PLAN_ID, { priceYen: 900 })]);

  expect(subscriptions).toMatchObject([{ priceYen: 900, catalogPriceYen: 1500 }]);
});

test('two subscriptions to one plan produce one price change', () => {
  const { priceChanges } = applyUpdate([buildRecordForPlan(PLAN_ID), buildRecordForPlan(PLAN_ID)]);

  expect(priceChanges).toHaveLength(1);
});

test.each([
  ['is cancelled', buildRecordForPlan(PLAN_ID, { cancelDate: TODAY })],
  ['has an unchanged plan', buildRecordForPlan('streamly-basic')],
  ['has a plan that left the catalog', buildRecordForPlan(PLAN_ID, { planId: 'removed' })],
  ['has a cycle other than its plan', buildRecordForPlan(PLAN_ID, { cycle: 'year' })],
])('a subscription that %s is not updated', (_, record) => {
  expect(applyUpdate([record])).toMatchObject({ subscriptions: [record], priceChanges: [] });
});

test.each([2, 3])('prices are not compared when settings.catalogVersion is %i', (version) => {
  expect(applyUpdate(undefined, { catalogVersion: version })).toMatchObject({
    settings: { catalogVersion: version },
    priceChanges: [],
  });
});

test('the version is recorded when no held plan changed', () => {
  expect(applyUpdate([]).settings.catalogVersion).toBe(2);
});

test('without Plus a price change is created as seen', () => {
  expect(applyUpdate(undefined, { plus: false }).priceChanges).toMatchObject([{ seen: true }]);
});
