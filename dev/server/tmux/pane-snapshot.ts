import type { Screen } from "@/lib/host/backend";
import type { HistoryLine } from "@/lib/protocol/records";

import { parseRows } from "./captured-rows";
import { ANCHOR_ROW_COUNT } from "./history-index";
import { getCaptureCommands, getRowCommands, parseCapture, type PaneCapture } from "./pane-capture";
import type { PaneHistory } from "./pane-history";
import { renderScreen } from "./screen-renderer";
import type { TmuxCommand } from "./tmux-cli";

/** Deep enough to find the previous anchor after a screenful of output. */
const HISTORY_DEPTH = 3 * ANCHOR_ROW_COUNT;

export function getSnapshotCommands(paneId: string): TmuxCommand[] {
  return [
    ["display-message", "-p", "-t", paneId, "#{pane_current_command}"],
    // -P is the incomplete escape sequence that tmux's parser holds, and -C writes it in octal.
    ["capture-pane", "-p", "-t", paneId, "-P", "-C"],
    // -a is the primary screen while the alternate one is shown.
    ...getRowCommands(paneId, ["-a", "-q"]),
    ...getCaptureCommands(paneId, HISTORY_DEPTH),
  ];
}

/** `replies` answer `getSnapshotCommands`, and `parserState` is from the output before them. */
export function createSnapshot(
  replies: string[][],
  history: PaneHistory,
  parserState: Buffer,
): Screen {
  const [
    commandLines = [],
    pendingLines = [],
    savedLines = [],
    savedJoinedLines = [],
    ...captureReplies
  ] = replies;
  const capture = parseCapture(captureReplies.flat(), HISTORY_DEPTH);
  const { state, screenRows } = capture;
  const leadingRows = state.alternateScreen ? [] : getLeadingRows(capture);
  const drawing = state.alternateScreen
    ? renderScreen(
        state,
        parseRows(savedLines, savedJoinedLines).slice(-state.rowCount),
        screenRows,
      )
    : renderScreen(state, [...leadingRows, ...screenRows], undefined);
  return {
    columnCount: state.columnCount,
    rowCount: state.rowCount,
    historyCursor: history.indexSnapshot(capture) - leadingRows.length,
    foregroundCommand: commandLines[0],
    data: Buffer.concat([Buffer.from(drawing), parserState, decodePending(pendingLines.join(""))]),
  };
}

/** Returns the history rows of the wrapped line that ends on the screen, so that it stays whole. */
function getLeadingRows({ historyRows, screenRows }: PaneCapture): HistoryLine[] {
  if (!screenRows[0]?.isWrapped) return [];
  return historyRows.slice(historyRows.findLastIndex((row) => !row.isWrapped));
}

function decodePending(escaped: string): Buffer {
  const bytes = Buffer.from(escaped).toString("latin1");
  const decodeOctal = (_: string, octal: string): string =>
    String.fromCharCode(Number.parseInt(octal, 8));
  return Buffer.from(bytes.replace(/\\([0-7]{3})/g, decodeOctal), "latin1");
}
