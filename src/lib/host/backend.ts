import type { Account, AgentType } from "@/lib/protocol/records";
import type {
  AnswerRequest,
  CreateSessionRequest,
  HistoryQuery,
  ReplyRequest,
} from "@/lib/protocol/requests";
import type { HistoryPage } from "@/lib/protocol/server-api";
import type { TerminalInput, TerminalSize, TerminalSnapshot } from "@/lib/protocol/terminal";

/**
 * What is particular to one kind of server. It reports projects, sessions and transcript entries
 * through the `SessionRegistry`. The host validates and deduplicates each request and checks that
 * its records exist before it calls a method. A thrown `ApiError` reaches the client unchanged.
 */
export interface Backend {
  version: string;
  getAccounts(): Promise<Account[]>;
  getAgentTypes(): Promise<AgentType[]>;
  /** Resolves to the session's id once the session is in the registry. */
  createSession(request: CreateSessionRequest): Promise<string>;
  /** The host updates the registry afterwards. */
  renameSession(sessionId: string, title: string): Promise<void>;
  /** The host removes the session from the registry afterwards. */
  endSession(sessionId: string): Promise<void>;
  /**
   * Called only for an agent session that has no pending input request, or a free-text one. The
   * backend appends the user entry with `request.requestId`. Replies, answers and interrupts of one
   * session never overlap.
   */
  sendReply(sessionId: string, request: ReplyRequest): Promise<void>;
  /** True if the reply was delivered before this host started. Omitted if no session outlives a host. */
  hasEarlierReply?(sessionId: string, requestId: string): Promise<boolean>;
  /** Called only for the pending input request. If it is still pending afterwards, the host sets `running`. */
  sendAnswer(sessionId: string, request: AnswerRequest): Promise<void>;
  /** Called only for an agent session whose status is `running` or `needsInput`. */
  interruptSession(sessionId: string): Promise<void>;
  getHistory(sessionId: string, query: HistoryQuery): Promise<HistoryPage>;
  /** A session has at most one open terminal, which all its attachments share. */
  openTerminal(sessionId: string, listener: TerminalListener): Promise<BackendTerminal>;
  /** Omitted if the server cannot transcribe. */
  transcribeAudio?(audio: Blob): Promise<string>;
  /** Receives failures that belong to no request. */
  reportError(error: unknown): void;
}

export interface TerminalListener {
  /** `data` may end inside a UTF-8 or escape sequence. The host keeps the array. */
  onOutput(data: Uint8Array): void;
  /**
   * Reports that output alone no longer reproduces the screen or its history indexes: the size
   * changed, the history was cleared, or output was dropped. The host sends a new snapshot.
   */
  onInvalidate(): void;
}

export type Screen = Omit<TerminalSnapshot, "type" | "offset">;

/** The host never overlaps two asynchronous calls on one terminal. */
export interface BackendTerminal {
  /**
   * Calls `onCapture` once before it resolves, in order with `onOutput`: the screen includes all
   * earlier output and no later output. If the earlier output ends inside a UTF-8 or escape
   * sequence, `screen.data` ends with that incomplete sequence.
   */
  captureScreen(onCapture: (screen: Screen) => void): Promise<void>;
  /**
   * Takes the size, also back from a desktop client, and resolves once it applies. It is called
   * before each input while the last captured screen has another size.
   */
  setSize(size: TerminalSize): Promise<void>;
  /** Called when the last attachment ends. Output continues, so that a client can resume. */
  releaseSize(): Promise<void>;
  writeInput(kind: TerminalInput["kind"], data: string): Promise<void>;
  /** Called when the session is removed, the host closes, or no client has attached for a while. */
  close(): void;
}
