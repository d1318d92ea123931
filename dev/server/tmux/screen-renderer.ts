import type { HistoryLine } from "@/lib/protocol/records";

import type { PaneState } from "./pane-capture";

const CSI = "\x1b[";
const RESET_ATTRIBUTES = `${CSI}m`;
const LAST_COLUMN = `${CSI}9999G`;
const NEXT_ROW = `\r${CSI}B`;
/**
 * Overflows the current row and returns to its erased start. Only an overflow marks the next row
 * as wrapped, and a row's own text does not always fill it.
 */
const WRAP_ROW = `${CSI}?7h${LAST_COLUMN}  ${CSI}?7l${CSI}A${LAST_COLUMN}${CSI}X\r`;
/** curses designates G1 once at start, and tmux has no format that reports it. */
const DESIGNATE_LINE_DRAWING = "\x1b)0";

/**
 * Returns the sequences that reproduce a pane on a terminal that has just been reset.
 * `primaryRows` may start with history rows, which scroll off the top.
 */
export function renderScreen(
  state: PaneState,
  primaryRows: HistoryLine[],
  alternateRows: HistoryLine[] | undefined,
): string {
  // Without autowrap, a row that the client measures wider than tmux cannot displace later rows.
  let output = `${CSI}?7l${renderRows(primaryRows)}`;
  if (alternateRows) {
    output += moveCursor(state.savedCursorX, state.savedCursorY);
    output += `${CSI}?1049h${CSI}H${renderRows(alternateRows)}`;
  }
  const screenRows = alternateRows ?? primaryRows.slice(-state.rowCount);
  return output + renderCursor(state, screenRows) + renderModes(state) + DESIGNATE_LINE_DRAWING;
}

function renderRows(rows: HistoryLine[]): string {
  return rows
    .map((row, index) => {
      const nextRow = rows[index + 1];
      if (nextRow?.isWrapped) return WRAP_ROW + renderRow(row) + NEXT_ROW;
      return renderRow(row) + (nextRow ? "\r\n" : "");
    })
    .join("");
}

function renderRow({ text }: HistoryLine): string {
  return text.includes(CSI) ? text + RESET_ATTRIBUTES : text;
}

/** The scroll region and origin mode come first, because setting either moves the cursor. */
function renderCursor(state: PaneState, screenRows: HistoryLine[]): string {
  const { cursorX, cursorY, scrollTop, scrollBottom, originMode } = state;
  const hasScrollRegion = scrollTop > 0 || scrollBottom < state.rowCount - 1;
  let output = hasScrollRegion ? `${CSI}${scrollTop + 1};${scrollBottom + 1}r` : "";
  if (originMode) output += `${CSI}?6h`;
  if (state.autowrap) output += `${CSI}?7h`;

  const relativeY = originMode ? cursorY - scrollTop : cursorY;
  const cursorRow = screenRows[cursorY];
  if (cursorX < state.columnCount || !cursorRow) return output + moveCursor(cursorX, relativeY);
  // A cursor beyond the last column has a pending wrap, which only writing that column produces.
  return output + moveCursor(0, relativeY) + renderRow(cursorRow);
}

function renderModes(state: PaneState): string {
  const modes: [isEnabled: number | boolean, sequence: string][] = [
    [!state.cursorVisible, `${CSI}?25l`],
    [state.applicationCursor, `${CSI}?1h`],
    [state.applicationKeypad, "\x1b="],
    [state.insertMode, `${CSI}4h`],
    [state.mouseClicks, `${CSI}?1000h`],
    [state.mouseDrags, `${CSI}?1002h`],
    [state.mouseMotion, `${CSI}?1003h`],
    [state.mouseUtf8, `${CSI}?1005h`],
    [state.mouseSgr, `${CSI}?1006h`],
  ];
  return modes.map(([isEnabled, sequence]) => (isEnabled ? sequence : "")).join("");
}

function moveCursor(x: number, y: number): string {
  return `${CSI}${y + 1};${x + 1}H`;
}
