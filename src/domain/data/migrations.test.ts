import { FORMAT_VERSION } from './dataSchema';
import { migrateData, type Migration, MIGRATIONS } from './migrations';

test('every earlier format version has a migration', () => {
  expect(MIGRATIONS).toHaveLength(FORMAT_VERSION - 1);
});

test.each([
  [1, 'ab'],
  [2, 'b'],
  [3, ''],
])('format %i runs the remaining migrations in order', (formatVersion, expectedLog) => {
  const migrations = ['a', 'b'].map((name): Migration => (data) => ({
    ...data,
    log: `${String(data.log)}${name}`,
  }));

  expect(migrateData({ formatVersion, log: '' }, migrations)).toEqual({
    formatVersion: 3,
    log: expectedLog,
  });
});
