import type { HistoryLine } from "@/lib/protocol/records";

import { removeRendition } from "./graphic-rendition";
import type { PaneCapture, PaneState } from "./pane-capture";

/** Ties absolute row indexes to a pane's history, whose start moves when tmux trims it. */
export interface HistoryAnchor {
  /** The index of the oldest row that tmux had. */
  startIndex: number;
  /** The index of the first row of the screen. */
  endIndex: number;
  /** The text of the rows just above `endIndex`. */
  rowTexts: string[];
}

/** More rows make a false match in repetitive output less likely, and each snapshot captures them. */
export const ANCHOR_ROW_COUNT = 50;

export function createAnchor(capture: PaneCapture, startIndex: number): HistoryAnchor {
  return {
    startIndex,
    endIndex: startIndex + capture.state.historySize,
    rowTexts: capture.historyRows.slice(-ANCHOR_ROW_COUNT).map(getComparableText),
  };
}

/**
 * Returns the index of the oldest row that tmux has now, or undefined if `capture` does not hold
 * the anchor. tmux does not report trimmed rows, but it always trims a tenth of the history limit.
 */
export function findStartIndex(anchor: HistoryAnchor, capture: PaneCapture): number | undefined {
  const { state } = capture;
  const previousSize = anchor.endIndex - anchor.startIndex;
  if (!mayHaveTrimmed(state)) {
    return state.historySize >= previousSize ? anchor.startIndex : undefined;
  }
  for (let position = previousSize; position > 0; position -= getTrimRowCount(state)) {
    if (hasAnchorAt(anchor, capture, position)) return anchor.endIndex - position;
  }
  return undefined;
}

export function mayHaveTrimmed(state: PaneState): boolean {
  return state.historySize > state.historyLimit - getTrimRowCount(state);
}

function getTrimRowCount({ historyLimit }: PaneState): number {
  return Math.max(1, Math.floor(historyLimit / 10));
}

/** True if the anchor's rows, except those that were trimmed, end at `position` in the history. */
function hasAnchorAt({ rowTexts }: HistoryAnchor, capture: PaneCapture, position: number): boolean {
  const { historyRows, state } = capture;
  const expectedTexts = rowTexts.slice(-position);
  const firstRowIndex = position - expectedTexts.length - (state.historySize - historyRows.length);
  return expectedTexts.every((text, index) => {
    const row = historyRows[firstRowIndex + index];
    return row !== undefined && getComparableText(row) === text;
  });
}

/** The sequences that style a row depend on the row at which its capture started. */
function getComparableText(row: HistoryLine): string {
  return removeRendition(row.text).trimEnd();
}
