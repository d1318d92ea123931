import type { Storage } from "./storage";

export function createMemoryStorage(stores = new Map<string, Map<string, string>>()): Storage {
  return {
    openStore(storeId) {
      const values = stores.get(storeId) ?? new Map<string, string>();
      stores.set(storeId, values);
      return {
        getString: (key) => values.get(key),
        set: (key, value) => void values.set(key, value),
        remove: (key) => void values.delete(key),
        getAllKeys: () => Array.from(values.keys()),
      };
    },
    deleteStore: (storeId) => void stores.delete(storeId),
  };
}
