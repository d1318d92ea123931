export interface KeyValueStore {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** Unencrypted storage. It never holds a token or terminal content. */
export interface Storage {
  openStore(storeId: string): KeyValueStore;
  /** Deletes the store's files. A handle to the store must not be used afterwards. */
  deleteStore(storeId: string): void;
}
