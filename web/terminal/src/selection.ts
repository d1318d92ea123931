import type { CellPosition } from "./row";
import { type CellRange, compareCells, findWordAt, getRangeText } from "./text-range";
import type { Viewport } from "./viewport";

export interface Selection {
  getRange(): CellRange | undefined;
  /** The text as it was when the range last changed, even if output has since overwritten it. */
  getText(): string;
  /** Selects nothing if there is no word at or beside `position`. */
  selectWordAt(position: CellPosition): void;
  /** Selects from `anchor`, all of which stays selected, to `position`. */
  extendTo(anchor: CellRange, position: CellPosition): void;
  clear(): void;
}

export function createSelection(viewport: Viewport): Selection {
  let range: CellRange | undefined;
  let text = "";

  function setRange(nextRange: CellRange | undefined): void {
    range = nextRange;
    text = range ? getRangeText(viewport.getScrollback().getRow, range) : "";
    viewport.setPinned(range !== undefined);
  }

  return {
    getRange: () => range,
    getText: () => text,
    selectWordAt({ rowIndex, columnIndex }) {
      const { getRow } = viewport.getScrollback();
      const findWordAtOffset = (offset: number): CellRange | undefined =>
        findWordAt(getRow, { rowIndex, columnIndex: columnIndex + offset });
      // A finger covers several columns, so it often lands on the space beside a word.
      setRange(findWordAtOffset(0) ?? findWordAtOffset(-1) ?? findWordAtOffset(1));
    },
    extendTo({ start, end }, position) {
      setRange({
        start: compareCells(position, start) < 0 ? position : start,
        end: compareCells(position, end) > 0 ? position : end,
      });
    },
    clear: () => setRange(undefined),
  };
}
