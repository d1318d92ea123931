import { clamp, getCellSize } from "@/lib/terminal/grid";

import { startAnimation } from "./dom";
import type { EventPoster } from "./page-model";
import type { Point, Viewport } from "./viewport";

/** The share of the velocity that remains after each millisecond, as in UIScrollView. */
const DECELERATION_RATE = 0.998;
const MIN_SPEED = 0.05;
/** Most programs scroll this many rows for one wheel step, so their text follows the finger. */
const ROWS_PER_WHEEL_STEP = 3;

export interface Scroller {
  /** Moves the view, or sends wheel events for `point` if the program has enabled the mouse. */
  scrollBy(distance: Point, point: Point): void;
  /** `velocity` is in pixels per millisecond. */
  startMomentum(velocity: Point): void;
  /** Returns true if the view was moving. */
  stopMomentum(): boolean;
}

export function createScroller(viewport: Viewport, postEvent: EventPoster): Scroller {
  let wheelDistance = 0;
  let stopAnimation: (() => void) | undefined;

  function isWheelReported(): boolean {
    const { emulator } = viewport.getScrollback();
    // A desktop's taller grid is panned instead, or its first rows could not be reached.
    const isTopRowVisible = viewport.getVisibleRange().start === emulator.getScreenIndex();
    return !viewport.isScrolled() && isTopRowVisible && emulator.getModes().isWheelReported;
  }

  function postWheelEvent(distance: number, point: Point): void {
    const stepDistance = getCellSize(viewport.getFontSize()).height * ROWS_PER_WHEEL_STEP;
    wheelDistance += distance;
    const signedStepCount = Math.trunc(wheelDistance / stepDistance);
    if (signedStepCount === 0) return;
    wheelDistance -= signedStepCount * stepDistance;
    const { emulator } = viewport.getScrollback();
    const { columnIndex, rowIndex } = viewport.getCellAt(point);
    postEvent({
      type: "wheel",
      direction: signedStepCount < 0 ? "up" : "down",
      stepCount: Math.abs(signedStepCount),
      columnIndex,
      rowIndex: clamp(rowIndex - emulator.getScreenIndex(), 0, emulator.size.rowCount - 1),
      isSgrEncoding: emulator.getModes().isSgrEncoding,
    });
  }

  function stopMomentum(): boolean {
    const wasMoving = stopAnimation !== undefined;
    stopAnimation?.();
    stopAnimation = undefined;
    return wasMoving;
  }

  return {
    scrollBy(distance, point) {
      if (distance.y !== 0 && isWheelReported()) postWheelEvent(distance.y, point);
      else viewport.scrollBy(distance);
    },
    startMomentum({ x, y }) {
      // Wheel steps are input, which must not continue after the finger has left.
      if (y !== 0 && isWheelReported()) return;
      let decay = 1;
      stopAnimation = startAnimation((elapsedMs) => {
        decay *= DECELERATION_RATE ** elapsedMs;
        const distance = { x: x * decay * elapsedMs, y: y * decay * elapsedMs };
        const isMoving =
          Math.hypot(x, y) * decay > MIN_SPEED && (elapsedMs === 0 || viewport.scrollBy(distance));
        if (!isMoving) stopAnimation = undefined;
        return isMoving;
      });
    },
    stopMomentum,
  };
}
