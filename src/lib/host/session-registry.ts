import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import { ApiError } from "@/lib/protocol/api-error";
import type { ServerEvent } from "@/lib/protocol/events";
import type { Project, Session } from "@/lib/protocol/records";
import type { EntryTextQuery, TranscriptQuery } from "@/lib/protocol/requests";
import { EVENTS } from "@/lib/protocol/routes";
import type { ProjectList, TranscriptPage } from "@/lib/protocol/server-api";

import { createTranscriptLog, type NewEntry, type TranscriptLog } from "./transcript-log";

/** Clients show activity in minutes, so a busy session costs one event per interval. */
const ACTIVITY_RESOLUTION_MS = 15_000;

export type NewSession = Pick<Session, "id" | "projectId" | "kind" | "title"> & Partial<Session>;
export type SessionPatch = Partial<Omit<Session, "id">>;

/** The server's records. Each change raises the revision and emits an event; a no-op emits none. */
export interface SessionRegistry {
  /** Adds or renames a project. The registry maintains its counts. */
  setProject(project: Pick<Project, "id" | "name">): void;
  /** Also removes the project's sessions. Does nothing if the project is unknown. */
  removeProject(projectId: string): void;
  addSession(session: NewSession): Session;
  /**
   * A new status or input request id is a transition, and gets a new `statusChangedAt` unless
   * `patch` has one. Any status other than `needsInput` clears `inputRequest`.
   */
  updateSession(sessionId: string, patch: SessionPatch): Session;
  /** Advances `lastActivityAt`, at most once per `ACTIVITY_RESOLUTION_MS`. */
  recordActivity(sessionId: string, timeMs?: number): void;
  /** Does nothing if the session is unknown. */
  removeSession(sessionId: string): void;
  /** Ignores an `id` that the transcript already has. The default `id` is the entry's position. */
  appendEntry(sessionId: string, entry: NewEntry): void;
  findSession(sessionId: string): Session | undefined;
  /** Throws `notFound` if the session is unknown, as do the methods that change a session. */
  getSession(sessionId: string): Session;
  getProject(projectId: string): Project;
  getProjectList(): ProjectList;
  getTranscript(sessionId: string, query: TranscriptQuery): TranscriptPage;
  getEntryText(sessionId: string, query: EntryTextQuery): string;
  subscribe(listener: (event: ServerEvent) => void): Unsubscribe;
}

export function createSessionRegistry(): SessionRegistry {
  const projects = new Map<string, Project>();
  const records = new Map<string, { session: Session; transcript: TranscriptLog }>();
  const events = createEmitter<ServerEvent>();
  let revision = 0;

  function getRecord(sessionId: string): { session: Session; transcript: TranscriptLog } {
    const record = records.get(sessionId);
    if (!record) throw new ApiError("notFound", `session "${sessionId}" does not exist`);
    return record;
  }

  function getProject(projectId: string): Project {
    const project = projects.get(projectId);
    if (!project) throw new ApiError("notFound", `project "${projectId}" does not exist`);
    return project;
  }

  function getSessions(): Session[] {
    return Array.from(records.values(), (record) => record.session);
  }

  function setProject({ id, name }: Pick<Project, "id" | "name">): void {
    const sessions = getSessions().filter((session) => session.projectId === id);
    const agentCount = sessions.filter((session) => session.kind === "agent").length;
    const project = { id, name, sessionCount: sessions.length, agentCount };
    if (isEqual(project, projects.get(id))) return;
    projects.set(id, project);
    events.emit({ type: EVENTS.projectUpdated, revision: ++revision, project });
  }

  function updateSession(sessionId: string, patch: SessionPatch): Session {
    const record = getRecord(sessionId);
    const previous = record.session;
    const session = applyPatch(previous, patch);
    if (isEqual(session, previous)) return previous;
    const project = getProject(session.projectId);
    record.session = session;
    events.emit({ type: EVENTS.sessionUpdated, revision: ++revision, session });
    if (session.projectId !== previous.projectId || session.kind !== previous.kind) {
      setProject(getProject(previous.projectId));
      setProject(project);
    }
    return session;
  }

  function recordActivity(sessionId: string, timeMs = Date.now()): void {
    const elapsedMs = timeMs - Date.parse(getRecord(sessionId).session.lastActivityAt);
    if (elapsedMs < ACTIVITY_RESOLUTION_MS) return;
    updateSession(sessionId, { lastActivityAt: new Date(timeMs).toISOString() });
  }

  function removeSession(sessionId: string): void {
    const record = records.get(sessionId);
    if (!record) return;
    records.delete(sessionId);
    events.emit({ type: EVENTS.sessionRemoved, revision: ++revision, sessionId });
    setProject(getProject(record.session.projectId));
  }

  return {
    setProject,
    removeProject(projectId) {
      if (!projects.has(projectId)) return;
      for (const session of getSessions()) {
        if (session.projectId === projectId) removeSession(session.id);
      }
      projects.delete(projectId);
      events.emit({ type: EVENTS.projectRemoved, revision: ++revision, projectId });
    },
    addSession(fields) {
      const project = getProject(fields.projectId);
      if (records.has(fields.id)) {
        throw new ApiError("conflict", `session "${fields.id}" already exists`);
      }
      const now = new Date().toISOString();
      const session: Session = {
        ...fields,
        status: fields.status ?? "idle",
        statusChangedAt: fields.statusChangedAt ?? now,
        usesFallbackAccount: fields.usesFallbackAccount ?? false,
        lastActivityAt: fields.lastActivityAt ?? now,
      };
      records.set(session.id, { session, transcript: createTranscriptLog(session.id) });
      events.emit({ type: EVENTS.sessionUpdated, revision: ++revision, session });
      setProject(project);
      return session;
    },
    updateSession,
    recordActivity,
    removeSession,
    appendEntry(sessionId, fields) {
      const entry = getRecord(sessionId).transcript.append(fields);
      if (!entry) return;
      events.emit({ type: EVENTS.transcriptAppended, entry });
      recordActivity(sessionId, Date.parse(entry.createdAt));
    },
    findSession: (sessionId) => records.get(sessionId)?.session,
    getSession: (sessionId) => getRecord(sessionId).session,
    getProject,
    getProjectList: () => ({
      revision,
      projects: Array.from(projects.values()),
      sessions: getSessions(),
    }),
    getTranscript: (sessionId, query) => getRecord(sessionId).transcript.getPage(query),
    getEntryText: (sessionId, query) => getRecord(sessionId).transcript.getTextPart(query),
    subscribe: events.subscribe,
  };
}

function applyPatch(previous: Session, patch: SessionPatch): Session {
  const session = { ...previous, ...patch };
  if (session.status !== "needsInput") delete session.inputRequest;
  const isTransition =
    session.status !== previous.status || session.inputRequest?.id !== previous.inputRequest?.id;
  if (!isTransition) return session;

  // Two transitions within one millisecond still get different values.
  const timeMs = Math.max(Date.now(), Date.parse(previous.statusChangedAt) + 1);
  const statusChangedAt = patch.statusChangedAt ?? new Date(timeMs).toISOString();
  return { ...session, statusChangedAt, lastActivityAt: patch.lastActivityAt ?? statusChangedAt };
}

function isEqual<Value>(left: Value, right: Value | undefined): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}
