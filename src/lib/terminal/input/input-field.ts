import type { TerminalInput } from "@/lib/protocol/terminal";

import { BACKSPACE } from "./key-encoding";
import { applyFieldChange, encodeLineChange, type FieldCharacter } from "./text-diff";

// The field starts with invisible sentinels, so that Backspace always changes its text. React
// Native drops a new value that races with a keystroke. Each reset therefore switches to the other
// sentinel, which tells the next change whether it follows the reset or the text before it.
const SENTINELS = ["\u200b", "\u2060"] as const;
const SENTINEL_COUNT = 16;

/** A reset interrupts composition, so it waits for a space after this many characters. */
const MAX_FIELD_LENGTH = 200;

type Sentinel = (typeof SENTINELS)[number];

interface FieldState {
  value: string;
  sentinelCount: number;
  characters: FieldCharacter[];
}

export interface InputField {
  /** The value that the native text field should hold. */
  getValue(): string;
  /** Takes the native field's new value, and returns the input that it represents. */
  applyChange(value: string): Pick<TerminalInput, "kind" | "data">;
  /** Clears the typed text, after input from another source has changed the line. */
  reset(): void;
}

/** Typing at `caretIndex` would put the text before a sentinel. */
export function isCaretAmongSentinels(value: string, caretIndex: number): boolean {
  return SENTINELS.some((sentinel) => value.includes(sentinel, caretIndex));
}

/** Turns the successive values of a native text field into terminal input. */
export function createInputField(): InputField {
  const states: Record<Sentinel, FieldState> = {
    "\u200b": createEmptyState("\u200b"),
    "\u2060": createEmptyState("\u2060"),
  };
  let sentinel: Sentinel = SENTINELS[0];

  function reset(): void {
    if (states[sentinel].value === createEmptyState(sentinel).value) return;
    sentinel = sentinel === SENTINELS[0] ? SENTINELS[1] : SENTINELS[0];
    states[sentinel] = createEmptyState(sentinel);
  }

  function applyChange(value: string): Pick<TerminalInput, "kind" | "data"> {
    sentinel = SENTINELS.find((candidate) => value.includes(candidate.repeat(2))) ?? sentinel;
    const previous = states[sentinel];
    const text = value.replaceAll(sentinel, "");
    const next = {
      value,
      sentinelCount: value.length - text.length,
      characters: applyFieldChange(previous.characters, text),
    };
    states[sentinel] = next;

    if (needsReset(next)) reset();

    if (value !== previous.value && value.replace("\n", "") === previous.value) {
      return { kind: "keys", data: "\r" };
    }
    const erasedCount = text === "" ? Math.max(0, previous.sentinelCount - next.sentinelCount) : 0;
    const data =
      encodeLineChange(getSentText(previous), getSentText(next)) + BACKSPACE.repeat(erasedCount);
    // Several new lines come from the keyboard's own paste, which must not run them.
    if (data.length > 1 && data.includes("\n") && !data.includes(BACKSPACE)) {
      return { kind: "paste", data };
    }
    return { kind: "keys", data: data.replaceAll("\n", "\r") };
  }

  return { getValue: () => states[sentinel].value, applyChange, reset };
}

function createEmptyState(sentinel: Sentinel): FieldState {
  return { value: sentinel.repeat(SENTINEL_COUNT), sentinelCount: SENTINEL_COUNT, characters: [] };
}

function getSentText(state: FieldState): string {
  return state.characters.map(({ sent }) => sent).join("");
}

function needsReset({ value, sentinelCount }: FieldState): boolean {
  return (
    sentinelCount <= SENTINEL_COUNT / 2 ||
    value.includes("\n") ||
    (value.length > MAX_FIELD_LENGTH && value.endsWith(" "))
  );
}
