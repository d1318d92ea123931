import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import { clamp, type Dimensions, getCellSize, HORIZONTAL_PADDING } from "@/lib/terminal/grid";

import type { CellPosition } from "./row";
import type { RowRange, Scrollback } from "./scrollback";

/** How far the view may move past the loaded rows, which makes room for the loading indicator. */
const UNLOADED_ROW_ALLOWANCE = 4;

export interface Point {
  x: number;
  y: number;
}

export interface Viewport {
  subscribe: (listener: () => void) => Unsubscribe;
  /** The displayed rows. They lag behind the live ones after a snapshot, until the view follows. */
  getScrollback(): Scrollback;
  getLiveScrollback(): Scrollback;
  getSize(): Dimensions;
  getFontSize(): number;
  getVisibleRange(): RowRange;
  /** 0 at the oldest loaded row, 1 at the bottom. */
  getScrollRatio(): number;
  isScrolled(): boolean;
  getCellAt(point: Point): CellPosition;
  /** Returns the top left corner of the cell. */
  getPointOf(cell: CellPosition): Point;
  setLiveScrollback(scrollback: Scrollback): void;
  setSize(size: Dimensions): void;
  setFontSize(fontSize: number): void;
  /** At the bottom, the last row stays above this height. */
  setBottomInset(height: number): void;
  /** While pinned, the view follows neither output nor snapshots, even at the bottom. */
  setPinned(isPinned: boolean): void;
  /** Returns false if the view is already at that edge. */
  scrollBy(distance: Point): boolean;
  scrollToBottom(): void;
  /** Call after rows were written or loaded. */
  update(): void;
}

/** The part of the terminal that is displayed, and the mapping between its cells and pixels. */
export function createViewport(initialScrollback: Scrollback, initialFontSize: number): Viewport {
  const changes = createEmitter();
  let live = initialScrollback;
  let displayed = initialScrollback;
  let size: Dimensions = { width: 0, height: 0 };
  let bottomInset = 0;
  let fontSize = initialFontSize;
  let cell = getCellSize(fontSize);
  // A row index with a fraction, so that it survives a change of font size.
  let top = 0;
  let left = 0;
  let isScrolled = false;
  let isPinned = false;

  function getMaximumTop(): number {
    const { emulator } = displayed;
    const fullRowCount = Math.max(1, Math.floor((size.height - bottomInset) / cell.height));
    return Math.max(emulator.getScreenIndex(), emulator.getEndIndex() - fullRowCount);
  }

  function getMinimumTop(): number {
    return Math.max(
      displayed.getOldestIndex(),
      displayed.getFirstLoadedIndex() - UNLOADED_ROW_ALLOWANCE,
    );
  }

  function getVisibleRange(): RowRange {
    return { start: Math.floor(top), end: Math.ceil(top + size.height / cell.height) };
  }

  function update(): void {
    if (isScrolled) {
      top = Math.min(Math.max(top, displayed.getOldestIndex()), getMaximumTop());
      isScrolled = top < getMaximumTop();
    }
    if (!isScrolled && !isPinned) {
      displayed.releaseRows();
      displayed = live;
      top = getMaximumTop();
    }
    displayed.retainRows(getVisibleRange());
    const gridWidth = displayed.emulator.size.columnCount * cell.width + 2 * HORIZONTAL_PADDING;
    left = clamp(left, 0, gridWidth - size.width);
    changes.emit();
  }

  return {
    subscribe: changes.subscribe,
    getScrollback: () => displayed,
    getLiveScrollback: () => live,
    getSize: () => size,
    getFontSize: () => fontSize,
    getVisibleRange,
    getScrollRatio: () => (top - getMinimumTop()) / Math.max(1, getMaximumTop() - getMinimumTop()),
    isScrolled: () => isScrolled,
    getCellAt({ x, y }) {
      const { size: grid, getScreenIndex } = displayed.emulator;
      const columnIndex = Math.floor((x + left - HORIZONTAL_PADDING) / cell.width);
      const rowIndex = Math.floor(top + clamp(y, 0, size.height - 1) / cell.height);
      return {
        columnIndex: clamp(columnIndex, 0, grid.columnCount - 1),
        rowIndex: Math.min(rowIndex, getScreenIndex() + grid.rowCount - 1),
      };
    },
    getPointOf: ({ rowIndex, columnIndex }) => ({
      x: HORIZONTAL_PADDING + columnIndex * cell.width - left,
      y: (rowIndex - top) * cell.height,
    }),
    setLiveScrollback(scrollback) {
      live = scrollback;
      update();
    },
    setSize(nextSize) {
      size = nextSize;
      update();
    },
    setFontSize(nextFontSize) {
      fontSize = nextFontSize;
      cell = getCellSize(fontSize);
      update();
    },
    setBottomInset(height) {
      bottomInset = height;
      update();
    },
    setPinned(nextIsPinned) {
      isPinned = nextIsPinned;
      update();
    },
    scrollBy({ x, y }) {
      const previous = { top, left };
      left += x;
      top = Math.max(top + y / cell.height, Math.min(top, getMinimumTop()));
      if (y !== 0) isScrolled = true;
      update();
      return top !== previous.top || left !== previous.left;
    },
    scrollToBottom() {
      isScrolled = false;
      update();
    },
    update,
  };
}
