import { Hono, type Context, type MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import { compress } from "hono/compress";
import { cors } from "hono/cors";
import type { z } from "zod";

import { ApiError, getHttpStatus, toServerError } from "@/lib/protocol/api-error";
import { MAX_JSON_BYTES, MAX_RECORDING_BYTES } from "@/lib/protocol/limits";
import { parseRequest } from "@/lib/protocol/request-parser";
import {
  answerRequestSchema,
  createSessionRequestSchema,
  entryTextQuerySchema,
  historyQuerySchema,
  renameRequestSchema,
  replyRequestSchema,
  transcriptQuerySchema,
} from "@/lib/protocol/requests";
import { ROUTES } from "@/lib/protocol/routes";
import type { ServerApi } from "@/lib/protocol/server-api";

import {
  createUnauthorizedError,
  isLoopbackOrigin,
  isValidToken,
  parseBearerToken,
} from "./access";

const MULTIPART_OVERHEAD_BYTES = 4096;

type RouteName = keyof typeof ROUTES;
/** Resolves to the JSON body, or to nothing for status 204. */
type RouteHandler = (context: Context, sessionId: string) => Promise<object | void>;

export function createHttpApp(api: ServerApi, token: string): Hono {
  const app = new Hono();
  app.use(async (context, next) => {
    await next();
    context.header("Cache-Control", "no-store");
  });
  app.use(cors({ origin: (origin) => (isLoopbackOrigin(origin) ? origin : null) }));
  app.use(async (context, next) => {
    const received = parseBearerToken(context.req.header("Authorization"));
    if (!isValidToken(received, token)) throw createUnauthorizedError();
    await next();
  });
  app.use(compress());

  const handlers = createRouteHandlers(api);
  for (const name of Object.keys(ROUTES) as RouteName[]) {
    app.on(ROUTES[name].method, ROUTES[name].path, limitBody(name), async (context) => {
      const body = await handlers[name](context, context.req.param("id") ?? "");
      return body ? context.json(body) : context.body(null, 204);
    });
  }

  app.notFound((context) => {
    const message = `${context.req.method} ${context.req.path} is not a route`;
    return sendError(context, new ApiError("notFound", message));
  });
  app.onError((error, context) => sendError(context, toServerError(error)));
  return app;
}

function createRouteHandlers(api: ServerApi): Record<RouteName, RouteHandler> {
  return {
    getHealth: () => api.getHealth(),
    getProjects: () => api.getProjects(),
    getAccounts: () => api.getAccounts(),
    getAgentTypes: () => api.getAgentTypes(),
    createSession: async (context) =>
      api.createSession(await readJson(context, createSessionRequestSchema)),
    renameSession: async (context, id) =>
      api.renameSession(id, await readJson(context, renameRequestSchema)),
    endSession: (_context, id) => api.endSession(id),
    getTranscript: (context, id) =>
      api.getTranscript(id, parseRequest(transcriptQuerySchema, context.req.query())),
    getEntryText: async (context, id) => ({
      text: await api.getEntryText(id, parseRequest(entryTextQuerySchema, context.req.query())),
    }),
    sendReply: async (context, id) =>
      api.sendReply(id, await readJson(context, replyRequestSchema)),
    sendAnswer: async (context, id) =>
      api.sendAnswer(id, await readJson(context, answerRequestSchema)),
    interruptSession: (_context, id) => api.interruptSession(id),
    getHistory: (context, id) =>
      api.getHistory(id, parseRequest(historyQuerySchema, context.req.query())),
    transcribeAudio: async (context) => ({
      text: await api.transcribeAudio(await readAudio(context)),
    }),
  };
}

function limitBody(name: RouteName): MiddlewareHandler {
  const maxSize =
    name === "transcribeAudio" ? MAX_RECORDING_BYTES + MULTIPART_OVERHEAD_BYTES : MAX_JSON_BYTES;
  return bodyLimit({
    maxSize,
    onError: (context) =>
      sendError(context, new ApiError("tooLarge", `the body must be at most ${maxSize} bytes`)),
  });
}

async function readJson<Value>(context: Context, schema: z.ZodType<Value>): Promise<Value> {
  const body: unknown = await context.req.json().catch(() => {
    throw new ApiError("invalidRequest", "the body must be valid JSON");
  });
  return parseRequest(schema, body);
}

async function readAudio(context: Context): Promise<Blob> {
  const { audio } = await context.req.parseBody().catch(() => {
    throw new ApiError("invalidRequest", "the body must be valid multipart/form-data");
  });
  if (audio instanceof Blob) return audio;
  throw new ApiError("invalidRequest", 'the body must have a file part named "audio"');
}

function sendError(context: Context, { code, message }: ApiError): Response {
  if (code === "serverError")
    console.error(`${context.req.method} ${context.req.path}: ${message}`);
  return context.json({ code, message }, getHttpStatus(code));
}
