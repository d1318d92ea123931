import { transports } from "engine.io-client";
import { io } from "socket.io-client";
import { z } from "zod";

import { ApiError } from "@/lib/protocol/api-error";
import { serverEventSchema } from "@/lib/protocol/events";
import { EVENTS, SOCKET_PATH } from "@/lib/protocol/routes";
import type { ChannelListener, ServerChannel } from "@/lib/protocol/server-api";

import {
  createNetworkError,
  createServerError,
  createTimeoutError,
  errorBodySchema,
  toApiError,
} from "./client-errors";
import { REQUEST_TIMEOUT_MS } from "./http-client";
import { createPollingTransport } from "./polling-transport";
import { describeIssue, type InvalidRecordHandler } from "./response-parser";
import { createSocketTerminal } from "./socket-terminal";

const SERVER_EVENT_NAMES = serverEventSchema.options.map((option) => option.shape.type.value);
const acknowledgementSchema = z.object({ error: errorBodySchema.optional() });

interface SocketChannelOptions {
  baseUrl: string;
  readToken: () => Promise<string>;
  fetch: typeof fetch;
  listener: ChannelListener;
  onInvalidRecord: InvalidRecordHandler;
}

export function openSocketChannel(options: SocketChannelOptions): ServerChannel {
  const { baseUrl, readToken, fetch, listener, onInvalidRecord } = options;
  const { origin, pathname } = new URL(baseUrl);
  const pendingRejections = new Set<(error: ApiError) => void>();
  let token = "";
  let closeError: ApiError | undefined;

  // A path in the URL would select a namespace, so the base URL's prefix goes in `path`.
  const socket = io(origin, {
    path: pathname.replace(/\/$/, "") + SOCKET_PATH,
    // Only Android's WebSocket can follow a redirect, and a config plugin disables that.
    transportImplementations: [transports.websocket, createPollingTransport(fetch)],
    tryAllTransports: true,
    autoConnect: false,
    forceNew: true,
    reconnection: false,
    auth: (sendAuth) => sendAuth({ token, terminal: terminal.takeHandshakeRequest() }),
  });
  const terminal = createSocketTerminal({
    socket,
    createRequest,
    sendRequest,
    createError: (body) => createServerError(body, token),
    onProtocolError: (message) => failChannel(new ApiError("invalidResponse", message)),
  });
  // The Manager's own timeout does not cover the Socket.IO handshake that follows the transport's.
  const handshakeTimer = setTimeout(
    () => failChannel(createTimeoutError("Socket handshake", REQUEST_TIMEOUT_MS)),
    REQUEST_TIMEOUT_MS,
  );

  socket.on("connect", () => {
    clearTimeout(handshakeTimer);
    socket.io.engine.on("packet", () => {
      if (!closeError) listener.onActivity?.();
    });
    listener.onOpen();
  });
  socket.on("connect_error", (error) => {
    const body = errorBodySchema.safeParse("data" in error ? error.data : undefined).data;
    failChannel(body ? createServerError(body, token) : createNetworkError());
  });
  socket.on("disconnect", () => failChannel(createNetworkError()));
  for (const type of SERVER_EVENT_NAMES) {
    socket.on(type, (payload: object) => {
      const result = serverEventSchema.safeParse({ ...payload, type });
      if (result.success) listener.onEvent(result.data);
      else onInvalidRecord(`Skipped invalid ${type} event (${describeIssue(result.error)})`);
    });
  }
  readToken()
    .then(connectSocket)
    .catch((error: unknown) => failChannel(toApiError(error)));

  function connectSocket(storedToken: string): void {
    if (closeError) return;
    token = storedToken;
    socket.io.opts.extraHeaders = { Authorization: `Bearer ${token}` };
    socket.connect();
  }

  /** Creates a promise that rejects if the channel closes before `start` settles it. */
  function createRequest<Value>(
    start: (resolve: (value: Value) => void, reject: (error: ApiError) => void) => void,
  ): Promise<Value> {
    if (closeError) return Promise.reject(closeError);
    let rejectRequest: (error: ApiError) => void;
    return new Promise<Value>((resolve, reject) => {
      rejectRequest = reject;
      pendingRejections.add(reject);
      start(resolve, reject);
    }).finally(() => pendingRejections.delete(rejectRequest));
  }

  function sendRequest(event: string, payload: object): Promise<void> {
    return createRequest((resolve, reject) => {
      socket.emit(event, payload, (acknowledgement: unknown) => {
        const body = acknowledgementSchema.safeParse(acknowledgement).data?.error;
        if (body) reject(createServerError(body, token));
        else resolve();
      });
    });
  }

  function closeChannel(error: ApiError): void {
    closeError = error;
    clearTimeout(handshakeTimer);
    const isOpening = socket.io.engine?.readyState === "opening";
    socket.off().disconnect();
    // Engine.IO leaves an opening transport pending, and Chromium queues later WebSockets behind it.
    if (isOpening) socket.io.engine.transport.close();
    for (const reject of pendingRejections) reject(error);
  }

  function failChannel(error: ApiError): void {
    if (closeError) return;
    closeChannel(error);
    listener.onClose(error);
  }

  return {
    ping: () => sendRequest(EVENTS.ping, {}),
    attachTranscript: (sessionId) => sendRequest(EVENTS.transcriptAttach, { sessionId }),
    detachTranscript(sessionId) {
      socket.emit(EVENTS.transcriptDetach, { sessionId });
    },
    attachTerminal: terminal.attach,
    close: () => closeChannel(closeError ?? createNetworkError()),
  };
}
