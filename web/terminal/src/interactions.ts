import { clamp, MAX_FONT_SIZE, MIN_FONT_SIZE } from "@/lib/terminal/grid";

import { getElement } from "./dom";
import { recognizeGestures } from "./gesture-recognizer";
import type { EventPoster, PageModel } from "./page-model";
import type { Scroller } from "./scroller";
import { createSelectionDrag } from "./selection-drag";
import { findUrlAt, getRangeText } from "./text-range";
import type { Point } from "./viewport";

/** Gives each gesture and button its effect. */
export function bindInteractions(
  { viewport, selection, historyLoader }: PageModel,
  scroller: Scroller,
  postEvent: EventPoster,
): void {
  const element = getElement("viewport");
  const selectionDrag = createSelectionDrag(viewport, selection);
  let pressFontSize = viewport.getFontSize();
  let didPressStopMomentum = false;

  function handleTap(point: Point): void {
    if (didPressStopMomentum) return;
    if (selection.getRange()) return selection.clear();
    const { getRow } = viewport.getScrollback();
    const range = findUrlAt(getRow, viewport.getCellAt(point));
    const url = range && getRangeText(getRow, range);
    postEvent(url ? { type: "linkTapped", url } : { type: "tapped" });
  }

  function handleLongPress(point: Point): void {
    selection.selectWordAt(viewport.getCellAt(point));
    const range = selection.getRange();
    if (!range) return;
    postEvent({ type: "selectionStarted" });
    selectionDrag.start(range, { x: 0, y: 0 });
  }

  function copySelection(): void {
    postEvent({ type: "copyRequested", text: selection.getText() });
    selection.clear();
  }

  function scrollByPage(direction: -1 | 1): void {
    historyLoader.retry();
    viewport.scrollBy({ x: 0, y: direction * viewport.getSize().height });
  }

  recognizeGestures(element, {
    onPress() {
      didPressStopMomentum = scroller.stopMomentum();
      pressFontSize = viewport.getFontSize();
      historyLoader.retry();
    },
    onTap: handleTap,
    onLongPress: handleLongPress,
    onLongPressMove: selectionDrag.moveTo,
    onPan: ({ x, y }, point) => scroller.scrollBy({ x: -x, y: -y }, point),
    onPanEnd: ({ x, y }) => scroller.startMomentum({ x: -x, y: -y }),
    onPinch(scale) {
      viewport.setFontSize(clamp(Math.round(pressFontSize * scale), MIN_FONT_SIZE, MAX_FONT_SIZE));
    },
    onRelease() {
      selectionDrag.stop();
      const fontSize = viewport.getFontSize();
      if (fontSize !== pressFontSize) postEvent({ type: "pinched", fontSize });
    },
  });

  // A tablet's trackpad or mouse.
  element.addEventListener("wheel", ({ deltaX, deltaY, x, y }) => {
    scroller.scrollBy({ x: deltaX, y: deltaY }, { x, y });
  });
  getElement("page-up").addEventListener("click", () => scrollByPage(-1));
  getElement("page-down").addEventListener("click", () => scrollByPage(1));
  // A touch produces no click, because "touchstart" is cancelled below.
  for (const type of ["click", "touchend"])
    getElement("copy").addEventListener(type, copySelection);
  // Both platforms focus the WebView for a tap or long press whose "touchstart" is not cancelled,
  // which closes the keyboard. A mouse would take the focus too, or open the system's menu.
  for (const type of ["touchstart", "mousedown", "contextmenu"]) {
    document.addEventListener(type, (event) => event.preventDefault(), { passive: false });
  }
}
