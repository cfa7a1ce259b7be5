import { planNotifications } from '../../domain/notifications/planNotifications';
import type { Localization } from '../../i18n/localization';
import type { NotificationPayload, PendingNotification } from '../../services/NotificationService';
import type { AppStoreState } from '../../store/appStoreState';
import { buildPayload } from './notificationTexts';

/** A `NotificationPlan` with its texts. */
export interface DevicePlan {
  upcoming: PendingNotification[];
  due: { id: string; payload: NotificationPayload }[];
  skippedPriceAlertIds: string[];
}

export function buildDevicePlan(
  state: Pick<AppStoreState, 'data' | 'catalog' | 'notificationPermission'>,
  localization: Localization,
  now: Date,
): DevicePlan {
  const { data, catalog, notificationPermission } = state;
  // If the permission could not be read, the device decides on each call.
  const isPermitted = notificationPermission === 'granted' || notificationPermission === null;
  const { upcoming, due, skippedPriceAlertIds } = planNotifications({ data, isPermitted, now });
  const context = { catalog, localization, isLockEnabled: data.settings.lockEnabled };
  return {
    upcoming: upcoming.map(({ id, at, topic }) => ({
      id,
      at,
      payload: buildPayload(topic, context),
    })),
    due: due.map(({ id, topic }) => ({ id, payload: buildPayload(topic, context) })),
    skippedPriceAlertIds,
  };
}
