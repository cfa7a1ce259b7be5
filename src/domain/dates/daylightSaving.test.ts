/**
 * @jest-environment-options {"timeZone": "America/New_York"}
 */
import { addDays, countDaysBetween, toIsoDate, toLocalDateTime } from './calendar';

test('09:00 stays 09:00 local time when daylight saving starts', () => {
  expect(toLocalDateTime('2027-03-13', 9).toISOString()).toBe('2027-03-13T14:00:00.000Z');
  expect(toLocalDateTime('2027-03-14', 9).toISOString()).toBe('2027-03-14T13:00:00.000Z');
});

test.each([
  ['23', '2027-03-14', '2027-03-15'],
  ['25', '2027-11-07', '2027-11-08'],
])('a day of %s hours counts as one day', (_, date, nextDate) => {
  expect(addDays(date, 1)).toBe(nextDate);
  expect(countDaysBetween(date, nextDate)).toBe(1);
});

test('a stored date does not move in a time zone behind UTC', () => {
  expect(toIsoDate(toLocalDateTime('2027-02-01', 0))).toBe('2027-02-01');
});
