import { buildStoredData, buildSubscriptionRecord } from '../../../test/builders';
import { calculateMonthlyDifference, listMonthSeries, refreshSnapshots } from './snapshots';

describe('refreshSnapshots', () => {
  const data = buildStoredData({
    subscriptions: [
      buildSubscriptionRecord({ priceYen: 1000, cancelDate: '2027-02-28' }),
      buildSubscriptionRecord({ priceYen: 500, cancelDate: '2027-03-20' }),
    ],
    monthlySnapshots: [{ month: '2026-12', totalYen: 9999 }],
    lastChangeMonth: '2027-01',
  });

  test('computes months since the last change as of their last day, and this one as of today', () => {
    expect(refreshSnapshots(data, '2027-03-11').monthlySnapshots).toEqual([
      { month: '2026-12', totalYen: 9999 },
      { month: '2027-01', totalYen: 1500 },
      { month: '2027-02', totalYen: 500 },
      { month: '2027-03', totalYen: 500 },
    ]);
  });

  test('changes nothing when the clock is before the last change', () => {
    expect(refreshSnapshots(data, '2026-12-11')).toBe(data);
  });

  test('writes nothing before the first subscription is added', () => {
    expect(refreshSnapshots(buildStoredData(), '2027-03-11').monthlySnapshots).toEqual([]);
  });
});

test.each([
  ['2026-12', -200],
  ['2027-01', null],
])('in January, a snapshot of %s gives the difference %s', (month, expected) => {
  expect(calculateMonthlyDifference([{ month, totalYen: 1200 }], 1000, '2027-01-11')).toBe(
    expected,
  );
});

test('the month series ends with the live total and omits later months', () => {
  const snapshots = ['2027-02', '2027-01', '2026-12', '2026-11'].map((month) => ({
    month,
    totalYen: 100,
  }));

  expect(listMonthSeries(snapshots, 700, '2027-01-11')).toEqual([
    { month: '2026-11', totalYen: 100 },
    { month: '2026-12', totalYen: 100 },
    { month: '2027-01', totalYen: 700 },
  ]);
});
