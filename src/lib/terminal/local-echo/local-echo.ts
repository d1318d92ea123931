import { ESCAPE } from "../input/key-encoding";
import { canDisableEcho } from "./commands";
import type { Cells, CursorLine } from "./cursor-line";
import {
  hasCellsAt,
  type Key,
  listMatchingKeyCounts,
  listPredictedStates,
  parseKeys,
  UNKNOWN_KEY,
} from "./keys";
import { createNestedTerminalDetector } from "./nested-terminal";
import { createPrediction, type Prediction } from "./prediction";
import { createPromptHistory } from "./prompt-history";

/** On a faster link the echo arrives within a few frames, and an underline would only flicker. */
export const MIN_ROUND_TRIP_MS = 60;
/** Added to two round trips. A longer timeout survives jitter, but keeps a wrong prediction. */
export const ECHO_TIMEOUT_MARGIN_MS = 1000;
/** As many keys as can be queued during an outage. */
const MAX_PENDING_KEY_COUNT = 4096;
/** Bounds the work for a paste. */
const MAX_PREDICTED_KEY_COUNT = 256;
/** A shorter text may be a completion that happens to occur in a password typed after it. */
const DISTINCTIVE_ECHO_LENGTH = 4;
/** A masked prompt prints a symbol or an x for every key, so only other characters prove an echo. */
const UNMASKED_PATTERN = /(?!x)[\p{L}\p{N}]/iu;

/** Predicts the echo of typed keys. docs/local-echo.md gives the rules. */
export interface LocalEcho {
  /** Call for all input, in order. `roundTripMs` is undefined while the link is not live. */
  recordInput(data: string, roundTripMs: number | undefined): void;
  /** Call after each output frame. */
  recordOutput(line: CursorLine): void;
  recordSnapshot(line: CursorLine, foregroundCommand?: string): void;
  getPrediction(): Prediction | undefined;
  dispose(): void;
}

/** A key whose effect has not been seen. Placeholder keys have no `sentAt`. */
interface PendingKey extends Key {
  sentAt?: number;
}

/** Represents the cause of a change that no pending key explains. */
const UNEXPLAINED_EDIT: PendingKey = { ...UNKNOWN_KEY, kind: "edit" };

/** The line that will receive the first pending key, and is expected to echo it. */
interface EchoingLine {
  promptLength: number;
  /** False while the expectation rests on the prompt alone. */
  hasEchoed: boolean;
}

