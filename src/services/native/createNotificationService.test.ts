import { createNotifeeAdapter, USAGE_PAYLOAD } from '../../../test/mocks/createNotifeeAdapter';
import { PLATFORMS } from '../../../test/mocks/nativeRuntime';

const TOMORROW = new Date(Date.now() + 86_400_000);
const MARKUP_PAYLOAD = { ...USAGE_PAYLOAD, title: 'A&E <Gold>', body: '<b>\n¥980' };

async function getDisplayedNotification(platform, payload) {
  const { notifications, device } = await createNotifeeAdapter(platform);
  await notifications.displayNotification('id', payload);
  return device.displayed.get('id').notification;
}

describe.each(PLATFORMS)('on %s', (platform) => {
  test.each([
    ['authorized', 'granted'],
    ['provisional', 'granted'],
    ['denied', 'denied'],
    ['notDetermined', platform === 'ios' ? 'notDetermined' : 'denied'],
  ])('maps the status %s to %s', async (status, expectedPermission) => {
    const { notifications } = await createNotifeeAdapter(platform, { status });

    expect(await notifications.getPermissionStatus()).toBe(expectedPermission);
  });

  test('requestPermission resolves the new permission', async () => {
    const { notifications } = await createNotifeeAdapter(platform, { status: 'notDetermined' });

    expect(await notifications.requestPermission()).toBe('granted');
  });

  test.each([
    ['a usage question', USAGE_PAYLOAD],
    ['markup', MARKUP_PAYLOAD],
    [
      'null fields',
      {
        ...USAGE_PAYLOAD,
        kind: 'openApp',
        subscriptionId: null,
        date: null,
        hasAnswerActions: false,
      },
    ],
  ])('lists a scheduled payload with %s unchanged', async (_description, payload) => {
    const { notifications } = await createNotifeeAdapter(platform);

    expect(await notifications.schedule('id', TOMORROW, payload)).toBe('scheduled');
    expect(await notifications.getPendingNotifications()).toEqual([
      { id: 'id', at: TOMORROW, payload },
    ]);
  });

  test('lists a displayed notification', async () => {
    const { notifications } = await createNotifeeAdapter(platform);

    await notifications.displayNotification('id', USAGE_PAYLOAD);

    expect(await notifications.getDisplayedNotifications()).toMatchObject([
      { id: 'id', payload: USAGE_PAYLOAD },
    ]);
  });

  test('sets the trigger to the given time', async () => {
    const { notifications, device } = await createNotifeeAdapter(platform);

    await notifications.schedule('id', TOMORROW, USAGE_PAYLOAD);

    expect(device.pending.get('id').trigger.timestamp).toBe(TOMORROW.getTime());
  });

  test('replaces a pending notification with the same id', async () => {
    const { notifications } = await createNotifeeAdapter(platform);
    await notifications.schedule('id', TOMORROW, USAGE_PAYLOAD);

    await notifications.schedule('id', TOMORROW, { ...USAGE_PAYLOAD, title: 'Hulu' });

    expect(await notifications.getPendingNotifications()).toMatchObject([
      { payload: { title: 'Hulu' } },
    ]);
  });

  test('rejects a past timestamp', async () => {
    const { notifications } = await createNotifeeAdapter(platform);

    await expect(
      notifications.schedule('id', new Date(Date.now() - 1), USAGE_PAYLOAD),
    ).rejects.toThrow('must be in the future');
  });

  test('schedules nothing without permission', async () => {
    const { notifications, device } = await createNotifeeAdapter(platform, { status: 'denied' });

    expect(await notifications.schedule('id', TOMORROW, USAGE_PAYLOAD)).toBe('denied');
    expect(device.pending.size).toBe(0);
  });

  test('displays nothing without permission', async () => {
    const { notifications, device } = await createNotifeeAdapter(platform, { status: 'denied' });

    expect(await notifications.displayNotification('id', USAGE_PAYLOAD)).toBe('denied');
    expect(device.displayed.size).toBe(0);
  });

  test('cancel removes a pending notification', async () => {
    const { notifications } = await createNotifeeAdapter(platform);
    await notifications.schedule('id', TOMORROW, USAGE_PAYLOAD);

    await notifications.cancel('id');

    expect(await notifications.getPendingNotifications()).toEqual([]);
  });

  test("cancelForSubscription removes only that subscription's notifications", async () => {
    const { notifications, device } = await createNotifeeAdapter(platform);
    await notifications.schedule('pending', TOMORROW, USAGE_PAYLOAD);
    await notifications.displayNotification('displayed', USAGE_PAYLOAD);
    await notifications.schedule('other', TOMORROW, { ...USAGE_PAYLOAD, subscriptionId: 'hulu' });

    await notifications.cancelForSubscription('netflix');

    expect([...device.pending.keys(), ...device.displayed.keys()]).toEqual(['other']);
  });
});

