import type { HistoryLine } from "@/lib/protocol/records";
import type { HistoryQuery } from "@/lib/protocol/requests";
import type { HistoryPage } from "@/lib/protocol/server-api";

import type { Emulator } from "./emulator";
import { readRow, type Row, type RowReader } from "./row";
import { createXterm, writeToXterm } from "./xterm";

/** About 2 s of a 64 kbit/s link. A smaller page costs more round trips. */
const PAGE_ROW_COUNT = 300;
/** About as far as one fast swipe travels. */
const PREFETCH_ROW_COUNT = 150;

/** From `start` up to, and not including, `end`. */
export interface RowRange {
  start: number;
  end: number;
}

/** Resolves to null if the request failed. */
export type HistoryFetcher = (query: HistoryQuery) => Promise<HistoryPage | null>;

/** Every row of a terminal: the emulator's own, and the older ones that the server holds. */
export interface Scrollback {
  emulator: Emulator;
  getRow: RowReader;
  getFirstLoadedIndex(): number;
  /** The index of the oldest row that the server may still have. */
  getOldestIndex(): number;
  isRangeLoaded(range: RowRange): boolean;
  /** Fetches one page of the missing rows in or near `range`. */
  loadPageNear(range: RowRange): Promise<"loaded" | "complete" | "failed">;
  /** Keeps the rows of `range` that have left the screen, even after the emulator drops them. */
  retainRows(range: RowRange): void;
  /** Frees the rows that are outside the emulator. */
  releaseRows(): void;
}

/** Without `fetchHistory`, there are no rows other than the emulator's. */
export function createScrollback(emulator: Emulator, fetchHistory?: HistoryFetcher): Scrollback {
  const retainedRows = new Map<number, Row>();
  let firstRetainedIndex = Infinity;
  let oldestServerIndex = fetchHistory ? 0 : Infinity;

  function retainRow(rowIndex: number, row: Row): void {
    retainedRows.set(rowIndex, row);
    firstRetainedIndex = Math.min(firstRetainedIndex, rowIndex);
  }

  function listMissingIndexes(range: RowRange): number[] {
    const start = Math.max(range.start, oldestServerIndex);
    const length = Math.min(range.end, emulator.getFirstIndex()) - start;
    return Array.from({ length }, (_, offset) => start + offset).filter(
      (rowIndex) => !retainedRows.has(rowIndex),
    );
  }

  /** Returns the cursor of the next page to fetch: toward older rows first, then newer ones. */
  function findCursor({ start, end }: RowRange): number | undefined {
    const olderIndex = listMissingIndexes({ start: start - PREFETCH_ROW_COUNT, end }).at(-1);
    if (olderIndex !== undefined) return olderIndex + 1;
    const [newerIndex] = listMissingIndexes({ start: end, end: end + PREFETCH_ROW_COUNT });
    if (newerIndex === undefined) return undefined;
    return Math.min(newerIndex + PAGE_ROW_COUNT, emulator.getFirstIndex());
  }

  const getFirstLoadedIndex = (): number => Math.min(firstRetainedIndex, emulator.getFirstIndex());

  return {
    emulator,
    getRow: (rowIndex) => retainedRows.get(rowIndex) ?? emulator.getRow(rowIndex),
    getFirstLoadedIndex,
    getOldestIndex: () => Math.min(oldestServerIndex, getFirstLoadedIndex()),
    isRangeLoaded: (range) => listMissingIndexes(range).length === 0,
    async loadPageNear(range) {
      const cursor = findCursor(range);
      if (cursor === undefined || !fetchHistory) return "complete";
      const page = await fetchHistory({ cursor, limit: PAGE_ROW_COUNT });
      if (!page) return "failed";
      const rows = await parseLines(page.lines, emulator.size.columnCount);
      const firstIndex = cursor - rows.length;
      rows.forEach((row, offset) => retainRow(firstIndex + offset, row));
      if (page.nextCursor === undefined || rows.length === 0) oldestServerIndex = firstIndex;
      return "loaded";
    },
    retainRows({ start, end }) {
      const endIndex = Math.min(end, emulator.getScreenIndex());
      for (let rowIndex = start; rowIndex < endIndex; rowIndex += 1) {
        const row = retainedRows.has(rowIndex) ? undefined : emulator.getRow(rowIndex);
        if (row) retainRow(rowIndex, row);
      }
    },
    releaseRows() {
      retainedRows.clear();
      firstRetainedIndex = Infinity;
    },
  };
}

async function parseLines(lines: HistoryLine[], columnCount: number): Promise<Row[]> {
  const terminal = createXterm({ columnCount, rowCount: 1 }, lines.length);
  // With wrapping off (DECAWM), each line takes exactly one row whatever its width.
  await writeToXterm(terminal, `\x1b[?7l${lines.map(({ text }) => text).join("\x1b[m\r\n")}`);
  const rows = lines.map(({ isWrapped = false }, lineIndex) => ({
    runs: readRow(terminal.buffer.normal, lineIndex)?.runs ?? [],
    isWrapped,
  }));
  terminal.dispose();
  return rows;
}
