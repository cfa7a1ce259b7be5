import { readFileSync } from 'node:fs';

import type { Scene, Step } from '../scene';
import { controlDevice, press, relaunchApp, waitForText } from '../steps';
import { denyNotifications, PLUS } from './sharedSteps';

const openSettings = press('app.tabs.Settings');
const openPaywall = [openSettings, press('settings.plusOffer')];
const openAppearance = [openSettings, press('settings.appearance')];

function pickBackupFile(text: string): Step[] {
  return [
    (page) => page.evaluate((fileText) => window.fakes.files.setPickedFile(fileText), text),
    openSettings,
    press('backup.restore.start'),
  ];
}

const previewBackup = pickBackupFile(readFileSync('test/fixtures/backupFormat1.json', 'utf8'));

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', isLong: true, steps: [openSettings] },
  { name: 'settings-plus', parameters: PLUS, steps: [openSettings] },
  { name: 'settings-notifications-denied', steps: [denyNotifications, openSettings] },
  { name: 'settings-language', steps: [openSettings, press('settings.language')] },
  { name: 'about', isLong: true, steps: [openSettings, press('settings.about')] },
  { name: 'appearance-locked', steps: openAppearance },
  {
    name: 'appearance',
    parameters: PLUS,
    steps: [...openAppearance, press(/^(Sakura colour|さくらのカラー)/)],
  },
  { name: 'paywall', steps: [...openPaywall, waitForText('paywall.buy')] },
  { name: 'paywall-feature', steps: [openSettings, press('settings.notify.priceRise')] },
  { name: 'paywall-owned', parameters: PLUS, steps: [openSettings, press('settings.plusOwned')] },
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
      press('paywall.buy'),
      waitForText('paywall.notices.pending.title'),
    ],
  },
  { name: 'backup-export', steps: [openSettings, press('backup.export.backup.title')] },
  { name: 'csv-export', steps: [openSettings, press('backup.export.csv.title')] },
  { name: 'restore-preview', steps: [...previewBackup, waitForText('backup.restore.title')] },
  { name: 'restore-refused', steps: [...pickBackupFile('{'), waitForText('backup.failure.title')] },
  { name: 'delete-all-dialog', steps: [openSettings, press('backup.deleteAll.start')] },
  {
    name: 'lock',
    steps: [
      openSettings,
      press('settings.lock.faceId'),
      (page) => page.waitForFunction(() => window.fakes.privacyOverlay.isEnabled()),
      controlDevice((fakes) => fakes.authentication.setOutcome('failed')),
      relaunchApp,
      waitForText('lock.unlockFailed'),
    ],
  },
  {
    name: 'write-failed-dialog',
    steps: [
      controlDevice((fakes) => fakes.storage.setFailing(true)),
      openSettings,
      press('common.status.student'),
      waitForText('recovery.writeFailedTitle'),
    ],
  },
  {
    name: 'recovery',
    steps: [
      controlDevice((fakes) => {
        fakes.storage.corrupt('data');
        fakes.storage.corrupt('lastGoodData');
        fakes.storage.setFailing(true);
      }),
      relaunchApp,
      waitForText('recovery.title'),
    ],
  },
  {
    name: 'crash',
    expectedError: 'Simulated failure',
    steps: [
      controlDevice((fakes) => {
        fakes.backButton.onBackPress = () => {
          throw new Error('Simulated failure while a sheet mounts');
        };
      }),
      press('home.sortBy'),
      waitForText('app.crashTitle'),
    ],
  },
];
