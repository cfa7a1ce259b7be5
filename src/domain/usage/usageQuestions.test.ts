import { buildSubscriptionRecord, buildUsageAnswer } from '../../../test/builders';
import { resolveSubscription } from '../subscriptions/resolveSubscription';
import type { SubscriptionRecord } from '../subscriptions/subscriptionSchema';
import { findLatestAnswers, groupAnswersBySubscription } from './usageAnswers';
import { listCheckInQueue, listDueQuestions } from './usageQuestions';
import type { UsageAnswer } from './usageSchema';

function resolveRecord(fields: Partial<SubscriptionRecord>, today: string) {
  return resolveSubscription(buildSubscriptionRecord({ id: 'subscription', ...fields }), today);
}

describe('the question for a charge on 20 January', () => {
  function isDue(today: string, fields = {}, answers: UsageAnswer[] = []) {
    const subscriptions = [resolveRecord(fields, today)];
    return listDueQuestions(subscriptions, groupAnswersBySubscription(answers), today).length > 0;
  }

  test.each([
    ['2027-01-16', false],
    ['2027-01-17', true],
    ['2027-01-20', true],
    ['2027-01-21', false],
  ])('on %s is due: %s', (today, expected) => {
    expect(isDue(today)).toBe(expected);
  });

  test.each([
    { trialEndDate: '2027-01-20' },
    { trialEndDate: '2027-01-20', isTrialContinued: true },
    { cancelDate: '2027-02-01' },
  ])('is not due with %j', (fields) => {
    expect(isDue('2027-01-18', fields)).toBe(false);
  });

  test('is closed by an answer given 31 local days before the charge', () => {
    const answer = buildUsageAnswer({ answeredAt: '2026-12-19T15:00:00.000Z' });

    expect(isDue('2027-01-18', {}, [answer])).toBe(false);
  });

  test('stays due after an answer given 32 local days before the charge', () => {
    const answer = buildUsageAnswer({ answeredAt: '2026-12-19T14:59:00.000Z' });

    expect(isDue('2027-01-18', {}, [answer])).toBe(true);
  });

  test('stays due after an answer for the previous charge', () => {
    expect(isDue('2027-01-18', {}, [buildUsageAnswer({ askedFor: '2026-12-20' })])).toBe(true);
  });
});

describe('the check-in queue', () => {
  const today = '2027-01-11';

  test.each([
    ['31 days', '2026-12-11T03:00:00.000Z', 0],
    ['32 days', '2026-12-10T03:00:00.000Z', 1],
  ])('with an answer from %s ago at %s has length %i', (_, answeredAt, expected) => {
    const latestAnswers = findLatestAnswers([buildUsageAnswer({ answeredAt })]);

    expect(listCheckInQueue([resolveRecord({}, today)], latestAnswers, today)).toHaveLength(
      expected,
    );
  });

  test('holds only active subscriptions, most expensive first', () => {
    const subscriptions = [
      { id: 'cheap', priceYen: 100 },
      { id: 'trial', trialEndDate: today },
      { id: 'cancelling', cancelDate: '2027-01-19' },
      { id: 'expensive', priceYen: 900 },
    ].map((fields) => resolveRecord(fields, today));

    const queue = listCheckInQueue(subscriptions, new Map(), today);

    expect(queue.map(({ id }) => id)).toEqual(['expensive', 'cheap']);
  });
});
