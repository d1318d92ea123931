import { MAX_COLUMN_COUNT, MAX_ROW_COUNT } from "@/lib/protocol/limits";
import type { TerminalSize } from "@/lib/protocol/terminal";

export const MIN_FONT_SIZE = 10;
export const MAX_FONT_SIZE = 20;
export const HORIZONTAL_PADDING = 8;

// Geist Mono's advance width and line height, in em. A taller row leaves gaps in box drawing, so the
// height is rounded down, after an allowance of 0.01 em that is too small to see.
const CELL_WIDTH_RATIO = 0.6;
const CELL_HEIGHT_RATIO = 1.31;

export interface Dimensions {
  width: number;
  height: number;
}

export function getCellSize(fontSize: number): Dimensions {
  return { width: fontSize * CELL_WIDTH_RATIO, height: Math.floor(fontSize * CELL_HEIGHT_RATIO) };
}

/** Needs no measurement from the page, so the app can attach while the WebView is still loading. */
export function getGridSize(view: Dimensions, fontSize: number): TerminalSize {
  const cell = getCellSize(fontSize);
  const columnCount = Math.floor((view.width - 2 * HORIZONTAL_PADDING) / cell.width);
  return {
    columnCount: clamp(columnCount, 1, MAX_COLUMN_COUNT),
    rowCount: clamp(Math.floor(view.height / cell.height), 1, MAX_ROW_COUNT),
  };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(maximum, value));
}
