import type { IBufferCell, Terminal } from "@xterm/headless";

const BRACKETED_PASTE_MODE = 2004;
/** Rows read on each side of the cursor. The limit keeps a flood without line breaks cheap. */
const MAX_WRAPPED_ROW_COUNT = 8;
/** Represents a character that is in the buffer but cannot be seen. It matches no key. */
const CONCEALED_CELL = "\ufffd";
const BRIGHT_BLACK_INDEX = 8;
const FIRST_GREY_INDEX = 232;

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
  /** The last line that any client submitted to an editor on the primary screen, with its prompt. */
  submittedText: string;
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
  let submittedText = "";
  terminal.parser.registerCsiHandler({ prefix: "?", final: "l" }, (modes) => {
    const isPrimary = terminal.buffer.active.type === "normal";
    if (isPrimary && modes.includes(BRACKETED_PASTE_MODE))
      submittedText = readSubmittedText(terminal);
    return false;
  });

  return () => {
    const { cols: columnCount, rows: rowCount } = terminal;
    const buffer = terminal.buffer.active;
    const { baseY, cursorX, cursorY } = buffer;
    const { firstY, cells } = readLine(terminal, cursorY);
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
      submittedText,
    };
  };
}

/** zsh disables bracketed paste on the line that it accepts, and bash on the blank row below. */
function readSubmittedText(terminal: Terminal): string {
  const { cursorY } = terminal.buffer.active;
  const readText = (y: number): string => readLine(terminal, y).cells.join("");
  const text = readText(cursorY);
  return text.trim() === "" && cursorY > 0 ? readText(cursorY - 1) : text;
}

/** Returns the line that holds screen row `rowY`, and the row at which it starts. */
function readLine(terminal: Terminal, rowY: number): { firstY: number; cells: Cells } {
  const buffer = terminal.buffer.active;
  const isWrapped = (y: number): boolean =>
    y > 0 && y < terminal.rows && buffer.getLine(buffer.baseY + y)?.isWrapped === true;
  let [firstY, lastY] = [rowY, rowY];
  while (rowY - firstY < MAX_WRAPPED_ROW_COUNT && isWrapped(firstY)) firstY -= 1;
  while (lastY - rowY < MAX_WRAPPED_ROW_COUNT && isWrapped(lastY + 1)) lastY += 1;
  return { firstY, cells: readCells(terminal, firstY, lastY) };
}

function readCells(terminal: Terminal, firstY: number, lastY: number): Cells {
  const buffer = terminal.buffer.active;
  const cells: Cells = [];
  const cell = buffer.getNullCell();
  for (let y = firstY; y <= lastY; y += 1) {
    const line = buffer.getLine(buffer.baseY + y);
    for (let columnIndex = 0; columnIndex < terminal.cols; columnIndex += 1) {
      line?.getCell(columnIndex, cell);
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

/** zsh and fish draw suggestions dim or in grey. */
function isFaint(cell: IBufferCell): boolean {
  const color = cell.getFgColor();
  if (cell.isDim()) return true;
  if (cell.isFgRGB()) return color === (color & 0xff) * 0x010101;
  return cell.isFgPalette() && (color === BRIGHT_BLACK_INDEX || color >= FIRST_GREY_INDEX);
}
