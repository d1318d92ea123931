import { realpath } from "node:fs/promises";
import { homedir } from "node:os";
import path from "node:path";

import which from "which";

import type { Backend } from "@/lib/host/backend";
import { createHost } from "@/lib/host/host";
import { createSessionRegistry } from "@/lib/host/session-registry";
import { hasErrorCode } from "@/lib/protocol/api-error";
import type { CreateSessionRequest } from "@/lib/protocol/requests";
import type { ServerApi } from "@/lib/protocol/server-api";

import { version } from "../../../package.json";
import { createAccounts } from "../agents/accounts";
import { createAgentManager } from "../agents/agent-manager";
import { createPaneHistory } from "./pane-history";
import { getSetOptionCommand, listPanes } from "./pane-list";
import { createPaneMonitor } from "./pane-monitor";
import { createPaneTerminal, type PaneTerminal } from "./pane-terminal";
import { getPathId } from "./project-directory";
import { readServerConfig } from "./server-config";
import { createTmuxCli, type TmuxCli } from "./tmux-cli";
import { getRequestIdArguments, startTmuxSession } from "./tmux-session";

export interface TmuxBackendOptions {
  /** Omitted to serve the user's default tmux server. */
  socketPath?: string;
  /** Where the first shell starts if tmux has no session. */
  directory: string;
  configPath?: string;
}

export interface TmuxBackend {
  api: ServerApi;
  /** Leaves the tmux server, its panes and its agents running. */
  close(): Promise<void>;
}

/** Rejects with a message that is ready to print if tmux is missing or the configuration is invalid. */
export async function createTmuxBackend(options: TmuxBackendOptions): Promise<TmuxBackend> {
  if (!(await which("tmux", { nothrow: true }))) {
    throw new Error("tmux was not found on PATH. Install tmux 3.3 or later, or omit --tmux.");
  }
  const config = await readServerConfig(options.configPath);
  const accounts = await createAccounts(config.accounts);
  const defaultDirectory = await realpath(options.directory);
  const tmux = createTmuxCli(options.socketPath);
  if ((await listPanes(tmux)).length === 0) await startTmuxSession(tmux, defaultDirectory);

  const registry = createSessionRegistry();
  const terminals = new Map<string, PaneTerminal>();
  const agents = createAgentManager({
    tmux,
    registry,
    accounts,
    stateRoot: await getStateRoot(tmux),
    reportError: reportSessionError,
  });
  const monitor = createPaneMonitor({
    tmux,
    registry,
    configuredDirectories: config.projects,
    defaultDirectory,
    getSessionFields: agents.getSessionFields,
    onRefresh(panes) {
      for (const pane of panes) terminals.get(pane.sessionId)?.followSession(pane.tmuxSessionId);
      void agents.refresh(panes);
    },
    reportError: console.error,
  });

  /** An operation that failed because its pane has ended is not reported. */
  function reportSessionError(sessionId: string, error: unknown): void {
    monitor.getPane(sessionId).then(
      () => console.error(error),
      (lookupError: unknown) => {
        if (!hasErrorCode(lookupError, "notFound")) console.error(error, lookupError);
      },
    );
  }

  function startSession(request: CreateSessionRequest): Promise<string> {
    const { requestId, projectId } = request;
    const directory = monitor.getProjectDirectory(projectId);
    return request.kind === "agent"
      ? agents.launch(request.accountId, { requestId, directory, firstPrompt: request.firstPrompt })
      : startTmuxSession(tmux, directory, getRequestIdArguments(requestId));
  }

  async function createSession(request: CreateSessionRequest): Promise<string> {
    // An earlier dev server may have created the session and stopped before it responded.
    const panes = await monitor.refresh();
    const createdPane = panes.find((pane) => pane.createRequestId === request.requestId);
    const sessionId = createdPane?.sessionId ?? (await startSession(request));
    if (request.title !== undefined) await renameSession(sessionId, request.title);
    await monitor.refresh();
    return sessionId;
  }

  async function renameSession(sessionId: string, title: string): Promise<void> {
    const { paneId } = await monitor.getPane(sessionId);
    await tmux.run([getSetOptionCommand(paneId, "title", title)]);
    await monitor.refresh();
  }

  const backend: Backend = {
    version,
    getAccounts: agents.getAccounts,
    getAgentTypes: agents.getAgentTypes,
    createSession,
    renameSession,
    async endSession(sessionId) {
      const { paneId } = await monitor.getPane(sessionId);
      await tmux.run([["kill-pane", "-t", paneId]]);
      await monitor.refresh();
    },
    hasEarlierReply: agents.hasEarlierReply,
    sendReply: async (sessionId, request) =>
      agents.getSession(await monitor.getPane(sessionId)).sendReply(request),
    sendAnswer: async (sessionId, request) =>
      agents.getSession(await monitor.getPane(sessionId)).sendAnswer(request),
    interruptSession: async (sessionId) =>
      agents.getSession(await monitor.getPane(sessionId)).interrupt(),
    async getHistory(sessionId, query) {
      // Without an open terminal there is no snapshot whose indexes could change.
      const history =
        terminals.get(sessionId)?.history ??
        createPaneHistory(tmux, (await monitor.getPane(sessionId)).paneId, () => {});
      return history.getPage(query);
    },
    async openTerminal(sessionId, listener) {
      const terminal = createPaneTerminal({
        tmux,
        pane: monitor.findPolledPane(sessionId) ?? (await monitor.getPane(sessionId)),
        listener,
        getTmuxSessionId: async () => (await monitor.getPane(sessionId)).tmuxSessionId,
        reportError: (error) => reportSessionError(sessionId, error),
        onClose: () => terminals.delete(sessionId),
      });
      terminals.set(sessionId, terminal);
      return terminal;
    },
    reportError: console.error,
  };
  const host = createHost(registry, backend);

  async function close(): Promise<void> {
    const closings = Array.from(terminals.values(), (terminal) => terminal.close());
    host.close();
    await Promise.all([...closings, monitor.close()]);
  }

  try {
    // The first client then sees each agent's restored status, transcript and title.
    await agents.refresh(await monitor.refresh());
    await monitor.refresh();
    await agents.deleteStaleState();
  } catch (error) {
    await close();
    throw error;
  }
  return { api: host.api, close };
}

/** Each tmux socket has its own directory, because a dev server deletes the state it does not use. */
async function getStateRoot(tmux: TmuxCli): Promise<string> {
  const socketPath = await tmux.run([["display-message", "-p", "#{socket_path}"]]);
  const stateHome = process.env.XDG_STATE_HOME || path.join(homedir(), ".local", "state");
  return path.join(stateHome, "panehop", getPathId(socketPath.trim()));
}
