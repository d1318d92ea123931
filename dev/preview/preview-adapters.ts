import { TextInput } from "react-native";

import type { Adapters } from "@/adapters/adapters";
import { phoneClipboard, phoneLinks } from "@/adapters/phone/phone-system";
import type { NetworkMonitor } from "@/adapters/system";

import { createFakeBackgroundRunner } from "../../test/fakes/fake-background-runner";
import { createPreviewDictation } from "./preview-dictation";
import { previewLifecycle } from "./preview-lifecycle";
import { previewNotifier } from "./preview-notifier";
import { previewKeychain, previewStorage } from "./preview-storage";
import { PreviewTerminalWebView } from "./preview-terminal-web-view";

const previewNetwork: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    listener(navigator.onLine);
    addEventListener("online", () => listener(true), { signal: controller.signal });
    addEventListener("offline", () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};

/** The clipboard and opening a URL work in a browser as they are. The rest are stand-ins. */
export function createPreviewAdapters(): Adapters {
  return {
    backgroundRunner: createFakeBackgroundRunner(),
    clipboard: phoneClipboard,
    createUuid: () => crypto.randomUUID(),
    dictation: createPreviewDictation(),
    fetch: (input, init) => fetch(input, init),
    keychain: previewKeychain,
    lifecycle: previewLifecycle,
    links: {
      ...phoneLinks,
      openSystemSettings: async () => alert("On a phone, this opens the system settings."),
    },
    network: previewNetwork,
    notifier: previewNotifier,
    storage: previewStorage,
    SheetTextInput: TextInput,
    TerminalWebView: PreviewTerminalWebView,
  };
}
