import type { TerminalInput } from "@/lib/protocol/terminal";
import { createInputField } from "@/lib/terminal/input-field";
import { encodeKey, encodeWheel, type TerminalKey } from "@/lib/terminal/key-encoding";
import { createStickyCtrl, type StickyCtrl } from "@/lib/terminal/sticky-ctrl";
import type { InputResult, TerminalLink } from "@/lib/terminal/terminal-link";

import type { TerminalPageStore } from "./terminal-page-store";
import type { ToastStore } from "./toast-store";
import { createValue, type ReadonlyValue } from "./value";

const REFUSAL_MESSAGES: Record<Exclude<InputResult, "accepted">, string> = {
  queueFull: "Not sent: too much is already waiting for the connection.",
  tooLarge: "Not sent: you can paste up to 1 MB at a time.",
  ended: "Not sent: this session has ended.",
};

export interface TerminalInputStore {
  ctrl: StickyCtrl;
  /** The value of the native text field. */
  fieldValue$: ReadonlyValue<string>;
  handleFieldChange: (value: string) => void;
  resetField: () => void;
  sendKey: (key: TerminalKey) => void;
  /** Returns false, after a toast that says why, if the text is refused. */
  pasteText: (text: string) => boolean;
}

interface TerminalInputOptions {
  link: TerminalLink;
  page: TerminalPageStore;
  toasts: ToastStore;
}

export function createTerminalInputStore(options: TerminalInputOptions): TerminalInputStore {
  const { link, page, toasts } = options;
  const ctrl = createStickyCtrl();
  const field = createInputField();
  const fieldValue$ = createValue(field.getValue());
  let isApplicationCursorMode = false;

  page.subscribeToEvents((event) => {
    if (event.type === "rendered") isApplicationCursorMode = event.isApplicationCursorMode;
    // A swipe over a frozen screen is not queued.
    if (event.type === "wheel" && link.getStatus().state === "live") {
      link.sendInput("keys", encodeWheel(event));
    }
  });

  function sendInput(kind: TerminalInput["kind"], data: string): boolean {
    const result = link.sendInput(kind, data);
    if (result === "accepted") page.sendCommand({ type: "scrollToBottom" });
    else toasts.showToast(REFUSAL_MESSAGES[result]);
    return result === "accepted";
  }

  function resetField(): void {
    field.reset();
    fieldValue$.set(field.getValue());
  }

  function sendKey(key: TerminalKey): void {
    const modes = { isCtrlActive: ctrl.consumeModifier(), isApplicationCursorMode };
    sendInput("keys", encodeKey(key, modes));
    resetField();
  }

  function pasteText(text: string): boolean {
    resetField();
    return sendInput("paste", text);
  }

  return {
    ctrl,
    fieldValue$,
    handleFieldChange(value) {
      const { kind, data } = field.applyChange(value);
      fieldValue$.set(field.getValue());
      if (data === "") return;
      if (kind === "paste") pasteText(data);
      else if (ctrl.getState() !== "off") sendKey({ text: data });
      else if (!sendInput("keys", data)) resetField();
    },
    resetField,
    sendKey,
    pasteText,
  };
}
