import { buildSubscriptionRecord } from '../../../test/builders';
import { resolveSubscription } from '../subscriptions/resolveSubscription';
import { getTapTarget } from './getTapTarget';

const TODAY = '2027-01-18';

test.each([
  ['a coming charge', 'usage', '2027-01-20', {}, 'usageSheet'],
  ['a past charge', 'usage', '2026-12-20', {}, 'home'],
  ['a charge being cancelled', 'usage', '2027-01-20', { cancelDate: '2027-02-01' }, 'home'],
  ['a running trial', 'trial', '2027-01-20', { trialEndDate: '2027-01-20' }, 'trialSheet'],
  ['an ended trial', 'trial', '2027-01-17', { trialEndDate: '2027-01-17' }, 'home'],
  ['a coming cancellation', 'cancelReminder', TODAY, { cancelDate: TODAY }, 'detail'],
  ['a past cancellation', 'cancelReminder', '2027-01-17', { cancelDate: '2027-01-17' }, 'home'],
])('routes a tap on %s', (_description, kind, date, fields, expectedKind) => {
  const subscription = resolveSubscription(buildSubscriptionRecord(fields), TODAY);

  const target = getTapTarget({ kind, date, subscriptionId: subscription.id }, subscription, TODAY);

  expect(target.kind).toBe(expectedKind);
});

test('routes a tap on a deleted subscription to Home', () => {
  const subject = { kind: 'usage', date: '2027-01-20', subscriptionId: 'deleted' };

  expect(getTapTarget(subject, null, TODAY)).toEqual({ kind: 'home' });
});
