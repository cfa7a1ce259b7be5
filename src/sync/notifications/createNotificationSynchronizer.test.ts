import { buildStoredData, buildSubscriptionRecord } from '../../../test/builders';
import { createTestStore } from '../../../test/createTestStore';
import { buildRecordForPlan } from '../../../test/fixtureCatalog';
import { DEFAULT_SETTINGS } from '../../domain/settings/settingsSchema';
import { createLocalization } from '../../i18n/localization';
import { createNotificationSynchronizer } from './createNotificationSynchronizer';

const GYM = buildSubscriptionRecord({ id: 'gym' });
const DUE_GYM = { ...GYM, billingAnchorDate: '2026-12-13' };
const PRICE_DATA = {
  subscriptions: [buildRecordForPlan('newsly-standard')],
  priceChanges: [
    { planId: 'newsly-standard', oldYen: 500, newYen: 600, effective: '2027-01-10', seen: false },
  ],
  settings: { plus: true },
};

function createHarness(data = { subscriptions: [GYM] }) {
  const testStore = createTestStore(data);
  const { services, store } = testStore;
  services.notifications.setPermission('granted');
  const synchronizer = createNotificationSynchronizer(services, store);
  const runSync = (language = 'en') => synchronizer.syncNotifications(createLocalization(language));
  return {
    ...testStore,
    notifications: services.notifications,
    runSync,
    runForegroundSync: () => {
      synchronizer.requestDeviceCheck();
      return runSync();
    },
    restoreData: (tables) =>
      store.actions.restoreBackup({
        ...buildStoredData(tables),
        createdAt: '2027-01-10T03:00:00.000Z',
      }),
  };
}

function spyOnDevice(notifications) {
  const spies = Object.keys(notifications).map((name) => jest.spyOn(notifications, name));
  return () => spies.flatMap((spy) => spy.mock.calls).length;
}

