import dayjs from 'dayjs';

import { countDaysInMonth, getDateInMonth } from '../dates/calendar';
import type { IsoDate, MonthKey } from '../dates/dateSchemas';

export const DAYS_PER_WEEK = 7;

/** Returns the weeks of `month`, Sunday first. A cell outside the month is null. */
export function buildMonthGrid(month: MonthKey): (IsoDate | null)[][] {
  const leadingCellCount = dayjs(month).day();
  const dayCount = countDaysInMonth(month);
  const weekCount = Math.ceil((leadingCellCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, weekdayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCellCount + 1;
      return day >= 1 && day <= dayCount ? getDateInMonth(month, day) : null;
    }),
  );
}
