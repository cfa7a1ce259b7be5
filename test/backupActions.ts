import { serializeBackup } from '../src/domain/backup/backupFile';
import { pressButtons } from './appActions';
import { buildStoredData } from './builders';
import type { RenderedApp } from './renderApp';

/** The text of a backup that was made on 3 January 2027. */
export function buildBackupText(data: Parameters<typeof buildStoredData>[0] = {}): string {
  return serializeBackup(buildStoredData(data), '2027-01-03T01:30:00.000Z');
}

export async function pickBackup(
  app: RenderedApp,
  text: string,
  sizeBytes?: number,
): Promise<void> {
  app.services.files.setPickedFile(text, sizeBytes);
  await pressButtons(app, 'Restore from a backup');
}
