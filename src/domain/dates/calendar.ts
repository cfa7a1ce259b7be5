import dayjs from 'dayjs';

import { groupBy } from '../collections';
import type { IsoDate, MonthKey, Timestamp } from './dateSchemas';

export const MONTHS_PER_YEAR = 12;
export const MIN_DAYS_PER_MONTH = 28;

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the local calendar date of `instant`. */
export function toIsoDate(instant: Date | Timestamp): IsoDate {
  return dayjs(instant).format(ISO_DATE_FORMAT);
}

/** Returns the instant at which the local clock shows `hour`:00 on `date`. */
export function toLocalDateTime(date: IsoDate, hour: number): Date {
  return dayjs(date).hour(hour).toDate();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return dayjs(date).add(dayCount, 'day').format(ISO_DATE_FORMAT);
}

/** The result is negative if `endDate` is before `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return Math.round(dayjs(endDate).diff(startDate, 'day', true));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

export function toMonthKey(date: IsoDate): MonthKey {
  return date.slice(0, 7);
}

// Month arithmetic uses integers: it runs once per listed charge, where dayjs is too slow.
function toMonthIndex(month: MonthKey): number {
  return Number(month.slice(0, 4)) * MONTHS_PER_YEAR + Number(month.slice(5)) - 1;
}

function padNumber(value: number, digitCount: number): string {
  return String(value).padStart(digitCount, '0');
}

export function addMonths(month: MonthKey, monthCount: number): MonthKey {
  const monthIndex = toMonthIndex(month) + monthCount;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  return `${padNumber(year, 4)}-${padNumber((monthIndex % MONTHS_PER_YEAR) + 1, 2)}`;
}

/** The result is negative if `endMonth` is before `startMonth`. */
export function countMonthsBetween(startMonth: MonthKey, endMonth: MonthKey): number {
  return toMonthIndex(endMonth) - toMonthIndex(startMonth);
}

/** Both ends are inclusive. The list is empty if `endMonth` is before `startMonth`. */
export function listMonths(startMonth: MonthKey, endMonth: MonthKey): MonthKey[] {
  const length = Math.max(0, countMonthsBetween(startMonth, endMonth) + 1);
  return Array.from({ length }, (_, offset) => addMonths(startMonth, offset));
}

export function countDaysInMonth(month: MonthKey): number {
  return dayjs(month).daysInMonth();
}

/** Returns the date of `day` in `month`, clamped to the month's last day. */
export function getDateInMonth(month: MonthKey, day: number): IsoDate {
  const clampedDay = day <= MIN_DAYS_PER_MONTH ? day : Math.min(day, countDaysInMonth(month));
  return `${month}-${padNumber(clampedDay, 2)}`;
}

export function getLastDateOfMonth(month: MonthKey): IsoDate {
  return `${month}-${padNumber(countDaysInMonth(month), 2)}`;
}

/** Orders dates, month keys or timestamps, earliest first. */
export function compareChronologically(first: string, second: string): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns a copy in date order, with ties in their original order. It is linear in `items`. */
export function sortByDate<Item extends { date: IsoDate }>(items: Item[]): Item[] {
  const itemsByDate = groupBy(items, (item) => item.date);
  return [...itemsByDate.keys()].sort().flatMap((date) => itemsByDate.get(date) ?? []);
}
