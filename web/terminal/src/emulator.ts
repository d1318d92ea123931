import { SerializeAddon } from "@xterm/addon-serialize";
import type { Terminal } from "@xterm/headless";

import type { TerminalSize } from "@/lib/protocol/terminal";
import { createCursorLineReader, type CursorLine } from "@/lib/terminal/local-echo/cursor-line";
import type { SavedScreen } from "@/lib/terminal/page-events";

import { createHistoryCounter } from "./history-counter";
import { type CellPosition, readRow, type RowReader } from "./row";
import { createXterm, writeToXterm } from "./xterm";

const SCROLLBACK_ROW_COUNT = 5000;
const CURSOR_VISIBLE_MODE = 25;
const SGR_MOUSE_MODE = 1006;
const ESCAPE_BYTE = 0x1b;
const TITLE_BYTE = "k".charCodeAt(0);
const OSC_BYTE = "]".charCodeAt(0);

interface TerminalModes {
  isApplicationCursorMode: boolean;
  isCursorVisible: boolean;
  isWheelReported: boolean;
  isSgrEncoding: boolean;
}

/** One snapshot and the output after it. Rows are addressed by the server's history index. */
export interface Emulator {
  size: TerminalSize;
  write(data: Uint8Array): Promise<void>;
  getRow: RowReader;
  /** The index of the oldest row that the emulator can show. */
  getFirstIndex(): number;
  /** The index of the screen's top row. */
  getScreenIndex(): number;
  /** The index after the cursor's row or the last row with text, whichever is lower on screen. */
  getEndIndex(): number;
  getCursor(): CellPosition;
  readCursorLine(): CursorLine;
  getModes(): TerminalModes;
  saveScreen(): SavedScreen;
}

export function createEmulator(size: TerminalSize, historyCursor?: number): Emulator {
  const terminal = createXterm(size, SCROLLBACK_ROW_COUNT);
  const { buffer } = terminal;
  const serializer = new SerializeAddon();
  terminal.loadAddon(serializer);
  ignoreScrollbackErase(terminal);
  const history = createHistoryCounter(terminal);
  const privateModes = trackPrivateModes(terminal);
  const hideTitles = createTitleFilter();

  const getScreenIndex = (): number => (historyCursor ?? 0) + history.getRowCount();

  function getFirstIndex(): number {
    // The server supplies the rows above a gap. If it keeps no history, they close the gap instead.
    const localRowCount =
      historyCursor === undefined ? buffer.normal.baseY : history.getContiguousRowCount();
    return getScreenIndex() - localRowCount;
  }

  return {
    size,
    write: (data) => writeToXterm(terminal, hideTitles(data)),
    getFirstIndex,
    getScreenIndex,
    getRow(rowIndex) {
      const screenRowIndex = rowIndex - getScreenIndex();
      if (rowIndex < getFirstIndex() || screenRowIndex >= size.rowCount) return undefined;
      // The scrollback stays above the alternate screen, as in desktop terminals.
      const source = screenRowIndex < 0 ? buffer.normal : buffer.active;
      return readRow(source, source.baseY + screenRowIndex);
    },
    getEndIndex() {
      const { active } = buffer;
      let lastRowIndex = size.rowCount - 1;
      while (
        lastRowIndex > active.cursorY &&
        !active
          .getLine(active.baseY + lastRowIndex)
          ?.translateToString()
          .trim()
      ) {
        lastRowIndex -= 1;
      }
      return getScreenIndex() + lastRowIndex + 1;
    },
    getCursor: () => ({
      rowIndex: getScreenIndex() + buffer.active.cursorY,
      columnIndex: Math.min(buffer.active.cursorX, size.columnCount - 1),
    }),
    readCursorLine: createCursorLineReader(terminal, getScreenIndex),
    getModes: () => ({
      isApplicationCursorMode: terminal.modes.applicationCursorKeysMode,
      isCursorVisible: privateModes.has(CURSOR_VISIBLE_MODE),
      isWheelReported: !["none", "x10"].includes(terminal.modes.mouseTrackingMode),
      isSgrEncoding: privateModes.has(SGR_MOUSE_MODE),
    }),
    saveScreen: () => ({
      ...size,
      text: serializer.serialize({ scrollback: 0, excludeModes: true }),
    }),
  };
}

/** ED 3 erases the scrollback. A server that clears its history sends a snapshot instead. */
function ignoreScrollbackErase({ parser }: Terminal): void {
  parser.registerCsiHandler({ final: "J" }, ([mode]) => mode === 3);
  parser.registerCsiHandler({ prefix: "?", final: "J" }, ([mode]) => mode === 3);
}

/** Returns the live set of enabled DEC private modes, not all of which xterm.js exposes. */
function trackPrivateModes({ parser }: Terminal): Set<number> {
  const modes = new Set([CURSOR_VISIBLE_MODE]);
  parser.registerCsiHandler({ prefix: "?", final: "h" }, (parameters) => {
    for (const mode of parameters.flat()) modes.add(mode);
    return false;
  });
  parser.registerCsiHandler({ prefix: "?", final: "l" }, (parameters) => {
    for (const mode of parameters.flat()) modes.delete(mode);
    return false;
  });
  parser.registerEscHandler({ final: "c" }, () => {
    modes.clear();
    modes.add(CURSOR_VISIBLE_MODE);
    return false;
  });
  return modes;
}

/** xterm.js prints the text of tmux's `ESC k title ST`. As an OSC string, it is skipped. */
function createTitleFilter(): (data: Uint8Array) => Uint8Array {
  let previousByte = 0;
  return (data) =>
    data.map((byte) => {
      const isTitle = previousByte === ESCAPE_BYTE && byte === TITLE_BYTE;
      previousByte = byte;
      return isTitle ? OSC_BYTE : byte;
    });
}
