import { AndroidStyle, type Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { usageFrequencySchema } from '../../domain/usage/usageSchema';
import type { NotificationLabels, PendingNotification } from '../NotificationService';
import { encodeNotificationData } from './notificationData';

export const ANSWER_CATEGORY_ID = 'usageAnswers';

// notifee's default is the launcher activity, an alias that is disabled when the app icon changes.
const LAUNCH_ACTIVITY = 'com.sentei.app.MainActivity';

/** notifee renders the title and body as HTML on Android, and both contain user-entered names. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/\n/g, '<br>');
}

export function buildNotifeeNotification(
  notification: PendingNotification,
  labels: NotificationLabels,
): Notification {
  const { id, payload } = notification;
  const body = escapeText(payload.body);
  const answers = payload.hasAnswerActions ? usageFrequencySchema.options : [];

  return {
    id,
    title: escapeText(payload.title),
    body,
    data: encodeNotificationData(notification),
    android: {
      channelId: payload.kind,
      smallIcon: 'ic_notification',
      style: { type: AndroidStyle.BIGTEXT, text: body },
      pressAction: { id: 'default', launchActivity: LAUNCH_ACTIVITY },
      actions: answers.map((answer) => ({
        title: labels.answerTitles[answer],
        pressAction: { id: answer, launchActivity: LAUNCH_ACTIVITY },
      })),
    },
    ios: {
      sound: 'default',
      ...(payload.hasAnswerActions && { categoryId: ANSWER_CATEGORY_ID }),
    },
  };
}
