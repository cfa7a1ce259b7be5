import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '../../src/domain/dates/dateSchemas';
import type { AccentColor, ColorScheme, Language } from '../../src/domain/settings/settingsSchema';
import type { WidgetTimeline } from '../../src/domain/widget/widgetTimeline';
import type { AppState } from '../../src/services/AppStateService';
import type {
  AuthenticationMethod,
  AuthenticationResult,
} from '../../src/services/AuthenticationService';
import type {
  NotificationLabels,
  NotificationPayload,
  NotificationPermission,
} from '../../src/services/NotificationService';
import type { PurchaseResult } from '../../src/services/PurchaseService';
import type { Unsubscribe } from '../../src/services/Unsubscribe';

export interface DeviceNotification {
  id: string;
  at: Timestamp;
  payload: NotificationPayload;
}

/** The state behind the fakes. It is JSON, so that the preview can persist it across reloads. */
export interface DeviceState {
  appState: AppState;
  /** The app state under a system prompt or sheet: iOS reports `inactive`, Android `background`. */
  systemUiAppState: 'inactive' | 'background';
  clockOffsetMs: number;
  language: Language;
  systemColorScheme: ColorScheme;
  colorSchemeOverride: ColorScheme | null;
  fontScale: number;
  notificationPermission: NotificationPermission;
  /** The user's answer to the permission prompt. */
  permissionResponse: 'granted' | 'denied';
  notificationLabels: NotificationLabels | null;
  pendingNotifications: DeviceNotification[];
  deliveredNotifications: DeviceNotification[];
  /** `queryError` makes `getMethod` reject. */
  authenticationMethod: AuthenticationMethod | 'queryError';
  authenticationOutcome: AuthenticationResult;
  storeConnection: 'online' | 'unreachable' | 'hanging';
  purchaseOutcome: PurchaseResult;
  plusOwnership: 'notOwned' | 'pending' | 'owned';
  fileOutcome: 'completed' | 'cancelled' | 'failed';
  isLinkFailing: boolean;
  isStorageFailing: boolean;
  isIconChangeFailing: boolean;
  iconName: AccentColor;
  isPrivacyOverlayEnabled: boolean;
  widgetTimeline: WidgetTimeline | null;
}

export type FakeDevice = StoreApi<DeviceState>;

export const NEW_INSTALL_STATE = {
  notificationPermission: 'notDetermined',
  notificationLabels: null,
  pendingNotifications: [],
  deliveredNotifications: [],
  iconName: 'violet',
  isPrivacyOverlayEnabled: false,
  widgetTimeline: null,
} satisfies Partial<DeviceState>;

const DEFAULT_DEVICE_STATE: DeviceState = {
  ...NEW_INSTALL_STATE,
  appState: 'active',
  systemUiAppState: 'inactive',
  clockOffsetMs: 0,
  language: 'en',
  systemColorScheme: 'light',
  colorSchemeOverride: null,
  fontScale: 1,
  permissionResponse: 'granted',
  authenticationMethod: 'faceId',
  authenticationOutcome: 'authenticated',
  storeConnection: 'online',
  purchaseOutcome: 'purchased',
  plusOwnership: 'notOwned',
  fileOutcome: 'completed',
  isLinkFailing: false,
  isStorageFailing: false,
  isIconChangeFailing: false,
};

export function createFakeDevice(initialState: Partial<DeviceState> = {}): FakeDevice {
  return createStore(() => ({ ...DEFAULT_DEVICE_STATE, ...initialState }));
}

/** Calls `handler` whenever the value that `selectValue` returns changes. */
export function subscribeToValue<Value>(
  device: FakeDevice,
  selectValue: (state: DeviceState) => Value,
  handler: (value: Value) => void,
): Unsubscribe {
  let lastValue = selectValue(device.getState());
  return device.subscribe((state) => {
    const value = selectValue(state);
    if (value !== lastValue) {
      lastValue = value;
      handler(value);
    }
  });
}
