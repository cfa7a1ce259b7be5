import type { WidgetTimeline } from '../../src/domain/widget/widgetTimeline';
import { installFileMocks } from './installFileMocks';
import { installHapticsMock } from './installHapticsMock';
import { installKeychainMock } from './installKeychainMock';
import { installLocalizeMock } from './installLocalizeMock';
import { installMmkvMock } from './installMmkvMock';
import { installNotifeeMock } from './installNotifeeMock';
import { registerNativeModule } from './nativeRuntime';

function installAppTurboModuleMocks() {
  registerNativeModule('SenteiAppIcon', { setIcon: () => Promise.resolve() });
  registerNativeModule('SenteiPrivacyOverlay', { setEnabled: jest.fn() });
  registerNativeModule('SenteiPurchase', {
    startObserving: jest.fn(),
    getDisplayPrice: () => Promise.resolve('¥980'),
    checkEntitlement: () => Promise.resolve(false),
    onEntitlementChange: () => ({ remove: jest.fn() }),
  });
}

function installWidgetMock() {
  const state: { timeline: WidgetTimeline | null } = { timeline: null };
  registerNativeModule('SenteiWidget', {
    setTimeline(timelineJson: string) {
      state.timeline = JSON.parse(timelineJson) as WidgetTimeline;
    },
  });
  return state;
}

/** Mocks every native dependency of index.js, as on a new install on an English-language phone. */
export function installNativeMocks() {
  installAppTurboModuleMocks();
  installFileMocks();
  installHapticsMock();
  installKeychainMock();
  installLocalizeMock(['en-JP']);
  return {
    mmkv: installMmkvMock(),
    notifee: installNotifeeMock({ status: 'notDetermined' }),
    widget: installWidgetMock(),
  };
}
