import { serializeBackup } from '../../domain/backup/backupFile';
import { serializeCsv } from '../../domain/backup/serializeCsv';
import type { Language } from '../../domain/settings/settingsSchema';
import type { ExportFile } from '../../services/FileService';
import type { AppStore } from '../../store/createAppStore';

export type ExportKind = 'backup' | 'csv' | 'unreadableData';

export function buildExportFile(
  exportKind: ExportKind,
  { store, language, now }: { store: AppStore; language: Language; now: Date },
): ExportFile {
  const { data, catalog, today } = store.getState();
  switch (exportKind) {
    case 'backup':
      return {
        fileName: `sentei-backup-${today}.json`,
        mimeType: 'application/json',
        text: serializeBackup(data, now.toISOString()),
      };
    case 'csv':
      return {
        fileName: `sentei-subscriptions-${today}.csv`,
        mimeType: 'text/csv',
        text: serializeCsv(data.subscriptions, { catalog, language, today }),
      };
    case 'unreadableData':
      return {
        fileName: `sentei-unreadable-data-${today}.json`,
        mimeType: 'application/json',
        text: store.actions.readUnreadableData() ?? '',
      };
  }
}
