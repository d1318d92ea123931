import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

import type { Keychain } from "@/adapters/keychain";
import { createTaskQueue } from "@/lib/task-queue";

/** SecureStore cannot list its items, so this item holds their keys, one per line. */
const INDEX_KEY = "key-index";

/** Readable by a background poll while the device is locked, and never restored to another device. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createPhoneKeychain(): Keychain {
  // Writes run one at a time, because each one reads the index and then replaces it.
  const enqueueWrite = createTaskQueue();

  return {
    getToken: (keychainKey) => getItemAsync(keychainKey),
    setToken: (keychainKey, token) =>
      enqueueWrite(async () => {
        // The index is written first, so that an interruption cannot leave an unlisted token.
        await writeIndex([...new Set([...(await readIndex()), keychainKey])]);
        await setItemAsync(keychainKey, token, WRITE_OPTIONS);
      }),
    deleteToken: (keychainKey) => enqueueWrite(() => deleteItem(keychainKey)),
    deleteAllTokens: () =>
      enqueueWrite(async () => {
        for (const key of await readIndex()) await deleteItem(key);
      }),
  };
}

async function deleteItem(keychainKey: string): Promise<void> {
  await deleteItemAsync(keychainKey);
  // On iOS, deleteItemAsync resolves even if the deletion failed.
  if ((await getItemAsync(keychainKey)) !== null) {
    throw new Error(`Keychain item ${keychainKey} still exists after deletion`);
  }
  await writeIndex((await readIndex()).filter((key) => key !== keychainKey));
}

async function readIndex(): Promise<string[]> {
  return (await getItemAsync(INDEX_KEY))?.split("\n") ?? [];
}

function writeIndex(keys: string[]): Promise<void> {
  return keys.length === 0
    ? deleteItemAsync(INDEX_KEY)
    : setItemAsync(INDEX_KEY, keys.join("\n"), WRITE_OPTIONS);
}
