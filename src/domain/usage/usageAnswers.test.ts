import { buildUsageAnswer } from '../../../test/builders';
import { findLatestAnswers, listRecentAnswers, upsertAnswer } from './usageAnswers';

test('the latest answer has the latest answeredAt, whatever its askedFor or row order', () => {
  const latest = buildUsageAnswer({ askedFor: '2027-01-20', answeredAt: '2027-01-10T00:00:00Z' });
  const earlier = buildUsageAnswer({ askedFor: '2027-12-20', answeredAt: '2027-01-02T00:00:00Z' });

  expect(findLatestAnswers([latest, earlier]).get('subscription')).toBe(latest);
});

test('answering again for the same charge replaces the answer', () => {
  const newAnswer = buildUsageAnswer({ answer: 'none' });

  expect(upsertAnswer([buildUsageAnswer()], newAnswer)).toEqual([newAnswer]);
});

test.each([{ askedFor: '2026-12-20' }, { subscriptionId: 'other' }])(
  'an existing answer with %j is kept',
  (fields) => {
    expect(upsertAnswer([buildUsageAnswer(fields)], buildUsageAnswer())).toHaveLength(2);
  },
);

test('recent answers are the three latest, latest first', () => {
  const answers = ['02', '04', '01', '03'].map((month) =>
    buildUsageAnswer({ id: month, answeredAt: `2026-${month}-10T00:00:00.000Z` }),
  );

  expect(listRecentAnswers(answers).map(({ id }) => id)).toEqual(['04', '03', '02']);
});
