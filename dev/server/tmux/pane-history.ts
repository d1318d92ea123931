import type { HistoryQuery } from "@/lib/protocol/requests";
import type { HistoryPage } from "@/lib/protocol/server-api";

import {
  ANCHOR_ROW_COUNT,
  createAnchor,
  findStartIndex,
  mayHaveTrimmed,
  type HistoryAnchor,
} from "./history-index";
import {
  capturePane,
  type HistoryRange,
  type PaneCapture,
  type RangeCapture,
} from "./pane-capture";
import type { TmuxCli } from "./tmux-cli";

/** A pane's history, addressed by indexes that stay valid while tmux appends and trims rows. */
export interface PaneHistory {
  /** Returns the index of the first screen row in the capture of a snapshot. */
  indexSnapshot(capture: PaneCapture): number;
  /** Follows the output since the last call, before tmux trims the rows that identify the indexes. */
  refresh(): Promise<void>;
  getPage(query: HistoryQuery): Promise<HistoryPage>;
}

interface IndexedCapture {
  capture: RangeCapture;
  /** The index of the oldest row that tmux has, or undefined if the anchor is gone. */
  startIndex: number | undefined;
}

/** Covers the output since the last capture, so that a deeper capture is rarely needed. */
const MARGIN_ROW_COUNT = 200;
const MARGIN_GROWTH_FACTOR = 4;
/** A client that has streamed a history of this size still holds all of it. */
const CLIENT_SCROLLBACK_ROW_COUNT = 5000;

/** `onIndexesChanged` is called when the indexes of earlier snapshots can no longer be served. */
export function createPaneHistory(
  tmux: TmuxCli,
  paneId: string,
  onIndexesChanged: () => void,
): PaneHistory {
  let anchor: HistoryAnchor | undefined;
  let isAnchorTrimmed = false;
  let snapshotCount = 0;

  /** Captures until the anchor is found and `query` is covered, however much output has arrived. */
  async function captureHistory(query?: HistoryQuery): Promise<IndexedCapture> {
    const previousSnapshotCount = snapshotCount;
    let previous = anchor;
    for (let marginRowCount = MARGIN_ROW_COUNT; ; marginRowCount *= MARGIN_GROWTH_FACTOR) {
      const range = query && getPageRange(query, previous?.endIndex ?? 0, marginRowCount);
      const capture = await capturePane(tmux, paneId, ANCHOR_ROW_COUNT + marginRowCount, range);
      const startIndex = previous ? findStartIndex(previous, capture) : 0;
      const isComplete =
        startIndex === undefined
          ? capture.historyRows.length === capture.state.historySize
          : !query || hasPage(capture, startIndex, query);
      if (isComplete) {
        if (snapshotCount === previousSnapshotCount) updateAnchor(capture, startIndex);
        return { capture, startIndex };
      }
      if (startIndex !== undefined) previous = createAnchor(capture, startIndex);
    }
  }

  function updateAnchor(capture: PaneCapture, startIndex: number | undefined): void {
    if (startIndex !== undefined) anchor = createAnchor(capture, startIndex);
    else if (mayHaveTrimmed(capture.state)) isAnchorTrimmed = true;
    else onIndexesChanged();
  }

  return {
    indexSnapshot(capture) {
      const startIndex = anchor && !isAnchorTrimmed ? findStartIndex(anchor, capture) : undefined;
      if (anchor && startIndex === undefined) onIndexesChanged();
      anchor = createAnchor(capture, startIndex ?? 0);
      isAnchorTrimmed = false;
      snapshotCount++;
      return anchor.endIndex;
    },
    async refresh() {
      if (anchor && !isAnchorTrimmed) await captureHistory();
    },
    async getPage(query) {
      const { cursor, limit } = query;
      const { capture, startIndex } = await captureHistory(query);
      const { rangeRows, rangePosition, state } = capture;
      if (startIndex === undefined) {
        // Every row above the anchor is gone. Newer rows exist, but their indexes are unknown.
        const needsNewerRows = cursor > (anchor?.endIndex ?? 0);
        if (needsNewerRows && state.historySize > CLIENT_SCROLLBACK_ROW_COUNT) onIndexesChanged();
        return { lines: [] };
      }
      const screenIndex = startIndex + state.historySize;
      const endIndex = Math.max(startIndex, Math.min(cursor, screenIndex));
      const firstIndex = Math.max(startIndex, endIndex - limit);
      const rangeIndex = startIndex + rangePosition;
      const lines = rangeRows.slice(firstIndex - rangeIndex, endIndex - rangeIndex);
      return firstIndex > startIndex ? { lines, nextCursor: firstIndex } : { lines };
    },
  };
}

/** tmux counts rows from the screen, which was at `screenIndex` and may have moved on since. */
function getPageRange(
  query: HistoryQuery,
  screenIndex: number,
  marginRowCount: number,
): HistoryRange {
  const bottomDepth = Math.max(0, screenIndex - query.cursor);
  return { topDepth: bottomDepth + query.limit + marginRowCount, bottomDepth };
}

function hasPage(capture: RangeCapture, startIndex: number, query: HistoryQuery): boolean {
  const endPosition = Math.min(query.cursor - startIndex, capture.state.historySize);
  // The row above the page shows whether the page's first row is wrapped.
  return capture.rangePosition <= Math.max(0, endPosition - query.limit - 1);
}
