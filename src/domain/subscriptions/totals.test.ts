import fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS, recordArbitrary } from '../../../test/arbitraries';
import { buildSubscriptionRecord } from '../../../test/builders';
import { calculateCategoryTotals, calculateMonthlyTotal, calculateYearlyTotal } from './totals';

const TODAY = '2027-01-11';
const yearlyRecord = buildSubscriptionRecord({ priceYen: 5900, cycle: 'year' });

test('the monthly total rounds each yearly price before summing', () => {
  expect(calculateMonthlyTotal([yearlyRecord, yearlyRecord], TODAY)).toBe(984);
});

test('the yearly total uses the real prices', () => {
  const monthlyRecord = buildSubscriptionRecord({ priceYen: 1000 });

  expect(calculateYearlyTotal([yearlyRecord, monthlyRecord], TODAY)).toBe(17_900);
});

test.each([
  ['a running trial', 0, { trialEndDate: TODAY }],
  ['an ended trial', 1000, { trialEndDate: '2027-01-10' }],
  ['a continued trial', 1000, { trialEndDate: '2027-01-20', isTrialContinued: true }],
  ['a cancelling subscription', 1000, { cancelDate: '2027-01-19' }],
  ['a cancelling trial', 0, { cancelDate: '2027-01-19', trialEndDate: '2027-01-20' }],
  ['a cancelled subscription', 0, { cancelDate: TODAY }],
])('%s adds %i to the monthly total', (_, expected, fields) => {
  expect(calculateMonthlyTotal([buildSubscriptionRecord(fields)], TODAY)).toBe(expected);
});

test('category totals are sorted largest first and omit empty categories', () => {
  const records = [
    buildSubscriptionRecord({ category: 'music', priceYen: 900 }),
    buildSubscriptionRecord({ category: 'video', priceYen: 500 }),
    buildSubscriptionRecord({ category: 'video', priceYen: 500 }),
    buildSubscriptionRecord({ category: 'news', cancelDate: TODAY }),
  ];

  expect(calculateCategoryTotals(records, TODAY)).toEqual([
    { category: 'video', totalYen: 1000 },
    { category: 'music', totalYen: 900 },
  ]);
});

test('category totals sum to the monthly total', () => {
  fc.assert(
    fc.property(fc.array(recordArbitrary), dateArbitrary, (records, today) => {
      const totals = calculateCategoryTotals(records, today);

      expect(totals.reduce((sum, { totalYen }) => sum + totalYen, 0)).toBe(
        calculateMonthlyTotal(records, today),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('the yearly total differs from 12 monthly totals only by rounding', () => {
  fc.assert(
    fc.property(fc.array(recordArbitrary), dateArbitrary, (records, today) => {
      const differenceYen =
        calculateYearlyTotal(records, today) - 12 * calculateMonthlyTotal(records, today);

      expect(Math.abs(differenceYen)).toBeLessThanOrEqual(6 * records.length);
    }),
    PROPERTY_OPTIONS,
  );
});
