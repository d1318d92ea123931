import type { ComponentType, Ref } from "react";
import type { TextInput, TextInputProps } from "react-native";

import type { BackgroundRunner } from "./background-runner";
import type { DictationSources } from "./dictation";
import type { Keychain } from "./keychain";
import type { Notifier } from "./notifier";
import type { Storage } from "./storage";
import type { Clipboard, Lifecycle, Links, NetworkMonitor } from "./system";
import type { TerminalWebViewProps } from "./terminal-web-view";

/** Everything that the app needs from its platform. The entry point passes these in. */
export interface Adapters {
  backgroundRunner: BackgroundRunner;
  clipboard: Clipboard;
  createUuid: () => string;
  dictation: DictationSources;
  /** Must honour `redirect: "manual"` and `credentials: "omit"`. */
  fetch: typeof fetch;
  keychain: Keychain;
  lifecycle: Lifecycle;
  links: Links;
  network: NetworkMonitor;
  notifier: Notifier;
  storage: Storage;
  SheetTextInput: ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;
  TerminalWebView: ComponentType<TerminalWebViewProps>;
}
