test('tests run in Asia/Tokyo by default', () => {
  expect(new Date(2027, 0, 11).toISOString()).toBe('2027-01-10T15:00:00.000Z');
});

test('Intl.PluralRules is absent, as on Hermes', () => {
  expect(Intl.PluralRules).toBeUndefined();
});
