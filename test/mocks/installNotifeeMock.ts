import type {
  AndroidChannel,
  Event,
  EventDetail,
  IOSNotificationCategory,
  Notification,
  TimestampTrigger,
} from '@notifee/react-native';

import { getReactNative, isAndroid, registerNativeModule } from './nativeRuntime';

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const STATUS_CODES = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
/** `AlarmType.SET` and `AlarmType.SET_AND_ALLOW_WHILE_IDLE`. */
const INEXACT_ALARM_TYPES: unknown[] = [0, 1];

interface NotifeeState {
  status: keyof typeof STATUS_CODES;
  statusAfterRequest: keyof typeof STATUS_CODES;
  channels: AndroidChannel[];
  categories: IOSNotificationCategory[];
  pending: Map<string | undefined, { notification: Notification; trigger: TimestampTrigger }>;
  displayed: Map<string | undefined, { notification: Notification }>;
  initialNotification: EventDetail | null;
}

function createNativeModule(state: NotifeeState) {
  function getNotificationSettings() {
    const status = isAndroid() && state.status === 'notDetermined' ? 'denied' : state.status;
    return Promise.resolve({ authorizationStatus: STATUS_CODES[status] });
  }

  function hasChannel({ android }: Notification) {
    return state.channels.some(({ id }) => id === android?.channelId);
  }

  function cancelNotifications(ids: string[]) {
    for (const id of ids) {
      state.pending.delete(id);
      state.displayed.delete(id);
    }
    return Promise.resolve();
  }

  return {
    ANDROID_API_LEVEL: 35,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings,
    getTriggerNotifications: () => Promise.resolve([...state.pending.values()]),
    getDisplayedNotifications: () => Promise.resolve([...state.displayed.values()]),
    getInitialNotification: () => Promise.resolve(state.initialNotification),
    cancelNotification: (id: string) => cancelNotifications([id]),
    cancelAllNotificationsWithIds: cancelNotifications,

    requestPermission() {
      state.status = state.statusAfterRequest;
      return getNotificationSettings();
    },

    createChannels(channels: AndroidChannel[]) {
      state.channels = channels;
      return Promise.resolve();
    },

    setNotificationCategories(categories: IOSNotificationCategory[]) {
      state.categories = categories;
      return Promise.resolve();
    },

    // Android silently drops an exact alarm, and a notification whose channel does not exist.
    createTriggerNotification(notification: Notification, trigger: TimestampTrigger) {
      const { alarmManager } = trigger;
      const isExact =
        typeof alarmManager === 'object' && !INEXACT_ALARM_TYPES.includes(alarmManager.type);
      if (!isAndroid() || (hasChannel(notification) && !isExact)) {
        state.pending.set(notification.id, { notification, trigger });
      }
      return Promise.resolve();
    },

    displayNotification(notification: Notification) {
      if (!isAndroid() || hasChannel(notification)) {
        state.displayed.set(notification.id, { notification });
      }
      return Promise.resolve();
    },
  };
}

/** Replaces notifee's native module. Its JavaScript, with all validation, stays real. */
export function installNotifeeMock(initialState: Partial<NotifeeState> = {}) {
  const { AppRegistry, DeviceEventEmitter } = getReactNative();
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  const state: NotifeeState = {
    status: 'authorized',
    statusAfterRequest: 'authorized',
    channels: [],
    categories: [],
    pending: new Map(),
    displayed: new Map(),
    initialNotification: null,
    ...initialState,
  };
  registerNativeModule('NotifeeApiModule', createNativeModule(state));

  return Object.assign(state, {
    emitForegroundEvent(event: Event) {
      DeviceEventEmitter.emit(EVENT_NAME, event);
    },

    async emitBackgroundEvent(event: Event) {
      if (isAndroid()) {
        const getTask = new Map(registerHeadlessTask.mock.calls).get(EVENT_NAME);
        await getTask?.()(event);
      } else {
        DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
      }
    },
  });
}
