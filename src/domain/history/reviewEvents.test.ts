import { buildReviewEvent } from '../../../test/builders';
import { calculateTotalSaved, sortReviewEvents } from './reviewEvents';

test.each([
  ['a cancellation', 1000, {}],
  ['a plan switch', 200, { type: 'cheaperPlan', afterYen: 800 }],
  ['a continued trial', 0, { type: 'trialContinue', beforeYen: 0, afterYen: 1000 }],
  ['a resumed cancellation', 0, { resumedAt: '2027-02-01T00:00:00.000Z' }],
] as const)('%s adds %i to the total saved', (_, expected, fields) => {
  expect(calculateTotalSaved([buildReviewEvent(fields)])).toBe(expected);
});

test('events are sorted latest first', () => {
  const earlier = buildReviewEvent({ at: '2027-01-01T00:00:00.000Z' });
  const later = buildReviewEvent({ at: '2027-01-02T00:00:00.000Z' });

  expect(sortReviewEvents([earlier, later])).toEqual([later, earlier]);
});
