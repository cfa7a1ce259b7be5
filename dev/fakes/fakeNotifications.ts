import type { UsageFrequency } from '../../src/domain/usage/usageSchema';
import type { ClockService } from '../../src/services/ClockService';
import type {
  NotificationPermission,
  NotificationService,
  OpenedNotification,
  PendingNotification,
} from '../../src/services/NotificationService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import {
  type DeviceNotification,
  type DeviceState,
  type FakeDevice,
  subscribeToValue,
} from './fakeDevice';
import type { FakeSystemUi } from './fakeSystemUi';

/** Android's limit, which is below the 64 of iOS. The latest notifications are dropped. */
export const MAX_PENDING_NOTIFICATION_COUNT = 50;

export interface FakeNotifications extends NotificationService {
  /** Changes the permission as the system settings do, with no event. */
  setPermission: (permission: NotificationPermission) => void;
  setPermissionResponse: (response: DeviceState['permissionResponse']) => void;
  /** Soonest first. */
  getPending: () => DeviceNotification[];
  /** What the notification centre shows now, oldest first. */
  getDelivered: () => DeviceNotification[];
  /** Every delivery so far, including those opened, replaced or cancelled since. */
  getDeliveryLog: () => DeviceNotification[];
  /** Taps a delivered notification or one of its answer actions, which activates the app. */
  open: (id: string, answer?: UsageFrequency) => void;
}

function parseTime(notification: DeviceNotification): PendingNotification {
  return { ...notification, at: new Date(notification.at) };
}

export function createFakeNotifications(
  device: FakeDevice,
  clock: ClockService,
  systemUi: FakeSystemUi,
): FakeNotifications {
  const deliveryLog: DeviceNotification[] = [];
  const queuedTaps: OpenedNotification[] = [];
  let openHandlers: ((notification: OpenedNotification) => void)[] = [];
  let cancelDeliveryTimer: Unsubscribe | undefined;

  const getPending = () => device.getState().pendingNotifications;
  const getDelivered = () => device.getState().deliveredNotifications;
  const isGranted = () => device.getState().notificationPermission === 'granted';

  function setPending(notifications: DeviceNotification[]): void {
    const pendingNotifications = [...notifications]
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
      .slice(0, MAX_PENDING_NOTIFICATION_COUNT);
    device.setState({ pendingNotifications });
  }

  function restartDeliveryTimer(): void {
    cancelDeliveryTimer?.();
    const [next] = getPending();
    cancelDeliveryTimer =
      next &&
      clock.setTimer(new Date(next.at), () => {
        setPending(getPending().slice(1));
        deliverNotification(next);
      });
  }

  function deliverNotification(notification: DeviceNotification): void {
    if (isGranted()) {
      deliveryLog.push(notification);
      const others = getDelivered().filter(({ id }) => id !== notification.id);
      device.setState({ deliveredNotifications: [...others, notification] });
    }
  }

  function removeNotifications(isMatch: (notification: DeviceNotification) => boolean): void {
    setPending(getPending().filter((notification) => !isMatch(notification)));
    device.setState({
      deliveredNotifications: getDelivered().filter((notification) => !isMatch(notification)),
    });
  }

  async function getCheckedPermission(): Promise<NotificationPermission> {
    const { notificationLabels, notificationPermission } = device.getState();
    if (notificationLabels === null) {
      throw new Error('registerLabels must be called before the first notification');
    }
    return Promise.resolve(notificationPermission);
  }

  function dispatchQueuedTaps(): void {
    const handler = openHandlers.at(-1);
    if (handler) {
      queuedTaps.splice(0).forEach((tap) => handler(tap));
    }
  }

  restartDeliveryTimer();
  subscribeToValue(device, (state) => state.pendingNotifications, restartDeliveryTimer);

  return {
    getPermissionStatus: () => Promise.resolve(device.getState().notificationPermission),
    async requestPermission() {
      if (device.getState().notificationPermission === 'notDetermined') {
        await systemUi.present(() => {
          device.setState({ notificationPermission: device.getState().permissionResponse });
        });
      }
      return device.getState().notificationPermission;
    },
    registerLabels(notificationLabels) {
      device.setState({ notificationLabels });
      return Promise.resolve();
    },
    async schedule(id, at, payload) {
      if ((await getCheckedPermission()) !== 'granted') {
        return 'denied';
      }
      if (at <= clock.getNow()) {
        throw new Error(`at must be in the future: ${at.toISOString()}`);
      }
      const others = getPending().filter((notification) => notification.id !== id);
      setPending([...others, { id, at: at.toISOString(), payload }]);
      return 'scheduled';
    },
    async displayNotification(id, payload) {
      if ((await getCheckedPermission()) !== 'granted') {
        return 'denied';
      }
      deliverNotification({ id, at: clock.getNow().toISOString(), payload });
      return 'displayed';
    },
    getPendingNotifications: () => Promise.resolve(getPending().map(parseTime)),
    getDisplayedNotifications: () => Promise.resolve(getDelivered().map(parseTime)),
    cancel(id) {
      removeNotifications((notification) => notification.id === id);
      return Promise.resolve();
    },
    cancelForSubscription(subscriptionId) {
      removeNotifications(({ payload }) => payload.subscriptionId === subscriptionId);
      return Promise.resolve();
    },
    onOpen(handler) {
      openHandlers.push(handler);
      dispatchQueuedTaps();
      return () => {
        openHandlers = openHandlers.filter((otherHandler) => otherHandler !== handler);
      };
    },
    setPermission: (notificationPermission) => device.setState({ notificationPermission }),
    setPermissionResponse: (permissionResponse) => device.setState({ permissionResponse }),
    getPending,
    getDelivered,
    getDeliveryLog: () => [...deliveryLog],
    open(id, answer) {
      const notification = getDelivered().find((delivered) => delivered.id === id);
      if (!notification) {
        throw new Error(`No delivered notification has the id ${id}`);
      }
      const { kind, subscriptionId, date, hasAnswerActions } = notification.payload;
      if (answer && !hasAnswerActions) {
        throw new Error(`Notification ${id} has no answer actions`);
      }
      device.setState({
        deliveredNotifications: getDelivered().filter((delivered) => delivered !== notification),
        appState: 'active',
      });
      queuedTaps.push({ kind, subscriptionId, date, answer: answer ?? null });
      dispatchQueuedTaps();
    },
  };
}
