export const BACKSPACE = "\x7f";
export const ESCAPE = "\x1b";

// oxlint-disable-next-line no-control-regex
const KEY_PATTERN = /\x1b\[[0-?]*[@-~]|\x1bO[A-Z]|[^]/gu;

const NAMED_KEY_SEQUENCES = {
  escape: ESCAPE,
  tab: "\t",
  shiftTab: `${ESCAPE}[Z`,
  enter: "\r",
  interrupt: "\x03",
} as const;

const ARROW_FINAL_BYTES = { up: "A", down: "B", right: "C", left: "D" } as const;

/** Control codes that xterm assigns outside the range "@" to "_" and the letters. */
const CONTROL_ALIASES: Record<string, string> = {
  " ": "\x00",
  "2": "\x00",
  "3": ESCAPE,
  "4": "\x1c",
  "5": "\x1d",
  "6": "\x1e",
  "7": "\x1f",
  "8": "\x7f",
  "|": "\x1c",
  "/": "\x1f",
  "-": "\x1f",
  "?": "\x7f",
  "\x7f": "\b",
};

/** Legacy mouse reports add 32 to a coordinate, and input is UTF-8, so the sum must stay ASCII. */
const MAX_LEGACY_COORDINATE = 94;

export type TerminalKey =
  | { name: keyof typeof NAMED_KEY_SEQUENCES }
  | { arrow: keyof typeof ARROW_FINAL_BYTES }
  | { text: string };

interface KeyModes {
  isCtrlActive: boolean;
  isApplicationCursorMode: boolean;
}

interface WheelReport {
  direction: "up" | "down";
  stepCount: number;
  columnIndex: number;
  rowIndex: number;
  isSgrEncoding: boolean;
}

/** Returns what xterm sends for `key`. Ctrl modifies only the first character of a text key. */
export function encodeKey(key: TerminalKey, modes: KeyModes): string {
  if ("name" in key) return NAMED_KEY_SEQUENCES[key.name];
  if ("text" in key) {
    return modes.isCtrlActive ? applyCtrl(key.text.charAt(0)) + key.text.slice(1) : key.text;
  }
  const finalByte = ARROW_FINAL_BYTES[key.arrow];
  if (modes.isCtrlActive) return `${ESCAPE}[1;5${finalByte}`;
  return `${ESCAPE}${modes.isApplicationCursorMode ? "O" : "["}${finalByte}`;
}

export function encodeWheel(report: WheelReport): string {
  const button = report.direction === "up" ? 64 : 65;
  const coordinates = [report.columnIndex + 1, report.rowIndex + 1];
  if (report.isSgrEncoding) {
    return `${ESCAPE}[<${button};${coordinates.join(";")}M`.repeat(report.stepCount);
  }
  const values = [button, ...coordinates.map((value) => Math.min(value, MAX_LEGACY_COORDINATE))];
  const bytes = String.fromCharCode(...values.map((value) => value + 32));
  return `${ESCAPE}[M${bytes}`.repeat(report.stepCount);
}

/** Splits input into CSI sequences, SS3 sequences and single code points. */
export function splitKeys(data: string): string[] {
  return data.match(KEY_PATTERN) ?? [];
}

function applyCtrl(character: string): string {
  if (/^[@-_a-z]$/.test(character)) return String.fromCharCode(character.charCodeAt(0) & 0x1f);
  return CONTROL_ALIASES[character] ?? character;
}
