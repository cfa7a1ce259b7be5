import { screen } from '@testing-library/react-native';

import { buildSubscriptionRecord } from '../builders';
import { buildRecordForPlan } from '../fixtureCatalog';
import { enterText, pressButton } from '../formActions';
import { actOnDevice, renderApp } from '../renderApp';

const STREAMLY = buildRecordForPlan('streamly-standard', {
  id: 'streamly',
  billingAnchorDate: '2026-12-16',
});
const DUE_STREAMLY = { ...STREAMLY, billingAnchorDate: '2026-12-13' };

function buildRecords(recordCount, getFields = () => ({})) {
  return Array.from({ length: recordCount }, (_, index) =>
    buildSubscriptionRecord({
      billingAnchorDate: `2026-12-${15 + (index % 14)}`,
      ...getFields(index),
    }),
  );
}

const listKinds = (notifications) => notifications.map(({ payload }) => payload.kind);

async function editPrice(user, priceText) {
  await pressButton(user, 'Edit');
  await enterText(user, 'Price', priceText);
  await pressButton(user, 'Save');
}

test('a question arrives 3 days before a charge, and "Never" suggests cancelling', async () => {
  const { services, user, advanceDays } = await renderApp({ data: { subscriptions: [STREAMLY] } });

  await advanceDays(2);
  const [question] = services.notifications.getDelivered();
  await actOnDevice(() => services.notifications.open(question.id));
  await pressButton(user, 'Never');
  await user.press(screen.getByRole('tab', { name: /^Review/ }));

  expect(question.payload.title).toBe('Still using Streamly?');
  expect(screen.getByText('Worth cancelling')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Streamly.*Save ¥1,200 a month/ })).toBeOnTheScreen();
});

test('a trial with no choice becomes active and joins the total after its end', async () => {
  const trial = { ...STREAMLY, trialEndDate: '2027-01-12', billingAnchorDate: '2027-01-12' };
  const { advanceDays } = await renderApp({ data: { subscriptions: [trial] } });
  expect(screen.getByLabelText('Monthly total, ¥0')).toBeOnTheScreen();

  await advanceDays(2);

  expect(screen.getByLabelText('Monthly total, ¥1,200')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Streamly.*next charge Feb 12/ })).toBeOnTheScreen();
});

describe('a cancellation dated 3 days ahead with Plus', () => {
  async function markCancelled() {
    const subscriptions = [{ ...STREAMLY, billingAnchorDate: '2026-12-15' }];
    const app = await renderApp({ data: { subscriptions, settings: { plus: true } } });
    await pressButton(app.user, /^Streamly/);
    await pressButton(app.user, 'Mark cancelled');
    await app.user.press(screen.getByRole('radio', { name: /Day before the next charge/ }));
    await pressButton(app.user, 'Mark as cancelled');
    await pressButton(app.user, 'Back');
    return app;
  }

  test('schedules a reminder for the day before', async () => {
    const { services } = await markCancelled();

    expect(services.notifications.getPending()).toMatchObject([
      { at: new Date('2027-01-13T09:00').toISOString(), payload: { kind: 'cancelReminder' } },
    ]);
  });

  test('drops the total on the date', async () => {
    const { advanceDays } = await markCancelled();
    expect(screen.getByLabelText('Monthly total, ¥1,200')).toBeOnTheScreen();

    await advanceDays(3);

    expect(screen.getByLabelText('Monthly total, ¥0')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Cancelled/ })).toBeOnTheScreen();
  });
});

describe('after two edits and three relaunches', () => {
  async function editAndRelaunch(billingAnchorDate) {
    const record = buildSubscriptionRecord({ billingAnchorDate });
    const { services, user, relaunchApp } = await renderApp({ data: { subscriptions: [record] } });
    await pressButton(user, /^Gym/);
    await editPrice(user, '1300');
    await editPrice(user, '1400');
    await relaunchApp();
    await relaunchApp();
    await relaunchApp();
    return services.notifications;
  }

  test('the next charge has one pending question, with the last price', async () => {
    const notifications = await editAndRelaunch('2026-12-16');

    const payloads = notifications.getPending().map(({ payload }) => payload);
    expect(payloads.filter(({ date }) => date === '2027-01-16')).toMatchObject([
      { body: expect.stringContaining('¥1,400') },
    ]);
  });

  test('a question that was already due has been delivered once', async () => {
    const notifications = await editAndRelaunch('2026-12-13');

    expect(listKinds(notifications.getDeliveryLog())).toEqual(['usage']);
  });
});

