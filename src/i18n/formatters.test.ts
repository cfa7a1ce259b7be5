import { createDateFormatters, formatYen, formatYenChange } from './formatters';

test('formatYen groups thousands', () => {
  expect(formatYen(1_000_000)).toBe('¥1,000,000');
});

test.each([
  [-700, '−¥700'],
  [1500, '+¥1,500'],
])('formatYenChange formats %d as %s', (changeYen, expected) => {
  expect(formatYenChange(changeYen)).toBe(expected);
});

test.each([
  ['en', 'Thu, Jan 14'],
  ['ja', '1月14日(木)'],
])('a date with its weekday in %s is %s', (language, expected) => {
  expect(createDateFormatters(language).formatDate('2027-01-14', 'weekdayMonthDay')).toBe(expected);
});

test.each([
  ['2027-12-20', 'Dec 20'],
  ['2026-12-14', 'Dec 14'],
  ['2028-01-05', 'Jan 5, 2028'],
])('on 11 January 2027, formatNearDate formats %s as %s', (date, expected) => {
  expect(createDateFormatters('en').formatNearDate(date, '2027-01-11')).toBe(expected);
});
