import type { Project, Session } from "@/lib/protocol/records";

const TIMESTAMP = "2027-01-10T09:00:00.000Z";

export function createProject(fields: Partial<Project>): Project {
  return { id: "project", name: "project", sessionCount: 0, agentCount: 0, ...fields };
}

export function createSession(fields: Partial<Session>): Session {
  return {
    id: "session",
    projectId: "project",
    kind: "agent",
    title: "session",
    status: "idle",
    statusChangedAt: TIMESTAMP,
    usesFallbackAccount: false,
    lastActivityAt: TIMESTAMP,
    ...fields,
  };
}
