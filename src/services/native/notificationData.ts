import type { Notification } from '@notifee/react-native';
import { z } from 'zod';

import { isoDateSchema, timestampSchema } from '../../domain/dates/dateSchemas';
import { idSchema } from '../../domain/input/fieldSchemas';
import { notificationKindSchema } from '../../domain/notifications/notificationSchema';
import type { PendingNotification } from '../NotificationService';

// notifee's `data` takes only strings, so the empty string encodes null.
const nullSchema = z.literal('').transform(() => null);

const notificationSchema = z.object({
  id: idSchema,
  data: z.object({
    at: timestampSchema,
    kind: notificationKindSchema,
    subscriptionId: idSchema.or(nullSchema),
    date: isoDateSchema.or(nullSchema),
    title: z.string(),
    body: z.string(),
    hasAnswerActions: z.stringbool(),
  }),
});

export function encodeNotificationData({
  at,
  payload,
}: PendingNotification): z.input<typeof notificationSchema>['data'] {
  return {
    at: at.toISOString(),
    kind: payload.kind,
    subscriptionId: payload.subscriptionId ?? '',
    date: payload.date ?? '',
    title: payload.title,
    body: payload.body,
    hasAnswerActions: String(payload.hasAnswerActions),
  };
}

/** Returns null unless the notification's `data` came from `encodeNotificationData`. */
export function decodeNotification(
  notification: Notification | undefined,
): PendingNotification | null {
  const result = notificationSchema.safeParse(notification);
  if (!result.success) {
    return null;
  }
  const { at, ...payload } = result.data.data;
  return { id: result.data.id, at: new Date(at), payload };
}
