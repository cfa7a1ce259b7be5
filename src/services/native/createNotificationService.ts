import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';

import {
  type NotificationKind,
  notificationKindSchema,
} from '../../domain/notifications/notificationSchema';
import { usageFrequencySchema } from '../../domain/usage/usageSchema';
import type {
  NotificationLabels,
  NotificationPermission,
  NotificationService,
  PendingNotification,
} from '../NotificationService';
import { ANSWER_CATEGORY_ID, buildNotifeeNotification } from './buildNotifeeNotification';
import { createNotificationTapQueue } from './createNotificationTapQueue';
import { decodeNotification } from './notificationData';

const PERMISSION_BY_STATUS: Record<AuthorizationStatus, NotificationPermission> = {
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.NOT_DETERMINED]: 'notDetermined',
};

/** The two kinds that announce a deadline appear as heads-up notifications. */
const IMPORTANCE_BY_KIND: Record<NotificationKind, AndroidImportance> = {
  usage: AndroidImportance.DEFAULT,
  trial: AndroidImportance.HIGH,
  cancelReminder: AndroidImportance.HIGH,
  priceRise: AndroidImportance.DEFAULT,
  openApp: AndroidImportance.DEFAULT,
};

function toPermission(settings: NotificationSettings): NotificationPermission {
  return PERMISSION_BY_STATUS[settings.authorizationStatus];
}

async function getPermissionStatus(): Promise<NotificationPermission> {
  return toPermission(await notifee.getNotificationSettings());
}

function decodeEntries(entries: { notification: Notification }[]): PendingNotification[] {
  return entries.flatMap(({ notification }) => decodeNotification(notification) ?? []);
}

async function getPendingNotifications(): Promise<PendingNotification[]> {
  return decodeEntries(await notifee.getTriggerNotifications());
}

async function getDisplayedNotifications(): Promise<PendingNotification[]> {
  return decodeEntries(await notifee.getDisplayedNotifications());
}

async function cancelForSubscription(subscriptionId: string): Promise<void> {
  const pendingNotifications = await getPendingNotifications();
  const displayedNotifications = await getDisplayedNotifications();
  await Promise.all(
    [...pendingNotifications, ...displayedNotifications]
      .filter(({ payload }) => payload.subscriptionId === subscriptionId)
      .map(({ id }) => notifee.cancelNotification(id)),
  );
}

/** notifee ignores channels on iOS and categories on Android. */
async function createChannelsAndCategory(labels: NotificationLabels): Promise<void> {
  await notifee.createChannels(
    notificationKindSchema.options.map((kind) => ({
      id: kind,
      name: labels.channelNames[kind],
      importance: IMPORTANCE_BY_KIND[kind],
      sound: 'default',
    })),
  );
  await notifee.setNotificationCategories([
    {
      id: ANSWER_CATEGORY_ID,
      // `foreground` opens the app, so that an answer cannot bypass the app lock.
      actions: usageFrequencySchema.options.map((answer) => ({
        id: answer,
        title: labels.answerTitles[answer],
        foreground: true,
      })),
    },
  ]);
}

export function createNotificationService(): NotificationService {
  const { onOpen } = createNotificationTapQueue();
  let registeredLabels: NotificationLabels | null = null;

  function buildNotification(notification: PendingNotification): Notification {
    if (registeredLabels === null) {
      throw new Error(`registerLabels must resolve before notification ${notification.id}`);
    }
    return buildNotifeeNotification(notification, registeredLabels);
  }

  return {
    getPermissionStatus,
    getPendingNotifications,
    getDisplayedNotifications,
    cancelForSubscription,
    onOpen,
    cancel: (id) => notifee.cancelNotification(id),
    requestPermission: async () => toPermission(await notifee.requestPermission()),

    async registerLabels(labels) {
      await createChannelsAndCategory(labels);
      registeredLabels = labels;
    },

    async schedule(id, at, payload) {
      if ((await getPermissionStatus()) !== 'granted') {
        return 'denied';
      }
      await notifee.createTriggerNotification(buildNotification({ id, at, payload }), {
        type: TriggerType.TIMESTAMP,
        timestamp: at.getTime(),
        // Android silently drops an exact alarm unless the app holds SCHEDULE_EXACT_ALARM.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
      return 'scheduled';
    },

    async displayNotification(id, payload) {
      if ((await getPermissionStatus()) !== 'granted') {
        return 'denied';
      }
      await notifee.displayNotification(buildNotification({ id, at: new Date(), payload }));
      return 'displayed';
    },
  };
}
