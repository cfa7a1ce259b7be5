import {
  applyScheduleUpdate,
  type ScheduleUpdate,
} from '../../domain/notifications/deliveryRecords';
import type { ActionContext } from '../actionContext';

export function createNotificationActions({ writeDataSilently }: ActionContext) {
  return {
    updateScheduledNotifications: (update: ScheduleUpdate): boolean =>
      writeDataSilently((data) => applyScheduleUpdate(data, update)),
  };
}
