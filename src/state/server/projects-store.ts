import { z } from "zod";

import {
  applyProjectEvent,
  createProjectIndex,
  setSession,
  type ProjectEvent,
  type ProjectIndex,
} from "@/lib/project-index";
import { projectSchema, sessionSchema, type Session } from "@/lib/protocol/records";
import type { CreateSessionRequest } from "@/lib/protocol/requests";
import { createValue, type ReadonlyValue } from "@/state/value";

import { createRefresher, type Refresher } from "./refresher";
import type { ServerContext } from "./server-context";

const CACHE_KEY = "projects";

const cacheSchema = z.object({
  syncedAt: z.number(),
  projects: z.array(projectSchema),
  sessions: z.array(sessionSchema),
});

export interface ProjectsStore extends Refresher {
  /** Undefined until the profile's first sync. */
  index$: ReadonlyValue<ProjectIndex | undefined>;
  /** The last time that `index$` was known to equal the server's state, in epoch milliseconds. */
  syncedAt$: ReadonlyValue<number | undefined>;
  collapsedProjectIds$: ReadonlyValue<string[]>;
  toggleCollapsed: (projectId: string) => void;
  /** Resolves once the session is in `index$`. */
  createSession: (request: CreateSessionRequest) => Promise<Session>;
}

export function createProjectsStore({
  connection,
  persistence,
  request,
}: ServerContext): ProjectsStore {
  const cache = persistence.read(CACHE_KEY, cacheSchema);
  const index$ = createValue(cache && createProjectIndex(cache.projects, cache.sessions));
  const syncedAt$ = createValue(cache?.syncedAt);
  const collapsedProjectIds$ = persistence.createStoredValue(
    "collapsedProjectIds",
    z.array(z.string()),
    [],
  );
  /** The revision of the last response. Undefined if none has arrived since the channel opened. */
  let responseRevision: number | undefined;

  function setIndex(index: ProjectIndex, syncedAt = syncedAt$.peek()): void {
    syncedAt$.set(syncedAt);
    index$.set(index);
    persistence.scheduleWrite(CACHE_KEY, () => ({
      syncedAt,
      projects: Array.from(index.projects.values()),
      sessions: Array.from(index.sessions.values()),
    }));
  }

  function subscribeToProjectEvents(listener: (event: ProjectEvent) => void): () => void {
    return connection.subscribeToEvents((event) => {
      if ("revision" in event) listener(event);
    });
  }

  const refresher = createRefresher(connection, async (isLatest) => {
    const events: ProjectEvent[] = [];
    const unsubscribe = subscribeToProjectEvents((event) => events.push(event));
    const list = await request((api) => api.getProjects()).finally(unsubscribe);
    if (!isLatest()) return;
    responseRevision = list.revision;
    const newerEvents = events.filter(({ revision }) => revision > list.revision);
    const index = createProjectIndex(list.projects, list.sessions);
    setIndex(newerEvents.reduce(applyProjectEvent, index), Date.now());
  });

  const unsubscribeFromEvents = subscribeToProjectEvents((event) => {
    const index = index$.peek();
    if (!index) return;
    if (responseRevision === undefined) setIndex(applyProjectEvent(index, event));
    else if (event.revision > responseRevision)
      setIndex(applyProjectEvent(index, event), Date.now());
  });

  const unsubscribeFromStatus = connection.subscribeToStatus(() => {
    const { state, lastReceivedAt = 0 } = connection.getStatus();
    const index = index$.peek();
    if (state === "connected" || responseRevision === undefined || !index) return;
    // A restarted server counts revisions from the beginning.
    responseRevision = undefined;
    setIndex(index, Math.max(lastReceivedAt, syncedAt$.peek() ?? 0));
  });

  return {
    ...refresher,
    index$,
    syncedAt$,
    collapsedProjectIds$,
    toggleCollapsed(projectId) {
      const ids = collapsedProjectIds$.peek();
      collapsedProjectIds$.set(
        ids.includes(projectId) ? ids.filter((id) => id !== projectId) : [...ids, projectId],
      );
    },
    async createSession(sessionRequest) {
      const session = await request((api) => api.createSession(sessionRequest));
      const index = index$.peek();
      // The session's event can arrive before the response, and then holds a newer status.
      if (index && !index.sessions.has(session.id)) {
        setIndex(setSession(index, session));
        // The response has no revision, and the session may have ended while it was in transit.
        void refresher.refresh();
      }
      return session;
    },
    dispose() {
      refresher.dispose();
      unsubscribeFromEvents();
      unsubscribeFromStatus();
    },
  };
}
