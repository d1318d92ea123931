import { randomUUID } from "node:crypto";

import type { Adapters } from "@/adapters/adapters";
import { createMemoryKeychain } from "@/adapters/memory-keychain";
import { createMemoryStorage } from "@/adapters/memory-storage";
import { createEmitter } from "@/lib/emitter";

import { createFakeBackgroundRunner } from "./fake-background-runner";
import { createFakeDictation } from "./fake-dictation";
import { createFakeNotifier } from "./fake-notifier";

/** A phone without views. Its contents outlive the app, so a test can restart the app on it. */
export function createFakePhone() {
  const stores = new Map<string, Map<string, string>>();
  const tokens = new Map<string, string>();
  const requestedUrls: string[] = [];
  const openedUrls: string[] = [];
  const lifecycle = createEmitter<boolean>();
  const network = createEmitter<boolean>();
  let isForeground = true;
  let isNetworkAvailable = true;
  let clipboardText = "";

  const adapters = {
    backgroundRunner: createFakeBackgroundRunner(),
    clipboard: {
      getText: async () => clipboardText,
      setText: async (text) => void (clipboardText = text),
    },
    createUuid: () => randomUUID(),
    dictation: { device: createFakeDictation(), server: createFakeDictation() },
    fetch: (input, init) => {
      requestedUrls.push(input instanceof Request ? input.url : String(input));
      return isNetworkAvailable ? fetch(input, init) : Promise.reject(new TypeError("offline"));
    },
    keychain: createMemoryKeychain(tokens),
    lifecycle: { isForeground: () => isForeground, subscribe: lifecycle.subscribe },
    links: {
      openUrl: async (url) => void openedUrls.push(url),
      openSystemSettings: async () => void openedUrls.push("app-settings:"),
    },
    network: {
      subscribe(listener) {
        listener(isNetworkAvailable);
        return network.subscribe(listener);
      },
    },
    notifier: createFakeNotifier(),
    storage: createMemoryStorage(stores),
    SheetTextInput: () => null,
    TerminalWebView: () => null,
  } satisfies Adapters;

  return {
    adapters,
    stores,
    tokens,
    requestedUrls,
    openedUrls,
    /** Every key and value in unencrypted storage, as one string. */
    getStoredText: () =>
      JSON.stringify(Array.from(stores, ([id, values]) => [id, Array.from(values)])),
    setForeground(value: boolean) {
      isForeground = value;
      lifecycle.emit(value);
    },
    setNetworkAvailable(value: boolean) {
      isNetworkAvailable = value;
      network.emit(value);
    },
  };
}

export type FakePhone = ReturnType<typeof createFakePhone>;
