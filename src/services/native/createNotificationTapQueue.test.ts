import { createNotifeeAdapter, USAGE_PAYLOAD } from '../../../test/mocks/createNotifeeAdapter';
import { PLATFORMS } from '../../../test/mocks/nativeRuntime';
import { encodeNotificationData } from './notificationData';

const EVENT_TYPES = { dismissed: 0, press: 1, actionPress: 2, delivered: 3 };
const EXPECTED_TAP = { kind: 'usage', subscriptionId: 'netflix', date: '2027-01-15', answer: null };

function buildEvent({ type = 'press', actionId = 'default', at = '2027-01-12T09:00' } = {}) {
  const data = encodeNotificationData({ id: 'id', at: new Date(at), payload: USAGE_PAYLOAD });
  return {
    type: EVENT_TYPES[type],
    detail: { notification: { id: 'id', data }, pressAction: { id: actionId } },
  };
}

/** Registers a handler and waits for the query of the launch notification. */
async function collectTaps(notifications) {
  const taps = [];
  notifications.onOpen((tap) => taps.push(tap));
  await new Promise(setImmediate);
  return taps;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  let notifications;
  let device;

  beforeEach(async () => {
    ({ notifications, device } = await createNotifeeAdapter(platform));
  });

  test('delivers a foreground tap', async () => {
    const taps = await collectTaps(notifications);

    device.emitForegroundEvent(buildEvent());

    expect(taps).toEqual([EXPECTED_TAP]);
  });

  test('delivers the tap that launched the app', async () => {
    device.initialNotification = buildEvent().detail;

    expect(await collectTaps(notifications)).toEqual([EXPECTED_TAP]);
  });

  test('queues a background tap that precedes the first handler', async () => {
    await device.emitBackgroundEvent(buildEvent());

    expect(await collectTaps(notifications)).toEqual([EXPECTED_TAP]);
  });

  test('queues a tap between two handlers', async () => {
    const unsubscribe = notifications.onOpen(jest.fn());
    unsubscribe();

    device.emitForegroundEvent(buildEvent());

    expect(await collectTaps(notifications)).toEqual([EXPECTED_TAP]);
  });

  test('does not replay a delivered tap to a later handler', async () => {
    device.initialNotification = buildEvent().detail;
    await collectTaps(notifications);

    expect(await collectTaps(notifications)).toEqual([]);
  });

  test('delivers a tap once when all three sources report it', async () => {
    device.initialNotification = buildEvent().detail;
    await device.emitBackgroundEvent(buildEvent());
    const taps = await collectTaps(notifications);

    device.emitForegroundEvent(buildEvent());

    expect(taps).toEqual([EXPECTED_TAP]);
  });

  test('delivers a tap on a later notification that reuses the id', async () => {
    const taps = await collectTaps(notifications);

    device.emitForegroundEvent(buildEvent({ at: '2027-01-12T09:00' }));
    device.emitForegroundEvent(buildEvent({ at: '2027-02-12T09:00' }));

    expect(taps).toHaveLength(2);
  });

  test('reports the answer of an action button', async () => {
    const taps = await collectTaps(notifications);

    device.emitForegroundEvent(buildEvent({ type: 'actionPress', actionId: 'none' }));

    expect(taps).toEqual([{ ...EXPECTED_TAP, answer: 'none' }]);
  });

  test.each(['delivered', 'dismissed'])('ignores a %s event', async (type) => {
    const taps = await collectTaps(notifications);

    device.emitForegroundEvent(buildEvent({ type }));

    expect(taps).toEqual([]);
  });

  test('ignores a notification with unrecognized data', async () => {
    device.initialNotification = { notification: { id: 'id', data: { kind: 'unknown' } } };

    expect(await collectTaps(notifications)).toEqual([]);
  });
});
