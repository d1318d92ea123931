import type { Terminal } from "@xterm/headless";

/**
 * Counts history as tmux does. tmux keeps every row that scrolls out of any region of the primary
 * screen, and the rows of a screen that is erased from its first cell. xterm.js keeps only those
 * that a line feed moves past the first row.
 */
export interface HistoryCounter {
  /** The number of rows that the server has added to its history. */
  getRowCount(): number;
  /** How many of the newest of those rows xterm.js has kept, without a gap. */
  getContiguousRowCount(): number;
}

export function createHistoryCounter(terminal: Terminal): HistoryCounter {
  const { buffer, parser } = terminal;
  const fullRegion = { top: 1, bottom: terminal.rows };
  let region = fullRegion;
  let rowCount = 0;
  let contiguousRowCount = 0;
  let previousBufferType: string | undefined = buffer.active.type;

  /** Calls `handle` on the primary screen, before xterm.js applies the sequence. */
  function observeSequence(final: string, handle: (parameters: number[]) => void): void {
    parser.registerCsiHandler({ final }, (parameters) => {
      if (buffer.active.type === "normal") handle(parameters.flat());
      return false;
    });
  }

  function addDiscardedRows(discardedRowCount: number): void {
    rowCount += discardedRowCount;
    if (discardedRowCount > 0) contiguousRowCount = 0;
  }

  terminal.onScroll(() => {
    // The event also reports a switch of buffers, and a reset.
    const isPrimaryScroll = previousBufferType === "normal" && buffer.active.type === "normal";
    previousBufferType = buffer.active.type;
    if (!isPrimaryScroll) return;
    if (region.top > 1) return addDiscardedRows(1);
    rowCount += 1;
    contiguousRowCount = Math.min(contiguousRowCount + 1, buffer.normal.baseY);
  });
  // Set the scroll region (DECSTBM). A parameter of 0 means its default.
  observeSequence("r", ([top, bottom]) => {
    const next = { top: top || 1, bottom: Math.min(bottom || terminal.rows, terminal.rows) };
    if (next.top < next.bottom) region = next;
  });
  // Scroll up (SU).
  observeSequence("S", ([count]) => {
    addDiscardedRows(Math.min(count || 1, region.bottom - region.top + 1));
  });
  // Erase below (ED 0). The server follows the other ways to erase the screen with a snapshot.
  observeSequence("J", ([mode]) => {
    const { cursorX, cursorY } = buffer.active;
    if (!mode && cursorX === 0 && cursorY === 0) addDiscardedRows(countUsedRows(terminal));
  });
  // A full reset (RIS) empties the scrollback.
  parser.registerEscHandler({ final: "c" }, () => {
    region = fullRegion;
    contiguousRowCount = 0;
    previousBufferType = undefined;
    return false;
  });

  return { getRowCount: () => rowCount, getContiguousRowCount: () => contiguousRowCount };
}

/** Counts the screen's rows up to the last one that has been written to, even with spaces. */
function countUsedRows({ buffer: { active }, rows }: Terminal): number {
  let usedRowCount = rows;
  while (
    usedRowCount > 0 &&
    !active.getLine(active.baseY + usedRowCount - 1)?.translateToString(true)
  ) {
    usedRowCount -= 1;
  }
  return usedRowCount;
}
