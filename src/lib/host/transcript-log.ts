import { ApiError } from "@/lib/protocol/api-error";
import type { TranscriptEntry } from "@/lib/protocol/records";
import type { TranscriptQuery } from "@/lib/protocol/requests";
import type { TranscriptPage } from "@/lib/protocol/server-api";

export type NewEntry = Pick<TranscriptEntry, "role" | "text"> &
  Partial<Omit<TranscriptEntry, "sessionId">>;

export interface TranscriptLog {
  /** Returns undefined if an entry with this `id` exists. */
  append(fields: NewEntry): TranscriptEntry | undefined;
  getPage(query: TranscriptQuery): TranscriptPage;
}

export function createTranscriptLog(sessionId: string): TranscriptLog {
  const entries: TranscriptEntry[] = [];
  const indexById = new Map<string, number>();

  function getIndex(entryId: string): number {
    const index = indexById.get(entryId);
    if (index === undefined) throw new ApiError("notFound", `entry "${entryId}" does not exist`);
    return index;
  }

  return {
    append(fields) {
      const id = fields.id ?? `entry-${entries.length + 1}`;
      if (indexById.has(id)) return undefined;
      const createdAt = fields.createdAt ?? new Date().toISOString();
      const entry = { ...fields, id, sessionId, createdAt };
      indexById.set(id, entries.length);
      entries.push(entry);
      return entry;
    },
    getPage({ before, after, limit }) {
      if (after !== undefined) {
        const startIndex = getIndex(after) + 1;
        const endIndex = startIndex + limit;
        return { entries: entries.slice(startIndex, endIndex), hasMore: endIndex < entries.length };
      }
      const endIndex = before === undefined ? entries.length : getIndex(before);
      const startIndex = Math.max(0, endIndex - limit);
      return { entries: entries.slice(startIndex, endIndex), hasMore: startIndex > 0 };
    },
  };
}
