import { groupBy } from '../collections';
import { toIsoDate, toMonthKey } from '../dates/calendar';
import type { MonthKey } from '../dates/dateSchemas';
import type { ReviewEvent } from './historySchema';

/** Groups `events` by the local month of `at`, keeping their order. */
export function groupEventsByMonth(events: ReviewEvent[]): Map<MonthKey, ReviewEvent[]> {
  return groupBy(events, (event) => toMonthKey(toIsoDate(event.at)));
}
