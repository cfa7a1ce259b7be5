import {
  applyScheduleUpdate,
  type ScheduleUpdate,
} from '../../domain/notifications/deliveryRecords';
import type { ActionContext } from '../actionContext';

export function createNotificationActions({ writeData }: ActionContext) {
  return {
    updateScheduledNotifications: (update: ScheduleUpdate): boolean =>
      writeData((data) => applyScheduleUpdate(data, update)),
  };
}
