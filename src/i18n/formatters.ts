import 'dayjs/locale/ja';

import dayjs from 'dayjs';

import type { IsoDate } from '../domain/dates/dateSchemas';
import type { Language } from '../domain/settings/settingsSchema';

const DATE_PATTERNS = {
  monthDay: { en: 'MMM D', ja: 'M月D日' },
  weekdayMonthDay: { en: 'ddd, MMM D', ja: 'M月D日(ddd)' },
  yearMonthDay: { en: 'MMM D, YYYY', ja: 'YYYY年M月D日' },
  full: { en: 'ddd, MMM D, YYYY', ja: 'YYYY年M月D日(ddd)' },
  month: { en: 'MMMM', ja: 'M月' },
  shortMonth: { en: 'MMM', ja: 'M月' },
  yearMonth: { en: 'MMMM YYYY', ja: 'YYYY年M月' },
  shortWeekday: { en: 'ddd', ja: 'ddd' },
} satisfies Record<string, Record<Language, string>>;

/** A date in another year is clear without its year up to this distance from today. */
const MAX_DAYS_WITHOUT_YEAR = 180;

export type DateStyle = keyof typeof DATE_PATTERNS;

const integerFormat = new Intl.NumberFormat('en-US');

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatYen(amountYen: number): string {
  return `¥${formatInteger(amountYen)}`;
}

/** Formats a change of cost with its sign: `−¥700` or `+¥1,500`. */
export function formatYenChange(changeYen: number): string {
  return `${changeYen > 0 ? '+' : '−'}${formatYen(Math.abs(changeYen))}`;
}

export function createDateFormatters(language: Language) {
  /** The month styles also take a `MonthKey`. */
  function formatDate(date: IsoDate, style: DateStyle): string {
    return dayjs(date).locale(language).format(DATE_PATTERNS[style][language]);
  }

  /** Formats month and day, and adds the year where it would be unclear on `today`. */
  function formatNearDate(date: IsoDate, today: IsoDate): string {
    const isYearClear =
      date.slice(0, 4) === today.slice(0, 4) ||
      Math.abs(dayjs(date).diff(today, 'day')) <= MAX_DAYS_WITHOUT_YEAR;
    return formatDate(date, isYearClear ? 'monthDay' : 'yearMonthDay');
  }

  return { formatDate, formatNearDate };
}
