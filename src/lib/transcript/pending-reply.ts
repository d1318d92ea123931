import { z } from "zod";

import type { TranscriptEntry } from "@/lib/protocol/records";

/** A reply that has left the reply box and has no transcript entry yet. */
export const pendingReplySchema = z.object({
  sessionId: z.string(),
  requestId: z.string(),
  text: z.string(),
  state: z.enum(["sending", "sent", "failed"]),
  /** Why the last attempt failed, in words for the user. */
  failure: z.string().optional(),
});

export type PendingReply = z.infer<typeof pendingReplySchema>;

/** A server may omit `requestId`. The text then identifies a reply, unless its delivery failed. */
export function isEntryOfReply(entry: TranscriptEntry, reply: PendingReply): boolean {
  if (entry.role !== "user" || entry.sessionId !== reply.sessionId) return false;
  if (entry.requestId !== undefined) return entry.requestId === reply.requestId;
  return reply.state === "sent" && entry.text.trim() === reply.text;
}
