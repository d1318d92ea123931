import type { Socket } from "socket.io-client";
import { z } from "zod";

import { ApiError } from "@/lib/protocol/api-error";
import { EVENTS } from "@/lib/protocol/routes";
import type { ServerChannel } from "@/lib/protocol/server-api";
import type { TerminalAttachment, TerminalFrame } from "@/lib/protocol/terminal";
import {
  type AttachMessage,
  type FrameData,
  frameDataSchema,
  snapshotMessageSchema,
  TERMINAL_COMPRESSION,
} from "@/lib/protocol/terminal-messages";

import { type ErrorBody, errorBodySchema } from "./client-errors";
import { createFrameDecoder } from "./frame-decoder";
import { createInputSender } from "./input-sender";
import { describeIssue } from "./response-parser";

const attachedMessageSchema = z.object({
  attachmentId: z.int(),
  lastInputSequence: z.int().nullable().default(null),
  compression: z.literal(TERMINAL_COMPRESSION).optional(),
  error: errorBodySchema.optional(),
});

interface SocketTerminalOptions {
  socket: Socket;
  createRequest<Value>(
    start: (resolve: (value: Value) => void, reject: (error: ApiError) => void) => void,
  ): Promise<Value>;
  sendRequest(event: string, payload: object): Promise<void>;
  createError(body: ErrorBody): ApiError;
  /** The output stream cannot continue past a frame that fails to decode. */
  onProtocolError(message: string): void;
}

interface SocketTerminal {
  attach: ServerChannel["attachTerminal"];
  /** Returns the attach request made so far, if any. Later requests are sent as events. */
  takeHandshakeRequest(): AttachMessage | undefined;
}

interface PendingAttach {
  message: AttachMessage;
  onFrame(frame: TerminalFrame): void;
  resolve(attachment: TerminalAttachment): void;
  reject(error: ApiError): void;
}

interface OutputStream {
  offset: number;
  decode(data: FrameData): Uint8Array;
  onFrame(frame: TerminalFrame): void;
  /** The Socket.IO callbacks of the frames that the server wants acknowledged once rendered. */
  acknowledgements: { offset: number; send(): void }[];
}

/** The client's side of the terminal messages on one socket. See docs/protocol-terminal.md. */
export function createSocketTerminal(options: SocketTerminalOptions): SocketTerminal {
  const { socket, createRequest, sendRequest, createError, onProtocolError } = options;
  let hasSentHandshake = false;
  let lastAttachmentId = 0;
  let pendingAttach: PendingAttach | undefined;
  let stream: OutputStream | undefined;

  handleMessage(EVENTS.terminalAttached, attachedMessageSchema, (message) => {
    if (message.attachmentId !== pendingAttach?.message.attachmentId) return;
    const { message: request, onFrame, resolve, reject } = pendingAttach;
    pendingAttach = undefined;
    if (message.error) return reject(createError(message.error));
    const decode = createFrameDecoder(message.compression !== undefined);
    stream = { offset: request.offset ?? 0, decode, onFrame, acknowledgements: [] };
    resolve(createAttachment(stream, message.lastInputSequence));
  });
  handleMessage(EVENTS.terminalSnapshot, snapshotMessageSchema, (snapshot, acknowledge) => {
    receiveFrame(snapshot.data, acknowledge, (data) => ({ ...snapshot, type: "snapshot", data }));
  });
  handleMessage(EVENTS.terminalOutput, frameDataSchema, (encodedData, acknowledge) => {
    receiveFrame(encodedData, acknowledge, (data, previousOffset) => ({
      type: "output",
      offset: previousOffset + data.length,
      data,
    }));
  });

  function handleMessage<Message>(
    event: string,
    schema: z.ZodType<Message>,
    handle: (message: Message, acknowledge?: () => void) => void,
  ): void {
    socket.on(event, (payload: unknown, callback: unknown) => {
      const result = schema.safeParse(payload);
      if (!result.success) {
        return onProtocolError(`Invalid ${event} message (${describeIssue(result.error)}).`);
      }
      handle(result.data, typeof callback === "function" ? () => callback() : undefined);
    });
  }

  function receiveFrame(
    encodedData: FrameData,
    acknowledge: (() => void) | undefined,
    createFrame: (data: Uint8Array, previousOffset: number) => TerminalFrame,
  ): void {
    // Until `terminal:attached` arrives, frames belong to the previous attachment.
    if (!stream) return acknowledge?.();
    let frame: TerminalFrame;
    try {
      frame = createFrame(stream.decode(encodedData), stream.offset);
    } catch (error) {
      return onProtocolError(`Terminal output could not be decoded (${String(error)}).`);
    }
    stream.offset = frame.offset;
    if (acknowledge) stream.acknowledgements.push({ offset: frame.offset, send: acknowledge });
    stream.onFrame(frame);
  }

  /** The server keeps a callback until it is called, so every outstanding one is called here. */
  function endStream(): void {
    for (const { send } of stream?.acknowledgements ?? []) send();
    stream = undefined;
  }

  function createAttachment(
    ownStream: OutputStream,
    lastInputSequence: number | null,
  ): TerminalAttachment {
    return {
      lastInputSequence,
      sendInput: createInputSender((message) =>
        stream === ownStream
          ? sendRequest(EVENTS.terminalInput, message)
          : Promise.reject(new ApiError("conflict", "The terminal is no longer attached")),
      ),
      resize(size) {
        if (stream === ownStream) socket.emit(EVENTS.terminalResize, size);
      },
      acknowledgeOutput(offset) {
        const { acknowledgements } = ownStream;
        while (acknowledgements[0] && acknowledgements[0].offset <= offset) {
          acknowledgements.shift()?.send();
        }
      },
      detach() {
        if (stream !== ownStream) return;
        socket.emit(EVENTS.terminalDetach, {});
        endStream();
      },
    };
  }

  return {
    attach: (request, onFrame) =>
      createRequest((resolve, reject) => {
        pendingAttach?.reject(new ApiError("conflict", "A newer attach request replaced this one"));
        const message: AttachMessage = {
          ...request,
          attachmentId: ++lastAttachmentId,
          compression: TERMINAL_COMPRESSION,
        };
        pendingAttach = { message, onFrame, resolve, reject };
        if (hasSentHandshake) socket.emit(EVENTS.terminalAttach, message);
        endStream();
      }),
    takeHandshakeRequest() {
      hasSentHandshake = true;
      return pendingAttach?.message;
    },
  };
}
