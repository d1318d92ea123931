import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { registerRootComponent } from "expo";
import { randomUUID } from "expo-crypto";
import { fetch as expoFetch } from "expo/fetch";

import type { Adapters } from "@/adapters/adapters";
import { createPhoneBackgroundRunner } from "@/adapters/phone/phone-background-runner";
import { phoneDeviceDictation } from "@/adapters/phone/phone-device-dictation";
import { createPhoneKeychain } from "@/adapters/phone/phone-keychain";
import { createPhoneNetworkMonitor } from "@/adapters/phone/phone-network";
import { createPhoneNotifier } from "@/adapters/phone/phone-notifier";
import { createPhoneServerDictation } from "@/adapters/phone/phone-server-dictation";
import { createPhoneStorage } from "@/adapters/phone/phone-storage";
import { phoneClipboard, phoneLifecycle, phoneLinks } from "@/adapters/phone/phone-system";
import { PhoneTerminalWebView } from "@/adapters/phone/phone-terminal-web-view";
import { AppRoot } from "@/app-root";
import { createRuntime } from "@/state/runtime";

// A launch for the periodic task mounts no view, so the runtime is created at module scope.
const runtime = createRuntime({
  backgroundRunner: createPhoneBackgroundRunner(),
  clipboard: phoneClipboard,
  createUuid: randomUUID,
  dictation: { device: phoneDeviceDictation, server: createPhoneServerDictation() },
  fetch: expoFetch,
  keychain: createPhoneKeychain(),
  lifecycle: phoneLifecycle,
  links: phoneLinks,
  network: createPhoneNetworkMonitor(),
  notifier: createPhoneNotifier(),
  storage: createPhoneStorage(),
  // The library types its ref as possibly undefined, but forwards the native TextInput.
  SheetTextInput: BottomSheetTextInput as Adapters["SheetTextInput"],
  TerminalWebView: PhoneTerminalWebView,
});

// The splash screen hides when the first view mounts, which AppRoot delays until its fonts load.
registerRootComponent(() => <AppRoot runtime={runtime} />);
