import { screen } from '@testing-library/react-native';

import { openTab, pressButtons, pressControl } from '../appActions';
import { buildBackupText, pickBackup } from '../backupActions';
import { buildSubscriptionRecord, buildUsageAnswer } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { actOnDevice, renderApp } from '../renderApp';
import { toggleSuggestion } from '../reviewActions';

const streamly = buildRecordForPlan('streamly-standard', { billingAnchorDate: '2026-12-13' });
const melodia = buildRecordForPlan('melodia-standard');
const trial = buildRecordForPlan('tunebox-individual', {
  trialEndDate: '2027-01-13',
  billingAnchorDate: '2027-01-13',
});
const endingGym = buildSubscriptionRecord({ cancelDate: '2027-01-13' });

function tapNotification({ services: { notifications } }, kind) {
  const { id } = notifications.getDelivered().find(({ payload }) => payload.kind === kind);
  return actOnDevice(() => notifications.open(id));
}

function queryText(text) {
  return screen.queryByText(text, { includeHiddenElements: true });
}

/** Returns on the day of the cancellation reminder for `endingGym`. */
async function renderWithCancelReminder() {
  const data = { subscriptions: [melodia, endingGym], settings: { plus: true } };
  const app = await renderApp({ data });
  await app.advanceDays(1);
  return app;
}

describe("a screen's own sheet", () => {
  test.each([
    ['Home', /^Sort by/, 'Name'],
    ['Settings', /^Language/, '日本語'],
  ])('on %s is replaced by the sheet of a notification', async (tabName, buttonName, option) => {
    const app = await renderApp({ data: { subscriptions: [streamly] } });
    await openTab(app, tabName);
    await pressButtons(app, buttonName);
    expect(queryText(option)).toBeOnTheScreen();

    await tapNotification(app, 'usage');

    expect(queryText(option)).not.toBeOnTheScreen();
  });

  test('closes when a notification opens another screen', async () => {
    const app = await renderWithCancelReminder();
    await pressButtons(app, /^Sort by/);

    await tapNotification(app, 'cancelReminder');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

describe('a deletion that is confirmed after a notification tap', () => {
  test("leaves no flow sheet that blocks a screen's own sheet", async () => {
    const app = await renderApp({ data: { subscriptions: [streamly, trial] } });
    await pressButtons(app, /^Streamly, /);
    await pressButtons(app, 'Delete');
    await tapNotification(app, 'usage');
    await pressButtons(app, 'Delete');

    await pressButtons(app, /^Sort by/);

    expect(screen.getByRole('radio', { name: 'Name' })).toBeOnTheScreen();
  });

  test('keeps the detail screen that the notification opened', async () => {
    const app = await renderWithCancelReminder();
    await pressButtons(app, /^Melodia, /);
    await pressButtons(app, 'Delete');
    await tapNotification(app, 'cancelReminder');

    await pressButtons(app, 'Delete');

    expect(screen.getByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  });
});

test('a trial cancelled during another cancellation question is asked about first', async () => {
  const app = await renderApp({ data: { subscriptions: [melodia, trial] } });
  await pressButtons(app, /^Melodia, /);
  await pressButtons(app, 'Open cancellation page');
  await tapNotification(app, 'trial');

  await pressButtons(app, 'Cancel the trial');
  await app.enterForeground();

  expect(screen.getByRole('heading', { name: 'Did you cancel Tunebox?' })).toBeOnTheScreen();
});

test('a cancellation date option that expires at midnight falls back to today', async () => {
  const data = { subscriptions: [streamly] };
  const app = await renderApp({ data });
  await pressButtons(app, /^Streamly, /);
  await pressButtons(app, 'Mark cancelled');
  await pressControl(app, 'radio', /^Day before/);

  await app.advanceDays(1);

  expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
});

describe('the Undo of an earlier action', () => {
  async function deleteMelodia() {
    const app = await renderApp({ data: { subscriptions: [melodia] } });
    await pressButtons(app, /^Melodia, /);
    await pressButtons(app, 'Delete');
    await pressButtons(app, 'Delete');
    await openTab(app, 'Settings');
    return app;
  }

  test('is removed by "Delete all data"', async () => {
    const app = await deleteMelodia();

    await pressButtons(app, 'Delete all data');
    await pressButtons(app, 'Delete everything');

    expect(queryText('Undo')).not.toBeOnTheScreen();
  });

  test('is removed by a restore that first offers the lock', async () => {
    const app = await deleteMelodia();

    await pickBackup(app, buildBackupText({ settings: { lockEnabled: true } }));
    await pressButtons(app, 'Replace and restore');

    expect(queryText('Undo')).not.toBeOnTheScreen();
  });
});

test('undoing a restore from onboarding closes an open sheet', async () => {
  const app = await renderApp({ data: null });
  await pickBackup(app, buildBackupText({ subscriptions: [melodia] }));
  await pressButtons(app, 'Restore');
  await openTab(app, 'Settings');
  await pressButtons(app, /^Back up/);

  await pressButtons(app, 'Undo');

  expect(queryText('Share')).not.toBeOnTheScreen();
});

describe('a failed write', () => {
  test('keeps the trial sheet open', async () => {
    const app = await renderApp({ data: { subscriptions: [trial] } });
    await pressButtons(app, /^Trial ends/);
    app.services.storage.setFailing(true);

    await pressButtons(app, 'Cancel the trial');
    await pressButtons(app, 'OK');

    expect(screen.getByRole('button', { name: 'Cancel the trial' })).toBeOnTheScreen();
  });

  test('keeps the usage question open', async () => {
    const app = await renderApp({ data: { subscriptions: [streamly] } });
    await tapNotification(app, 'usage');
    app.services.storage.setFailing(true);

    await pressButtons(app, 'Never');
    await pressButtons(app, 'OK');

    expect(screen.getByRole('button', { name: 'Never' })).toBeOnTheScreen();
  });

  test('while closing the cancellation question does not block the next review', async () => {
    const usageAnswers = [buildUsageAnswer({ subscriptionId: melodia.id, answer: 'none' })];
    const subscriptions = [streamly, melodia];
    const app = await renderApp({ data: { subscriptions, usageAnswers } });
    await openTab(app, 'Review');
    await toggleSuggestion(app, /^Melodia/);
    await pressButtons(app, /^Apply/);
    await app.enterForeground();
    app.services.storage.setFailing(true);
    await app.pressBack();
    await pressButtons(app, 'OK');
    app.services.storage.setFailing(false);

    await toggleSuggestion(app, /^Streamly/);
    await pressButtons(app, /^Apply/);

    expect(screen.getByRole('heading', { name: 'You’ll save ¥2,400 a year' })).toBeOnTheScreen();
  });
});
