import { addDays, addMonths, getDateInMonth, getDayOfMonth, toMonthKey } from '../dates/calendar';
import type { IsoDate } from '../dates/dateSchemas';

export const TRIAL_LENGTHS = ['oneWeek', 'twoWeeks', 'oneMonth'] as const;

export type TrialLength = (typeof TRIAL_LENGTHS)[number];

/** Returns the end date of a trial of each length that starts on `today`. */
export function getTrialEndDates(today: IsoDate): Record<TrialLength, IsoDate> {
  return {
    oneWeek: addDays(today, 7),
    twoWeeks: addDays(today, 14),
    oneMonth: getDateInMonth(addMonths(toMonthKey(today), 1), getDayOfMonth(today)),
  };
}
