import { z } from "zod";

import { getByteLength } from "@/lib/protocol/limits";
import { transcriptEntrySchema, type TranscriptEntry } from "@/lib/protocol/records";
import type { TranscriptPage } from "@/lib/protocol/server-api";

export const PAGE_SIZE = 50;
export const MAX_CACHED_WINDOW_BYTES = 128_000;

export const entryWindowSchema = z.object({
  /** Consecutive entries of one transcript, oldest first. */
  entries: z.array(transcriptEntrySchema),
  hasOlder: z.boolean(),
});

export type EntryWindow = z.infer<typeof entryWindowSchema>;

export function createEntryWindow(newestPage: TranscriptPage): EntryWindow {
  return { entries: newestPage.entries, hasOlder: newestPage.hasMore };
}

/** Skips `entries` up to the last one that `window` holds. Returns `window` itself if none is new. */
export function appendEntries(window: EntryWindow, entries: TranscriptEntry[]): EntryWindow {
  const ids = getIds(window);
  const newEntries = entries.slice(entries.map(({ id }) => ids.has(id)).lastIndexOf(true) + 1);
  if (newEntries.length === 0) return window;
  return { ...window, entries: [...window.entries, ...newEntries] };
}

export function prependPage(window: EntryWindow, page: TranscriptPage): EntryWindow {
  const ids = getIds(window);
  const newEntries = page.entries.filter(({ id }) => !ids.has(id));
  return {
    entries: [...newEntries, ...window.entries],
    hasOlder: page.hasMore && newEntries.length > 0,
  };
}

/** Returns the newest entries that fit in one page and in `MAX_CACHED_WINDOW_BYTES`. */
export function getCacheableWindow(window: EntryWindow): EntryWindow {
  const entries: TranscriptEntry[] = [];
  let byteCount = 0;
  for (const entry of window.entries.slice(-PAGE_SIZE).reverse()) {
    byteCount += getByteLength(JSON.stringify(entry));
    if (byteCount > MAX_CACHED_WINDOW_BYTES) break;
    entries.unshift(entry);
  }
  return { entries, hasOlder: window.hasOlder || entries.length < window.entries.length };
}

function getIds(window: EntryWindow): Set<string> {
  return new Set(window.entries.map(({ id }) => id));
}
