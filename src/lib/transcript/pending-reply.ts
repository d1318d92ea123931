import { z } from "zod";

/** A reply that has left the reply box and has no transcript entry yet. */
export const pendingReplySchema = z.object({
  sessionId: z.string(),
  requestId: z.string(),
  text: z.string(),
  /** The newest entry that the app had when the reply was written. */
  previousEntryId: z.string().optional(),
  state: z.enum(["sending", "sent", "failed"]),
  /** Why the last attempt failed, in words for the user. */
  failure: z.string().optional(),
});

export type PendingReply = z.infer<typeof pendingReplySchema>;
