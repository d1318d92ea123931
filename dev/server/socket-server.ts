import type { Server as HttpServer } from "node:http";

import { Server, type Socket } from "socket.io";
import { z } from "zod";

import { MAX_JSON_BYTES } from "@/lib/protocol/limits";
import { idSchema } from "@/lib/protocol/records";
import { EVENTS, SOCKET_PATH } from "@/lib/protocol/routes";
import type { ServerApi } from "@/lib/protocol/server-api";

import { createUnauthorizedError, isLoopbackOrigin, isValidToken } from "./access";
import { handleSocketEvent } from "./socket-handler";
import { registerTerminalHandlers } from "./terminal/terminal-handlers";

/** How long a transport may stay open without a valid handshake. */
const HANDSHAKE_TIMEOUT_MS = 10_000;

const transcriptTargetSchema = z.object({ sessionId: idSchema });

export function createSocketServer(httpServer: HttpServer, api: ServerApi, token: string): Server {
  const io = new Server(httpServer, {
    path: SOCKET_PATH,
    serveClient: false,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    maxHttpBufferSize: MAX_JSON_BYTES,
    cors: { origin: (origin, callback) => callback(null, isLoopbackOrigin(origin)) },
  });
  io.use((socket, next) => {
    if (isValidToken(socket.handshake.auth.token, token)) return next();
    const { code, message } = createUnauthorizedError();
    next(Object.assign(new Error(message), { data: { code, message } }));
  });
  io.on("connection", (socket) => connectChannel(socket, api));
  return io;
}

function connectChannel(socket: Socket, api: ServerApi): void {
  const channel = api.openChannel({
    // Socket.IO has already told the client that the connection is open.
    onOpen() {},
    onEvent: ({ type, ...payload }) => socket.emit(type, payload),
    onClose: () => socket.disconnect(true),
  });
  socket.on("disconnect", () => channel.close());

  handleSocketEvent(socket, EVENTS.ping, z.unknown(), () => channel.ping());
  handleSocketEvent(socket, EVENTS.transcriptAttach, transcriptTargetSchema, ({ sessionId }) =>
    channel.attachTranscript(sessionId),
  );
  handleSocketEvent(socket, EVENTS.transcriptDetach, transcriptTargetSchema, ({ sessionId }) =>
    channel.detachTranscript(sessionId),
  );
  registerTerminalHandlers(socket, channel);
}
