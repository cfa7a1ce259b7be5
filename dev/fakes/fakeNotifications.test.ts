import { FIXTURE_CATALOG_FILE } from '../../test/fixtureCatalog';
import { createFakeServices } from './createFakeServices';
import { MAX_PENDING_NOTIFICATION_COUNT } from './fakeNotifications';

const SUBJECT = { kind: 'usage', subscriptionId: 'netflix', date: '2027-01-15' } as const;
const PAYLOAD = { ...SUBJECT, title: 'Title', body: 'Body', hasAnswerActions: true };

function createServices() {
  return createFakeServices({
    bundledCatalog: FIXTURE_CATALOG_FILE,
    now: '2027-01-11T10:00',
    deviceState: {
      notificationPermission: 'granted',
      notificationLabels: { channelNames: {}, answerTitles: {} },
    },
  });
}

function getJanuaryDate(day) {
  return new Date(2027, 0, day, 9);
}

function listIds(notifications) {
  return notifications.map(({ id }) => id);
}

test('schedule rejects a past time', async () => {
  const { notifications } = createServices();

  await expect(notifications.schedule('a', getJanuaryDate(11), PAYLOAD)).rejects.toThrow('future');
});

test('schedule replaces a pending notification with the same id', async () => {
  const { notifications } = createServices();
  await notifications.schedule('a', getJanuaryDate(12), PAYLOAD);

  await notifications.schedule('a', getJanuaryDate(13), PAYLOAD);

  expect(await notifications.getPendingNotifications()).toEqual([
    { id: 'a', at: getJanuaryDate(13), payload: PAYLOAD },
  ]);
});

test('the latest notification above the limit is dropped', async () => {
  const { notifications } = createServices();
  await notifications.schedule('latest', new Date(2028, 0, 1), PAYLOAD);

  for (let index = 0; index < MAX_PENDING_NOTIFICATION_COUNT; index += 1) {
    await notifications.schedule(String(index), getJanuaryDate(12), PAYLOAD);
  }

  expect(listIds(notifications.getPending())).not.toContain('latest');
});

test('the clock delivers only the notifications that are due', async () => {
  const { notifications, clock } = createServices();
  for (const day of [13, 20, 12]) {
    await notifications.schedule(String(day), getJanuaryDate(day), PAYLOAD);
  }

  clock.advanceDays(2);

  expect(listIds(notifications.getDelivered())).toEqual(['12', '13']);
  expect(listIds(notifications.getPending())).toEqual(['20']);
});

test('nothing is delivered after the permission is revoked', async () => {
  const { notifications, clock } = createServices();
  await notifications.schedule('a', getJanuaryDate(12), PAYLOAD);
  notifications.setPermission('denied');

  clock.advanceDays(1);

  expect(notifications.getDelivered()).toEqual([]);
});

test('a tap without a handler is queued for the next handler', async () => {
  const { notifications } = createServices();
  const handler = jest.fn();
  await notifications.displayNotification('a', PAYLOAD);

  notifications.open('a', 'few');
  notifications.onOpen(handler);

  expect(handler.mock.calls).toEqual([[{ ...SUBJECT, answer: 'few' }]]);
});
