import type { Connection } from "@/lib/client/connection";
import { hasErrorCode } from "@/lib/protocol/api-error";
import type { ServerChannel } from "@/lib/protocol/server-api";
import {
  isSameSize,
  type TerminalAttachment,
  type TerminalAttachRequest,
  type TerminalFrame,
  type TerminalInput,
  type TerminalSize,
} from "@/lib/protocol/terminal";

import type { InputQueue } from "./input-queue";

/** An unanswered request starts a probe after this time. With the probe's timeout, under 5 s. */
const PROBE_DELAY_MS = 1500;
/** Bounds memory if the server has no flow control. Beyond it, output is skipped for a snapshot. */
export const MAX_UNRENDERED_BYTES = 8_000_000;
/** Longer input takes time to transmit, so its acknowledgement does not measure the round trip. */
const MAX_TIMED_INPUT_LENGTH = 64;

/** No callback is called synchronously from `startLinkAttachment`, or after it has stopped. */
interface LinkAttachmentOptions {
  connection: Connection;
  channel: ServerChannel;
  queue: InputQueue;
  request: TerminalAttachRequest;
  onFrame(frame: TerminalFrame): Promise<void>;
  onLive(): void;
  onRoundTrip(sampleMs: number): void;
  onInputLost(): void;
  onFramesSkipped(): void;
  onError(error: unknown): void;
}

export interface LinkAttachment {
  channel: ServerChannel;
  sendQueuedInput(): void;
  resize(size: TerminalSize): void;
  stop(): void;
}

/** One attach request of a terminal link, from the request until its channel or the link ends it. */
export function startLinkAttachment(options: LinkAttachmentOptions): LinkAttachment {
  const { connection, channel, queue, request } = options;
  let isActive = true;
  let attachment: TerminalAttachment | undefined;
  let size: TerminalSize = request;
  let renderedOffset: number | undefined;
  let unrenderedByteCount = 0;
  let isSkippingFrames = false;
  let unansweredCount = 0;
  let probeTimer: ReturnType<typeof setInterval> | undefined;

  // A request that joins the handshake also waits for the connection, so it is not timed.
  const isConnected = connection.getStatus().state === "connected";
  watchRequest(channel.attachTerminal(request, receiveFrame), isConnected).then(
    handleAttached,
    (error: unknown) => isActive && options.onError(error),
  );

  /** Probes the connection while a request is unanswered, and samples the round-trip time. */
  async function watchRequest<Value>(response: Promise<Value>, isTimed: boolean): Promise<Value> {
    const startedAt = Date.now();
    unansweredCount++;
    probeTimer ??= setInterval(probeConnection, PROBE_DELAY_MS);
    try {
      const value = await response;
      if (isTimed && isActive) options.onRoundTrip(Date.now() - startedAt);
      return value;
    } finally {
      clearInterval(probeTimer);
      const isWaiting = --unansweredCount > 0 && isActive;
      probeTimer = isWaiting ? setInterval(probeConnection, PROBE_DELAY_MS) : undefined;
    }
  }

  function probeConnection(): void {
    if (connection.getStatus().state === "connected") connection.retryNow();
  }

  function handleAttached(result: TerminalAttachment): void {
    if (!isActive) return result.detach();
    attachment = result;
    if (!isSameSize(size, request)) attachment.resize(size);
    if (renderedOffset !== undefined) attachment.acknowledgeOutput(renderedOffset);
    const isInputLost = queue.resume(attachment.lastInputSequence);
    sendQueuedInput();
    options.onLive();
    if (isInputLost) options.onInputLost();
  }

  function receiveFrame(frame: TerminalFrame): void {
    isSkippingFrames ||= unrenderedByteCount > MAX_UNRENDERED_BYTES;
    if (!isActive || isSkippingFrames) return;
    const { offset, data } = frame;
    const byteCount = data.length;
    unrenderedByteCount += byteCount;
    void options.onFrame(frame).then(() => {
      unrenderedByteCount -= byteCount;
      renderedOffset = offset;
      if (!isActive) return;
      attachment?.acknowledgeOutput(offset);
      if (isSkippingFrames && unrenderedByteCount === 0) options.onFramesSkipped();
    });
  }

  function sendQueuedInput(): void {
    if (!attachment) return;
    for (const input of queue.takeUnsentInputs()) {
      watchRequest(attachment.sendInput(input), input.data.length <= MAX_TIMED_INPUT_LENGTH).then(
        // Also after `stop`: input that was in flight at a detach is acknowledged after it.
        () => queue.acknowledge(input.sequence),
        (error: unknown) => isActive && handleInputError(input, error),
      );
    }
  }

  /** A lost channel stops the attachment first, so an error here is the server's refusal. */
  function handleInputError(input: TerminalInput, error: unknown): void {
    // `conflict` means that the attachment is gone, and the input is sent again on the next one.
    if (hasErrorCode(error, "notFound") || hasErrorCode(error, "conflict")) {
      return options.onError(error);
    }
    queue.remove(input.sequence);
    options.onInputLost();
  }

  return {
    channel,
    sendQueuedInput,
    resize(nextSize) {
      if (!isSameSize(size, nextSize)) attachment?.resize(nextSize);
      size = nextSize;
    },
    stop() {
      isActive = false;
      clearInterval(probeTimer);
      attachment?.detach();
    },
  };
}
