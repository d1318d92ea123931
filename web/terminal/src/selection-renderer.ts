import { clamp, getCellSize } from "@/lib/terminal/grid";

import { getElement, moveElement } from "./dom";
import type { Selection } from "./selection";
import type { CellRange } from "./text-range";
import type { Point, Viewport } from "./viewport";

const BUTTON_MARGIN = 8;
const HANDLE_HEIGHT = 44;
const HANDLE_DROP_SIZE = 18;

/** Returns a function that draws the highlight, the two handles and the Copy button. */
export function createSelectionRenderer(viewport: Viewport, selection: Selection): () => void {
  const highlights = getElement("highlights");
  const startHandle = getElement("start-handle");
  const endHandle = getElement("end-handle");
  const copyButton = getElement("copy");

  function createHighlights({ start, end }: CellRange): HTMLElement[] {
    const visible = viewport.getVisibleRange();
    const firstIndex = Math.max(start.rowIndex, visible.start);
    const length = Math.min(end.rowIndex + 1, visible.end) - firstIndex;
    const { columnCount } = viewport.getScrollback().emulator.size;
    const cell = getCellSize(viewport.getFontSize());
    return Array.from({ length }, (_, offset) => {
      const rowIndex = firstIndex + offset;
      const columnIndex = rowIndex === start.rowIndex ? start.columnIndex : 0;
      const endColumnIndex = rowIndex === end.rowIndex ? end.columnIndex + 1 : columnCount;
      const element = document.createElement("div");
      element.style.width = `${(endColumnIndex - columnIndex) * cell.width}px`;
      moveElement(element, viewport.getPointOf({ rowIndex, columnIndex }));
      return element;
    });
  }

  /** A handle is drawn below its row and toward `side`, except where it would leave the view. */
  function moveHandle(handle: HTMLElement, side: "left" | "right", { x, y }: Point): void {
    const { width, height } = viewport.getSize();
    const below = y + getCellSize(viewport.getFontSize()).height;
    const isFlipped = x > (side === "left" ? HANDLE_DROP_SIZE : width - HANDLE_DROP_SIZE);
    handle.classList.toggle("flipped", isFlipped);
    moveElement(handle, { x, y: y < height ? Math.min(below, height - HANDLE_DROP_SIZE) : below });
  }

  function moveControls({ start, end }: CellRange): void {
    const cell = getCellSize(viewport.getFontSize());
    const first = viewport.getPointOf(start);
    const last = viewport.getPointOf(end);
    moveHandle(startHandle, "left", first);
    moveHandle(endHandle, "right", { x: last.x + cell.width, y: last.y });

    // The button goes above the selection, below the end handle, or else in the middle of the view.
    const { offsetWidth, offsetHeight } = copyButton;
    const { width, height } = viewport.getSize();
    const maximumY = height - offsetHeight;
    const candidates = [
      first.y - offsetHeight - BUTTON_MARGIN,
      last.y + cell.height + HANDLE_HEIGHT,
    ];
    const y = candidates.find((value) => value >= 0 && value <= maximumY) ?? maximumY / 2;
    const x = (first.x + last.x + cell.width - offsetWidth) / 2;
    moveElement(copyButton, {
      x: clamp(x, BUTTON_MARGIN, width - offsetWidth - BUTTON_MARGIN),
      y,
    });
  }

  return () => {
    const range = selection.getRange();
    for (const control of [startHandle, endHandle, copyButton]) control.hidden = !range;
    highlights.replaceChildren(...(range ? createHighlights(range) : []));
    if (range) moveControls(range);
  };
}
