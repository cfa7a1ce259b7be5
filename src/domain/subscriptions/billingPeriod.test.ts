import { buildSubscriptionRecord } from '../../../test/builders';
import { getBillingPeriod } from './billingPeriod';
import { resolveSubscription } from './resolveSubscription';

const TODAY = '2027-01-11';

function getPeriod(overrides) {
  return getBillingPeriod(resolveSubscription(buildSubscriptionRecord(overrides), TODAY), TODAY);
}

test('a period runs from the previous charge to the next', () => {
  expect(getPeriod({ billingAnchorDate: '2026-12-20' })).toEqual({
    startDate: '2026-12-20',
    endDate: '2027-01-20',
    elapsedFraction: 22 / 31,
  });
});

test('the period before the first charge starts on the creation date', () => {
  const period = getPeriod({ billingAnchorDate: '2027-01-13', createdAt: '2027-01-06T03:00:00Z' });
  expect(period.startDate).toBe('2027-01-06');
});

test('a scheduled cancellation ends the period', () => {
  expect(getPeriod({ cancelDate: '2027-01-19' }).endDate).toBe('2027-01-19');
});

test('a first charge on the creation date gives a complete period', () => {
  const period = getPeriod({ billingAnchorDate: TODAY, createdAt: '2027-01-11T03:00:00Z' });
  expect(period.elapsedFraction).toBe(1);
});
