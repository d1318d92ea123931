import type { Session } from "@/lib/protocol/records";

import type { ServersStore } from "./servers-store";

export interface WaitingSession {
  profileId: string;
  session: Session;
}

/** Tracked. Returns the sessions of all profiles that need input, longest wait first. */
export function getWaitingSessions(servers: ServersStore): WaitingSession[] {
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