describe('pending notifications', () => {
  test('one whose text differs is replaced', async () => {
    const { notifications, runSync } = createHarness();
    await runSync('en');

    await runSync('ja');

    expect(notifications.getPending().map(({ payload }) => payload.title)).toEqual(
      Array(12).fill('Gym、使っていますか？'),
    );
  });

  test('one whose time differs is replaced', async () => {
    const { notifications, runSync, runForegroundSync } = createHarness();
    await runSync();
    const [expected] = notifications.getPending();
    await notifications.schedule(expected.id, new Date('2027-01-17T23:00'), expected.payload);

    await runForegroundSync();

    expect(notifications.getPending()[0]).toEqual(expected);
  });

  test("a deleted subscription's are cancelled", async () => {
    const { notifications, actions, runSync } = createHarness();
    await runSync();

    actions.deleteSubscription('gym');
    await runSync();

    expect(notifications.getPending()).toEqual([]);
  });

  test('unchanged ones are not scheduled again', async () => {
    const { notifications, runSync, runForegroundSync } = createHarness();
    await runSync();
    const schedule = jest.spyOn(notifications, 'schedule');

    await runForegroundSync();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('one that is overdue on the device is displayed instead of being dropped', async () => {
    const { notifications, services, runSync, runForegroundSync } = createHarness();
    await runSync();
    const [first] = notifications.getPending();
    await notifications.schedule(first.id, new Date('2027-01-17T10:00'), first.payload);
    services.clock.setNow('2027-01-17T09:30');

    await runForegroundSync();
    services.clock.setNow('2027-01-17T11:00');

    expect(notifications.getDeliveryLog().map(({ id }) => id)).toEqual([first.id]);
  });
});

describe('displayed notifications', () => {
  test.each([
    ['an answer', (actions) => actions.answerUsage('gym', 'few')],
    ['a deletion', (actions) => actions.deleteSubscription('gym')],
    ['turning the lock on', (actions) => actions.updateSettings({ lockEnabled: true })],
  ])('%s removes the question', async (_description, applyChange) => {
    const { notifications, actions, runSync } = createHarness({ subscriptions: [DUE_GYM] });
    await runSync();

    applyChange(actions);
    await runSync();

    expect(notifications.getDeliveryLog()).toHaveLength(1);
    expect(notifications.getDelivered()).toEqual([]);
  });

  test('an open question stays displayed', async () => {
    const { notifications, runSync, runForegroundSync } = createHarness({
      subscriptions: [DUE_GYM],
    });
    await runSync();

    await runForegroundSync();

    expect(notifications.getDelivered()).toHaveLength(1);
  });

  test('turning the toggle off and on does not repeat a question', async () => {
    const { notifications, actions, runSync } = createHarness({ subscriptions: [DUE_GYM] });

    for (const usage of [true, false, true]) {
      actions.updateSettings({ notify: { ...DEFAULT_SETTINGS.notify, usage } });
      await runSync();
    }

    expect(notifications.getDeliveryLog()).toHaveLength(1);
  });

  test('a restore does not repeat a question', async () => {
    const data = { subscriptions: [DUE_GYM] };
    const { notifications, runSync, runForegroundSync, restoreData } = createHarness(data);
    await runSync();
    notifications.open(notifications.getDelivered()[0].id);

    restoreData(data);
    await runForegroundSync();

    expect(notifications.getDeliveryLog()).toHaveLength(1);
  });

  test('a cancellation reminder whose time has passed is not delivered', async () => {
    const subscriptions = [{ ...GYM, cancelDate: '2027-01-12' }];
    const { notifications, runSync } = createHarness({ subscriptions, settings: { plus: true } });

    await runSync();

    expect(notifications.getDeliveryLog()).toEqual([]);
  });
});

describe('price alerts', () => {
  test.each(['2027-01-01T10:00', '2027-01-15T10:00'])(
    'one is not repeated with the clock at %s',
    async (now) => {
      const { notifications, runSync, runForegroundSync, setNow } = createHarness(PRICE_DATA);
      await runSync();
      notifications.open(notifications.getDelivered()[0].id);

      setNow(now);
      await runForegroundSync();

      expect(notifications.getDeliveryLog()).toHaveLength(1);
    },
  );

  test('a change from before the purchase of Plus gets none', async () => {
    const { notifications, actions, runSync } = createHarness({ ...PRICE_DATA, settings: {} });
    await runSync();

    actions.updateSettings({ plus: true });
    await runSync();

    expect(notifications.getDeliveryLog()).toEqual([]);
  });

  test('a restored change gets none', async () => {
    const { notifications, runSync, restoreData } = createHarness({ settings: { plus: true } });

    restoreData(PRICE_DATA);
    await runSync();

    expect(notifications.getDeliveryLog()).toEqual([]);
  });
});

describe('failures', () => {
  test('one failed schedule call does not stop the rest', async () => {
    const { notifications, runSync } = createHarness();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('device error'));

    await runSync();

    expect(notifications.getPending()).toHaveLength(11);
  });

  test.each(['getPermissionStatus', 'getPendingNotifications', 'getDisplayedNotifications'])(
    'a failed %s does not stop scheduling',
    async (methodName) => {
      const { notifications, runSync } = createHarness();
      jest.spyOn(notifications, methodName).mockRejectedValue(new Error('device error'));

      await runSync();

      expect(notifications.getPending()).toHaveLength(12);
    },
  );

  test.each(['registerLabels', 'displayNotification'])(
    'a failed %s is retried on the next foreground',
    async (methodName) => {
      const harness = createHarness({ subscriptions: [DUE_GYM] });
      jest.spyOn(harness.notifications, methodName).mockRejectedValueOnce(new Error('error'));
      await harness.runSync();

      await harness.runForegroundSync();

      expect(harness.notifications.getDeliveryLog()).toHaveLength(1);
    },
  );

  test('unreadable storage causes no device call', async () => {
    const { notifications, store, runSync } = createHarness();
    store.setState({ storageStatus: 'unreadable' });
    const countCalls = spyOnDevice(notifications);

    await runSync();

    expect(countCalls()).toBe(0);
  });
});

test('overlapping runs deliver a question once', async () => {
  const { notifications, runForegroundSync } = createHarness({ subscriptions: [DUE_GYM] });

  await Promise.all([runForegroundSync(), runForegroundSync()]);

  expect(notifications.getDeliveryLog()).toHaveLength(1);
});

test.each([
  ['a note', (actions) => actions.setNote('gym', 'Shared')],
  ['the sort order', (actions) => actions.updateSettings({ sortOrder: 'name' })],
])('changing %s causes no device call', async (_description, applyChange) => {
  const { notifications, actions, runSync } = createHarness({ subscriptions: [DUE_GYM] });
  await runSync();
  const countCalls = spyOnDevice(notifications);

  applyChange(actions);
  await runSync();

  expect(countCalls()).toBe(0);
});

test('a run that changes nothing does not write the store', async () => {
  const { getData, runSync, runForegroundSync } = createHarness({ subscriptions: [DUE_GYM] });
  await runSync();
  const data = getData();

  await runForegroundSync();

  expect(getData()).toBe(data);
});
