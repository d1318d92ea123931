import type { Unsubscribe } from "@/lib/emitter";

const KEY_LABELS: Record<string, string> = {
  Escape: "Esc",
  Tab: "Tab",
  ArrowLeft: "Left arrow",
  ArrowUp: "Up arrow",
  ArrowDown: "Down arrow",
  ArrowRight: "Right arrow",
};

/**
 * A text field reports no arrows, Esc, Tab or Ctrl-C, so a computer's keyboard presses them on the
 * key bar. As on a phone, pressing the bar leaves the focus in the field.
 */
export function forwardDesktopKeys(): Unsubscribe {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  document.addEventListener("keydown", pressBarKey, options);
  document.addEventListener("mousedown", keepInputFocus, options);
  return () => controller.abort();
}

function pressBarKey(event: KeyboardEvent): void {
  const label = getKeyLabel(event);
  if (!label || document.activeElement?.ariaLabel !== "Terminal input") return;
  event.preventDefault();
  document.querySelector<HTMLElement>(`[role="toolbar"] [aria-label="${label}"]`)?.click();
}

function getKeyLabel({ key, ctrlKey, shiftKey }: KeyboardEvent): string | undefined {
  if (ctrlKey && key === "c") return "Ctrl-C";
  // Shift-Tab stays with the browser, as the way out of the field.
  return shiftKey ? undefined : KEY_LABELS[key];
}

function keepInputFocus(event: MouseEvent): void {
  if (event.target instanceof Element && event.target.closest('[role="toolbar"]')) {
    event.preventDefault();
  }
}