test('70 subscriptions stay under the limit with no trial warning lost', async () => {
  const trialFields = { trialEndDate: '2027-09-01', billingAnchorDate: '2027-09-01' };
  const subscriptions = buildRecords(70, (index) => (index >= 60 ? trialFields : {}));

  const { services } = await renderApp({ data: { subscriptions } });

  const kinds = listKinds(services.notifications.getPending());
  expect(kinds).toHaveLength(48);
  expect(kinds.filter((kind) => kind === 'trial')).toHaveLength(10);
});

describe('8 subscriptions with the app closed for 5 months', () => {
  async function closeForFiveMonths() {
    const data = { subscriptions: buildRecords(8), lastChangeMonth: '2027-01' };
    const app = await renderApp({ data });
    app.closeApp();
    app.services.clock.setNow('2027-06-11T10:00');
    return app;
  }

  test('get every question', async () => {
    const { services } = await closeForFiveMonths();

    expect(listKinds(services.notifications.getDeliveryLog())).toEqual(Array(40).fill('usage'));
  });

  test('then show the current charge dates', async () => {
    const { launchApp } = await closeForFiveMonths();

    await launchApp();

    expect(screen.getByRole('button', { name: /next charge Jun 15/ })).toBeOnTheScreen();
  });

  test('then have a snapshot of each month', async () => {
    const { launchApp, readStoredData } = await closeForFiveMonths();

    await launchApp();

    expect(readStoredData().monthlySnapshots).toEqual(
      [1, 2, 3, 4, 5, 6].map((month) => ({ month: `2027-0${month}`, totalYen: 8000 })),
    );
  });
});

describe('30 subscriptions with the app closed for a year', () => {
  async function listDeliveries() {
    const yearly = buildRecordForPlan('streamly-yearly', { billingAnchorDate: '2026-11-01' });
    const app = await renderApp({ data: { subscriptions: [...buildRecords(29), yearly] } });
    app.closeApp();
    app.services.clock.advanceDays(365);
    return app.services.notifications.getDeliveryLog().map(({ payload }) => payload);
  }

  test('still get the yearly renewal announced', async () => {
    expect(await listDeliveries()).toContainEqual(
      expect.objectContaining({ title: 'Still using Streamly?', date: '2027-11-01' }),
    );
  });

  test('get a prompt to open the app when the monthly questions run out', async () => {
    const monthlyPayloads = (await listDeliveries()).filter(({ date }) => date !== '2027-11-01');

    expect(monthlyPayloads.at(-1).title).toBe('Keep your reminders coming');
  });
});

describe('a permission granted in the system settings', () => {
  async function grantPermission() {
    const app = await renderApp({
      data: { subscriptions: [DUE_STREAMLY] },
      deviceState: { notificationPermission: 'denied' },
    });
    expect(screen.getByText('Reminders are off')).toBeOnTheScreen();
    await app.enterBackground();
    app.services.notifications.setPermission('granted');
    await app.enterForeground();
    return app.services.notifications;
  }

  test("removes Home's banner on return", async () => {
    await grantPermission();

    expect(screen.queryByText('Reminders are off')).not.toBeOnTheScreen();
  });

  test('delivers the due question and schedules the later ones', async () => {
    const notifications = await grantPermission();

    expect(notifications.getDelivered()).toHaveLength(1);
    expect(notifications.getPending()).toHaveLength(11);
  });
});

test('with the lock on, a question has generic text and no answer buttons', async () => {
  const { services } = await renderApp({
    data: { subscriptions: [DUE_STREAMLY], settings: { lockEnabled: true } },
  });

  expect(services.notifications.getDelivered()[0].payload).toMatchObject({
    title: 'A charge is coming up',
    body: 'Open Sentei to answer one quick question.',
    hasAnswerActions: false,
  });
});
