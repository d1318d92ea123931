import { getStringAsync, setStringAsync } from "expo-clipboard";
import { openSettings, openURL } from "expo-linking";
import { AppState } from "react-native";

import type { Clipboard, Lifecycle, Links } from "@/adapters/system";

export const phoneClipboard: Clipboard = {
  getText: () => getStringAsync(),
  async setText(text) {
    await setStringAsync(text);
  },
};

export const phoneLinks: Links = {
  async openUrl(url) {
    await openURL(url);
  },
  openSystemSettings: openSettings,
};

export const phoneLifecycle: Lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let wasForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener("change", (state) => {
      if (isForegroundState(state) === wasForeground) return;
      wasForeground = !wasForeground;
      listener(wasForeground);
    });
    return () => subscription.remove();
  },
};

/** iOS reports "inactive" while a system dialog or Control Centre covers the visible app. */
function isForegroundState(state: string): boolean {
  return state !== "background";
}
