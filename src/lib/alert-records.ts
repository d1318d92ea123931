import { z } from "zod";

import type { Session } from "./protocol/records";

/** A session that is missing from one list can return in the next, so its record outlives it. */
const MAX_REMOVED_SESSION_RECORDS = 200;

/** What the user has been shown of a session's latest transition to needsInput or finished. */
export const alertRecordSchema = z.object({
  sessionId: z.string(),
  statusChangedAt: z.string(),
  hasBanner: z.boolean(),
  isOpened: z.boolean(),
});

export type AlertRecord = z.infer<typeof alertRecordSchema>;
export type AlertingSession = Session & { status: "needsInput" | "finished" };

interface ReconcileOptions {
  /** Undefined before the server's first sync. */
  previousRecords: AlertRecord[] | undefined;
  sessions: ReadonlyMap<string, Session>;
  /** The session that the user is looking at, if it is on this server. */
  visibleSessionId: string | undefined;
  shouldNotify: (session: AlertingSession) => boolean;
}

interface Reconciliation {
  /** Equals `previousRecords` by identity if nothing changed. */
  records: AlertRecord[];
  sessionsToNotify: AlertingSession[];
  sessionIdsToDismiss: string[];
  badgeCount: number;
}

/**
 * Compares one server's sessions with what the user has been shown. It depends on state alone, so
 * socket events, polls and replays of either give the same result.
 */
export function reconcileAlerts({
  previousRecords,
  sessions,
  visibleSessionId,
  shouldNotify,
}: ReconcileOptions): Reconciliation {
  const previousById = new Map(previousRecords?.map((record) => [record.sessionId, record]));
  const records = (previousRecords ?? [])
    .filter(({ sessionId }) => !sessions.has(sessionId))
    .slice(-MAX_REMOVED_SESSION_RECORDS)
    .map((record) => (record.hasBanner ? { ...record, hasBanner: false } : record));
  const sessionsToNotify: AlertingSession[] = [];
  const bannerSessionIds = new Set<string>();
  let badgeCount = 0;

  for (const session of sessions.values()) {
    if (!isAlerting(session)) continue;
    const { id: sessionId, statusChangedAt } = session;
    const isVisible = sessionId === visibleSessionId;
    let record = previousById.get(sessionId);
    if (record?.statusChangedAt !== statusChangedAt) {
      const hasBanner = !isVisible && previousRecords !== undefined && shouldNotify(session);
      record = { sessionId, statusChangedAt, hasBanner, isOpened: false };
      if (hasBanner) sessionsToNotify.push(session);
    }
    if (isVisible && !record.isOpened) record = { ...record, hasBanner: false, isOpened: true };
    records.push(record);
    if (record.hasBanner) bannerSessionIds.add(sessionId);
    if (session.status === "needsInput" && !record.isOpened) badgeCount += 1;
  }

  const sessionIdsToDismiss = getBannerSessionIds(previousRecords).filter(
    (sessionId) => !bannerSessionIds.has(sessionId),
  );
  const isUnchanged =
    previousRecords?.length === records.length &&
    records.every((record, index) => record === previousRecords[index]);
  return {
    records: isUnchanged ? previousRecords : records,
    sessionsToNotify,
    sessionIdsToDismiss,
    badgeCount,
  };
}

export function getBannerSessionIds(records: AlertRecord[] = []): string[] {
  return records.filter(({ hasBanner }) => hasBanner).map(({ sessionId }) => sessionId);
}

function isAlerting(session: Session): session is AlertingSession {
  return session.status === "needsInput" || session.status === "finished";
}
