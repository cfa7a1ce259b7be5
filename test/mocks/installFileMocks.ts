import type { KeepLocalCopyOptions, SaveDocumentsOptions } from '@react-native-documents/picker';
import type { ShareOptions } from 'react-native-share';

import { isAndroid, rejectWithCode } from './nativeRuntime';

/** Contains a space, so that a path differs from its percent-encoded URI. */
export const CACHE_DIRECTORY = '/app data/cache';

interface FileState {
  /** File contents by absolute path. */
  files: Map<string, string>;
  /** The document that the user picks, or null if the user cancels. */
  pickedDocument: { text: string; size: number | null } | null;
  copyError: string | null;
  saveOutcome: 'saved' | 'cancelled' | 'failed';
  exportedFiles: { text: string | undefined; mimeType: string | undefined }[];
}

function createFsMock(files: FileState['files']) {
  const directories = new Set([CACHE_DIRECTORY]);
  const listFiles = (path: string) =>
    [...files.keys()].filter((filePath) => `${filePath}/`.startsWith(`${path}/`));
  const isPresent = (path: string) => directories.has(path) || listFiles(path).length > 0;

  // The library does not decode percent-encoding.
  function readFile(path: string) {
    const text = files.get(path);
    return text === undefined ? rejectWithCode('ENOENT') : Promise.resolve(text);
  }

  return {
    CachesDirectoryPath: CACHE_DIRECTORY,
    readFile,
    exists: (path: string) => Promise.resolve(isPresent(path)),
    stat: async (path: string) => ({ size: (await readFile(path)).length }),

    mkdir(path: string) {
      directories.add(path);
      return Promise.resolve();
    },

    readDir(path: string) {
      const childPaths = listFiles(path).map((filePath) =>
        filePath.split('/', path.split('/').length + 1).join('/'),
      );
      return Promise.resolve([...new Set(childPaths)].map((childPath) => ({ path: childPath })));
    },

    writeFile(path: string, text: string) {
      if (!isPresent(path.slice(0, path.lastIndexOf('/')))) {
        return rejectWithCode('ENOENT');
      }
      files.set(path, text);
      return Promise.resolve();
    },

    unlink(path: string) {
      if (!isPresent(path)) {
        return rejectWithCode('ENOENT');
      }
      directories.delete(path);
      listFiles(path).forEach((filePath) => files.delete(filePath));
      return Promise.resolve();
    },
  };
}

function recordExport(state: FileState, uri: string | undefined, mimeType: string | undefined) {
  const source = [...state.files].find(
    ([path]) => path.startsWith(CACHE_DIRECTORY) && encodeURI(`file://${path}`) === uri,
  );
  state.exportedFiles.push({ text: source?.[1], mimeType });
}

function createPickerMock(state: FileState) {
  let copyCount = 0;

  return {
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },

    pick: () =>
      state.pickedDocument === null
        ? rejectWithCode('OPERATION_CANCELED')
        : Promise.resolve([{ uri: 'content://1', name: null, size: state.pickedDocument.size }]),

    // Resolves even if the copy fails.
    keepLocalCopy({ files: [{ fileName }] }: KeepLocalCopyOptions) {
      const { pickedDocument, copyError } = state;
      if (pickedDocument === null || copyError !== null) {
        return Promise.resolve([{ status: 'error', copyError }]);
      }
      copyCount += 1;
      const path = `${CACHE_DIRECTORY}/random-${copyCount}/${fileName}`;
      state.files.set(path, pickedDocument.text);
      // iOS moves the picked file instead of copying it.
      state.pickedDocument = isAndroid() ? pickedDocument : null;
      return Promise.resolve([{ status: 'success', localUri: encodeURI(`file://${path}`) }]);
    },

    saveDocuments({ sourceUris, mimeType }: SaveDocumentsOptions) {
      if (state.saveOutcome === 'cancelled') {
        return rejectWithCode('OPERATION_CANCELED');
      }
      if (state.saveOutcome === 'failed') {
        return Promise.resolve([{ error: 'No output stream' }]);
      }
      recordExport(state, sourceUris[0], mimeType);
      return Promise.resolve([{ error: null }]);
    },
  };
}

function createShareMock(state: FileState) {
  return {
    // Android often reports a cancellation after a completed share.
    open({ url, type, failOnCancel = true }: ShareOptions) {
      recordExport(state, url, type);
      return isAndroid() && failOnCancel
        ? Promise.reject(new Error('User did not share'))
        : Promise.resolve({ success: !isAndroid() });
    },
  };
}

/** Replaces the fs, document picker and share libraries, over one in-memory file system. */
export function installFileMocks(initialState: Partial<FileState> = {}): FileState {
  const state: FileState = {
    files: new Map(),
    pickedDocument: null,
    copyError: null,
    saveOutcome: 'saved',
    exportedFiles: [],
    ...initialState,
  };
  jest.doMock('@dr.pogodin/react-native-fs', () => createFsMock(state.files));
  jest.doMock('@react-native-documents/picker', () => createPickerMock(state));
  jest.doMock('react-native-share', () => createShareMock(state));
  return state;
}
