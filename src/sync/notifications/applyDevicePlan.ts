import { indexById } from '../../domain/collections';
import type { StoredData } from '../../domain/data/dataSchema';
import {
  collectDeliveredIds,
  diffScheduledRows,
  listRetainedRows,
  type ScheduleUpdate,
} from '../../domain/notifications/deliveryRecords';
import type { ScheduledNotification } from '../../domain/notifications/notificationSchema';
import type {
  NotificationPayload,
  NotificationService,
  PendingNotification,
} from '../../services/NotificationService';
import { attemptCall } from './attemptCall';
import type { DevicePlan } from './buildDevicePlan';

interface SyncContext {
  notifications: NotificationService;
  plan: DevicePlan;
  data: StoredData;
  now: Date;
  /** What the device held before this run. */
  pending: Map<string, PendingNotification>;
  displayed: Map<string, PendingNotification>;
}

function hasSameText(first: NotificationPayload, second: NotificationPayload): boolean {
  return first.title === second.title && first.body === second.body;
}

function isSameNotification(first: PendingNotification, second?: PendingNotification): boolean {
  return first.at.getTime() === second?.at.getTime() && hasSameText(first.payload, second.payload);
}

function buildRow(id: string, subscriptionId: string | null, at: Date): ScheduledNotification {
  return { id, subscriptionId, at: at.toISOString() };
}

function listOutdated({ plan, data, pending, displayed }: SyncContext): PendingNotification[] {
  const upcomingById = indexById(plan.upcoming);
  const dueById = indexById(plan.due);
  // Displaying new text would alert the user again, so with the lock on the old one is removed.
  const canStayDisplayed = ({ id, payload }: PendingNotification) => {
    const due = dueById.get(id);
    return due !== undefined && (!data.settings.lockEnabled || hasSameText(payload, due.payload));
  };
  return [
    ...[...displayed.values()].filter((notification) => !canStayDisplayed(notification)),
    ...[...pending.values()].filter(
      (notification) => !isSameNotification(notification, upcomingById.get(notification.id)),
    ),
  ];
}

/** Returns the ids that it cancelled. */
async function cancelOutdated(context: SyncContext): Promise<Set<string>> {
  const { notifications, data } = context;
  const recordsById = indexById(data.subscriptions);
  const outdated = listOutdated(context);
  const deletedSubscriptionIds = new Set<string>();
  for (const { id, payload } of outdated) {
    if (payload.subscriptionId === null || recordsById.has(payload.subscriptionId)) {
      await attemptCall(() => notifications.cancel(id));
    } else {
      deletedSubscriptionIds.add(payload.subscriptionId);
    }
  }
  for (const subscriptionId of deletedSubscriptionIds) {
    await attemptCall(() => notifications.cancelForSubscription(subscriptionId));
  }
  return new Set(outdated.map(({ id }) => id));
}

/** Returns a row for each notification that is now pending. */
async function scheduleUpcoming(
  { notifications, plan, pending }: SyncContext,
  cancelledIds: Set<string>,
): Promise<ScheduledNotification[]> {
  const rows = [];
  for (const { id, at, payload } of plan.upcoming) {
    const isPending =
      (pending.has(id) && !cancelledIds.has(id)) ||
      (await attemptCall(() => notifications.schedule(id, at, payload))) === 'scheduled';
    if (isPending) {
      rows.push(buildRow(id, payload.subscriptionId, at));
    }
  }
  return rows;
}

/** Returns a row for each notification that it displayed or skipped permanently. */
async function deliverDue(context: SyncContext): Promise<ScheduledNotification[]> {
  const { notifications, plan, data, now, pending, displayed } = context;
  const deliveredIds = collectDeliveredIds(data.scheduledNotifications, now);
  const rows = plan.skippedPriceAlertIds
    .filter((id) => !deliveredIds.has(id))
    .map((id) => buildRow(id, null, now));

  for (const { id, payload } of plan.due) {
    // Android's inexact alarm can still be pending an hour after its time.
    const isLate = pending.has(id);
    // A user who has only now chosen a cancellation date for tomorrow needs no reminder of it.
    const isNew = !deliveredIds.has(id) && !displayed.has(id) && payload.kind !== 'cancelReminder';
    if (isLate || isNew) {
      const result = await attemptCall(() => notifications.displayNotification(id, payload));
      if (result === 'displayed') {
        rows.push(buildRow(id, payload.subscriptionId, now));
      }
    }
  }
  return rows;
}

/** Makes the device match `plan`, and returns the resulting change to `scheduledNotifications`. */
export async function applyDevicePlan(
  inputs: Omit<SyncContext, 'pending' | 'displayed'>,
): Promise<ScheduleUpdate> {
  const { notifications, data, now } = inputs;
  const context = {
    ...inputs,
    pending: indexById((await attemptCall(notifications.getPendingNotifications)) ?? []),
    displayed: indexById((await attemptCall(notifications.getDisplayedNotifications)) ?? []),
  };
  // Cancelling first keeps the device under its limit, and leaves no old text if scheduling fails.
  const cancelledIds = await cancelOutdated(context);
  return diffScheduledRows(data.scheduledNotifications, [
    ...listRetainedRows(data.scheduledNotifications, now),
    ...(await scheduleUpcoming(context, cancelledIds)),
    ...(await deliverDue(context)),
  ]);
}
