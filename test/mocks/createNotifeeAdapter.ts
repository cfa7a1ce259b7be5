import type * as AdapterModule from '../../src/services/native/createNotificationService';
import type {
  NotificationLabels,
  NotificationPayload,
} from '../../src/services/NotificationService';
import { installNotifeeMock } from './installNotifeeMock';
import { type PLATFORMS, resetNativeRuntime } from './nativeRuntime';

const LABELS: NotificationLabels = {
  channelNames: {
    usage: 'Usage questions',
    trial: 'Trials',
    cancelReminder: 'Cancellations',
    priceRise: 'Prices',
    openApp: 'Other',
  },
  answerTitles: { weekly: 'Weekly', few: 'A few times', none: 'Never' },
};

export const USAGE_PAYLOAD: NotificationPayload = {
  kind: 'usage',
  subscriptionId: 'netflix',
  date: '2027-01-15',
  title: 'Netflix',
  body: 'Did you use it?',
  hasAnswerActions: true,
};

/** Starts the notification adapter over the notifee mock, with its labels registered. */
export async function createNotifeeAdapter(
  platform: (typeof PLATFORMS)[number],
  notifeeState?: Parameters<typeof installNotifeeMock>[0],
) {
  resetNativeRuntime(platform);
  const device = installNotifeeMock(notifeeState);
  const { createNotificationService } = jest.requireActual<typeof AdapterModule>(
    '../../src/services/native/createNotificationService',
  );
  const notifications = createNotificationService();
  await notifications.registerLabels(LABELS);
  return { device, notifications };
}
