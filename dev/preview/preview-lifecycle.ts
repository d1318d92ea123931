import { createEmitter } from "@/lib/emitter";

import { previewNotifier } from "./preview-notifier";

/** The window message that sends the app to the background. */
export const LEAVE_APP_MESSAGE = "leave-app";

const changes = createEmitter<boolean>();
let isForeground = true;

export const previewLifecycle = {
  isForeground: () => isForeground,
  subscribe: changes.subscribe,
};

export function setForeground(value: boolean): void {
  if (value === isForeground) return;
  isForeground = value;
  changes.emit(value);
}

addEventListener("message", ({ data }) => {
  if (data === LEAVE_APP_MESSAGE) setForeground(false);
});

// A tab that received a banner while it was hidden returns to the home screen, which shows it.
document.addEventListener("visibilitychange", () => {
  setForeground(
    document.visibilityState === "visible" && previewNotifier.getBanners().length === 0,
  );
});
