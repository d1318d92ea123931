import type { ApiError } from "./api-error";
import type { ServerEvent } from "./events";
import type {
  Account,
  AgentType,
  Health,
  HistoryLine,
  Project,
  Session,
  TranscriptEntry,
} from "./records";
import type {
  AnswerRequest,
  CreateSessionRequest,
  EntryTextQuery,
  HistoryQuery,
  RenameRequest,
  ReplyRequest,
  TranscriptQuery,
} from "./requests";
import type { TerminalAttachment, TerminalAttachRequest, TerminalFrame } from "./terminal";

export interface ProjectList {
  /** The revision of the last event that this list includes. */
  revision: number;
  projects: Project[];
  sessions: Session[];
}

export interface TranscriptPage {
  /** Oldest first. */
  entries: TranscriptEntry[];
  /** True if entries remain in the direction of the query: newer for `after`, otherwise older. */
  hasMore: boolean;
}

export interface HistoryPage {
  /** Oldest first. */
  lines: HistoryLine[];
  /** The index of the first line. Omitted if the server has no older row. */
  nextCursor?: number;
}

/** No method is called before `openChannel` returns or after `ServerChannel.close`. */
export interface ChannelListener {
  onOpen(): void;
  onEvent(event: ServerEvent): void;
  /** Called for every packet of a network channel, heartbeats included. */
  onActivity?(): void;
  /** Called once, if the channel fails to open or is lost. */
  onClose(error: ApiError): void;
}

/** One realtime connection. It never reconnects, and its pending promises reject when it closes. */
export interface ServerChannel {
  ping(): Promise<void>;
  /** Resolves once every later entry of the session will arrive as an event. */
  attachTranscript(sessionId: string): Promise<void>;
  detachTranscript(sessionId: string): void;
  /**
   * Replaces the channel's previous attachment. It may be called before `onOpen`, and frames may
   * arrive before it resolves.
   */
  attachTerminal(
    request: TerminalAttachRequest,
    onFrame: (frame: TerminalFrame) => void,
  ): Promise<TerminalAttachment>;
  close(): void;
}

/** A server as the app sees it. Every promise rejects with an `ApiError`. */
export interface ServerApi {
  getHealth(): Promise<Health>;
  getProjects(): Promise<ProjectList>;
  getAccounts(): Promise<Account[]>;
  getAgentTypes(): Promise<AgentType[]>;
  createSession(request: CreateSessionRequest): Promise<Session>;
  renameSession(sessionId: string, request: RenameRequest): Promise<void>;
  endSession(sessionId: string): Promise<void>;
  getTranscript(sessionId: string, query: TranscriptQuery): Promise<TranscriptPage>;
  getEntryText(sessionId: string, query: EntryTextQuery): Promise<string>;
  sendReply(sessionId: string, request: ReplyRequest): Promise<void>;
  sendAnswer(sessionId: string, request: AnswerRequest): Promise<void>;
  interruptSession(sessionId: string): Promise<void>;
  getHistory(sessionId: string, query: HistoryQuery): Promise<HistoryPage>;
  transcribeAudio(audio: Blob): Promise<string>;
  openChannel(listener: ChannelListener): ServerChannel;
}
