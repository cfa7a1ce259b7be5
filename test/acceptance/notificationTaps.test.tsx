import { screen } from '@testing-library/react-native';

import { buildRecordForPlan } from '../fixtureCatalog';
import { enterText, openManualEntry, pressButton } from '../formActions';
import { unlockApp } from '../lockActions';
import { actOnDevice, renderApp } from '../renderApp';

const STREAMLY = buildRecordForPlan('streamly-standard', { billingAnchorDate: '2026-12-13' });
const QUESTION = 'How often did you use Streamly in the past month?';

async function launchWithNotification(data = { subscriptions: [STREAMLY] }) {
  const app = await renderApp({ data });
  const { notifications } = app.services;
  const openNotification = (answer) =>
    notifications.open(notifications.getDelivered()[0].id, answer);
  return {
    ...app,
    openNotification,
    tapNotification: (answer) => actOnDevice(() => openNotification(answer)),
  };
}

test('a question opens its sheet from a cold start', async () => {
  const { closeApp, launchApp, openNotification } = await launchWithNotification();
  closeApp();

  openNotification();
  await launchApp();

  expect(screen.getByText(QUESTION)).toBeOnTheScreen();
});

test('a trial warning opens the trial sheet', async () => {
  const subscriptions = [{ ...STREAMLY, trialEndDate: '2027-01-13' }];
  const { tapNotification } = await launchWithNotification({ subscriptions });

  await tapNotification();

  expect(screen.getByRole('button', { name: 'Continue paid' })).toBeOnTheScreen();
});

test('a cancellation reminder opens the detail screen from a cold start', async () => {
  const { services, closeApp, launchApp, openNotification } = await launchWithNotification({
    subscriptions: [{ ...STREAMLY, cancelDate: '2027-01-13' }],
    settings: { plus: true },
  });
  closeApp();
  services.clock.advanceDays(1);

  openNotification();
  await launchApp();

  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});

test('an answer button records the answer and confirms it', async () => {
  const { tapNotification, readStoredData } = await launchWithNotification();

  await tapNotification('none');

  expect(readStoredData().usageAnswers).toMatchObject([{ answer: 'none', askedFor: '2027-01-13' }]);
  expect(screen.getByText('You could save up to ¥1,200 a month')).toBeOnTheScreen();
});

test('an answer button for a past charge opens Home and records nothing', async () => {
  const { services, user, readStoredData, openNotification } = await launchWithNotification();
  await user.press(screen.getByRole('tab', { name: 'Settings' }));

  await actOnDevice(() => {
    services.clock.advanceDays(5);
    openNotification('none');
  });

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(readStoredData().usageAnswers).toEqual([]);
});

describe('a notification of a deleted subscription', () => {
  function tapOrphanedNotification({ notifications }) {
    const payload = { ...notifications.getDelivered()[0].payload, subscriptionId: 'deleted' };
    return actOnDevice(async () => {
      await notifications.displayNotification('orphaned', payload);
      notifications.open('orphaned');
    });
  }

  test('opens Home', async () => {
    const { services, user } = await launchWithNotification();
    await pressButton(user, /^Streamly/);

    await tapOrphanedNotification(services);

    expect(screen.getByLabelText('Monthly total, ¥1,200')).toBeOnTheScreen();
  });

  test('leaves a half-filled form open', async () => {
    const { services, user } = await launchWithNotification();
    await openManualEntry(user);
    await enterText(user, 'Price', '777');

    await tapOrphanedNotification(services);

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('777');
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });
});

describe('while the app is locked', () => {
  async function launchLocked() {
    const app = await launchWithNotification({
      subscriptions: [STREAMLY],
      settings: { lockEnabled: true },
    });
    await app.enterBackground();
    app.services.authentication.setOutcome('failed');
    return app;
  }

  test('a tap opens its sheet only after unlocking', async () => {
    const app = await launchLocked();

    await app.tapNotification();
    expect(screen.queryByText(QUESTION, { includeHiddenElements: true })).not.toBeOnTheScreen();
    await unlockApp(app);

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('an answer button that predates the lock records only after unlocking', async () => {
    const app = await launchLocked();
    const { services, tapNotification, readStoredData } = app;
    const [{ id, payload }] = services.notifications.getDelivered();
    await services.notifications.displayNotification(id, { ...payload, hasAnswerActions: true });

    await tapNotification('few');
    expect(readStoredData().usageAnswers).toEqual([]);
    await unlockApp(app);

    expect(readStoredData().usageAnswers).toMatchObject([{ answer: 'few' }]);
  });
});
