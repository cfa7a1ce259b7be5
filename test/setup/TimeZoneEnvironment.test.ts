/**
 * @jest-environment-options {"timeZone": "America/New_York"}
 */

test('the timeZone option overrides the default time zone', () => {
  expect(new Date(2027, 0, 11).toISOString()).toBe('2027-01-11T05:00:00.000Z');
});
