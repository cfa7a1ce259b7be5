import { readFileSync } from 'node:fs';

import type { Scene, Step } from '../scene';
import { controlDevice, pressControl, relaunchApp, waitForText } from '../steps';
import { openSettings } from './sharedSteps';

function pickBackupFile(text: string): Step[] {
  return [
    (page) => page.evaluate((fileText) => window.fakes.files.setPickedFile(fileText), text),
    openSettings,
    pressControl('backup.restore.start'),
  ];
}

const previewBackup = pickBackupFile(readFileSync('test/fixtures/backupFormat1.json', 'utf8'));

const corruptAllData = [
  controlDevice((fakes) => {
    fakes.storage.corrupt('data');
    fakes.storage.corrupt('lastGoodData');
    fakes.storage.setFailing(true);
  }),
  relaunchApp,
  waitForText('recovery.title'),
];

export const DATA_SCENES: Scene[] = [
  {
    name: 'home-backup-due',
    isLong: true,
    steps: [
      controlDevice((fakes) => fakes.clock.advanceDays(120)),
      waitForText('backup.noticeTitle'),
    ],
  },
  { name: 'backup-export', steps: [openSettings, pressControl('backup.export.backup.title')] },
  { name: 'csv-export', steps: [openSettings, pressControl('backup.export.csv.title')] },
  {
    name: 'export-failed-dialog',
    steps: [
      controlDevice((fakes) => fakes.files.setOutcome('failed')),
      openSettings,
      pressControl('backup.export.csv.title'),
      pressControl('backup.export.save'),
      waitForText('backup.export.failedTitle'),
    ],
  },
  { name: 'restore-preview', steps: [...previewBackup, waitForText('backup.restore.title')] },
  { name: 'restore-done', steps: [...previewBackup, pressControl('backup.restore.replace')] },
  {
    name: 'undo-restore-dialog',
    steps: [
      ...previewBackup,
      pressControl('backup.restore.replace'),
      pressControl('backup.undo.start'),
      waitForText('backup.undo.title'),
    ],
  },
  { name: 'restore-refused', steps: [...pickBackupFile('{'), waitForText('backup.failure.title')] },
  { name: 'delete-all-dialog', steps: [openSettings, pressControl('backup.deleteAll.start')] },
  {
    name: 'write-failed-dialog',
    steps: [
      controlDevice((fakes) => fakes.storage.setFailing(true)),
      openSettings,
      pressControl('common.status.student'),
      waitForText('recovery.writeFailedTitle'),
    ],
  },
  { name: 'recovery', steps: corruptAllData },
  {
    name: 'recovery-start-empty-dialog',
    steps: [...corruptAllData, pressControl('recovery.startEmpty')],
  },
  {
    name: 'recovered-dialog',
    steps: [
      controlDevice((fakes) => {
        fakes.storage.setString('lastGoodData', String(fakes.storage.getString('data')));
        fakes.storage.corrupt('data');
      }),
      relaunchApp,
      waitForText('recovery.recoveredTitle'),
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
      pressControl('home.sortBy'),
      waitForText('app.crashTitle'),
    ],
  },
];
