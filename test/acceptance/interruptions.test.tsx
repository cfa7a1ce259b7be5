import { screen } from '@testing-library/react-native';

import { buildBackupText, pickBackup } from '../backupActions';
import { buildSubscriptionRecord, buildUsageAnswer } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { actOnDevice } from '../renderApp';
import { renderAppWithSteps } from './reviewSteps';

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
  const app = await renderAppWithSteps({ data });
  await app.advanceDays(1);
  return app;
}

describe("a screen's own sheet", () => {
  test.each([
    ['Home', /^Sort by/, 'Name'],
    ['Settings', /^Language/, '日本語'],
  ])('on %s is replaced by the sheet of a notification', async (tabName, buttonName, option) => {
    const app = await renderAppWithSteps({ data: { subscriptions: [streamly] } });
    await app.openTab(tabName);
    await app.pressButton(buttonName);
    expect(queryText(option)).toBeOnTheScreen();

    await tapNotification(app, 'usage');

    expect(queryText(option)).not.toBeOnTheScreen();
  });

  test('closes when a notification opens another screen', async () => {
    const app = await renderWithCancelReminder();
    await app.pressButton(/^Sort by/);

    await tapNotification(app, 'cancelReminder');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

describe('a deletion that is confirmed after a notification tap', () => {
  test("leaves no flow sheet that blocks a screen's own sheet", async () => {
    const app = await renderAppWithSteps({ data: { subscriptions: [streamly, trial] } });
    await app.pressButton(/^Streamly, /);
    await app.pressButton('Delete');
    await tapNotification(app, 'usage');
    await app.pressButton('Delete');

    await app.pressButton(/^Sort by/);

    expect(screen.getByRole('radio', { name: 'Name' })).toBeOnTheScreen();
  });

  test('keeps the detail screen that the notification opened', async () => {
    const app = await renderWithCancelReminder();
    await app.pressButton(/^Melodia, /);
    await app.pressButton('Delete');
    await tapNotification(app, 'cancelReminder');

    await app.pressButton('Delete');

    expect(screen.getByRole('heading', { name: 'Gym' })).toBeOnTheScreen();
  });
});

test('a trial cancelled during another cancellation question is asked about first', async () => {
  const app = await renderAppWithSteps({ data: { subscriptions: [melodia, trial] } });
  await app.pressButton(/^Melodia, /);
  await app.pressButton('Open cancellation page');
  await tapNotification(app, 'trial');

  await app.pressButton('Cancel the trial');
  await app.enterForeground();

  expect(screen.getByRole('heading', { name: 'Did you cancel Tunebox?' })).toBeOnTheScreen();
});

test('a cancellation date option that expires at midnight falls back to today', async () => {
  const data = { subscriptions: [streamly] };
  const app = await renderAppWithSteps({ data });
  await app.pressButton(/^Streamly, /);
  await app.pressButton('Mark cancelled');
  await app.pressControl('radio', /^Day before/);

  await app.advanceDays(1);

  expect(screen.getByRole('radio', { name: /^Today/ })).toBeChecked();
});

describe('the Undo of an earlier action', () => {
  async function deleteMelodia() {
    const app = await renderAppWithSteps({ data: { subscriptions: [melodia] } });
    await app.pressButton(/^Melodia, /);
    await app.pressButton('Delete');
    await app.pressButton('Delete');
    await app.openTab('Settings');
    return app;
  }

  test('is removed by "Delete all data"', async () => {
    const app = await deleteMelodia();

    await app.pressButton('Delete all data');
    await app.pressButton('Delete everything');

    expect(queryText('Undo')).not.toBeOnTheScreen();
  });

  test('is removed by a restore that first offers the lock', async () => {
    const app = await deleteMelodia();

    await pickBackup(app, buildBackupText({ settings: { lockEnabled: true } }));
    await app.pressButton('Replace and restore');

    expect(queryText('Undo')).not.toBeOnTheScreen();
  });
});

test('undoing a restore from onboarding closes an open sheet', async () => {
  const app = await renderAppWithSteps({ data: null });
  await pickBackup(app, buildBackupText({ subscriptions: [melodia] }));
  await app.pressButton('Restore');
  await app.openTab('Settings');
  await app.pressButton(/^Back up/);

  await app.pressButton('Undo');

  expect(queryText('Share')).not.toBeOnTheScreen();
});

describe('a failed write', () => {
  test('keeps the trial sheet open', async () => {
    const app = await renderAppWithSteps({ data: { subscriptions: [trial] } });
    await app.pressButton(/^Trial ends/);
    app.services.storage.setFailing(true);

    await app.pressButton('Cancel the trial');
    await app.pressButton('OK');

    expect(screen.getByRole('button', { name: 'Cancel the trial' })).toBeOnTheScreen();
  });

  test('keeps the usage question open', async () => {
    const app = await renderAppWithSteps({ data: { subscriptions: [streamly] } });
    await tapNotification(app, 'usage');
    app.services.storage.setFailing(true);

    await app.pressButton('Never');
    await app.pressButton('OK');

    expect(screen.getByRole('button', { name: 'Never' })).toBeOnTheScreen();
  });

  test('while closing the cancellation question does not block the next review', async () => {
    const usageAnswers = [buildUsageAnswer({ subscriptionId: melodia.id, answer: 'none' })];
    const subscriptions = [streamly, melodia];
    const app = await renderAppWithSteps({ data: { subscriptions, usageAnswers } });
    await app.openTab('Review');
    await app.tickSuggestion(/^Melodia/);
    await app.pressButton(/^Apply/);
    await app.enterForeground();
    app.services.storage.setFailing(true);
    await app.pressBack();
    await app.pressButton('OK');
    app.services.storage.setFailing(false);

    await app.tickSuggestion(/^Streamly/);
    await app.pressButton(/^Apply/);

    expect(screen.getByRole('heading', { name: 'You’ll save ¥2,400 a year' })).toBeOnTheScreen();
  });
});