test('rejects a notification before the labels are registered', async () => {
  await createNotifeeAdapter('android');
  const { createNotificationService } = jest.requireActual('./createNotificationService');

  await expect(createNotificationService().schedule('id', TOMORROW, USAGE_PAYLOAD)).rejects.toThrow(
    'registerLabels must resolve before notification id',
  );
});

describe('Android content', () => {
  test('names the channel from the labels', async () => {
    const { device } = await createNotifeeAdapter('android');

    expect(device.channels).toContainEqual(
      expect.objectContaining({ id: 'trial', name: 'Trials' }),
    );
  });

  test('sets the small icon', async () => {
    const { android } = await getDisplayedNotification('android', USAGE_PAYLOAD);

    expect(android.smallIcon).toBe('ic_notification');
  });

  test('launches MainActivity from the body and from each answer', async () => {
    const launchActivity = 'com.sentei.app.MainActivity';

    const { android } = await getDisplayedNotification('android', USAGE_PAYLOAD);

    expect(android).toMatchObject({
      pressAction: { id: 'default', launchActivity },
      actions: [
        { title: 'Weekly', pressAction: { id: 'weekly', launchActivity } },
        { title: 'A few times', pressAction: { id: 'few', launchActivity } },
        { title: 'Never', pressAction: { id: 'none', launchActivity } },
      ],
    });
  });

  test('has no actions unless hasAnswerActions is set', async () => {
    const payload = { ...USAGE_PAYLOAD, hasAnswerActions: false };

    const { android } = await getDisplayedNotification('android', payload);

    expect(android.actions).toBeUndefined();
  });

  test('escapes HTML in the title and body', async () => {
    expect(await getDisplayedNotification('android', MARKUP_PAYLOAD)).toMatchObject({
      title: 'A&amp;E &lt;Gold&gt;',
      body: '&lt;b&gt;<br>¥980',
    });
  });
});

describe('iOS content', () => {
  test('uses a category whose answers open the app', async () => {
    const { notifications, device } = await createNotifeeAdapter('ios');

    await notifications.displayNotification('id', USAGE_PAYLOAD);

    expect(device.categories).toMatchObject([
      {
        id: device.displayed.get('id').notification.ios.categoryId,
        actions: [
          { id: 'weekly', title: 'Weekly', foreground: true },
          { id: 'few', title: 'A few times', foreground: true },
          { id: 'none', title: 'Never', foreground: true },
        ],
      },
    ]);
  });

  test('has no category unless hasAnswerActions is set', async () => {
    const payload = { ...USAGE_PAYLOAD, hasAnswerActions: false };

    const { ios } = await getDisplayedNotification('ios', payload);

    expect(ios.categoryId).toBeUndefined();
  });

  test('leaves markup unescaped', async () => {
    const { title } = await getDisplayedNotification('ios', MARKUP_PAYLOAD);

    expect(title).toBe('A&E <Gold>');
  });
});
