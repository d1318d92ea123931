import type { Cells, CursorLine } from "./cursor-line";

interface Position {
  rowIndex: number;
  columnIndex: number;
}

export interface PredictedCell extends Position {
  text: string;
  columnCount: number;
  /** False for text that only moves, and for the blank that covers an erased character. */
  isTyped: boolean;
}

/** What to draw over the screen. */
export interface Prediction {
  cells: PredictedCell[];
  cursor: Position;
}

/** Returns the cells that differ on screen if the text before the cursor becomes `predicted`. */
export function createPrediction(line: CursorLine, predicted: Cells): Prediction {
  const { beforeCursor, afterCursor, columnCount, capacity } = line;
  const getPosition = (offset: number): Position => ({
    rowIndex: line.rowIndex + Math.floor(offset / columnCount),
    columnIndex: offset % columnCount,
  });

  const movedCells = line.hasSuggestion ? [] : getAdjacentText(afterCursor);
  const expected = [...predicted, ...movedCells];
  const endOffset = Math.max(expected.length, beforeCursor.length + movedCells.length);
  let startOffset = 0;
  while (startOffset < predicted.length && predicted[startOffset] === beforeCursor[startOffset]) {
    startOffset += 1;
  }

  const cells: PredictedCell[] = [];
  for (let offset = startOffset; offset < Math.min(endOffset, capacity); offset += 1) {
    const text = expected[offset] ?? " ";
    if (text === "") continue;
    cells.push({
      ...getPosition(offset),
      text,
      columnCount: expected[offset + 1] === "" ? 2 : 1,
      isTyped: offset < predicted.length,
    });
  }
  return { cells, cursor: getPosition(Math.min(predicted.length, capacity - 1)) };
}

/** Text after two blanks, such as a right prompt or a border, does not move with the cursor. */
function getAdjacentText(cells: Cells): Cells {
  const gapIndex = cells.findIndex(
    (cell, index) => cell === " " && (cells[index + 1] ?? " ") === " ",
  );
  return gapIndex === -1 ? cells : cells.slice(0, gapIndex);
}
