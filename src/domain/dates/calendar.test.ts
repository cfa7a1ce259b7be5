import fc from 'fast-check';

import { dateArbitrary, PROPERTY_OPTIONS } from '../../../test/arbitraries';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getLastDateOfMonth,
  listMonths,
  toIsoDate,
  toLocalDateTime,
  toMonthKey,
} from './calendar';
import { isoDateSchema } from './dateSchemas';

test('08:30 on the 1st in Tokyo belongs to the new month, while UTC is still in the old one', () => {
  const today = toIsoDate(new Date('2027-01-31T23:30:00Z'));

  expect(today).toBe('2027-02-01');
  expect(toMonthKey(today)).toBe('2027-02');
});

test('toLocalDateTime uses the local time zone', () => {
  expect(toLocalDateTime('2027-02-01', 9).toISOString()).toBe('2027-02-01T00:00:00.000Z');
});

test('a day that its month lacks is invalid', () => {
  expect(isoDateSchema.safeParse('2027-02-30').success).toBe(false);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('the last date of %s is %s', (month, expected) => {
  expect(getLastDateOfMonth(month)).toBe(expected);
});

test('addMonths subtracts across a year boundary', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});

test('listMonths includes both ends', () => {
  expect(listMonths('2026-11', '2027-01')).toEqual(['2026-11', '2026-12', '2027-01']);
});

test('listMonths is empty for a reversed range', () => {
  expect(listMonths('2027-03', '2027-01')).toEqual([]);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    PROPERTY_OPTIONS,
  );
});
