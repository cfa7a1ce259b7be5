import { type CatalogFile, catalogFileSchema } from '../domain/catalog/catalogSchema';
import { EMPTY_DATA, type StoredData, storedDataSchema } from '../domain/data/dataSchema';
import { parseData, parseJson } from '../domain/data/parseData';
import type { StorageKey, StorageService } from '../services/StorageService';
import type { AppStoreState } from './appStoreState';

/** Returns false if the storage refuses the write. */
export function saveText(storage: StorageService, key: StorageKey, text: string): boolean {
  try {
    storage.setString(key, text);
    return true;
  } catch {
    return false;
  }
}

/** Returns null if `text` is null or is not valid stored data. */
export function parseStoredData(text: string | null): StoredData | null {
  const result = text === null ? null : parseData(parseJson(text), storedDataSchema);
  return result?.isValid === true ? result.data : null;
}

/** Returns the text under `data`, or the last good copy if the storage has discarded `data`. */
export function readLatestText(storage: StorageService): string | null {
  return storage.getString('data') ?? storage.getString('lastGoodData');
}

/**
 * Appends the latest text to `unreadableData`, on a new line, unless it is already there.
 * Returns false if it could not be saved, in which case `data` must not be overwritten.
 */
export function preserveUnreadableData(storage: StorageService): boolean {
  const text = readLatestText(storage) ?? '';
  const earlierText = storage.getString('unreadableData');
  if (earlierText === null) {
    return saveText(storage, 'unreadableData', text);
  }
  return (
    earlierText.endsWith(text) || saveText(storage, 'unreadableData', `${earlierText}\n${text}`)
  );
}

export function loadData(storage: StorageService): Pick<AppStoreState, 'data' | 'storageStatus'> {
  const text = storage.getString('data');
  const data = parseStoredData(text);
  if (data !== null) {
    return { data, storageStatus: 'ok' };
  }
  const lastGoodText = storage.getString('lastGoodData');
  if (text === null && lastGoodText === null) {
    return { data: EMPTY_DATA, storageStatus: 'ok' };
  }
  const lastGoodData = parseStoredData(lastGoodText);
  // MMKV discards a file that it cannot repair, which leaves no text to preserve.
  const canOverwrite = text === null || preserveUnreadableData(storage);
  return canOverwrite && lastGoodData !== null
    ? { data: lastGoodData, storageStatus: 'recovered' }
    : { data: EMPTY_DATA, storageStatus: 'unreadable' };
}

/** Copies `data` to `lastGoodData` if it is valid. A failed write leaves the earlier copy. */
export function saveLastGoodCopy(storage: StorageService): void {
  const text = storage.getString('data');
  if (
    text !== null &&
    text !== storage.getString('lastGoodData') &&
    parseStoredData(text) !== null
  ) {
    saveText(storage, 'lastGoodData', text);
  }
}

/** Returns the stored catalog if it is valid and newer than `bundledCatalog`. */
export function loadCatalog(storage: StorageService, bundledCatalog: CatalogFile): CatalogFile {
  const text = storage.getString('catalog');
  const storedCatalog = text === null ? null : catalogFileSchema.safeParse(parseJson(text)).data;
  return storedCatalog && storedCatalog.catalogVersion > bundledCatalog.catalogVersion
    ? storedCatalog
    : bundledCatalog;
}
