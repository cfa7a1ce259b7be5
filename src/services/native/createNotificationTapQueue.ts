import notifee, { type Event, type EventDetail, EventType } from '@notifee/react-native';

import { usageFrequencySchema } from '../../domain/usage/usageSchema';
import type { NotificationService, OpenedNotification } from '../NotificationService';
import { decodeNotification } from './notificationData';

/**
 * Merges notifee's three tap sources: foreground events, background events and the notification
 * that launched the app. Call it at start-up, because notifee drops events that have no listener.
 */
export function createNotificationTapQueue(): Pick<NotificationService, 'onOpen'> {
  let handlers: ((tap: OpenedNotification) => void)[] = [];
  const queuedTaps: OpenedNotification[] = [];
  const receivedTapKeys = new Set<string>();

  function drainQueue() {
    const newestHandler = handlers.at(-1);
    if (newestHandler) {
      queuedTaps.splice(0).forEach((tap) => newestHandler(tap));
    }
  }

  function enqueueTap({ notification, pressAction }: EventDetail) {
    const decoded = decodeNotification(notification);
    if (decoded === null) {
      return;
    }
    // A tap dismisses its notification, so a repeated key is one tap from a second source. The key
    // includes `at` because a later notification may reuse the id.
    const tapKey = `${decoded.id} ${decoded.at.toISOString()}`;
    if (receivedTapKeys.has(tapKey)) {
      return;
    }
    receivedTapKeys.add(tapKey);

    const { kind, subscriptionId, date } = decoded.payload;
    const answer = usageFrequencySchema.safeParse(pressAction?.id).data ?? null;
    queuedTaps.push({ kind, subscriptionId, date, answer });
    drainQueue();
  }

  function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      enqueueTap(detail);
    }
  }

  async function enqueueLaunchTap() {
    // If the query fails, the tap can still arrive as an event.
    const initialNotification = await notifee.getInitialNotification().catch(() => null);
    if (initialNotification) {
      enqueueTap(initialNotification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => {
    handleEvent(event);
    return Promise.resolve();
  });

  return {
    onOpen(handler) {
      handlers.push(handler);
      drainQueue();
      // Not queried at start-up: Android can start JavaScript headless, before any activity exists.
      void enqueueLaunchTap();
      return () => {
        handlers = handlers.filter((otherHandler) => otherHandler !== handler);
      };
    },
  };
}
