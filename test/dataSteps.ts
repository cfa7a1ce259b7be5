import { screen } from '@testing-library/react-native';

import { serializeBackup } from '../src/domain/backup/backupFile';
import { buildStoredData } from './builders';
import { pressButton } from './formActions';
import { advanceTimers, type renderApp } from './renderApp';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** The text of a backup that was made on 3 January 2027. */
export function buildBackupText(data: Parameters<typeof buildStoredData>[0] = {}): string {
  return serializeBackup(buildStoredData(data), '2027-01-03T01:30:00.000Z');
}

/** Presses the buttons in order, and lets the app settle after each. */
export async function pressButtons(app: TestApp, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await pressButton(app.user, name);
  }
}

export async function openTab(app: TestApp, name: string): Promise<void> {
  await app.user.press(screen.getByRole('tab', { name }));
  await advanceTimers();
}

export async function pickBackup(app: TestApp, text: string, sizeBytes?: number): Promise<void> {
  app.services.files.setPickedFile(text, sizeBytes);
  await pressButtons(app, 'Restore from a backup');
}
