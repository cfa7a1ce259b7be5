import { buildCatalogPlan } from '../../../test/builders';
import { listFamilyShareOptions } from './familyShares';

test('share options run up to the seat count and omit those that save nothing', () => {
  const plan = buildCatalogPlan({ kind: 'family', priceYen: 2000, seats: 4 });

  expect(listFamilyShareOptions(plan, { priceYen: 1000, cycle: 'month' })).toEqual([
    { shareCount: 3, monthlyYen: 667, savingYenMonthly: 333 },
    { shareCount: 4, monthlyYen: 500, savingYenMonthly: 500 },
  ]);
});
