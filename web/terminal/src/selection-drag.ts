import { getCellSize } from "@/lib/terminal/grid";

import { getElement, startAnimation } from "./dom";
import type { Selection } from "./selection";
import type { CellRange } from "./text-range";
import type { Point, Viewport } from "./viewport";

/** The view scrolls while a dragging finger is within this many pixels of an edge. */
const EDGE_SIZE = 32;
/** Pixels per millisecond, for each pixel that the finger is inside the edge. */
const EDGE_SPEED = 0.02;

interface SelectionDrag {
  /** Starts to extend the selection from `anchor`. `offset` leads from the finger to the cell. */
  start(anchor: CellRange, offset: Point): void;
  moveTo(point: Point): void;
  stop(): void;
}

/** Extends the selection from its two handles, or from a long press, and scrolls at the edges. */
export function createSelectionDrag(viewport: Viewport, selection: Selection): SelectionDrag {
  let current: { anchor: CellRange; offset: Point; point?: Point } | undefined;
  let stopAnimation: (() => void) | undefined;

  function moveTo(point: Point): void {
    if (!current) return;
    current.point = point;
    const { anchor, offset } = current;
    selection.extendTo(
      anchor,
      viewport.getCellAt({ x: point.x + offset.x, y: point.y + offset.y }),
    );
  }

  function scrollAtEdges(elapsedMs: number): boolean {
    const point = current?.point;
    if (!point) return true;
    const { width, height } = viewport.getSize();
    const x = getEdgeDepth(point.x, width) * EDGE_SPEED * elapsedMs;
    const y = getEdgeDepth(point.y, height) * EDGE_SPEED * elapsedMs;
    if ((x !== 0 || y !== 0) && viewport.scrollBy({ x, y })) moveTo(point);
    return true;
  }

  function stop(): void {
    stopAnimation?.();
    current = undefined;
  }

  function start(anchor: CellRange, offset: Point): void {
    stop();
    current = { anchor, offset };
    stopAnimation = startAnimation(scrollAtEdges);
  }

  function bindHandle(handle: HTMLElement, moved: keyof CellRange, fixed: keyof CellRange): void {
    handle.addEventListener("pointerdown", (event) => {
      const range = selection.getRange();
      if (!range) return;
      handle.setPointerCapture(event.pointerId);
      const corner = viewport.getPointOf(range[moved]);
      const cell = getCellSize(viewport.getFontSize());
      start(
        { start: range[fixed], end: range[fixed] },
        { x: corner.x + cell.width / 2 - event.x, y: corner.y + cell.height / 2 - event.y },
      );
    });
    handle.addEventListener("pointermove", ({ x, y }) => moveTo({ x, y }));
    handle.addEventListener("lostpointercapture", stop);
  }

  bindHandle(getElement("start-handle"), "start", "end");
  bindHandle(getElement("end-handle"), "end", "start");
  return { start, moveTo, stop };
}

/** Negative inside the leading edge, positive inside the trailing edge, and otherwise 0. */
function getEdgeDepth(position: number, length: number): number {
  return Math.min(0, position - EDGE_SIZE) + Math.max(0, position - (length - EDGE_SIZE));
}
