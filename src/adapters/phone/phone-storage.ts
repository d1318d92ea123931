import { createMMKV, deleteMMKV, existsMMKV, type MMKV } from "react-native-mmkv";

import type { Storage } from "@/adapters/storage";

/** Its keys are the ids of emptied stores whose files the next launch deletes. */
const PENDING_DELETIONS_ID = "pending-deletions";

/**
 * `createMMKV` adds AppState listeners that cannot be removed, and they crash the process if they
 * run after `deleteMMKV` has freed their instance (margelo/react-native-mmkv#1082). An open store
 * is therefore emptied at once, and its files are deleted at the next launch, before it is opened.
 */
export function createPhoneStorage(): Storage {
  const instances = new Map<string, MMKV>();

  function openInstance(id: string): MMKV {
    const instance = instances.get(id) ?? createMMKV({ id });
    instances.set(id, instance);
    return instance;
  }

  if (existsMMKV(PENDING_DELETIONS_ID)) {
    const pendingDeletions = openInstance(PENDING_DELETIONS_ID);
    for (const storeId of pendingDeletions.getAllKeys()) {
      deleteMMKV(storeId);
      pendingDeletions.remove(storeId);
    }
  }

  return {
    openStore(storeId) {
      instances.get(PENDING_DELETIONS_ID)?.remove(storeId);
      return openInstance(storeId);
    },
    deleteStore(storeId) {
      const instance = instances.get(storeId);
      if (instance) {
        instance.clearAll();
        openInstance(PENDING_DELETIONS_ID).set(storeId, true);
      } else {
        deleteMMKV(storeId);
      }
    },
  };
}
