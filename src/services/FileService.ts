export interface ExportFile {
  /** ASCII only. */
  fileName: string;
  mimeType: 'application/json' | 'text/csv';
  text: string;
}

export interface PickedFile {
  sizeBytes: number;
  /** Decodes the file as UTF-8. A byte order mark is kept. */
  readText: () => Promise<string>;
}

export interface FileService {
  /** Resolves when the share sheet closes. Android does not report whether the file was shared. */
  shareFile: (file: ExportFile) => Promise<void>;
  /** Lets the user choose a destination in the system's document picker. */
  saveFile: (file: ExportFile) => Promise<'saved' | 'cancelled'>;
  /** Resolves null if the user cancels, and rejects if the file cannot be opened. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the temporary copies that exports and picks leave in the cache directory. */
  deleteTemporaryFiles: () => Promise<void>;
}
