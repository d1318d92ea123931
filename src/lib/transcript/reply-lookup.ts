import type { TranscriptEntry } from "@/lib/protocol/records";
import type { ServerApi } from "@/lib/protocol/server-api";

import { PAGE_SIZE } from "./entry-window";
import type { PendingReply } from "./pending-reply";

/** Searches the server's transcript from its end back to `reply.previousEntryId`. */
export async function hasReplyArrived(api: ServerApi, reply: PendingReply): Promise<boolean> {
  let before: string | undefined;
  do {
    const page = await api.getTranscript(reply.sessionId, { before, limit: PAGE_SIZE });
    const previousIndex = page.entries.findIndex(({ id }) => id === reply.previousEntryId);
    const newerEntries = page.entries.slice(previousIndex + 1);
    if (newerEntries.some((entry) => isEntryOfReply(entry, reply))) return true;
    before = page.hasMore && previousIndex === -1 ? page.entries[0]?.id : undefined;
  } while (before !== undefined);
  return false;
}

/** A restarted server rebuilds its entries from the agent's log, which has no `requestId`. */
function isEntryOfReply({ role, requestId, text }: TranscriptEntry, reply: PendingReply): boolean {
  if (requestId !== undefined) return requestId === reply.requestId;
  return role === "user" && text === reply.text;
}
