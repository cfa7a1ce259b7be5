import { buildSubscriptionRecord } from '../../../test/builders';
import { resolveSubscription } from './resolveSubscription';
import { getLastSafeCancelDate, listEndingTrials } from './trials';

test('ending trials are those that end within 7 days, soonest first', () => {
  const subscriptions = ['2027-01-19', '2027-01-18', '2027-01-11', '2027-01-10'].map(
    (trialEndDate) => resolveSubscription(buildSubscriptionRecord({ trialEndDate }), '2027-01-11'),
  );

  const trials = listEndingTrials(subscriptions, '2027-01-11');

  expect(trials.map(({ trialEndDate }) => trialEndDate)).toEqual(['2027-01-11', '2027-01-18']);
});

test('the last safe day to cancel is the day before the trial ends', () => {
  expect(getLastSafeCancelDate('2027-02-01')).toBe('2027-01-31');
});
