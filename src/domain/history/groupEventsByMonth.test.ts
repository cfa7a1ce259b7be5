import { buildReviewEvent } from '../../../test/builders';
import { groupEventsByMonth } from './groupEventsByMonth';

test('groupEventsByMonth splits events at local midnight', () => {
  const februaryEvent = buildReviewEvent({ at: '2027-01-31T15:00:00.000Z' });
  const januaryEvent = buildReviewEvent({ at: '2027-01-31T14:59:00.000Z' });

  expect([...groupEventsByMonth([februaryEvent, januaryEvent])]).toEqual([
    ['2027-02', [februaryEvent]],
    ['2027-01', [januaryEvent]],
  ]);
});
