import { buildSubscriptionRecord } from '../../../test/builders';
import { buildRecordForPlan, FIXTURE_CATALOG } from '../../../test/fixtureCatalog';
import { getDisplayName, getPlanDisplayName } from './displayNames';

test.each([
  ['en', 'Streamly', 'Basic'],
  ['ja', 'ストリームリー', 'ベーシック'],
] as const)('catalog names follow the language %s', (language, name, planName) => {
  const record = buildRecordForPlan('streamly-basic');

  expect(getDisplayName(record, FIXTURE_CATALOG, language)).toBe(name);
  expect(getPlanDisplayName(record, FIXTURE_CATALOG, language)).toBe(planName);
});

test('a manual subscription has its custom name and no plan name', () => {
  const record = buildSubscriptionRecord({ customName: 'Yoga' });

  expect(getDisplayName(record, FIXTURE_CATALOG, 'ja')).toBe('Yoga');
  expect(getPlanDisplayName(record, FIXTURE_CATALOG, 'ja')).toBeNull();
});

test('a service that left the catalog keeps its saved names', () => {
  const record = buildSubscriptionRecord({
    serviceId: 'removed',
    planId: 'removed-lite',
    savedName: 'Old TV',
    savedPlanName: 'Lite',
  });

  expect(getDisplayName(record, FIXTURE_CATALOG, 'en')).toBe('Old TV');
  expect(getPlanDisplayName(record, FIXTURE_CATALOG, 'en')).toBe('Lite');
});
