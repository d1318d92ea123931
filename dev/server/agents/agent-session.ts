import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readFile, rm } from "node:fs/promises";
import path from "node:path";

import type { SessionPatch, SessionRegistry } from "@/lib/host/session-registry";
import type { NewEntry } from "@/lib/host/transcript-log";
import { ApiError } from "@/lib/protocol/api-error";
import type { AnswerRequest, ReplyRequest } from "@/lib/protocol/requests";
import { createTaskQueue } from "@/lib/task-queue";

import { normalizePaste } from "../tmux/pane-input";
import type { Pane } from "../tmux/pane-list";
import type { TmuxCli } from "../tmux/tmux-cli";
import type { Agent, AgentScreen, Approval } from "./agent";
import { createAgentLog } from "./agent-log";
import { createAgentPane } from "./agent-pane";
import { createReplyReceipts } from "./reply-receipts";

/** One running agent. Its operations never overlap. */
export interface AgentSession {
  /** The start of the first user message, or the agent's name until there is one. */
  getTitle(): string;
  /** Brings the session's status and transcript in the registry up to date. */
  refresh(pane: Pane): Promise<void>;
  /** True if an earlier dev server delivered the reply. */
  hasEarlierReply(requestId: string): Promise<boolean>;
  sendReply(request: ReplyRequest): Promise<void>;
  sendAnswer(request: AnswerRequest): Promise<void>;
  interrupt(): Promise<void>;
}

export interface AgentSessionOptions {
  tmux: TmuxCli;
  registry: SessionRegistry;
  agent: Agent;
  pane: Pane;
  stateDirectory: string;
}

/** The file in the state directory that holds the first prompt until the agent is ready for it. */
export const FIRST_PROMPT_FILE = "first-prompt.txt";

const APPROVAL_OPTIONS = [
  { id: "allow", label: "Allow" },
  { id: "deny", label: "Deny" },
];
const MAX_DERIVED_TITLE_LENGTH = 60;
/** A dialog that is being drawn or closed cannot be identified for a moment. */
const UNKNOWN_DIALOG_DELAY_MS = 750;

export function createAgentSession(options: AgentSessionOptions): AgentSession {
  const { tmux, registry, agent, stateDirectory } = options;
  const { sessionId, paneId } = options.pane;
  const enqueue = createTaskQueue();
  const log = createAgentLog(agent, stateDirectory, appendEntry);
  const agentPane = createAgentPane(tmux, paneId, agent, log);
  const firstPromptPath = path.join(stateDirectory, FIRST_PROMPT_FILE);
  const receipts = createReplyReceipts(tmux, paneId);
  let title: string | undefined;
  let unknownDialog: { id: string; firstSeenTimeMs: number } | undefined;

  /** Every operation can replay the log, whose entries need the receipts. */
  function runOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    return enqueue(() => receipts.restore().then(operation));
  }

  function appendEntry(entry: NewEntry): void {
    if (entry.role !== "user") return registry.appendEntry(sessionId, entry);
    const text = entry.text.trim();
    title ??= createTitle(text);
    const requestId = receipts.takeRequestId(text, entry.createdAt);
    registry.appendEntry(sessionId, { ...entry, text, requestId });
  }

  async function refresh(pane: Pane): Promise<void> {
    await log.read();
    if (pane.isDead) return handleExit(pane);

    const needsScreen = agent.mayShowDialog(pane.programTitle) || !log.getTurn();
    const screen = needsScreen ? await agentPane.readScreen() : undefined;
    if (screen?.type !== "dialog" || screen.approval) unknownDialog = undefined;
    registry.updateSession(sessionId, getStatus(screen));
    if (screen?.type === "emptyComposer") await sendFirstPrompt();
  }

  /** tmux keeps the pane only if the agent failed, which it decides once it has the exit status. */
  async function handleExit({ hasExitStatus }: Pane): Promise<void> {
    if (hasExitStatus) registry.updateSession(sessionId, { status: "error" });
    // tmux can miss a pane's SIGCHLD. The exit of any other child makes it collect the status.
    else await tmux.run([["run-shell", "-b", "true"]]);
  }

  function getStatus(screen: AgentScreen | undefined): SessionPatch {
    if (screen?.type === "dialog") {
      return screen.approval ? getApprovalStatus(screen.approval) : getUnknownDialogStatus();
    }
    const turn = log.getTurn();
    if (!turn) return { status: "idle" };
    // The agent's own time is the same after a restart, so clients do not notify twice. A turn
    // returns to running after each approval, and each of those transitions needs a new time.
    const { status, changedAt } = turn;
    return status === "running" ? { status } : { status, statusChangedAt: changedAt };
  }

  function getApprovalStatus({ id, question, input, requestedAt }: Approval): SessionPatch {
    const inputRequest = { id, question, detail: input, options: APPROVAL_OPTIONS };
    return { status: "needsInput", statusChangedAt: requestedAt, inputRequest };
  }

  function getUnknownDialogStatus(): SessionPatch {
    unknownDialog ??= { id: randomUUID(), firstSeenTimeMs: Date.now() };
    if (Date.now() - unknownDialog.firstSeenTimeMs < UNKNOWN_DIALOG_DELAY_MS) return {};
    const question = `${agent.type.displayName} has a question in its terminal.`;
    const inputRequest = { id: unknownDialog.id, question, options: [], requiresTerminal: true };
    return { status: "needsInput", inputRequest };
  }

  async function sendFirstPrompt(): Promise<void> {
    if (!existsSync(firstPromptPath)) return;
    await agentPane.pasteMessage(await readFile(firstPromptPath, "utf8"));
    await rm(firstPromptPath);
    await agentPane.submitMessage();
  }

  return {
    getTitle: () => title ?? agent.type.displayName,
    refresh: (pane) => runOperation(() => refresh(pane)),
    hasEarlierReply: (requestId) => runOperation(async () => receipts.isRestored(requestId)),
    sendReply: ({ requestId, text }) =>
      runOperation(async () => {
        const reply = { requestId, text: normalizeMessage(text) };
        await sendFirstPrompt();
        await agentPane.pasteMessage(reply.text);
        await agentPane.submitMessage([receipts.add(reply)]);
      }),
    sendAnswer: ({ inputRequestId, optionId }) =>
      runOperation(() =>
        agentPane.answerApproval(
          inputRequestId,
          optionId === "allow" ? agent.keys.allow : agent.keys.deny,
        ),
      ),
    interrupt: () =>
      runOperation(async () => {
        // The key has another meaning once the turn has ended.
        const screen = await agentPane.readScreen();
        if (screen.type !== "dialog" && log.getTurn()?.status !== "running") return;
        await agentPane.sendKey(agent.keys.interrupt);
      }),
  };
}

/** Returns `text` as the agent will record it. */
export function normalizeMessage(text: string): string {
  const message = normalizePaste(text).trim();
  if (message === "") throw new ApiError("invalidRequest", "text must not be blank");
  return message;
}

function createTitle(message: string): string | undefined {
  const line = message.slice(0, 4 * MAX_DERIVED_TITLE_LENGTH).replace(/\s+/g, " ");
  const characters = Array.from(line);
  if (characters.length <= MAX_DERIVED_TITLE_LENGTH) return line || undefined;
  return `${characters
    .slice(0, MAX_DERIVED_TITLE_LENGTH - 1)
    .join("")
    .trimEnd()}…`;
}
