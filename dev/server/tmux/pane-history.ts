import type { HistoryQuery } from "@/lib/protocol/requests";
import type { HistoryPage } from "@/lib/protocol/server-api";

import {
  ANCHOR_ROW_COUNT,
  createAnchor,
  findStartIndex,
  mayHaveTrimmed,
  type HistoryAnchor,
} from "./history-index";
import { getCaptureCommands, parseCapture, type PaneCapture } from "./pane-capture";
import type { TmuxCli } from "./tmux-cli";

/** A pane's history, addressed by indexes that stay valid while tmux appends and trims rows. */
export interface PaneHistory {
  /** Returns the index of the first screen row in the capture of a snapshot. */
  indexSnapshot(capture: PaneCapture): number;
  /** Follows the output since the last call, before tmux trims the rows that identify the indexes. */
  refresh(): Promise<void>;
  getPage(query: HistoryQuery): Promise<HistoryPage>;
}

/** Covers the output since the last capture, so that a deeper capture is rarely needed. */
const MARGIN_ROW_COUNT = 500;
const DEPTH_GROWTH_FACTOR = 4;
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

  async function capturePane(historyDepth: number): Promise<PaneCapture> {
    const output = await tmux.run(getCaptureCommands(paneId, historyDepth));
    return parseCapture(output.split("\n"), historyDepth);
  }

  /** Captures the history from `firstIndex` on. `startIndex` is undefined if the anchor is gone. */
  async function captureFrom(
    firstIndex: number,
  ): Promise<{ capture: PaneCapture; startIndex: number | undefined }> {
    const previous = anchor;
    const previousSnapshotCount = snapshotCount;
    const knownDepth = Math.max(ANCHOR_ROW_COUNT, (previous?.endIndex ?? 0) - firstIndex);
    let historyDepth = knownDepth + MARGIN_ROW_COUNT;
    for (;;) {
      const capture = await capturePane(historyDepth);
      const { historySize } = capture.state;
      const startIndex = previous ? findStartIndex(previous, capture) : 0;
      const skippedRowCount = historySize - capture.historyRows.length;
      const hasRange = startIndex !== undefined && startIndex + skippedRowCount <= firstIndex;
      if (!hasRange && skippedRowCount > 0) {
        historyDepth *= DEPTH_GROWTH_FACTOR;
        continue;
      }
      if (snapshotCount === previousSnapshotCount) updateAnchor(capture, startIndex);
      return { capture, startIndex };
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
      if (anchor && !isAnchorTrimmed) await captureFrom(Infinity);
    },
    async getPage({ cursor, limit }) {
      // The row above the page shows whether the page's first row is wrapped.
      const newestIndex = Math.min(cursor, anchor?.endIndex ?? 0);
      const { capture, startIndex } = await captureFrom(newestIndex - limit - 1);
      const { historyRows, state } = capture;
      if (startIndex === undefined) {
        // Every row above the anchor is gone. Newer rows exist, but their indexes are unknown.
        const needsNewerRows = cursor > (anchor?.endIndex ?? 0);
        if (needsNewerRows && state.historySize > CLIENT_SCROLLBACK_ROW_COUNT) onIndexesChanged();
        return { lines: [] };
      }
      const screenIndex = startIndex + state.historySize;
      const endIndex = Math.max(startIndex, Math.min(cursor, screenIndex));
      const firstIndex = Math.max(startIndex, endIndex - limit);
      const captureIndex = screenIndex - historyRows.length;
      const lines = historyRows.slice(firstIndex - captureIndex, endIndex - captureIndex);
      return firstIndex > startIndex ? { lines, nextCursor: firstIndex } : { lines };
    },
  };
}
