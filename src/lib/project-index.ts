import type { ServerEvent } from "./protocol/events";
import type { Project, Session, SessionStatus } from "./protocol/records";
import { EVENTS } from "./protocol/routes";

export type ProjectEvent = Extract<ServerEvent, { revision: number }>;

export interface ProjectGroup {
  id: string;
  name: string;
  sessions: Pick<Session, "id" | "title">[];
}

/** An immutable view of one server's projects and sessions, in the server's order. */
export interface ProjectIndex {
  projects: ReadonlyMap<string, Project>;
  sessions: ReadonlyMap<string, Session>;
  /** Keeps its identity when only a status or a count changes, so that the list does not re-render. */
  groups: ProjectGroup[];
  /** True if the list counted more sessions than it held, as when an invalid record was skipped. */
  hasSkippedSessions: boolean;
}

const BADGE_STATUSES_BY_PRIORITY: SessionStatus[] = ["needsInput", "running"];

export function createProjectIndex(
  projects: Iterable<Project>,
  sessions: Iterable<Session>,
): ProjectIndex {
  const projectsById = new Map(Array.from(projects, (project) => [project.id, project]));
  const sessionsById = new Map(Array.from(sessions, (session) => [session.id, session]));
  const counts = Array.from(projectsById.values(), ({ sessionCount }) => sessionCount);
  const hasSkippedSessions = counts.reduce((sum, count) => sum + count, 0) > sessionsById.size;
  return groupSessions({ projects: projectsById, sessions: sessionsById, hasSkippedSessions });
}

export function applyProjectEvent(index: ProjectIndex, event: ProjectEvent): ProjectIndex {
  switch (event.type) {
    case EVENTS.sessionUpdated:
      return setSession(index, event.session);
    case EVENTS.projectUpdated:
      return setProject(index, event.project);
    case EVENTS.sessionRemoved:
      return groupSessions({ ...index, sessions: omitKey(index.sessions, event.sessionId) });
    case EVENTS.projectRemoved:
      return createProjectIndex(
        omitKey(index.projects, event.projectId).values(),
        Array.from(index.sessions.values()).filter(
          ({ projectId }) => projectId !== event.projectId,
        ),
      );
  }
}

export function setSession(index: ProjectIndex, session: Session): ProjectIndex {
  const previous = index.sessions.get(session.id);
  const next = { ...index, sessions: new Map(index.sessions).set(session.id, session) };
  const isGroupUnchanged =
    previous?.projectId === session.projectId && previous.title === session.title;
  return isGroupUnchanged ? next : groupSessions(next);
}

/** Returns the status that a project's card shows, if any. */
export function getProjectStatus(
  index: ProjectIndex,
  projectId: string,
): SessionStatus | undefined {
  const sessions = index.groups.find(({ id }) => id === projectId)?.sessions ?? [];
  return BADGE_STATUSES_BY_PRIORITY.find((status) =>
    sessions.some(({ id }) => index.sessions.get(id)?.status === status),
  );
}

/** Keeps every session of a project whose name matches, and otherwise the sessions whose title does. */
export function filterGroups(groups: ProjectGroup[], query: string): ProjectGroup[] {
  const terms = query.toLowerCase().split(/\s+/);
  const isMatch = (text: string): boolean =>
    terms.every((term) => text.toLowerCase().includes(term));

  return groups.flatMap((group) => {
    if (isMatch(group.name)) return [group];
    const sessions = group.sessions.filter(({ title }) => isMatch(`${group.name} ${title}`));
    return sessions.length > 0 ? [{ ...group, sessions }] : [];
  });
}

function setProject(index: ProjectIndex, project: Project): ProjectIndex {
  const next = { ...index, projects: new Map(index.projects).set(project.id, project) };
  return index.projects.get(project.id)?.name === project.name ? next : groupSessions(next);
}

function groupSessions(index: Omit<ProjectIndex, "groups">): ProjectIndex {
  const { projects, sessions } = index;
  const groups = new Map<string, ProjectGroup>();
  for (const { id, name } of projects.values()) groups.set(id, { id, name, sessions: [] });
  for (const { id, title, projectId } of sessions.values()) {
    groups.get(projectId)?.sessions.push({ id, title });
  }
  return { ...index, groups: Array.from(groups.values()) };
}

function omitKey<Value>(map: ReadonlyMap<string, Value>, key: string): Map<string, Value> {
  const copy = new Map(map);
  copy.delete(key);
  return copy;
}
