import type { TranscriptEntry } from "@/lib/protocol/records";
import type { ServerApi } from "@/lib/protocol/server-api";

import { PAGE_SIZE } from "./entry-window";
import type { PendingReply } from "./pending-reply";

/** Searches the server's transcript from its end back to `reply.previousEntryId`. */
export async function hasReplyArrived(api: ServerApi, reply: PendingReply): Promise<boolean> {
  let before: string | undefined;
  do {
    const page = await api.getTranscript(reply.sessionId, { before, limit: PAGE_SIZE });
    if (includesReply(page.entries, reply)) return true;
    const isLastPage = !page.hasMore || page.entries.some(({ id }) => id === reply.previousEntryId);
    before = isLastPage ? undefined : page.entries[0]?.id;
  } while (before !== undefined);
  return false;
}

/** Searches consecutive `entries`, except those that the app had when the reply was written. */
export function includesReply(entries: TranscriptEntry[], reply: PendingReply): boolean {
  const previousIndex = entries.findIndex(({ id }) => id === reply.previousEntryId);
  return entries.slice(previousIndex + 1).some((entry) => isEntryOfReply(entry, reply));
}

/** A restarted server may rebuild its entries from the agent's log, which has no `requestId`. */
function isEntryOfReply(entry: TranscriptEntry, reply: PendingReply): boolean {
  if (entry.requestId !== undefined) return entry.requestId === reply.requestId;
  const { sessionId, role, text, fullTextLength = text.length } = entry;
  const hasReplyText = fullTextLength === reply.text.length && reply.text.startsWith(text);
  return sessionId === reply.sessionId && role === "user" && hasReplyText;
}
