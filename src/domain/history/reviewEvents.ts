import { sumBy } from '../collections';
import { compareChronologically } from '../dates/calendar';
import type { ReviewEvent } from './historySchema';

/** Returns the monthly saving of `event`. A continued trial is a cost, so its value is negative. */
export function getEventSaving(event: ReviewEvent): number {
  return event.beforeYen - event.afterYen;
}

/** Sums the monthly savings that still hold. Continued trials and resumed cancellations add 0. */
export function calculateTotalSaved(events: ReviewEvent[]): number {
  return sumBy(
    events.filter(({ type, resumedAt }) => type !== 'trialContinue' && resumedAt === null),
    getEventSaving,
  );
}

/** Returns a copy, latest first. A later row wins a tie. */
export function sortReviewEvents(events: ReviewEvent[]): ReviewEvent[] {
  return [...events].sort((first, second) => compareChronologically(first.at, second.at)).reverse();
}
