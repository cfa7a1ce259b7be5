import type { ExportFile, FileService, PickedFile } from '../../src/services/FileService';
import type { DeviceState, FakeDevice } from './fakeDevice';
import type { FakeSystemUi } from './fakeSystemUi';

const ASCII_FILE_NAME_PATTERN = /^[\w.-]+$/;

export interface FileTransfer {
  downloadFile: (file: ExportFile) => void;
  uploadFile: () => Promise<PickedFile | null>;
}

export interface FakeFiles extends FileService {
  /** How the share sheet and the document picker end. */
  setOutcome: (outcome: DeviceState['fileOutcome']) => void;
  /** The file that `pickFile` returns. `sizeBytes` defaults to the length of `text`. */
  setPickedFile: (text: string, sizeBytes?: number) => void;
  /** The files that were shared or saved, oldest first. */
  getExportedFiles: () => ExportFile[];
  getTemporaryFileCount: () => number;
}

export function createFakeFiles(
  device: FakeDevice,
  systemUi: FakeSystemUi,
  fileTransfer?: FileTransfer,
): FakeFiles {
  const exportedFiles: ExportFile[] = [];
  let pickedFile: PickedFile | null = null;
  let temporaryFileCount = 0;

  /** Resolves null if the user cancels. */
  function presentSheet<Result>(getResult: () => Result | Promise<Result>): Promise<Result | null> {
    return systemUi.present(async () => {
      const { fileOutcome } = device.getState();
      if (fileOutcome === 'failed') {
        throw new Error('The file operation failed');
      }
      temporaryFileCount += 1;
      return fileOutcome === 'cancelled' ? null : getResult();
    });
  }

  async function exportFile(file: ExportFile): Promise<'saved' | 'cancelled'> {
    if (!ASCII_FILE_NAME_PATTERN.test(file.fileName)) {
      throw new Error(`fileName must match ${String(ASCII_FILE_NAME_PATTERN)}: ${file.fileName}`);
    }
    const result = await presentSheet(() => {
      exportedFiles.push(file);
      fileTransfer?.downloadFile(file);
      return 'saved' as const;
    });
    return result ?? 'cancelled';
  }

  return {
    async shareFile(file) {
      await exportFile(file);
    },
    saveFile: exportFile,
    pickFile: () => presentSheet(() => pickedFile ?? fileTransfer?.uploadFile() ?? null),
    deleteTemporaryFiles() {
      temporaryFileCount = 0;
      return Promise.resolve();
    },
    setOutcome: (fileOutcome) => device.setState({ fileOutcome }),
    setPickedFile(text, sizeBytes = text.length) {
      pickedFile = { sizeBytes, readText: () => Promise.resolve(text) };
    },
    getExportedFiles: () => [...exportedFiles],
    getTemporaryFileCount: () => temporaryFileCount,
  };
}
