import { z } from 'zod';

import { priceChangeSchema } from '../catalog/priceChangeSchema';
import { monthKeySchema, timestampSchema } from '../dates/dateSchemas';
import { monthlySnapshotSchema, reviewEventSchema } from '../history/historySchema';
import { idSchema } from '../input/fieldSchemas';
import { scheduledNotificationSchema } from '../notifications/notificationSchema';
import { DEFAULT_SETTINGS, settingsSchema } from '../settings/settingsSchema';
import {
  MAX_SUBSCRIPTION_COUNT,
  subscriptionRecordSchema,
} from '../subscriptions/subscriptionSchema';
import { appliedChangeSchema } from '../suggestions/reviewResult';
import { dismissedSuggestionSchema } from '../suggestions/suggestionSchema';
import { usageAnswerSchema } from '../usage/usageSchema';

export const FORMAT_VERSION = 1;

/** The tables that a backup holds. */
export const userDataSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  settings: settingsSchema,
  subscriptions: z.array(subscriptionRecordSchema).max(MAX_SUBSCRIPTION_COUNT),
  usageAnswers: z.array(usageAnswerSchema),
  dismissedSuggestions: z.array(dismissedSuggestionSchema),
  reviewEvents: z.array(reviewEventSchema),
  monthlySnapshots: z.array(monthlySnapshotSchema),
  priceChanges: z.array(priceChangeSchema),
  /** The month of the last change to `subscriptions`. Earlier snapshots are final. */
  lastChangeMonth: monthKeySchema.nullable(),
});

/** A cancellation that the user has started and not yet confirmed or abandoned. */
const pendingCancellationSchema = z.object({
  subscriptionId: idSchema,
  /** The type of the review event that a confirmation writes. */
  eventType: z.enum(['cancel', 'overlap']),
  /** True once the cancellation page has been opened, so that the confirmation question is due. */
  isPageOpened: z.boolean(),
});

/** The backed-up tables and the fields that apply to this device only. Stored as one value. */
export const storedDataSchema = userDataSchema.extend({
  pendingCancellations: z.array(pendingCancellationSchema),
  /** The changes of the review whose result has not been closed yet. */
  appliedChanges: z.array(appliedChangeSchema),
  scheduledNotifications: z.array(scheduledNotificationSchema),
  lastBackupAt: timestampSchema.nullable(),
  backupPromptDismissedAt: timestampSchema.nullable(),
  /** Null once the restore has been undone. */
  lastRestoreAt: timestampSchema.nullable(),
  lastCatalogCheckAt: timestampSchema.nullable(),
});

export type UserData = z.infer<typeof userDataSchema>;
export type PendingCancellation = z.infer<typeof pendingCancellationSchema>;
export type StoredData = z.infer<typeof storedDataSchema>;

export const EMPTY_DATA: StoredData = {
  formatVersion: FORMAT_VERSION,
  settings: DEFAULT_SETTINGS,
  subscriptions: [],
  usageAnswers: [],
  dismissedSuggestions: [],
  reviewEvents: [],
  monthlySnapshots: [],
  priceChanges: [],
  lastChangeMonth: null,
  pendingCancellations: [],
  appliedChanges: [],
  scheduledNotifications: [],
  lastBackupAt: null,
  backupPromptDismissedAt: null,
  lastRestoreAt: null,
  lastCatalogCheckAt: null,
};
