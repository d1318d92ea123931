import type { Keychain } from "@/adapters/keychain";
import type { KeyValueStore, Storage } from "@/adapters/storage";

/** Uses sessionStorage: a reload acts as a restart of the app, and a new tab as a new installation. */
export const previewStorage: Storage = {
  openStore,
  deleteStore: (storeId) => clearStore(openStore(storeId)),
};

const tokens = openStore("keychain");

export const previewKeychain: Keychain = {
  getToken: async (keychainKey) => tokens.getString(keychainKey) ?? null,
  setToken: async (keychainKey, token) => tokens.set(keychainKey, token),
  deleteToken: async (keychainKey) => tokens.remove(keychainKey),
  deleteAllTokens: async () => clearStore(tokens),
};

function openStore(storeId: string): KeyValueStore {
  const prefix = `${storeId}/`;
  return {
    getString: (key) => sessionStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => sessionStorage.setItem(prefix + key, value),
    remove: (key) => sessionStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

function clearStore(store: KeyValueStore): void {
  for (const key of store.getAllKeys()) store.remove(key);
}
