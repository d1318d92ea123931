import type { NewEntry } from "@/lib/host/transcript-log";
import type { AgentType, RateLimitWindow, SessionStatus } from "@/lib/protocol/records";

import type { PaneCapture } from "../tmux/pane-capture";

/** Everything that is particular to one coding agent. */
export interface Agent {
  type: AgentType;
  /** The executable's name on PATH. */
  program: string;
  /** The environment variable that selects an account's home directory. */
  homeVariable: string;
  /** tmux key names. `submit` must have no effect in any dialog. */
  keys: Record<"submit" | "allow" | "deny" | "interrupt", string>;
  /** Returns arguments that make the agent run `hookCommand` with each event on standard input. */
  getArguments(options: LaunchOptions): Promise<string[]>;
  parseHook(payload: unknown): HookEvent | undefined;
  parseTranscriptLine(line: string): TranscriptEvent[];
  /** False if `title` proves that no dialog is open once the agent has started a conversation. */
  mayShowDialog(title: string): boolean;
  parseScreen(title: string, capture: PaneCapture, approvals: Approval[]): AgentScreen;
  /** Returns the text to paste so that the agent reads `text` as a message, never as a command. */
  escapeReply(text: string): string;
  /** `homeDirectory` is undefined for the system account. */
  readRateLimits(homeDirectory: string | undefined): Promise<RateLimitWindow[]>;
}

export interface LaunchOptions {
  programPath: string;
  hookCommand: string;
  env: NodeJS.ProcessEnv;
}

export interface ToolCall {
  toolName: string;
  /** The command, patch or other input that the tool would act on. */
  input: string;
}

export interface Approval extends ToolCall {
  id: string;
  question: string;
  requestedAt: string;
}

export type HookEvent =
  | { type: "transcriptOpened"; path: string }
  | ({ type: "approvalRequested"; question: string } & ToolCall)
  | ({ type: "toolFinished" } & ToolCall);

export interface TurnState {
  status: Exclude<SessionStatus, "needsInput">;
  changedAt: string;
}

export type TranscriptEvent = { type: "entry"; entry: NewEntry } | ({ type: "turn" } & TurnState);

/**
 * What a key would reach. A dialog has an `approval` only if it is certain to be that one, and
 * `other` is any screen that takes no message, such as a pager or an agent that is still starting.
 */
export type AgentScreen =
  | { type: "emptyComposer" | "draft" | "other" }
  | { type: "dialog"; approval?: Approval };
