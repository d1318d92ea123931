import type { HistoryLine } from "@/lib/protocol/records";

import { parseRows } from "./captured-rows";
import { createNumericFormat } from "./numeric-format";
import type { TmuxCommand } from "./tmux-cli";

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
