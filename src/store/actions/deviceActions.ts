import { toIsoDate } from '../../domain/dates/calendar';
import type { NotificationPermission } from '../../services/NotificationService';
import type { ActionContext } from '../actionContext';
import { selectIsStorageReadable } from '../selectors/stateSelectors';

export function createDeviceActions({ getState, setState, clock, writeData }: ActionContext) {
  return {
    /** Reads the date from the clock and completes the monthly snapshots. */
    refreshToday: (): void => {
      // Every write completes the snapshots, and saves nothing if they were complete.
      if (selectIsStorageReadable(getState())) {
        writeData((data) => data);
      }
      setState({ today: toIsoDate(clock.getNow()) });
    },

    setNotificationPermission: (notificationPermission: NotificationPermission): void => {
      setState({ notificationPermission });
    },
  };
}
