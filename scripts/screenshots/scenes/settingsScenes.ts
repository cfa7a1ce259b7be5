import type { Scene, Step } from '../scene';
import { controlDevice, pressControl, relaunchApp, waitForText } from '../steps';
import { denyNotifications, openSettings, PLUS } from './sharedSteps';

const openPaywall = [openSettings, pressControl('settings.plusOffer')];
const openAppearance = [openSettings, pressControl('settings.appearance')];
const enableLock: Step[] = [
  openSettings,
  pressControl('settings.lock.faceId'),
  (page) => page.waitForFunction(() => window.fakes.privacyOverlay.isEnabled()),
];

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', isLong: true, steps: [openSettings] },
  { name: 'settings-plus', parameters: PLUS, steps: [openSettings] },
  { name: 'settings-notifications-denied', steps: [denyNotifications, openSettings] },
  { name: 'settings-language', steps: [openSettings, pressControl('settings.language')] },
  { name: 'about', isLong: true, steps: [openSettings, pressControl('settings.about')] },
  { name: 'appearance-locked', steps: openAppearance },
  {
    name: 'appearance',
    parameters: PLUS,
    steps: [...openAppearance, pressControl(/^(Sakura colour|さくらのカラー)/)],
  },
  {
    name: 'appearance-icon-refused',
    parameters: PLUS,
    steps: [
      controlDevice((fakes) => fakes.appIcon.setFailing(true)),
      ...openAppearance,
      pressControl(/^(Ocean icon|うみのアイコン)/),
      waitForText('appearance.refusedTitle'),
    ],
  },
  { name: 'paywall', steps: [...openPaywall, waitForText('paywall.buy')] },
  { name: 'paywall-feature', steps: [openSettings, pressControl('settings.notify.priceRise')] },
  {
    name: 'paywall-owned',
    parameters: PLUS,
    steps: [openSettings, pressControl('settings.plusOwned')],
  },
  {
    name: 'paywall-loading',
    steps: [controlDevice((fakes) => fakes.purchases.setConnection('hanging')), ...openPaywall],
  },
  {
    name: 'paywall-unreachable',
    steps: [
      controlDevice((fakes) => fakes.purchases.setConnection('unreachable')),
      ...openPaywall,
      waitForText('paywall.notices.unreachable.title'),
    ],
  },
  {
    name: 'paywall-pending',
    steps: [
      controlDevice((fakes) => fakes.purchases.setOutcome('pending')),
      ...openPaywall,
      pressControl('paywall.buy'),
      waitForText('paywall.notices.pending.title'),
    ],
  },
  {
    name: 'lock',
    steps: [
      ...enableLock,
      controlDevice((fakes) => fakes.authentication.setOutcome('failed')),
      relaunchApp,
      waitForText('lock.unlockFailed'),
    ],
  },
  {
    name: 'lock-turned-off-dialog',
    steps: [
      ...enableLock,
      controlDevice((fakes) => fakes.authentication.setMethod('none')),
      relaunchApp,
      waitForText('lock.turnedOffTitle'),
    ],
  },
];
