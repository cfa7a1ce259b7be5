import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import Share from 'react-native-share';

import type { ExportFile, FileService, PickedFile } from '../FileService';
import { hasErrorCode } from './hasErrorCode';

// On Android, react-native-share can expose only files under the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

// keepLocalCopy writes each copy to a randomly named directory, which this name identifies later.
const PICKED_FILE_NAME = 'sentei-picked-file';

/** Returns the file's URI. */
async function writeExportFile({ fileName, text }: ExportFile): Promise<string> {
  const path = `${EXPORT_DIRECTORY}/${fileName}`;
  await mkdir(EXPORT_DIRECTORY);
  await writeFile(path, text, 'utf8');
  return encodeURI(`file://${path}`);
}

/** Returns the copy's path. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: PICKED_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copy.copyError}`);
  }
  // `localUri` is percent-encoded, and the fs library does not decode it.
  return decodeURIComponent(copy.localUri.replace('file://', ''));
}

/** Resolves null if the user dismisses the system's document picker. */
async function catchCancellation<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function shareFile(file: ExportFile): Promise<void> {
  const url = await writeExportFile(file);
  await Share.open({ url, type: file.mimeType, failOnCancel: false });
}

async function saveFile(file: ExportFile): Promise<'saved' | 'cancelled'> {
  const { fileName, mimeType } = file;
  const sourceUris = [await writeExportFile(file)];
  const documents = await catchCancellation(
    saveDocuments({ sourceUris, fileName, mimeType, copy: true }),
  );
  if (documents === null) {
    return 'cancelled';
  }
  const [{ error }] = documents;
  if (error) {
    throw new Error(`saveDocuments failed for ${fileName}: ${error}`);
  }
  return 'saved';
}

async function pickFile(): Promise<PickedFile | null> {
  // No type filter: Android providers often label a .json file as binary.
  const documents = await catchCancellation(pick());
  if (documents === null) {
    return null;
  }
  const [{ uri, size }] = documents;

  // The copy is made on demand, so that a file refused for its size is not copied, and only once,
  // because iOS moves the source.
  let localPath: Promise<string> | undefined;
  const getLocalPath = () => (localPath ??= copyToCache(uri));

  return {
    sizeBytes: size ?? (await stat(await getLocalPath())).size,
    readText: async () => readFile(await getLocalPath(), 'utf8'),
  };
}

async function deleteTemporaryFiles(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
  for (const { path } of await readDir(CachesDirectoryPath)) {
    if (await exists(`${path}/${PICKED_FILE_NAME}`)) {
      await unlink(path);
    }
  }
}

export function createFileService(): FileService {
  return { shareFile, saveFile, pickFile, deleteTemporaryFiles };
}
