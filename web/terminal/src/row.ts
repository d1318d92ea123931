import type { IBuffer } from "@xterm/headless";

import { getCellStyle } from "./cell-style";

/** Characters that Geist Mono draws exactly one column wide: Latin-1, box drawing and blocks. */
const MONOSPACE_PATTERN = /^[ -~\u00a1-\u00ac\u00ae-\u00ff\u2500-\u259f]+$/;

/** Either monospace characters with the same style, or a single cell that holds anything else. */
export interface Run {
  text: string;
  columnCount: number;
  style: string;
}

/** A copy of one terminal row, without the empty cells at its end. */
export interface Row {
  runs: Run[];
  /** True if this row continues the previous row. */
  isWrapped: boolean;
}

export interface CellPosition {
  rowIndex: number;
  columnIndex: number;
}

export type RowReader = (rowIndex: number) => Row | undefined;

export function readRow(buffer: IBuffer, lineIndex: number): Row | undefined {
  const line = buffer.getLine(lineIndex);
  if (!line) return undefined;
  const cell = buffer.getNullCell();
  let length = line.length;
  while (length > 0 && line.getCell(length - 1, cell)?.getCode() === 0 && cell.isBgDefault()) {
    length -= 1;
  }

  const runs: Run[] = [];
  let openRun: Run | undefined;
  for (let columnIndex = 0; columnIndex < length; columnIndex += 1) {
    line.getCell(columnIndex, cell);
    if (cell.getWidth() === 0) continue;
    const text = cell.getChars() || " ";
    const style = getCellStyle(cell);
    const isMonospace = MONOSPACE_PATTERN.test(text);
    if (isMonospace && openRun?.style === style) {
      openRun.text += text;
      openRun.columnCount += 1;
    } else {
      const run = { text, columnCount: cell.getWidth(), style };
      runs.push(run);
      openRun = isMonospace ? run : undefined;
    }
  }
  return { runs, isWrapped: line.isWrapped };
}

/** Returns the text of each column. The second column of a wide character is an empty string. */
export function getColumnTexts(row: Row): string[] {
  return row.runs.flatMap(({ text, columnCount }) => {
    if (MONOSPACE_PATTERN.test(text)) return Array.from(text);
    return columnCount === 2 ? [text, ""] : [text];
  });
}
