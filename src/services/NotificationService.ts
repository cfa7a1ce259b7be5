import type {
  NotificationKind,
  NotificationSubject,
} from '../domain/notifications/notificationSchema';
import type { UsageFrequency } from '../domain/usage/usageSchema';
import type { Unsubscribe } from './Unsubscribe';

/** Android never reports `notDetermined`: it reports `denied` before the user has been asked. */
export type NotificationPermission = 'granted' | 'denied' | 'notDetermined';

export interface NotificationPayload extends NotificationSubject {
  title: string;
  body: string;
  /** True to show the three usage answers as action buttons. */
  hasAnswerActions: boolean;
}

export interface PendingNotification {
  id: string;
  at: Date;
  payload: NotificationPayload;
}

export interface OpenedNotification extends NotificationSubject {
  /** The action button that was pressed, or null for a tap on the notification itself. */
  answer: UsageFrequency | null;
}

export interface NotificationLabels {
  channelNames: Record<NotificationKind, string>;
  answerTitles: Record<UsageFrequency, string>;
}

export interface NotificationService {
  getPermissionStatus: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates the Android channels and the iOS category. Must precede the first notification. */
  registerLabels: (labels: NotificationLabels) => Promise<void>;
  /** Replaces a pending notification with the same `id`. Rejects unless `at` is in the future. */
  schedule: (id: string, at: Date, payload: NotificationPayload) => Promise<'scheduled' | 'denied'>;
  displayNotification: (
    id: string,
    payload: NotificationPayload,
  ) => Promise<'displayed' | 'denied'>;
  getPendingNotifications: () => Promise<PendingNotification[]>;
  /** What the notification centre shows now. */
  getDisplayedNotifications: () => Promise<PendingNotification[]>;
  /** Removes the notification, pending or displayed. */
  cancel: (id: string) => Promise<void>;
  /** Removes the subscription's notifications, pending or displayed. */
  cancelForSubscription: (subscriptionId: string) => Promise<void>;
  /** Delivers each tap once. Taps made while no handler is registered are queued for the next. */
  onOpen: (handler: (notification: OpenedNotification) => void) => Unsubscribe;
}
