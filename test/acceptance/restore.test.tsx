import { screen } from '@testing-library/react-native';

import { openTab, pressButtons } from '../appActions';
import { buildBackupText, pickBackup } from '../backupActions';
import { buildReviewEvent, buildSubscriptionRecord, buildUsageAnswer } from '../builders';
import { renderApp } from '../renderApp';

const currentRecord = buildSubscriptionRecord({ customName: 'Climbing gym' });
const backupRecord = buildSubscriptionRecord({ id: 'tea', customName: 'Tea box', priceYen: 2400 });
const BACKUP_TEXT = buildBackupText({ subscriptions: [backupRecord] });

function editBackup(fields) {
  return JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...fields });
}

async function renderSettings(data = {}) {
  const app = await renderApp({ data: { subscriptions: [currentRecord], ...data } });
  await openTab(app, 'Settings');
  return app;
}

async function restoreFromSettings(text = BACKUP_TEXT) {
  const app = await renderSettings();
  await pickBackup(app, text);
  await pressButtons(app, 'Replace and restore');
  return app;
}

test('subscriptions and history return after a backup, a deletion and a restore', async () => {
  const tables = {
    subscriptions: [currentRecord],
    usageAnswers: [buildUsageAnswer({ subscriptionId: currentRecord.id })],
    reviewEvents: [buildReviewEvent()],
    monthlySnapshots: [{ month: '2026-12', totalYen: 2000 }],
  };
  const app = await renderSettings(tables);
  await pressButtons(app, /^Back up/, 'Share', 'Delete all data', 'Delete everything', 'OK');
  expect(app.readStoredData().subscriptions).toEqual([]);

  await pickBackup(app, app.services.files.getExportedFiles()[0].text);
  await pressButtons(app, 'Restore');

  expect(screen.getByText('Climbing gym')).toBeOnTheScreen();
  expect(app.readStoredData()).toMatchObject(tables);
});

test.each([
  ['is truncated', BACKUP_TEXT.slice(0, 200), /incomplete or isn’t in JSON format/],
  ['is empty', '', /The file is empty/],
  ['is from another app', '{"items":[]}', /isn’t a Sentei backup/],
  ['is from a newer version', editBackup({ formatVersion: 99 }), /newer version of Sentei/],
  [
    'has a javascript: cancellation URL',
    editBackup({ subscriptions: [{ ...backupRecord, cancelUrl: 'javascript:alert(1)' }] }),
    /invalid value at subscriptions\[0\]\.cancelUrl/,
  ],
  [
    'has a duplicate id',
    editBackup({ subscriptions: [backupRecord, backupRecord] }),
    /ID “tea” more than once in subscriptions/,
  ],
  [
    'has an orphaned answer',
    editBackup({ usageAnswers: [buildUsageAnswer({ id: 'orphan' })] }),
    /\(ID “orphan”\) whose subscription is missing/,
  ],
])('a file that %s is refused with its cause', async (_, text, expectedMessage) => {
  const app = await renderSettings();
  const expectedData = app.readStoredData();

  await pickBackup(app, text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(app.readStoredData()).toEqual(expectedData);
});

test('an oversized file is refused with the limit', async () => {
  await pickBackup(await renderSettings(), BACKUP_TEXT, 70_000_000);

  expect(screen.getByText(/over 64 MB/)).toBeOnTheScreen();
});

test('a file that the picker cannot open is reported', async () => {
  const app = await renderSettings();
  app.services.files.setOutcome('failed');

  await pickBackup(app, BACKUP_TEXT);

  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('the preview shows the date and contents of the file', async () => {
  await pickBackup(await renderSettings(), BACKUP_TEXT);

  expect(screen.getByText('Made on Jan 3, 2027')).toBeOnTheScreen();
  expect(screen.getByLabelText('Subscriptions, 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Monthly total, ¥2,400')).toBeOnTheScreen();
});

test('declining the preview changes nothing', async () => {
  const app = await renderSettings();
  await pickBackup(app, BACKUP_TEXT);

  await pressButtons(app, 'Not now');

  expect(app.readStoredData().subscriptions).toEqual([currentRecord]);
});

test('a failed write keeps the preview open', async () => {
  const app = await renderSettings();
  await pickBackup(app, BACKUP_TEXT);
  app.services.storage.setFailing(true);

  await pressButtons(app, 'Replace and restore', 'OK');

  expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
});

test('a restore from onboarding opens Home, which offers notifications', async () => {
  const app = await renderApp({ data: null });
  await pickBackup(app, BACKUP_TEXT);

  await pressButtons(app, 'Restore');

  expect(screen.getByText('Tea box')).toBeOnTheScreen();
  expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
});

test('a restore rebuilds the notifications', async () => {
  const app = await restoreFromSettings();

  const pendingText = JSON.stringify(app.services.notifications.getPending());
  expect(pendingText).toContain('Tea box');
  expect(pendingText).not.toContain('Climbing gym');
});

test('a restore rebuilds the widget', async () => {
  const app = await restoreFromSettings();

  expect(app.services.widget.getContent().totalText).toBe('¥2,400');
});

test('a backup edited to plus: true grants nothing', async () => {
  await restoreFromSettings(BACKUP_TEXT.replace('"plus": false', '"plus": true'));

  expect(screen.getByText('Pay once, keep it for good')).toBeOnTheScreen();
});

test('the confirmation is in the restored language', async () => {
  await restoreFromSettings(buildBackupText({ settings: { language: 'ja' } }));

  expect(screen.getByText('復元しました')).toBeOnTheScreen();
});

test.each([
  ['Turn on', true],
  ['Not now', false],
])('answering "%s" to the lock offer sets lockEnabled to %s', async (answer, expectedValue) => {
  const app = await restoreFromSettings(buildBackupText({ settings: { lockEnabled: true } }));

  await pressButtons(app, answer);

  expect(app.readStoredData().settings.lockEnabled).toBe(expectedValue);
});

describe('undo', () => {
  test('from the toast brings the replaced data back', async () => {
    const app = await restoreFromSettings();

    await pressButtons(app, 'Undo');

    expect(app.readStoredData().subscriptions).toEqual([currentRecord]);
  });

  test('from Settings works after a relaunch', async () => {
    const app = await restoreFromSettings();
    await app.relaunchApp();
    await openTab(app, 'Settings');

    await pressButtons(app, 'Undo restore, Available until Jan 18', 'Undo restore');

    expect(app.readStoredData().subscriptions).toEqual([currentRecord]);
  });

  test('leaves Settings after 7 days', async () => {
    const app = await restoreFromSettings();

    await app.advanceDays(8);

    expect(screen.queryByText('Undo restore')).not.toBeOnTheScreen();
  });
});
