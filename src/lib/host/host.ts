import { ApiError, toServerError } from "@/lib/protocol/api-error";
import { MAX_RECORDING_BYTES, PROTOCOL_VERSION } from "@/lib/protocol/limits";
import { parseRequest } from "@/lib/protocol/request-parser";
import {
  answerRequestSchema,
  createSessionRequestSchema,
  entryTextQuerySchema,
  historyQuerySchema,
  renameRequestSchema,
  replyRequestSchema,
  transcriptQuerySchema,
  type CreateSessionRequest,
} from "@/lib/protocol/requests";
import { EVENTS } from "@/lib/protocol/routes";
import type { ServerApi } from "@/lib/protocol/server-api";

import { createAgentControl } from "./agent-control";
import type { Backend } from "./backend";
import { createHostChannel } from "./host-channel";
import { createRequestCache } from "./request-cache";
import type { SessionRegistry } from "./session-registry";
import { createTerminalHost } from "./terminal-host";

export interface Host {
  api: ServerApi;
  /** Closes every channel and terminal. The backend's own resources stay open. */
  close(): void;
}

/** Implements the protocol and its guarantees over a backend. */
export function createHost(registry: SessionRegistry, backend: Backend): Host {
  const terminals = createTerminalHost(backend);
  const agents = createAgentControl(registry, backend);
  const runCreateOnce = createRequestCache<string>();
  const channelClosers = new Map<number, () => void>();
  let lastChannelId = 0;

  const unsubscribe = registry.subscribe((event) => {
    if (event.type !== EVENTS.sessionRemoved) return;
    terminals.closeTerminal(event.sessionId);
    agents.removeSession(event.sessionId);
  });

  async function createSession(request: CreateSessionRequest): Promise<string> {
    registry.getProject(request.projectId);
    if (request.kind === "agent") {
      const { accountId, agentType } = request;
      const accounts = await backend.getAccounts();
      if (
        !accounts.some((account) => account.id === accountId && account.agentType === agentType)
      ) {
        const message = `accountId "${accountId}" is not an account of agentType "${agentType}"`;
        throw new ApiError("invalidRequest", message);
      }
    }
    return backend.createSession(request);
  }

  async function transcribeAudio(audio: Blob): Promise<string> {
    if (!backend.transcribeAudio) throw new ApiError("notFound", "this server cannot transcribe");
    if (audio.size === 0) throw new ApiError("invalidRequest", "audio must not be empty");
    if (audio.size > MAX_RECORDING_BYTES) {
      const message = `audio must be at most ${MAX_RECORDING_BYTES} bytes, received ${audio.size}`;
      throw new ApiError("tooLarge", message);
    }
    return backend.transcribeAudio(audio);
  }

  const api: ServerApi = {
    getHealth: async () => ({
      version: backend.version,
      protocolVersion: PROTOCOL_VERSION,
      canTranscribe: backend.transcribeAudio !== undefined,
      keepsRequestIds: backend.hasEarlierReply !== undefined,
    }),
    getProjects: async () => registry.getProjectList(),
    getAccounts: () => runRequest(() => backend.getAccounts()),
    getAgentTypes: () => runRequest(() => backend.getAgentTypes()),
    createSession: (request) =>
      runRequest(async () => {
        const validRequest = parseRequest(createSessionRequestSchema, request);
        const id = await runCreateOnce(validRequest.requestId, () => createSession(validRequest));
        return registry.getSession(id);
      }),
    renameSession: (sessionId, request) =>
      runRequest(async () => {
        const { title } = parseRequest(renameRequestSchema, request);
        await backend.renameSession(registry.getSession(sessionId).id, title);
        registry.updateSession(sessionId, { title });
      }),
    endSession: (sessionId) =>
      runRequest(async () => {
        await backend.endSession(registry.getSession(sessionId).id);
        registry.removeSession(sessionId);
      }),
    getTranscript: async (sessionId, query) =>
      registry.getTranscript(sessionId, parseRequest(transcriptQuerySchema, query)),
    getEntryText: async (sessionId, query) =>
      registry.getEntryText(sessionId, parseRequest(entryTextQuerySchema, query)),
    sendReply: (sessionId, request) =>
      runRequest(() => agents.sendReply(sessionId, parseRequest(replyRequestSchema, request))),
    sendAnswer: (sessionId, request) =>
      runRequest(() => agents.sendAnswer(sessionId, parseRequest(answerRequestSchema, request))),
    interruptSession: (sessionId) => runRequest(() => agents.interruptSession(sessionId)),
    getHistory: (sessionId, query) =>
      runRequest(() => {
        const validQuery = parseRequest(historyQuerySchema, query);
        return backend.getHistory(registry.getSession(sessionId).id, validQuery);
      }),
    transcribeAudio: (audio) => runRequest(() => transcribeAudio(audio)),
    openChannel(listener) {
      const channelId = ++lastChannelId;
      const onClose = (): void => void channelClosers.delete(channelId);
      const channel = createHostChannel({ channelId, registry, terminals, listener, onClose });
      channelClosers.set(channelId, () => {
        channel.close();
        listener.onClose(new ApiError("network", "the server has stopped"));
      });
      return channel;
    },
  };

  return {
    api,
    close() {
      for (const closeChannel of Array.from(channelClosers.values())) closeChannel();
      terminals.close();
      unsubscribe();
    },
  };
}

async function runRequest<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    return await task();
  } catch (error) {
    throw toServerError(error);
  }
}
