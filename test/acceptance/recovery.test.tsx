import { screen } from '@testing-library/react-native';

import { openTab, pressButtons, pressControl, reopenApp } from '../appActions';
import { buildBackupText, pickBackup } from '../backupActions';
import { buildSubscriptionRecord } from '../builders';
import { createTestServices, renderApp } from '../renderApp';

const CORRUPT_TEXT = '{"formatVersion":1,"subscriptions":[{"savedName":"Clim';
const subscriptions = [buildSubscriptionRecord({ customName: 'Climbing gym' })];

function selectStudentStatus(app) {
  return pressControl(app, 'radio', 'Student');
}

async function relaunchWithCorruptData(app) {
  app.closeApp();
  app.services.storage.setString('data', CORRUPT_TEXT);
  await app.launchApp();
}

describe('corrupt storage with a last good copy', () => {
  test('opens the copy from the previous launch, after a notice', async () => {
    const app = await renderApp({ data: { subscriptions } });

    await relaunchWithCorruptData(app);

    expect(screen.getByText('Your data was recovered')).toBeOnTheScreen();
    await pressButtons(app, 'OK');
    expect(screen.getByText('Climbing gym')).toBeOnTheScreen();
  });

  test('keeps the changes made before the app went to the background', async () => {
    const app = await renderApp();
    await openTab(app, 'Settings');
    await selectStudentStatus(app);
    await app.enterBackground();

    await relaunchWithCorruptData(app);
    await pressButtons(app, 'OK');

    expect(app.readStoredData().settings.status).toBe('student');
  });
});

describe('corrupt storage without a last good copy', () => {
  function renderRecovery() {
    const services = createTestServices();
    services.storage.setString('data', CORRUPT_TEXT);
    return renderApp({ services });
  }

  test('shows the recovery screen and is still there afterwards', async () => {
    const app = await renderRecovery();

    await app.enterBackground();
    await app.relaunchApp();

    expect(screen.getByText('Your data couldn’t be read')).toBeOnTheScreen();
    expect(app.services.storage.getString('data')).toBe(CORRUPT_TEXT);
  });

  test('can be exported', async () => {
    const app = await renderRecovery();

    await pressButtons(app, 'Export unreadable data', 'Share');

    expect(app.services.files.getExportedFiles()).toMatchObject([{ text: CORRUPT_TEXT }]);
  });

  test('is replaced by a restored backup', async () => {
    const app = await renderRecovery();
    await pickBackup(app, buildBackupText({ subscriptions }));

    await pressButtons(app, 'Restore');

    expect(screen.getByText('Climbing gym')).toBeOnTheScreen();
  });

  test('can be exported from Settings after starting empty', async () => {
    const app = await renderRecovery();
    await pressButtons(app, 'Start empty', 'Start empty', 'Continue', 'Not now');
    await openTab(app, 'Settings');

    await pressButtons(app, 'Export unreadable data', 'Share');

    expect(app.services.files.getExportedFiles()).toMatchObject([{ text: CORRUPT_TEXT }]);
  });
});

describe('a failed write', () => {
  async function failFirstWrite() {
    const app = await renderApp();
    await openTab(app, 'Settings');
    app.services.storage.setFailing(true);
    await selectStudentStatus(app);
    return app;
  }

  test('is reported in a dialog', async () => {
    await failFirstWrite();

    expect(screen.getByRole('heading', { name: 'Couldn’t save' })).toBeOnTheScreen();
  });

  test('by a sync does not open the dialog again on each foreground', async () => {
    const app = await renderApp({ data: { subscriptions, lastChangeMonth: '2026-12' } });
    app.services.storage.setFailing(true);
    await app.setNow('2027-02-01T10:00');
    await pressButtons(app, 'OK');

    await reopenApp(app);

    expect(screen.queryByRole('button', { name: 'OK' })).not.toBeOnTheScreen();
  });

  test('is reported in a toast when it repeats on the same day', async () => {
    const app = await failFirstWrite();
    await pressButtons(app, 'OK');

    await selectStudentStatus(app);

    expect(screen.getByText(/^Couldn’t save\. Free up/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'OK' })).not.toBeOnTheScreen();
  });
});
