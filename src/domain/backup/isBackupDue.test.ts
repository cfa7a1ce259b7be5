import { buildStoredData, buildSubscriptionRecord } from '../../../test/builders';
import { isBackupDue } from './isBackupDue';

const subscriptions = [
  buildSubscriptionRecord({ createdAt: '2027-03-01T03:00:00.000Z' }),
  buildSubscriptionRecord({ createdAt: '2027-01-01T03:00:00.000Z' }),
];
const FEBRUARY_1 = '2027-02-01T03:00:00.000Z';

test.each([
  ['the first subscription', {}, '2027-03-31', '2027-04-01'],
  ['the last backup', { lastBackupAt: FEBRUARY_1 }, '2027-05-01', '2027-05-02'],
  ['a dismissal', { backupPromptDismissedAt: FEBRUARY_1 }, '2027-05-01', '2027-05-02'],
])('a backup is due 90 days after %s', (_, fields, previousDate, dueDate) => {
  const data = buildStoredData({ subscriptions, ...fields });

  expect(isBackupDue(data, previousDate)).toBe(false);
  expect(isBackupDue(data, dueDate)).toBe(true);
});

test('no backup is due without subscriptions', () => {
  expect(isBackupDue(buildStoredData({ lastBackupAt: FEBRUARY_1 }), '2030-01-01')).toBe(false);
});
