import { z } from "zod";

import { ApiError } from "@/lib/protocol/api-error";
import { MAX_TEXT_PART_LENGTH } from "@/lib/protocol/limits";
import {
  accountSchema,
  agentTypeSchema,
  countSchema,
  historyLineSchema,
  projectSchema,
  sessionSchema,
  transcriptEntrySchema,
} from "@/lib/protocol/records";
import { ROUTES } from "@/lib/protocol/routes";
import type { ServerApi } from "@/lib/protocol/server-api";

import { createHttpClient, type HttpRequest, REQUEST_TIMEOUT_MS } from "./http-client";
import {
  createListSchema,
  type InvalidRecordHandler,
  parseHealth,
  parseResponse,
} from "./response-parser";
import { openSocketChannel } from "./socket-channel";

/** A large body's timeout grows with its size, at the rate of a 64 kbit/s link with half to spare. */
const MIN_TRANSFER_BYTES_PER_MS = 4;
/** UTF-8 takes up to three bytes for one UTF-16 code unit. */
const MAX_TEXT_PART_BYTES = 3 * MAX_TEXT_PART_LENGTH;
const TRANSCRIPTION_TIMEOUT_MS = 60_000;

interface NetworkServerApiOptions {
  /** The result of `parseBaseUrl`. */
  baseUrl: string;
  /** Called for every request. Resolves to null if the keychain has no token. */
  getToken: () => Promise<string | null>;
  fetch: typeof fetch;
  onInvalidRecord: InvalidRecordHandler;
}

export function createNetworkServerApi(options: NetworkServerApiOptions): ServerApi {
  const { baseUrl, getToken, fetch, onInvalidRecord } = options;
  const sendRequest = createHttpClient({ baseUrl, readToken, fetch });

  const projectListSchema = z.object({
    revision: countSchema,
    projects: createListSchema("project", projectSchema, onInvalidRecord),
    sessions: createListSchema("session", sessionSchema, onInvalidRecord),
  });
  const accountListSchema = createListSchema("account", accountSchema, onInvalidRecord);
  const agentTypeListSchema = createListSchema("agent type", agentTypeSchema, onInvalidRecord);
  const transcriptPageSchema = z.object({
    entries: createListSchema("transcript entry", transcriptEntrySchema, onInvalidRecord),
    hasMore: z.boolean(),
  });

  async function readToken(): Promise<string> {
    // A locked keychain throws. That is temporary, so it must not be reported as `unauthorized`.
    const token = await getToken().catch(() => {
      throw new ApiError("network", "The saved token can't be read. Unlock your phone and retry.");
    });
    if (!token) throw new ApiError("unauthorized", "No token is stored for this server");
    return token;
  }

  async function fetchValue<Value>(schema: z.ZodType<Value>, request: HttpRequest): Promise<Value> {
    return parseResponse(schema, await sendRequest(request));
  }

  /** A proxy's login page can have status 200, and must not count as a delivered command. */
  async function sendCommand(request: HttpRequest): Promise<void> {
    await fetchValue(commandResponseSchema, request);
  }

  return {
    getHealth: async () => parseHealth(await sendRequest(ROUTES.getHealth)),
    getProjects: () => fetchValue(projectListSchema, ROUTES.getProjects),
    getAccounts: () => fetchValue(accountListSchema, ROUTES.getAccounts),
    getAgentTypes: () => fetchValue(agentTypeListSchema, ROUTES.getAgentTypes),
    createSession: (body) =>
      fetchValue(sessionSchema, {
        ...ROUTES.createSession,
        body,
        timeoutMs: getTransferTimeoutMs(JSON.stringify(body).length),
      }),
    renameSession: (id, body) => sendCommand({ ...bindRoute(ROUTES.renameSession, id), body }),
    endSession: (id) => sendCommand(bindRoute(ROUTES.endSession, id)),
    getTranscript: (id, query) =>
      fetchValue(transcriptPageSchema, { ...bindRoute(ROUTES.getTranscript, id), query }),
    async getEntryText(id, query) {
      const timeoutMs = getTransferTimeoutMs(MAX_TEXT_PART_BYTES);
      const request = { ...bindRoute(ROUTES.getEntryText, id), query, timeoutMs };
      return (await fetchValue(textResponseSchema, request)).text;
    },
    sendReply: (id, body) =>
      sendCommand({
        ...bindRoute(ROUTES.sendReply, id),
        body,
        timeoutMs: getTransferTimeoutMs(body.text.length),
      }),
    sendAnswer: (id, body) => sendCommand({ ...bindRoute(ROUTES.sendAnswer, id), body }),
    interruptSession: (id) => sendCommand(bindRoute(ROUTES.interruptSession, id)),
    getHistory: (id, query) =>
      fetchValue(historyPageSchema, { ...bindRoute(ROUTES.getHistory, id), query }),
    async transcribeAudio(audio) {
      const body = new FormData();
      body.append("audio", audio);
      const timeoutMs = getTransferTimeoutMs(audio.size) + TRANSCRIPTION_TIMEOUT_MS;
      const request = { ...ROUTES.transcribeAudio, body, timeoutMs };
      return (await fetchValue(textResponseSchema, request)).text;
    },
    openChannel: (listener) =>
      openSocketChannel({ baseUrl, readToken, fetch, listener, onInvalidRecord }),
  };
}

function bindRoute({ method, path }: HttpRequest, sessionId: string): HttpRequest {
  return { method, path: path.replace(":id", encodeURIComponent(sessionId)) };
}

function getTransferTimeoutMs(byteCount: number): number {
  return REQUEST_TIMEOUT_MS + Math.floor(byteCount / MIN_TRANSFER_BYTES_PER_MS);
}

const commandResponseSchema = z.union([z.literal(""), z.object({})]).nullish();
const textResponseSchema = z.object({ text: z.string() });
// Rows are addressed by index, so an invalid row fails the page: skipping it would shift the rest.
const historyPageSchema = z.object({
  lines: z.array(historyLineSchema),
  nextCursor: countSchema.optional(),
});
