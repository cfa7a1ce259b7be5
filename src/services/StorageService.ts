export type StorageKey = 'data' | 'lastGoodData' | 'unreadableData' | 'restoreUndoData' | 'catalog';

/** Synchronous key-value storage. Each write is atomic; there are no transactions across keys. */
export interface StorageService {
  getString: (key: StorageKey) => string | null;
  /** Throws if the value cannot be written. */
  setString: (key: StorageKey, value: string) => void;
  remove: (key: StorageKey) => void;
}
