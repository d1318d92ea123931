import type { TerminalInput } from "@/lib/protocol/terminal";
import { createInputField } from "@/lib/terminal/input/input-field";
import { encodeKey, encodeWheel, type TerminalKey } from "@/lib/terminal/input/key-encoding";
import { createStickyCtrl, type StickyCtrl } from "@/lib/terminal/input/sticky-ctrl";
import type { InputResult, TerminalLink } from "@/lib/terminal/link/terminal-link";
import type { ToastStore } from "@/state/toast-store";
import { createValue, type ReadonlyValue } from "@/state/value";

import type { TerminalPageStore } from "./terminal-page-store";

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
  pasteText: (text: string) => void;
  /** Pastes `text` and presses Enter. Returns a sentence for the user if it is refused. */
  submitText: (text: string) => string | undefined;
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
      submitInput("keys", encodeWheel(event));
    }
  });

  /** Local echo must see all input that the link accepts. */
  function submitInput(kind: TerminalInput["kind"], data: string): InputResult {
    const result = link.sendInput(kind, data);
    if (result === "accepted") {
      const { state, roundTripMs } = link.getStatus();
      page.sendCommand({ type: "input", data, ...(state === "live" && { roundTripMs }) });
    }
    return result;
  }

  /** Returns a sentence for the user if the input is refused. */
  function sendInput(kind: TerminalInput["kind"], data: string): string | undefined {
    const result = submitInput(kind, data);
    if (result !== "accepted") return REFUSAL_MESSAGES[result];
    page.sendCommand({ type: "scrollToBottom" });
    return undefined;
  }

  function showRefusal(message: string | undefined): void {
    if (!message) return;
    toasts.showToast(message);
    resetField();
  }

  function resetField(): void {
    field.reset();
    fieldValue$.set(field.getValue());
  }

  function sendKey(key: TerminalKey): void {
    const modes = { isCtrlActive: ctrl.consumeModifier(), isApplicationCursorMode };
    showRefusal(sendInput("keys", encodeKey(key, modes)));
    resetField();
  }

  function pasteText(text: string): void {
    showRefusal(sendInput("paste", text));
    resetField();
  }

  function submitText(text: string): string | undefined {
    // Only a live link is sure to have room for the Enter as well.
    const { state } = link.getStatus();
    if (state !== "live" && state !== "ended") return "Not sent: the terminal isn't connected.";
    resetField();
    return sendInput("paste", text) ?? sendInput("keys", "\r");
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
      else showRefusal(sendInput("keys", data));
    },
    resetField,
    sendKey,
    pasteText,
    submitText,
  };
}
