import { buildMonthGrid } from './monthGrid';

describe('buildMonthGrid', () => {
  test('pads the first week up to the weekday of the 1st', () => {
    const expectedWeek = [null, null, null, null, null, '2027-01-01', '2027-01-02'];

    expect(buildMonthGrid('2027-01')[0]).toEqual(expectedWeek);
  });

  test('pads the last week to seven cells', () => {
    const expectedWeek = ['2027-01-31', null, null, null, null, null, null];

    expect(buildMonthGrid('2027-01').at(-1)).toEqual(expectedWeek);
  });

  test.each([
    ['2026-02', 4],
    ['2027-02', 5],
    ['2027-01', 6],
  ])('%s has %i weeks', (month, expectedWeekCount) => {
    expect(buildMonthGrid(month)).toHaveLength(expectedWeekCount);
  });

  test('includes 29 February in a leap year', () => {
    expect(buildMonthGrid('2028-02').flat()).toContain('2028-02-29');
  });
});
