import type { IBuffer, IBufferCell, Terminal } from "@xterm/headless";

const BRACKETED_PASTE_MODE = 2004;
/** Stands for a character that is in the buffer but cannot be seen. It matches no key. */
const CONCEALED_CELL = "\ufffd";
/** Bright black and the grey ramp, in which zsh and fish draw suggestions. */
const isGreyPaletteIndex = (index: number): boolean => index === 8 || index >= 232;

/** The text of each column. The second column of a wide character is an empty string. */
export type Cells = string[];

/** The line that holds the cursor, with its wrapped rows joined. */
export interface CursorLine {
  /** The history index of the line's first row. */
  rowIndex: number;
  columnCount: number;
  /** The number of cells from the start of the line to the end of the screen. */
  capacity: number;
  beforeCursor: Cells;
  afterCursor: Cells;
  /** True if the text at the cursor is a suggestion, which typing overwrites. */
  hasSuggestion: boolean;
  isAlternateScreen: boolean;
  /** Line editors enable bracketed paste while they read a line. `read` and getpass do not. */
  isEditorActive: boolean;
  editorStartCount: number;
}

/** `getScreenIndex` returns the history index of the screen's top row. */
export function createCursorLineReader(
  terminal: Terminal,
  getScreenIndex: () => number,
): () => CursorLine {
  let editorStartCount = 0;
  terminal.parser.registerCsiHandler({ prefix: "?", final: "h" }, (modes) => {
    if (modes.includes(BRACKETED_PASTE_MODE)) editorStartCount += 1;
    return false;
  });

  return () => {
    const { cols: columnCount, rows: rowCount } = terminal;
    const buffer = terminal.buffer.active;
    const { baseY, cursorX, cursorY } = buffer;
    let firstY = cursorY;
    while (firstY > 0 && buffer.getLine(baseY + firstY)?.isWrapped) firstY -= 1;
    const cells = readCells(buffer, baseY + firstY, columnCount);
    const cursorOffset = (cursorY - firstY) * columnCount + cursorX;
    const cursorCell = buffer.getLine(baseY + cursorY)?.getCell(cursorX);
    return {
      rowIndex: getScreenIndex() + firstY,
      columnCount,
      capacity: (rowCount - firstY) * columnCount,
      beforeCursor: cells.slice(0, cursorOffset),
      afterCursor: cells.slice(cursorOffset),
      hasSuggestion: cursorCell !== undefined && isFaint(cursorCell),
      isAlternateScreen: buffer.type === "alternate",
      isEditorActive: terminal.modes.bracketedPasteMode,
      editorStartCount,
    };
  };
}

function readCells(buffer: IBuffer, firstLineIndex: number, columnCount: number): Cells {
  const cells: Cells = [];
  const cell = buffer.getNullCell();
  for (let lineIndex = firstLineIndex; lineIndex < buffer.length; lineIndex += 1) {
    const line = buffer.getLine(lineIndex);
    if (!line || (lineIndex > firstLineIndex && !line.isWrapped)) break;
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex += 1) {
      line.getCell(columnIndex, cell);
      cells.push(getCellText(cell));
    }
  }
  return cells;
}

function getCellText(cell: IBufferCell): string {
  if (cell.getWidth() === 0) return "";
  const hasEqualColors = !cell.isFgDefault() && cell.getFgColor() === cell.getBgColor();
  if (cell.isInvisible() || hasEqualColors) return CONCEALED_CELL;
  return cell.getChars() || " ";
}

function isFaint(cell: IBufferCell): boolean {
  const color = cell.getFgColor();
  if (cell.isDim()) return true;
  if (cell.isFgRGB()) return color === (color & 0xff) * 0x010101;
  return cell.isFgPalette() && isGreyPaletteIndex(color);
}
