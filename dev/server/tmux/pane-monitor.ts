import type { SessionPatch, SessionRegistry } from "@/lib/host/session-registry";
import { ApiError } from "@/lib/protocol/api-error";
import { createTaskQueue } from "@/lib/task-queue";

import { listPanes, type Pane } from "./pane-list";
import { findProjectDirectory, getPathId, getProjectName } from "./project-directory";
import type { TmuxCli } from "./tmux-cli";

/** Mirrors tmux's panes into the registry as sessions, grouped into projects. */
export interface PaneMonitor {
  /** Resolves once the registry reflects the state of tmux at the time of the call. */
  refresh(): Promise<Pane[]>;
  /** Refreshes first, so that the pane id cannot belong to a newer tmux server. */
  getPane(sessionId: string): Promise<Pane>;
  /** Returns the pane as the last poll saw it. Its id may since have passed to a newer server. */
  findPolledPane(sessionId: string): Pane | undefined;
  getProjectDirectory(projectId: string): string;
  close(): Promise<void>;
}

export interface PaneMonitorOptions {
  tmux: TmuxCli;
  registry: SessionRegistry;
  /** Projects that are listed even if they have no pane. */
  configuredDirectories: string[];
  /** The project that is listed when there is no other, so that a session can be created. */
  defaultDirectory: string;
  /** Returns fields that replace those of a terminal session. */
  getSessionFields(pane: Pane): SessionPatch | undefined;
  onRefresh(panes: Pane[]): void;
  reportError(error: unknown): void;
}

/** tmux sends no notification when a pane's directory or command changes, so panes are polled. */
const POLL_INTERVAL_MS = 500;

export function createPaneMonitor(options: PaneMonitorOptions): PaneMonitor {
  const { tmux, registry, configuredDirectories } = options;
  const enqueue = createTaskQueue();
  let directoryByProjectId = new Map<string, string>();
  let polledPanes: Pane[] = [];
  let pollTimer = setTimeout(pollPanes, POLL_INTERVAL_MS);
  let isClosed = false;

  function pollPanes(): void {
    refresh()
      .catch(options.reportError)
      .finally(() => {
        if (!isClosed) pollTimer = setTimeout(pollPanes, POLL_INTERVAL_MS);
      });
  }

  function refresh(): Promise<Pane[]> {
    return enqueue(async () => {
      const panes = await listPanes(tmux);
      polledPanes = panes;
      updateRegistry(panes);
      options.onRefresh(panes);
      return panes;
    });
  }

  function updateRegistry(panes: Pane[]): void {
    const getDirectory = (directory: string): string =>
      findProjectDirectory(directory, configuredDirectories);
    const directoryByPane = new Map(panes.map((pane) => [pane, getDirectory(pane.directory)]));
    const directories = [...new Set([...configuredDirectories, ...directoryByPane.values()])];
    if (directories.length === 0) directories.push(getDirectory(options.defaultDirectory));
    directoryByProjectId = new Map(directories.map((path) => [getPathId(path), path]));

    for (const [id, directory] of directoryByProjectId) {
      registry.setProject({ id, name: getProjectName(directory, directories) });
    }
    for (const [pane, directory] of directoryByPane) updateSession(pane, getPathId(directory));

    const sessionIds = new Set(panes.map((pane) => pane.sessionId));
    const { projects, sessions } = registry.getProjectList();
    for (const { id } of sessions) if (!sessionIds.has(id)) registry.removeSession(id);
    for (const { id } of projects) if (!directoryByProjectId.has(id)) registry.removeProject(id);
  }

  function updateSession(pane: Pane, projectId: string): void {
    const { sessionId: id, activityTimeMs } = pane;
    const title = pane.customTitle || pane.defaultTitle;
    const fields = {
      projectId,
      kind: "terminal" as const,
      title,
      ...options.getSessionFields(pane),
    };
    if (registry.findSession(id)) {
      registry.updateSession(id, fields);
      registry.recordActivity(id, activityTimeMs);
    } else {
      registry.addSession({
        ...fields,
        id,
        lastActivityAt: new Date(activityTimeMs).toISOString(),
      });
    }
  }

  return {
    refresh,
    async getPane(sessionId) {
      const pane = (await refresh()).find((candidate) => candidate.sessionId === sessionId);
      if (!pane) throw new ApiError("notFound", `session "${sessionId}" does not exist`);
      return pane;
    },
    findPolledPane: (sessionId) => polledPanes.find((pane) => pane.sessionId === sessionId),
    getProjectDirectory(projectId) {
      const directory = directoryByProjectId.get(projectId);
      if (directory === undefined) {
        throw new ApiError("notFound", `project "${projectId}" does not exist`);
      }
      return directory;
    },
    async close() {
      isClosed = true;
      clearTimeout(pollTimer);
      await enqueue(async () => {});
    },
  };
}
