import type { Socket } from "socket.io";

import { ApiError, toServerError } from "@/lib/protocol/api-error";
import { parseRequest } from "@/lib/protocol/request-parser";
import { EVENTS } from "@/lib/protocol/routes";
import type { ServerChannel } from "@/lib/protocol/server-api";
import { terminalSizeSchema } from "@/lib/protocol/terminal";
import { attachMessageSchema, inputMessageSchema } from "@/lib/protocol/terminal-messages";

import { handleSocketEvent } from "../socket-handler";
import { type SocketAttachment, startSocketAttachment } from "./socket-attachment";

const attachmentIdSchema = attachMessageSchema.pick({ attachmentId: true });

/** Serves the terminal messages of one authenticated socket. See docs/protocol-terminal.md. */
export function registerTerminalHandlers(socket: Socket, channel: ServerChannel): void {
  let attachment: SocketAttachment | undefined;

  function attach(payload: unknown): void {
    const previous = attachment;
    try {
      const message = parseRequest(attachMessageSchema, payload);
      attachment = startSocketAttachment(socket, channel, message);
    } catch (error) {
      attachment = undefined;
      const { code, message } = toServerError(error);
      const attachmentId = attachmentIdSchema.safeParse(payload).data?.attachmentId;
      socket.emit(EVENTS.terminalAttached, { attachmentId, error: { code, message } });
    }
    // After the new request, so that attaching to the same terminal does not release its size.
    previous?.detach();
  }

  function detach(): void {
    attachment?.detach();
    attachment = undefined;
  }

  function getAttachment(): SocketAttachment {
    if (!attachment) throw new ApiError("conflict", "no terminal is attached");
    return attachment;
  }

  socket.on(EVENTS.terminalAttach, attach);
  socket.on(EVENTS.terminalDetach, detach);
  socket.on("disconnect", detach);
  handleSocketEvent(socket, EVENTS.terminalInput, inputMessageSchema, (message) =>
    getAttachment().receiveInput(message),
  );
  handleSocketEvent(socket, EVENTS.terminalResize, terminalSizeSchema, (size) =>
    getAttachment().resize(size),
  );
  if (socket.handshake.auth.terminal) attach(socket.handshake.auth.terminal);
}