/** `onExpire` is called when a prediction disappears by timeout. */
export function createLocalEcho(initialLine: CursorLine, onExpire: () => void): LocalEcho {
  const prompts = createPromptHistory();
  const nestedTerminal = createNestedTerminalDetector();
  let line = initialLine;
  /** While no line is known to echo: the screen that later text is compared with. */
  let baseline = line;
  /** The screen at the last key, echo or prompt. A pending Enter cannot have run before it. */
  let inputLine = line;
  let echoingLine: EchoingLine | undefined;
  /** An unknown key represents input that may have been sent and is not in this list. */
  let pendingKeys: PendingKey[] = [UNKNOWN_KEY];
  let linkRoundTripMs = 0;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  const getEchoTimeoutMs = (): number => 2 * linkRoundTripMs + ECHO_TIMEOUT_MARGIN_MS;

  function listStates({ promptLength }: EchoingLine): Cells[] {
    const keys = pendingKeys.slice(0, MAX_PREDICTED_KEY_COUNT);
    return listPredictedStates(line.beforeCursor, keys, promptLength);
  }

  function stopPredicting(): void {
    if (echoingLine?.hasEchoed === false) prompts.clear();
    echoingLine = undefined;
    baseline = line;
  }

  function resetPosition(): void {
    stopPredicting();
    pendingKeys = [UNKNOWN_KEY, ...pendingKeys.slice(-MAX_PENDING_KEY_COUNT)];
  }

  function confirmKeys(keyCount: number, promptLength: number): void {
    pendingKeys = pendingKeys.slice(keyCount);
    echoingLine = { promptLength, hasEchoed: true };
    inputLine = line;
    clearExpiryTimer();
  }

  /** Compares the new screen with the predicted states. Anything else ends the prediction. */
  function followEcho(current: EchoingLine, next: CursorLine): void {
    const cells = next.beforeCursor;
    const keyCount = listStates(current).findIndex(
      (state) => state.length === cells.length && hasCellsAt(cells, state, 0),
    );
    const isSameLine = isSameRow(line, next);
    line = next;
    // The echo of keys that were confirmed by mistake may still arrive.
    if (isSameLine && keyCount === -1) pendingKeys.unshift(UNEXPLAINED_EDIT);
    if (!isSameLine || keyCount === -1) stopPredicting();
    else if (keyCount > 0) confirmKeys(keyCount, current.promptLength);
  }

  /** Starts predicting once new text at the cursor can be the echo of only one pending key. */
  function detectEcho(next: CursorLine): void {
    line = next;
    const echo = getAppendedCells(baseline, line);
    const [keyCount, otherKeyCount] = echo ? listMatchingKeyCounts(pendingKeys, echo) : [];
    const hasReader = prompts.hasLineReader(baseline) && !nestedTerminal.isReaderUnknown(baseline);
    if (!echo || keyCount === undefined || !hasReader) {
      baseline = line;
      return;
    }
    if (otherKeyCount !== undefined || !UNMASKED_PATTERN.test(echo.join(""))) return;
    if (echo.length < DISTINCTIVE_ECHO_LENGTH && mayMatchOtherLine(pendingKeys, keyCount)) return;
    // An old key may be part of a password, and the text may come from another client.
    if (Date.now() - (pendingKeys[keyCount - 1]?.sentAt ?? 0) > getEchoTimeoutMs()) return;
    prompts.recordEcho(baseline);
    confirmKeys(keyCount, prompts.getPromptLength(baseline));
  }

  /** Only this client's own, harmless command leaves the next prompt trusted. */
  function handleEditorRestart(): void {
    const hasSentEnter = pendingKeys.some(({ kind }) => kind === "submit");
    const command = prompts.getSubmittedCommand(line);
    if (!hasSentEnter || command === undefined || canDisableEcho(command)) prompts.clear();
    if (isSubmittedLine(pendingKeys, line.submittedText)) pendingKeys = [];
    inputLine = line;
  }

  function clearExpiryTimer(): void {
    clearTimeout(expiryTimer);
    expiryTimer = undefined;
  }

  function updateExpiryTimer(): void {
    if (!echoingLine || listStates(echoingLine).length === 1) return clearExpiryTimer();
    expiryTimer ??= setTimeout(expirePrediction, getEchoTimeoutMs());
  }

  function expirePrediction(): void {
    expiryTimer = undefined;
    stopPredicting();
    onExpire();
  }

  return {
    recordInput(data, roundTripMs) {
      linkRoundTripMs = roundTripMs ?? 0;
      const keys = parseKeys(data.slice(-MAX_PENDING_KEY_COUNT - 1));
      const isFirstKey = pendingKeys.length === 0 && keys[0]?.kind === "text";
      if (!echoingLine && isFirstKey && prompts.isAtTrustedPrompt(line)) {
        echoingLine = { promptLength: line.beforeCursor.length, hasEchoed: false };
      }
      inputLine = line;
      pendingKeys.push(...keys.map((key) => ({ ...key, sentAt: Date.now() })));
      if (data.length > MAX_PENDING_KEY_COUNT || pendingKeys.length > MAX_PENDING_KEY_COUNT) {
        resetPosition();
      }
      if (data === ESCAPE) nestedTerminal.recordEscape(line);
      updateExpiryTimer();
    },
    recordOutput(next) {
      if (echoingLine) followEcho(echoingLine, next);
      else detectEcho(next);
      if (!echoingLine) {
        nestedTerminal.recordOutput(line, prompts.getSubmittedCommand(line) ?? line.submittedText);
      }
      if (hasEditorRestarted(inputLine, line)) handleEditorRestart();
      updateExpiryTimer();
    },
    recordSnapshot(next, foregroundCommand = "") {
      line = next;
      nestedTerminal.recordSnapshot(line, foregroundCommand);
      resetPosition();
      updateExpiryTimer();
    },
    getPrediction() {
      if (!echoingLine || linkRoundTripMs < MIN_ROUND_TRIP_MS) return undefined;
      const predicted = listStates(echoingLine).slice(1).at(-1);
      return predicted && createPrediction(line, predicted);
    },
    dispose: clearExpiryTimer,
  };
}

function isSameRow(first: CursorLine, second: CursorLine): boolean {
  return (
    first.rowIndex === second.rowIndex &&
    first.isAlternateScreen === second.isAlternateScreen &&
    first.isEditorActive === second.isEditorActive
  );
}

/** Returns the text that was written at the cursor, unless the screen changed in another way. */
function getAppendedCells(before: CursorLine, after: CursorLine): Cells | undefined {
  if (!isSameRow(before, after) || !hasCellsAt(after.beforeCursor, before.beforeCursor, 0)) {
    return undefined;
  }
  const cells = after.beforeCursor.slice(before.beforeCursor.length);
  // In vim's normal mode, "l" moves the cursor over an "l" that was already there.
  return hasCellsAt(before.afterCursor, cells, 0) ? undefined : cells;
}

/** True if Tab or the history may have printed text that matches a key from another line. */
function mayMatchOtherLine(keys: PendingKey[], keyCount: number): boolean {
  const mayPrintText = ({ kind, sentAt }: PendingKey): boolean =>
    kind === "edit" || (kind === "unknown" && sentAt !== undefined);
  const hasSubmit = keys.some(({ kind }) => kind === "submit");
  return keys.slice(hasSubmit ? 0 : keyCount).some(mayPrintText);
}

/** True if `keys` end one line, and another client's Enter did not submit it before they arrived. */
function isSubmittedLine(keys: PendingKey[], submittedText: string): boolean {
  const lineKeys = keys.slice(0, -1);
  const lastEditIndex = lineKeys.map(({ kind }) => kind === "text").lastIndexOf(false);
  const finalCells = lineKeys.slice(lastEditIndex + 1).flatMap(({ cells }) => cells);
  return (
    keys.at(-1)?.kind === "submit" &&
    lineKeys.every(({ kind }) => kind !== "submit" && kind !== "unknown") &&
    submittedText.includes(finalCells.join(""))
  );
}

function hasEditorRestarted(before: CursorLine, after: CursorLine): boolean {
  return after.editorStartCount > before.editorStartCount && after.rowIndex > before.rowIndex;
}
