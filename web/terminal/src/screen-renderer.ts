import { getCellSize } from "@/lib/terminal/grid";

import { getElement, moveElement } from "./dom";
import type { Run } from "./row";
import type { Viewport } from "./viewport";

interface RenderedRow {
  element: HTMLElement;
  /** The runs that the element shows, as JSON. */
  content: string;
}

/**
 * Returns a function that draws the visible rows, the cursor and the scrollbar. xterm.js's own
 * renderers scroll by whole rows and cannot show rows from before their buffer.
 */
export function createScreenRenderer(viewport: Viewport): () => void {
  const rowsElement = getElement("rows");
  const cursorElement = getElement("cursor");
  const scrollbarElement = getElement("scrollbar");
  const renderedRows = new Map<number, RenderedRow>();

  function renderFont(): void {
    const cell = getCellSize(viewport.getFontSize());
    const { style } = document.body;
    style.setProperty("font-size", `${viewport.getFontSize()}px`);
    style.setProperty("--cell-width", `${cell.width}px`);
    style.setProperty("--cell-height", `${cell.height}px`);
  }

  function renderRows(): void {
    const { start, end } = viewport.getVisibleRange();
    for (const [rowIndex, { element }] of renderedRows) {
      if (rowIndex >= start && rowIndex < end) continue;
      element.remove();
      renderedRows.delete(rowIndex);
    }
    // Runs upward, so that a new row is inserted before the row below it.
    for (let rowIndex = end - 1; rowIndex >= start; rowIndex -= 1) {
      const rendered = renderedRows.get(rowIndex) ?? insertRow(rowIndex);
      const runs = viewport.getScrollback().getRow(rowIndex)?.runs ?? [];
      const content = JSON.stringify(runs);
      if (content !== rendered.content) rendered.element.replaceChildren(...runs.map(createSpan));
      rendered.content = content;
    }
    moveElement(rowsElement, viewport.getPointOf({ rowIndex: start, columnIndex: 0 }));
  }

  function insertRow(rowIndex: number): RenderedRow {
    const rendered = { element: document.createElement("div"), content: "" };
    rendered.element.setAttribute("role", "listitem");
    rowsElement.insertBefore(rendered.element, renderedRows.get(rowIndex + 1)?.element ?? null);
    renderedRows.set(rowIndex, rendered);
    return rendered;
  }

  function renderCursor(): void {
    const { emulator } = viewport.getScrollback();
    cursorElement.hidden = !emulator.getModes().isCursorVisible;
    moveElement(cursorElement, viewport.getPointOf(emulator.getCursor()));
  }

  function renderScrollbar(): void {
    const ratio = viewport.getScrollRatio();
    scrollbarElement.hidden = !viewport.isScrolled();
    scrollbarElement.style.top = `${ratio * 100}%`;
    scrollbarElement.style.transform = `translateY(${ratio * -100}%)`;
  }

  return () => {
    renderFont();
    renderRows();
    renderCursor();
    renderScrollbar();
  };
}

function createSpan({ text, columnCount, style }: Run): HTMLElement {
  const span = document.createElement("span");
  span.textContent = text;
  span.style.cssText = `--column-count:${columnCount};${style}`;
  return span;
}
