import { existsSync } from "node:fs";
import { realpath } from "node:fs/promises";

import which from "which";

import type { Backend } from "@/lib/host/backend";
import { createHost } from "@/lib/host/host";
import { createSessionRegistry } from "@/lib/host/session-registry";
import { ApiError } from "@/lib/protocol/api-error";
import type { ServerApi } from "@/lib/protocol/server-api";

import { version } from "../../../package.json";
import { createPaneHistory } from "./pane-history";
import { getSetOptionCommand, SESSION_ID_FORMAT } from "./pane-list";
import { createPaneMonitor } from "./pane-monitor";
import { createPaneTerminal, type PaneTerminal } from "./pane-terminal";
import { createTmuxCli } from "./tmux-cli";

export interface TmuxBackendOptions {
  /** Omitted to serve the user's default tmux server. */
  socketPath?: string;
  /** Where the first shell starts if tmux has no session. */
  directory: string;
  configPath?: string;
}

export interface TmuxBackend {
  api: ServerApi;
  /** Leaves the tmux server and its panes running. */
  close(): Promise<void>;
}

export async function createTmuxBackend(options: TmuxBackendOptions): Promise<TmuxBackend> {
  if (!(await which("tmux", { nothrow: true }))) {
    throw new Error("tmux was not found on PATH. Install tmux 3.2 or later, or omit --tmux.");
  }
  const defaultDirectory = await realpath(options.directory);
  const tmux = createTmuxCli(options.socketPath);
  const registry = createSessionRegistry();
  const terminals = new Map<string, PaneTerminal>();
  const reportError = (error: unknown): void => console.error(error);
  const monitor = createPaneMonitor({
    tmux,
    registry,
    configuredDirectories: [],
    defaultDirectory,
    reportError,
  });

  monitor.subscribe((panes) => {
    for (const pane of panes) terminals.get(pane.sessionId)?.followSession(pane.tmuxSessionId);
  });

  async function startSession(directory: string): Promise<string> {
    if (!existsSync(directory)) throw new ApiError("notFound", `${directory} no longer exists`);
    const command = ["new-session", "-d", "-P", "-F", SESSION_ID_FORMAT];
    return (await tmux.run([command], { directory })).trim();
  }

  async function renameSession(sessionId: string, title: string): Promise<void> {
    const { paneId } = await monitor.getPane(sessionId);
    await tmux.run([getSetOptionCommand(paneId, "title", title)]);
    await monitor.refresh();
  }

  const refuseAgent = (): Promise<void> => Promise.reject(new ApiError("conflict", "no agent"));

  const backend: Backend = {
    version,
    getAccounts: async () => [],
    getAgentTypes: async () => [],
    async createSession(request) {
      const sessionId = await startSession(monitor.getProjectDirectory(request.projectId));
      if (request.title !== undefined) await renameSession(sessionId, request.title);
      await monitor.refresh();
      return sessionId;
    },
    renameSession,
    async endSession(sessionId) {
      const { paneId } = await monitor.getPane(sessionId);
      await tmux.run([["kill-pane", "-t", paneId]]);
      await monitor.refresh();
    },
    sendReply: refuseAgent,
    sendAnswer: refuseAgent,
    interruptSession: refuseAgent,
    async getHistory(sessionId, query) {
      const history =
        terminals.get(sessionId)?.history ??
        createPaneHistory(tmux, (await monitor.getPane(sessionId)).paneId, () => {});
      return history.getPage(query);
    },
    async openTerminal(sessionId, listener) {
      const terminal = createPaneTerminal({
        tmux,
        paneId: (await monitor.getPane(sessionId)).paneId,
        listener,
        getTmuxSessionId: async () => (await monitor.getPane(sessionId)).tmuxSessionId,
        // An operation that fails because its pane has ended is not an error.
        reportError: (error) =>
          void monitor.getPane(sessionId).then(
            () => reportError(error),
            () => {},
          ),
      });
      terminals.set(sessionId, terminal);
      return {
        ...terminal,
        close() {
          terminals.delete(sessionId);
          void terminal.close();
        },
      };
    },
    reportError,
  };

  const host = createHost(registry, backend);
  async function close(): Promise<void> {
    const closings = Array.from(terminals.values(), (terminal) => terminal.close());
    host.close();
    await Promise.all(closings);
    await monitor.close();
  }

  try {
    if ((await monitor.refresh()).length === 0) await startSession(defaultDirectory);
    await monitor.refresh();
  } catch (error) {
    await close();
    throw error;
  }
  return { api: host.api, close };
}
