import type { InputRequest, Session, TranscriptEntry } from "@/lib/protocol/records";
import type { PendingReply } from "@/lib/transcript/pending-reply";

export type TranscriptRow = { key: string } & (
  | { type: "user" | "agent"; entry: TranscriptEntry; isFirst: boolean }
  | { type: "tool"; entry: TranscriptEntry; isFirst: boolean; isLast: boolean }
  | { type: "pendingReply"; reply: PendingReply }
  | { type: "inputRequest"; inputRequest: InputRequest }
  | { type: "status"; session: Session }
);

/** `isFirst` and `isLast` mark the ends of a group: consecutive entries that have the same role. */
export function getEntryRows(entries: TranscriptEntry[]): TranscriptRow[] {
  return entries.map((entry, index) => ({
    type: entry.role,
    key: `entry:${entry.id}`,
    entry,
    isFirst: entries[index - 1]?.role !== entry.role,
    isLast: entries[index + 1]?.role !== entry.role,
  }));
}

/** Returns the rows that follow the last entry. */
export function getTrailingRows(
  replies: PendingReply[],
  session: Session | undefined,
): TranscriptRow[] {
  const rows = replies.map((reply): TranscriptRow => ({
    type: "pendingReply",
    key: `reply:${reply.requestId}`,
    reply,
  }));
  if (session?.inputRequest) {
    const { inputRequest } = session;
    // The key unmounts the card of a replaced request, which cancels a press that began on it.
    rows.push({ type: "inputRequest", key: `inputRequest:${inputRequest.id}`, inputRequest });
  } else if (session && session.status !== "idle" && session.status !== "running") {
    rows.push({ type: "status", key: "status", session });
  }
  return rows;
}

/** Rows are rebuilt for every change, so the list compares their fields to skip unchanged ones. */
export function areRowsEqual(row: TranscriptRow, otherRow: TranscriptRow): boolean {
  return Object.entries(row).every(([field, value]) => Reflect.get(otherRow, field) === value);
}
