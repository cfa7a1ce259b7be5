import { screen } from '@testing-library/react-native';

import { openTab, pressButtons } from '../appActions';
import { buildSubscriptionRecord } from '../builders';
import { renderApp } from '../renderApp';

const subscriptions = [buildSubscriptionRecord({ customName: 'Climbing gym' })];

async function renderSettings(options = {}) {
  const app = await renderApp({ data: { subscriptions }, ...options });
  await openTab(app, 'Settings');
  return app;
}

describe('a backup', () => {
  test('is shared as one JSON file', async () => {
    const app = await renderSettings();

    await pressButtons(app, 'Back up, No backup yet', 'Share');

    const [file] = app.services.files.getExportedFiles();
    expect(file.fileName).toBe('sentei-backup-2027-01-11.json');
    expect(JSON.parse(file.text)).toMatchObject({ app: 'sentei', subscriptions });
  });

  test('that is shared gets a date in Settings and no success message', async () => {
    const app = await renderSettings();

    await pressButtons(app, /^Back up/, 'Share');

    expect(screen.getByText('Last made on Jan 11')).toBeOnTheScreen();
    expect(screen.queryByText('Backup saved')).not.toBeOnTheScreen();
  });

  test('that is saved to files is confirmed', async () => {
    const app = await renderSettings();

    await pressButtons(app, /^Back up/, 'Save to files');

    expect(screen.getByText('Backup saved')).toBeOnTheScreen();
  });

  test('is not recorded when saving is cancelled', async () => {
    const app = await renderSettings({ deviceState: { fileOutcome: 'cancelled' } });

    await pressButtons(app, /^Back up/, 'Save to files');

    expect(app.readStoredData().lastBackupAt).toBeNull();
  });

  test('that cannot be written is reported and not recorded', async () => {
    const app = await renderSettings({ deviceState: { fileOutcome: 'failed' } });

    await pressButtons(app, /^Back up/, 'Share');

    expect(screen.getByText('Couldn’t export the file')).toBeOnTheScreen();
    expect(app.readStoredData().lastBackupAt).toBeNull();
  });

  test('does not trigger the lock when the share sheet backgrounds the app', async () => {
    const app = await renderSettings({
      data: { settings: { lockEnabled: true } },
      deviceState: { systemUiAppState: 'background' },
    });
    const expectedPromptCount = app.services.authentication.getPromptCount();

    await pressButtons(app, /^Back up/, 'Share');

    expect(app.services.authentication.getPromptCount()).toBe(expectedPromptCount);
  });

  test('leaves no temporary file after the next launch', async () => {
    const app = await renderSettings();
    await pressButtons(app, /^Back up/, 'Share');

    await app.relaunchApp();

    expect(app.services.files.getTemporaryFileCount()).toBe(0);
  });
});

test('a CSV export lists the subscriptions and does not count as a backup', async () => {
  const app = await renderSettings();

  await pressButtons(app, 'Export CSV', 'Share');

  expect(app.services.files.getExportedFiles()).toEqual([
    {
      fileName: 'sentei-subscriptions-2027-01-11.csv',
      mimeType: 'text/csv',
      text: expect.stringContaining('Climbing gym,,1000,month'),
    },
  ]);
  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

describe('the offer on Home after 90 days', () => {
  const OPTIONS = { data: { subscriptions }, now: '2027-04-01T10:00' };

  test('ends when a backup is made from it', async () => {
    const app = await renderApp(OPTIONS);

    await pressButtons(app, /^Time for a backup/, 'Share');

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });

  test('stays dismissed after a relaunch', async () => {
    const app = await renderApp(OPTIONS);
    await pressButtons(app, 'Dismiss, Time for a backup');

    await app.relaunchApp();

    expect(screen.queryByText('Time for a backup')).not.toBeOnTheScreen();
  });
});

describe('deleting all data', () => {
  test('changes nothing without the confirmation', async () => {
    const app = await renderSettings();

    await pressButtons(app, 'Delete all data', 'Keep my data');

    expect(app.readStoredData().subscriptions).toEqual(subscriptions);
  });

  test('returns to onboarding, also after a relaunch', async () => {
    const app = await renderSettings();
    await pressButtons(app, 'Delete all data', 'Delete everything');

    await app.relaunchApp();

    expect(screen.getByText('Pay only for what you really use')).toBeOnTheScreen();
  });

  test('cancels the pending notifications', async () => {
    const app = await renderSettings();
    expect(app.services.notifications.getPending()).not.toEqual([]);

    await pressButtons(app, 'Delete all data', 'Delete everything');

    expect(app.services.notifications.getPending()).toEqual([]);
  });

  test('clears the widget', async () => {
    const app = await renderSettings();
    expect(JSON.stringify(app.services.widget.getTimeline())).toContain('Climbing gym');

    await pressButtons(app, 'Delete all data', 'Delete everything');

    expect(JSON.stringify(app.services.widget.getTimeline())).not.toContain('Climbing gym');
  });

  test('deletes the temporary copy of an export', async () => {
    const app = await renderSettings();
    await pressButtons(app, 'Delete all data', 'Back up first', 'Share');

    await pressButtons(app, 'Delete all data', 'Delete everything');

    expect(app.services.files.getTemporaryFileCount()).toBe(0);
  });
});
