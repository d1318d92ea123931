import { randomUUID } from "node:crypto";

import type { HistoryLine } from "@/lib/protocol/records";

import { parseRows } from "./captured-rows";
import { createNumericFormat } from "./numeric-format";
import type { TmuxCli, TmuxCommand } from "./tmux-cli";

export const PANE_STATE_FORMAT = createNumericFormat({
  columnCount: "pane_width",
  rowCount: "pane_height",
  historySize: "history_size",
  historyLimit: "history_limit",
  cursorX: "cursor_x",
  cursorY: "cursor_y",
  alternateScreen: "alternate_on",
  savedCursorX: "alternate_saved_x",
  savedCursorY: "alternate_saved_y",
  scrollTop: "scroll_region_upper",
  scrollBottom: "scroll_region_lower",
  cursorVisible: "cursor_flag",
  applicationCursor: "keypad_cursor_flag",
  applicationKeypad: "keypad_flag",
  insertMode: "insert_flag",
  originMode: "origin_flag",
  autowrap: "wrap_flag",
  mouseClicks: "mouse_standard_flag",
  mouseDrags: "mouse_button_flag",
  mouseMotion: "mouse_all_flag",
  mouseUtf8: "mouse_utf8_flag",
  mouseSgr: "mouse_sgr_flag",
});

/** A mode is 1 if it is set and 0 otherwise. */
export type PaneState = ReturnType<typeof PANE_STATE_FORMAT.parse>;

export interface PaneCapture {
  state: PaneState;
  /** The newest rows of the history, oldest first. */
  historyRows: HistoryLine[];
  screenRows: HistoryLine[];
}

/** In rows above the screen. Both ends are included. */
export interface HistoryRange {
  topDepth: number;
  bottomDepth: number;
}

export interface RangeCapture extends PaneCapture {
  rangeRows: HistoryLine[];
  /** The number of history rows above `rangeRows`. */
  rangePosition: number;
}

/** Captures the screen, `historyDepth` rows above it and `range`, with no output in between. */
export async function capturePane(
  tmux: TmuxCli,
  paneId: string,
  historyDepth: number,
  range?: HistoryRange,
): Promise<RangeCapture> {
  const separator = randomUUID();
  const rangeCommands = range
    ? getRowCommands(paneId, ["-S", String(-range.topDepth), "-E", String(-range.bottomDepth)])
    : [];
  const output = await tmux.run([
    ...getCaptureCommands(paneId, historyDepth),
    ...rangeCommands.flatMap((command) => [["display-message", "-p", separator], command]),
  ]);
  const [lines = [], rangeLines = [], joinedRangeLines = []] = output
    .split(`\n${separator}\n`)
    .map((reply) => reply.split("\n"));
  const capture = parseCapture(lines, historyDepth);
  return {
    ...capture,
    rangeRows: parseRows(rangeLines, joinedRangeLines),
    rangePosition: Math.max(0, capture.state.historySize - (range?.topDepth ?? 0)),
  };
}

/** Captures the screen and up to `historyDepth` rows above it. Run the commands in one call. */
export function getCaptureCommands(paneId: string, historyDepth: number): TmuxCommand[] {
  const rowCommands = getRowCommands(paneId, ["-S", String(-historyDepth)]);
  return [PANE_STATE_FORMAT.getCommand(paneId), ...rowCommands];
}

/** `lines` is everything that the commands of `getCaptureCommands` printed. */
export function parseCapture(lines: string[], historyDepth: number): PaneCapture {
  const state = PANE_STATE_FORMAT.parse(lines[0]);
  const historyRowCount = Math.min(historyDepth, state.historySize);
  const joinedIndex = 1 + historyRowCount + state.rowCount;
  const hasPendingWrap = state.cursorX >= state.columnCount;
  const fullRowIndex = hasPendingWrap ? historyRowCount + state.cursorY : undefined;
  const rows = parseRows(lines.slice(1, joinedIndex), lines.slice(joinedIndex), fullRowIndex);
  return {
    state,
    historyRows: rows.slice(0, historyRowCount),
    screenRows: rows.slice(historyRowCount),
  };
}

/** Returns the two commands whose replies `parseRows` takes. */
export function getRowCommands(paneId: string, rangeOptions: string[]): TmuxCommand[] {
  const command = ["capture-pane", "-p", "-t", paneId, ...rangeOptions];
  return [
    [...command, "-e", "-N"],
    [...command, "-J"],
  ];
}
