import { z } from "zod";

import type { KeyValueStore } from "@/adapters/storage";
import type { Lifecycle } from "@/adapters/system";

import { createValue, type Value } from "./value";

/** A change to a stored schema increments this and adds a migration to `read`. */
const FORMAT_VERSION = 1;

/** A longer delay batches more writes, and loses more of the cache if the process is killed. */
const WRITE_DELAY_MS = 1000;

export interface Persistence {
  /** Returns undefined if the key is absent or its content is damaged. */
  read<Data>(key: string, schema: z.ZodType<Data>): Data | undefined;
  write(key: string, data: unknown): void;
  /** Batches writes. `getData` is called once, when the batch is written. */
  scheduleWrite(key: string, getData: () => unknown): void;
  remove(key: string): void;
  getKeys(): string[];
  /** Returns a value that starts from the stored content and is written on every change. */
  createStoredValue<Data>(key: string, schema: z.ZodType<Data>, defaultData: Data): Value<Data>;
  /** Writes the pending batch. Later calls do not reach the store, which can then be deleted. */
  close(): void;
}

export function createPersistence(openStore: KeyValueStore, lifecycle: Lifecycle): Persistence {
  const pendingWrites = new Map<string, () => unknown>();
  const unsubscribe = lifecycle.subscribe(flushWrites);
  let store: KeyValueStore | undefined = openStore;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function read<Data>(key: string, schema: z.ZodType<Data>): Data | undefined {
    const text = store?.getString(key);
    if (text === undefined) return undefined;
    try {
      return z.object({ version: z.literal(FORMAT_VERSION), data: schema }).parse(JSON.parse(text))
        .data;
    } catch {
      console.warn(
        `Ignoring stored key "${key}": it does not match format version ${FORMAT_VERSION}`,
      );
      return undefined;
    }
  }

  function write(key: string, data: unknown): void {
    pendingWrites.delete(key);
    store?.set(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  }

  function flushWrites(): void {
    clearTimeout(timer);
    timer = undefined;
    for (const [key, getData] of pendingWrites) write(key, getData());
  }

  return {
    read,
    write,
    scheduleWrite(key, getData) {
      if (!store) return;
      pendingWrites.set(key, getData);
      // In the background, timers stop on Android and the process can be suspended at any time.
      if (lifecycle.isForeground()) timer ??= setTimeout(flushWrites, WRITE_DELAY_MS);
      else flushWrites();
    },
    remove(key) {
      pendingWrites.delete(key);
      store?.remove(key);
    },
    getKeys: () => store?.getAllKeys() ?? [],
    createStoredValue(key, schema, defaultData) {
      const value$ = createValue(read(key, schema) ?? defaultData);
      value$.onChange((data) => write(key, data));
      return value$;
    },
    close() {
      unsubscribe();
      flushWrites();
      store = undefined;
    },
  };
}
