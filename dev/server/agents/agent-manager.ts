import { existsSync } from "node:fs";
import { readdir, rm } from "node:fs/promises";
import path from "node:path";

import type { Backend } from "@/lib/host/backend";
import type { SessionPatch, SessionRegistry } from "@/lib/host/session-registry";
import { ApiError } from "@/lib/protocol/api-error";

import type { Pane } from "../tmux/pane-list";
import type { TmuxCli } from "../tmux/tmux-cli";
import { AGENTS, type ManagedAccount } from "./accounts";
import {
  launchAgent,
  launchRecordSchema,
  type LaunchRecord,
  type LaunchRequest,
} from "./agent-launcher";
import { createAgentSession, type AgentSession } from "./agent-session";
import { parseJson } from "./json-parser";

/** The agents that run in tmux panes, and the accounts that they can be started under. */
export interface AgentManager extends Pick<
  Backend,
  "getAccounts" | "getAgentTypes" | "hasEarlierReply"
> {
  /** Resolves to the new session's id. */
  launch(accountId: string, request: Omit<LaunchRequest, "account">): Promise<string>;
  /** Returns the fields that make a pane an agent session, or undefined for any other pane. */
  getSessionFields(pane: Pane): SessionPatch | undefined;
  /** Throws `conflict` if the agent has exited. */
  getSession(pane: Pane): AgentSession;
  /** Updates the sessions of `panes`, and forgets those whose pane has ended. It never rejects. */
  refresh(panes: Pane[]): Promise<void>;
  /** Deletes the state of agents that ended while no dev server was running. */
  deleteStaleState(): Promise<void>;
}

export interface AgentManagerOptions {
  tmux: TmuxCli;
  registry: SessionRegistry;
  accounts: ManagedAccount[];
  /** Holds one directory for each running agent. */
  stateRoot: string;
  reportError(sessionId: string, error: unknown): void;
}

interface RunningAgent {
  record: LaunchRecord;
  session: AgentSession;
  pendingRefresh?: Promise<void>;
}

export function createAgentManager(options: AgentManagerOptions): AgentManager {
  const { tmux, registry, accounts, stateRoot, reportError } = options;
  const runningAgents = new Map<string, RunningAgent>();

  function findRunningAgent(pane: Pane): RunningAgent | undefined {
    if (runningAgents.has(pane.sessionId) || !pane.agentOption)
      return runningAgents.get(pane.sessionId);
    const record = launchRecordSchema.safeParse(parseJson(pane.agentOption)).data;
    const agent = AGENTS.find(({ type }) => type.id === record?.agentType);
    if (!record || !agent) return undefined;
    const stateDirectory = path.join(stateRoot, record.launchId);
    // Without its hook files, the pane can be served only as a terminal.
    if (!existsSync(stateDirectory)) return undefined;
    const session = createAgentSession({ tmux, registry, agent, pane, stateDirectory });
    runningAgents.set(pane.sessionId, { record, session });
    return runningAgents.get(pane.sessionId);
  }

  function deleteState(launchId: string): Promise<void> {
    return rm(path.join(stateRoot, launchId), { recursive: true, force: true });
  }

  async function refreshAgent(
    sessionId: string,
    running: RunningAgent,
    pane: Pane | undefined,
  ): Promise<void> {
    const onError = (error: unknown): void => reportError(sessionId, error);
    if (!pane) {
      runningAgents.delete(sessionId);
      return deleteState(running.record.launchId).catch(onError);
    }
    running.pendingRefresh ??= running.session
      .refresh(pane)
      .catch(onError)
      .finally(() => delete running.pendingRefresh);
    await running.pendingRefresh;
  }

  return {
    getAgentTypes: async () => [...new Set(accounts.map((account) => account.agent.type))],
    getAccounts: () =>
      Promise.all(
        accounts.map(async ({ id, label, agent, homeDirectory }) => {
          const windows = await agent.readRateLimits(homeDirectory);
          return { id, label, agentType: agent.type.id, windows };
        }),
      ),
    hasEarlierReply: async (sessionId, requestId) =>
      runningAgents.get(sessionId)?.session.hasEarlierReply(requestId) ?? false,
    launch(accountId, request) {
      const account = accounts.find(({ id }) => id === accountId);
      if (!account) throw new ApiError("notFound", `account "${accountId}" does not exist`);
      return launchAgent(tmux, stateRoot, { ...request, account });
    },
    getSessionFields(pane) {
      const running = findRunningAgent(pane);
      if (!running) return undefined;
      const { agentType, accountId, usesFallbackAccount } = running.record;
      const title = pane.customTitle || running.session.getTitle();
      return { kind: "agent", title, agentType, accountId, usesFallbackAccount };
    },
    getSession(pane) {
      const running = findRunningAgent(pane);
      if (!running || pane.isDead) throw new ApiError("conflict", "The agent has exited.");
      return running.session;
    },
    async refresh(panes) {
      const findPane = (id: string): Pane | undefined =>
        panes.find((pane) => pane.sessionId === id);
      await Promise.all(
        Array.from(runningAgents, ([id, running]) => refreshAgent(id, running, findPane(id))),
      );
    },
    async deleteStaleState() {
      const launchIds = new Set(
        Array.from(runningAgents.values(), ({ record }) => record.launchId),
      );
      const names = existsSync(stateRoot) ? await readdir(stateRoot) : [];
      await Promise.all(names.filter((name) => !launchIds.has(name)).map(deleteState));
    },
  };
}
