import { z } from 'zod';

import { type IsoDate, timestampSchema } from '../dates/dateSchemas';
import { idSchema } from '../input/fieldSchemas';

/** `openApp` is the last entry of a truncated plan: it asks the user to open the app. */
export const notificationKindSchema = z.enum([
  'usage',
  'trial',
  'cancelReminder',
  'priceRise',
  'openApp',
]);

/** A notification that was handed to the device. A passed `at` counts as delivered. */
export const scheduledNotificationSchema = z.object({
  id: idSchema,
  subscriptionId: idSchema.nullable(),
  at: timestampSchema,
});

export type NotificationKind = z.infer<typeof notificationKindSchema>;
export type ScheduledNotification = z.infer<typeof scheduledNotificationSchema>;

/** What a notification is about. */
export interface NotificationSubject {
  kind: NotificationKind;
  subscriptionId: string | null;
  /** The charge, trial end, cancellation or price change date. */
  date: IsoDate | null;
}
