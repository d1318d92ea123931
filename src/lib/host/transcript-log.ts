import { ApiError } from "@/lib/protocol/api-error";
import { MAX_ENTRY_TEXT_LENGTH, MAX_TEXT_PART_LENGTH } from "@/lib/protocol/limits";
import type { TranscriptEntry } from "@/lib/protocol/records";
import type { EntryTextQuery, TranscriptQuery } from "@/lib/protocol/requests";
import type { TranscriptPage } from "@/lib/protocol/server-api";

/** A page of this much text takes about 8 s at 64 kbit/s, before compression. */
export const MAX_PAGE_TEXT_LENGTH = 60_000;
/** The full texts that one session keeps. Beyond it, the oldest are reduced to their start. */
export const MAX_RETAINED_TEXT_LENGTH = 16_000_000;
const MAX_SUMMARY_LENGTH = 500;
/** The app shows this message to the user. */
const EVICTED_TEXT_MESSAGE =
  "The server keeps only the start of this older entry. The rest is in the agent's own log on that computer.";

export type NewEntry = Pick<TranscriptEntry, "role" | "text"> &
  Partial<Omit<TranscriptEntry, "sessionId" | "fullTextLength">>;

export interface TranscriptLog {
  /** Returns the entry as clients receive it, or undefined if an entry with this `id` exists. */
  append(fields: NewEntry): TranscriptEntry | undefined;
  getPage(query: TranscriptQuery): TranscriptPage;
  getTextPart(query: EntryTextQuery): string;
}

export function createTranscriptLog(sessionId: string): TranscriptLog {
  const entries: TranscriptEntry[] = [];
  const indexById = new Map<string, number>();
  /** The texts of truncated entries, oldest first. */
  const fullTextById = new Map<string, string>();
  let retainedLength = 0;

  function getIndex(entryId: string): number {
    const index = indexById.get(entryId);
    if (index === undefined) throw new ApiError("notFound", `entry "${entryId}" does not exist`);
    return index;
  }

  function retainFullText(entryId: string, text: string): void {
    retainedLength += text.length;
    for (const [oldestId, oldestText] of fullTextById) {
      if (retainedLength <= MAX_RETAINED_TEXT_LENGTH) break;
      fullTextById.delete(oldestId);
      retainedLength -= oldestText.length;
    }
    fullTextById.set(entryId, text);
  }

  return {
    append(fields) {
      const id = fields.id ?? `entry-${entries.length + 1}`;
      if (indexById.has(id)) return undefined;
      const createdAt = fields.createdAt ?? new Date().toISOString();
      const entry = truncateEntry({ ...fields, id, sessionId, createdAt });
      if (entry.fullTextLength) retainFullText(id, fields.text);
      indexById.set(id, entries.length);
      entries.push(entry);
      return entry;
    },
    getPage({ before, after, limit }) {
      if (after !== undefined) {
        const startIndex = getIndex(after) + 1;
        const page = takeWithinPageLength(entries.slice(startIndex, startIndex + limit));
        return { entries: page, hasMore: startIndex + page.length < entries.length };
      }
      const endIndex = before === undefined ? entries.length : getIndex(before);
      const newestFirst = entries.slice(Math.max(0, endIndex - limit), endIndex).reverse();
      const page = takeWithinPageLength(newestFirst).reverse();
      return { entries: page, hasMore: page.length < endIndex };
    },
    getTextPart({ entryId, offset }) {
      const entry = entries[getIndex(entryId)];
      const text = entry?.fullTextLength ? fullTextById.get(entryId) : entry?.text;
      if (text === undefined) throw new ApiError("notFound", EVICTED_TEXT_MESSAGE);
      return copyTextRange(text, offset, MAX_TEXT_PART_LENGTH);
    },
  };
}

function truncateEntry(entry: TranscriptEntry): TranscriptEntry {
  const { text, tool } = entry;
  return {
    ...entry,
    ...(tool && { tool: { ...tool, summary: copyTextRange(tool.summary, 0, MAX_SUMMARY_LENGTH) } }),
    ...(text.length > MAX_ENTRY_TEXT_LENGTH && {
      text: copyTextRange(text, 0, MAX_ENTRY_TEXT_LENGTH),
      fullTextLength: text.length,
    }),
  };
}

/** The range never ends inside a surrogate pair. A plain slice would keep all of `text` in memory. */
function copyTextRange(text: string, offset: number, maxLength: number): string {
  const endIndex = offset + maxLength;
  const isPairSplit = (text.codePointAt(endIndex - 1) ?? 0) > 0xffff;
  return Array.from(text.slice(offset, isPairSplit ? endIndex - 1 : endIndex)).join("");
}

function takeWithinPageLength(entries: TranscriptEntry[]): TranscriptEntry[] {
  let textLength = 0;
  return entries.filter(({ text }) => (textLength += text.length) <= MAX_PAGE_TEXT_LENGTH);
}
