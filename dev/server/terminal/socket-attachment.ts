import type { Socket } from "socket.io";

import { ApiError, toServerError } from "@/lib/protocol/api-error";
import { MAX_TEXT_BYTES } from "@/lib/protocol/limits";
import { EVENTS } from "@/lib/protocol/routes";
import type { ServerChannel } from "@/lib/protocol/server-api";
import type { TerminalAttachment, TerminalFrame, TerminalSize } from "@/lib/protocol/terminal";
import {
  type AttachMessage,
  type InputMessage,
  TERMINAL_COMPRESSION,
} from "@/lib/protocol/terminal-messages";

import { createFrameEncoder } from "./frame-encoder";
import { createOutputPacer } from "./output-pacer";

const INTERRUPT_KEY = "\x03";

export interface SocketAttachment {
  receiveInput(message: InputMessage): Promise<void>;
  resize(size: TerminalSize): void;
  detach(): void;
}

/** Answers one attach request with `terminal:attached`, and then streams the terminal's frames. */
export function startSocketAttachment(
  socket: Socket,
  channel: ServerChannel,
  { attachmentId, compression, offset, ...initialRequest }: AttachMessage,
): SocketAttachment {
  const isCompressed = compression === TERMINAL_COMPRESSION;
  let request = initialRequest;
  let isDetached = false;
  let attachment: TerminalAttachment | undefined;
  let partialInput: { sequence: number; data: string } | undefined;

  const pacer = createOutputPacer({
    roundTripMs: request.roundTripMs,
    encode: createFrameEncoder(isCompressed),
    send(data, snapshot, onRendered) {
      const callback = onRendered ? [onRendered] : [];
      if (!snapshot) return void socket.emit(EVENTS.terminalOutput, data, ...callback);
      const { type: _type, ...fields } = snapshot;
      socket.emit(EVENTS.terminalSnapshot, { ...fields, data }, ...callback);
    },
    requestSnapshot() {
      attachToChannel(undefined).catch((error: unknown) => {
        // Output has been skipped, so the client must attach again. An ended session has an event.
        if (!isDetached && toServerError(error).code !== "notFound") socket.disconnect(true);
      });
    },
  });

  attachToChannel(offset).then(
    ({ lastInputSequence }) => {
      if (isDetached) return;
      socket.emit(EVENTS.terminalAttached, {
        attachmentId,
        lastInputSequence,
        compression: isCompressed ? compression : undefined,
      });
      pacer.start();
    },
    (error: unknown) => {
      const { code, message } = toServerError(error);
      socket.emit(EVENTS.terminalAttached, { attachmentId, error: { code, message } });
    },
  );

  async function attachToChannel(resumeOffset: number | undefined): Promise<TerminalAttachment> {
    attachment = await channel.attachTerminal({ ...request, offset: resumeOffset }, receiveFrame);
    if (isDetached) attachment.detach();
    return attachment;
  }

  function receiveFrame(frame: TerminalFrame): void {
    if (!isDetached) pacer.push(frame);
  }

  return {
    async receiveInput({ isPartial, ...input }) {
      if (!attachment) throw new ApiError("conflict", "input must follow terminal:attached");
      const data =
        (partialInput?.sequence === input.sequence ? partialInput.data : "") + input.data;
      partialInput = undefined;
      if (data.length > MAX_TEXT_BYTES) {
        throw new ApiError("tooLarge", `data must be at most ${MAX_TEXT_BYTES} bytes`);
      }
      if (isPartial) {
        partialInput = { sequence: input.sequence, data };
        return;
      }
      pacer.recordInput(input.kind === "keys" && data.includes(INTERRUPT_KEY));
      await attachment.sendInput({ ...input, data });
    },
    resize(size) {
      request = { ...request, ...size };
      attachment?.resize(size);
    },
    detach() {
      isDetached = true;
      pacer.stop();
      attachment?.detach();
    },
  };
}
