import { buildSubscriptionRecord } from '../../../test/builders';
import { resolveSubscription } from './resolveSubscription';

test.each([
  ['active', {}],
  ['trial', { trialEndDate: '2027-01-11' }],
  ['active', { trialEndDate: '2027-01-10' }],
  ['active', { trialEndDate: '2027-01-20', isTrialContinued: true }],
  ['cancelling', { cancelDate: '2027-01-12' }],
  ['cancelling', { cancelDate: '2027-01-12', trialEndDate: '2027-01-20' }],
  ['cancelled', { cancelDate: '2027-01-11' }],
])('the state on 2027-01-11 is %s with %j', (expected, fields) => {
  expect(resolveSubscription(buildSubscriptionRecord(fields), '2027-01-11').state).toBe(expected);
});

test('nextChargeDate rolls forward once a charge date has passed', () => {
  const record = buildSubscriptionRecord({ billingAnchorDate: '2027-01-10' });

  expect(resolveSubscription(record, '2027-01-11').nextChargeDate).toBe('2027-02-10');
});
