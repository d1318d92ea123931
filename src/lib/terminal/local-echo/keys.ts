import { BACKSPACE, splitKeys } from "../input/key-encoding";
import type { Cells } from "./cursor-line";

/** Characters whose width every terminal agrees on: Latin, Greek and Cyrillic, and then CJK. */
const NARROW_PATTERN = /^[ -~\u00a1-\u00ac\u00ae-\u02ff\u0370-\u0482\u048a-\u052f]$/;
const WIDE_PATTERN = /^[\u3041-\u3096\u30a1-\u30ff\u4e00-\u9fff\uac00-\ud7a3]$/;
/** Enter and Ctrl-C. */
const SUBMIT_KEYS = ["\r", "\x03"];
/** Tab, the arrows, and Ctrl-A, E, K, U and W. */
// oxlint-disable-next-line no-control-regex
const EDIT_PATTERN = /^(?:[\t\x01\x05\x0b\x15\x17]|\x1b[[O][A-D])$/;
/** Users of vim and of a shell's vi mode commonly map these pairs to Esc. */
const ESCAPE_MAPPINGS = ["jk", "kj", "jj"];
/** Represents the unknown effect of a key. It matches no cell of a screen. */
const UNKNOWN_CELL = "\0";

/**
 * Only `text` and `backspace` have a predictable effect. `edit` changes the line without ending
 * it, `submit` ends it, and `unknown` may do anything.
 */
type KeyKind = "text" | "backspace" | "edit" | "submit" | "unknown";

export interface Key {
  kind: KeyKind;
  cells: Cells;
}

export const UNKNOWN_KEY: Key = { kind: "unknown", cells: [UNKNOWN_CELL] };

export function parseKeys(data: string): Key[] {
  return splitKeys(data).map(parseKey);
}

/** Returns `cells` after each of the leading predictable keys, starting with `cells` itself. */
export function listPredictedStates(cells: Cells, keys: Key[], promptLength: number): Cells[] {
  const states = [cells];
  let state = cells;
  for (const key of keys) {
    if (!isPredictable(key, state, promptLength)) break;
    state = [...state];
    applyKey(state, key);
    states.push(state);
  }
  return states;
}

/** Returns every number of leading keys after which a line that echoes would end with `echo`. */
export function listMatchingKeyCounts(keys: Key[], echo: Cells): number[] {
  const keyCounts: number[] = [];
  const cells: Cells = [];
  keys.forEach((key, index) => {
    applyKey(cells, key);
    if (hasCellsAt(cells, echo, cells.length - echo.length)) keyCounts.push(index + 1);
  });
  return keyCounts;
}

export function hasCellsAt(cells: Cells, expected: Cells, offset: number): boolean {
  return expected.every((cell, index) => cells[offset + index] === cell);
}

function parseKey(text: string): Key {
  if (NARROW_PATTERN.test(text)) return { kind: "text", cells: [text] };
  if (WIDE_PATTERN.test(text)) return { kind: "text", cells: [text, ""] };
  if (text === BACKSPACE) return { kind: "backspace", cells: [] };
  if (SUBMIT_KEYS.includes(text)) return { ...UNKNOWN_KEY, kind: "submit" };
  return EDIT_PATTERN.test(text) ? { ...UNKNOWN_KEY, kind: "edit" } : UNKNOWN_KEY;
}

function isPredictable(key: Key, cells: Cells, promptLength: number): boolean {
  const lastCell = cells.at(-1) ?? UNKNOWN_CELL;
  if (key.kind === "text") return !ESCAPE_MAPPINGS.includes(lastCell + key.cells.join(""));
  const isErasable = lastCell === "" || NARROW_PATTERN.test(lastCell);
  return key.kind === "backspace" && isErasable && cells.length > promptLength;
}

function applyKey(cells: Cells, key: Key): void {
  if (key.kind !== "backspace") cells.push(...key.cells);
  else if (cells.pop() === "") cells.pop();
}
