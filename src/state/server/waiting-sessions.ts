import { observe } from "@legendapp/state";

import type { SessionReference } from "@/adapters/notifier";
import type { Session } from "@/lib/protocol/records";
import { createValue, type ReadonlyValue } from "@/state/value";

import type { ServersStore } from "./servers-store";

export interface WaitingSession {
  profileId: string;
  session: Session;
}

/** The sessions of all profiles that need input, longest wait first. Other sessions' events do not change it. */
export function observeWaitingSessions(servers: ServersStore): ReadonlyValue<WaitingSession[]> {
  const waitingSessions$ = createValue<WaitingSession[]>([]);
  observe(() => {
    const previous = waitingSessions$.peek();
    const next = getWaitingSessions(servers);
    const isUnchanged =
      next.length === previous.length &&
      next.every(({ session }, index) => session === previous[index]?.session);
    if (!isUnchanged) waitingSessions$.set(next);
  });
  return waitingSessions$;
}

/** Cycles through `waitingSessions`, so that a question that is left open hides no later one. */
export function findNextWaitingSession(
  waitingSessions: WaitingSession[],
  current: SessionReference,
): WaitingSession | undefined {
  const index = waitingSessions.findIndex(
    ({ profileId, session }) => profileId === current.profileId && session.id === current.sessionId,
  );
  return waitingSessions[index + 1] ?? (index > 0 ? waitingSessions[0] : undefined);
}

function getWaitingSessions(servers: ServersStore): WaitingSession[] {
  return servers.servers$
    .get()
    .flatMap(({ profileId, projects }) =>
      Array.from(projects.index$.get()?.sessions.values() ?? [])
        .filter(({ status }) => status === "needsInput")
        .map((session) => ({ profileId, session })),
    )
    .sort(
      (left, right) =>
        Date.parse(left.session.statusChangedAt) - Date.parse(right.session.statusChangedAt),
    );
}
