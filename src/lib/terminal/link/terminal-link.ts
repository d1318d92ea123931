import type { Connection } from "@/lib/client/connection";
import { getRetryDelayMs } from "@/lib/client/retry-delay";
import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import { hasErrorCode } from "@/lib/protocol/api-error";
import { getByteLength, MAX_TEXT_BYTES } from "@/lib/protocol/limits";
import { EVENTS } from "@/lib/protocol/routes";
import type { TerminalFrame, TerminalInput, TerminalSize } from "@/lib/protocol/terminal";

import { createInputQueue } from "./input-queue";
import { type LinkAttachment, startLinkAttachment } from "./link-attachment";

export const MAX_INPUT_QUEUE_BYTES = 4096;
/** While live, the queue holds only input in flight, and has room for the largest paste. */
const MAX_LIVE_INPUT_BYTES = MAX_TEXT_BYTES + MAX_INPUT_QUEUE_BYTES;
/** The weight of a new sample. A higher one follows a change of network sooner, but jitters. */
const ROUND_TRIP_SAMPLE_WEIGHT = 0.25;

type TerminalLinkState = "detached" | "attaching" | "live" | "reconnecting" | "ended";
export type InputResult = "accepted" | "queueFull" | "tooLarge" | "ended";

export interface TerminalLinkStatus {
  state: TerminalLinkState;
  /** The keys that wait for a connection. It is 0 while live. */
  queuedKeyCount: number;
  roundTripMs?: number;
}

interface TerminalLinkOptions {
  connection: Connection;
  sessionId: string;
  inputStreamId: string;
  /** Called in order, without waiting. Resolves when the frame is rendered, and never rejects. */
  onFrame(frame: TerminalFrame): Promise<void>;
  /** Called when accepted input is dropped, because the server restarted or refused it. */
  onInputLost(): void;
}

export interface TerminalLink {
  getStatus(): TerminalLinkStatus;
  subscribeToStatus(listener: (status: TerminalLinkStatus) => void): Unsubscribe;
  /** Stays attached, across reconnections, until `detach`. Output resumes where it stopped. */
  attach(size: TerminalSize): void;
  /** Releases the connection and the terminal's size. Queued input waits for the next `attach`. */
  detach(): void;
  resize(size: TerminalSize): void;
  sendInput(kind: TerminalInput["kind"], data: string): InputResult;
  /** True while any accepted input is unacknowledged, in any state. */
  hasPendingInput(): boolean;
  discardQueuedInput(): void;
  /** Makes the next frame a snapshot. Call it, in any state, when the local buffer is lost. */
  requestSnapshot(): void;
}

/** One session's terminal, kept attached across the channels of a connection. */
export function createTerminalLink(options: TerminalLinkOptions): TerminalLink {
  const { connection, sessionId, inputStreamId, onFrame, onInputLost } = options;
  const statusEmitter = createEmitter<TerminalLinkStatus>();
  const queue = createInputQueue();
  let status: TerminalLinkStatus = { state: "detached", queuedKeyCount: 0 };
  let subscriptions: Unsubscribe[] = [];
  let size: TerminalSize | undefined;
  let attachment: LinkAttachment | undefined;
  let offset: number | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryCount = 0;

  function updateStatus(changes: Partial<TerminalLinkStatus> = {}): void {
    const next = { ...status, ...changes };
    next.queuedKeyCount = next.state === "live" ? 0 : queue.getKeyCount();
    const hasChanged =
      next.state !== status.state ||
      next.queuedKeyCount !== status.queuedKeyCount ||
      next.roundTripMs !== status.roundTripMs;
    status = hasChanged ? next : status;
    if (hasChanged) statusEmitter.emit(status);
  }

  function isAttached(): boolean {
    return status.state !== "detached" && status.state !== "ended";
  }

  function stopAttachment(): void {
    clearTimeout(retryTimer);
    attachment?.stop();
    attachment = undefined;
  }

  function startAttachment(): void {
    clearTimeout(retryTimer);
    const channel = connection.getChannel();
    if (!channel || !size) return;
    const previous = attachment;
    attachment = startLinkAttachment({
      connection,
      channel,
      queue,
      request: { sessionId, inputStreamId, ...size, offset, roundTripMs: status.roundTripMs },
      onFrame(frame) {
        offset = frame.offset;
        return onFrame(frame);
      },
      onLive() {
        retryCount = 0;
        updateStatus({ state: "live" });
      },
      onRoundTrip(sampleMs) {
        const previousMs = status.roundTripMs ?? sampleMs;
        const roundTripMs = previousMs + (sampleMs - previousMs) * ROUND_TRIP_SAMPLE_WEIGHT;
        updateStatus({ roundTripMs: Math.round(roundTripMs) });
      },
      onInputLost,
      onFramesSkipped: requestSnapshot,
      onError: handleAttachmentError,
    });
    // After the new request has replaced it, because an earlier detach would release the size.
    previous?.stop();
  }

  function handleAttachmentError(error: unknown): void {
    if (hasErrorCode(error, "notFound")) return stopLink("ended");
    stopAttachment();
    retryTimer = setTimeout(startAttachment, getRetryDelayMs(retryCount++));
    updateStatus({ state: "reconnecting" });
  }

  function handleConnectionStatus(): void {
    const { state } = connection.getStatus();
    if (attachment?.channel !== connection.getChannel()) stopAttachment();
    if (state === "connected" || (state === "connecting" && status.state === "attaching")) return;
    updateStatus({ state: "reconnecting" });
  }

  function stopLink(state: "detached" | "ended"): void {
    stopAttachment();
    for (const unsubscribe of subscriptions) unsubscribe();
    subscriptions = [];
    if (state === "ended") queue.clear();
    updateStatus({ state });
  }

  function resize(nextSize: TerminalSize): void {
    size = { columnCount: nextSize.columnCount, rowCount: nextSize.rowCount };
    attachment?.resize(size);
  }

  function requestSnapshot(): void {
    offset = undefined;
    if (attachment) startAttachment();
  }

  return {
    getStatus: () => status,
    subscribeToStatus: statusEmitter.subscribe,
    attach(initialSize) {
      resize(initialSize);
      if (status.state !== "detached") return;
      subscriptions = [
        connection.subscribeToChannels(startAttachment),
        connection.subscribeToStatus(handleConnectionStatus),
        connection.subscribeToEvents((event) => {
          if (event.type === EVENTS.sessionRemoved && event.sessionId === sessionId)
            stopLink("ended");
        }),
      ];
      const isReachable = ["connected", "connecting"].includes(connection.getStatus().state);
      startAttachment();
      updateStatus({ state: isReachable ? "attaching" : "reconnecting" });
    },
    detach() {
      if (isAttached()) stopLink("detached");
    },
    resize,
    sendInput(kind, data) {
      if (status.state === "ended") return "ended";
      const byteCount = getByteLength(data);
      if (byteCount > MAX_TEXT_BYTES) return "tooLarge";
      const capacity = status.state === "live" ? MAX_LIVE_INPUT_BYTES : MAX_INPUT_QUEUE_BYTES;
      if (queue.getByteCount() + byteCount > capacity) return "queueFull";
      if (byteCount > 0) queue.push(kind, data);
      attachment?.sendQueuedInput();
      updateStatus();
      return "accepted";
    },
    hasPendingInput: () => queue.getByteCount() > 0,
    discardQueuedInput() {
      queue.clear();
      updateStatus();
    },
    requestSnapshot,
  };
}
