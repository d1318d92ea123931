import type { LocalEcho } from "@/lib/terminal/local-echo/local-echo";
import type { PredictedCell } from "@/lib/terminal/local-echo/prediction";

import { getElement, moveElement } from "./dom";
import type { Viewport } from "./viewport";

/** Returns a function that draws local echo over the rows. It must run after the screen renderer. */
export function createPredictionRenderer(viewport: Viewport, localEcho: LocalEcho): () => void {
  const predictionElement = getElement("prediction");
  const cursorElement = getElement("cursor");

  function createSpan(cell: PredictedCell): HTMLElement {
    const span = document.createElement("span");
    span.textContent = cell.text;
    span.classList.toggle("typed", cell.isTyped);
    span.style.setProperty("--column-count", `${cell.columnCount}`);
    moveElement(span, viewport.getPointOf(cell));
    return span;
  }

  return () => {
    const isLive = viewport.getScrollback() === viewport.getLiveScrollback();
    const prediction = isLive ? localEcho.getPrediction() : undefined;
    predictionElement.replaceChildren(...(prediction?.cells.map(createSpan) ?? []));
    if (prediction) moveElement(cursorElement, viewport.getPointOf(prediction.cursor));
  };
}
