import type { TerminalFrame, TerminalSnapshot } from "@/lib/protocol/terminal";

import { createSendWindow } from "./send-window";

/** Sustained output is coalesced for one round trip, within these limits. */
const MIN_FRAME_INTERVAL_MS = 4;
const MAX_FRAME_INTERVAL_MS = 600;
/** Frames that skip coalescing after input or a pause: an echo, a command's output and a prompt. */
const BURST_FRAME_COUNT = 4;
const MAX_FRAME_BYTES = 64 * 1024;

/** A snapshot replaces a backlog that would take longer than this to deliver. */
const MAX_BACKLOG_MS = 1000;
/** The same limit while the user waits for the screen, after Ctrl-C or a reconnection. */
const MAX_URGENT_BACKLOG_MS = 125;
export const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;
const TYPICAL_COMPRESSION_RATIO = 8;
/** A flood's next snapshot need not wait for the last to be rendered, only for this interval. */
const FLOOD_SNAPSHOT_INTERVAL_MS = 125;
/** It does wait while more snapshot bytes than this are in flight, which would delay Ctrl-C. */
const MAX_FLOOD_BYTES = 1536;

/** Frames that may pass a closed window after Ctrl-C: the last output, and a late prompt. */
const INTERRUPT_FRAME_COUNT = 3;
/** A pause of this length after Ctrl-C is taken as the end of the interrupted output. */
const INTERRUPT_SETTLE_MS = 5;
/** Output after this time is not the answer to Ctrl-C, so it no longer waits for such a pause. */
const INTERRUPT_TIMEOUT_MS = 1000;

interface OutputPacerOptions {
  roundTripMs: number | undefined;
  encode(data: Uint8Array): string | Buffer;
  /** `snapshot` is undefined for output. `onRendered` is defined if the client must acknowledge. */
  send(data: string | Buffer, snapshot?: TerminalSnapshot, onRendered?: () => void): void;
  /** Must lead to a `push` of a snapshot. */
  requestSnapshot(): void;
}

/** Decides when the frames of one attachment are sent, merged, or replaced by a snapshot. */
export interface OutputPacer {
  push(frame: TerminalFrame): void;
  /** Starts sending. Frames pushed earlier are what the client missed. */
  start(): void;
  recordInput(isInterrupt: boolean): void;
  stop(): void;
}

export function createOutputPacer(options: OutputPacerOptions): OutputPacer {
  const window = createSendWindow(options.roundTripMs);
  /** `skipping` drops output until a snapshot may be sent, and `capturing` waits for that snapshot. */
  let mode: "streaming" | "skipping" | "capturing" = "streaming";
  let isStarted = false;
  let snapshot: TerminalSnapshot | undefined;
  let backlog: Uint8Array[] = [];
  let backlogByteCount = 0;
  /** While a snapshot that replaced a backlog is in flight, the flood probably continues. */
  let floodByteCount = 0;
  let interruptFrameCount = 0;
  let interruptedAt = -Infinity;
  let lastOutputAt = 0;
  let lastSentAt = -Infinity;
  let lastFrameByteCount = 0;
  /** A token bucket, kept as the time at which it will be full again. */
  let burstRestoredAt = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function getFrameIntervalMs(): number {
    const roundTripMs = window.getRoundTripMs();
    return Math.min(Math.max(roundTripMs, MIN_FRAME_INTERVAL_MS), MAX_FRAME_INTERVAL_MS);
  }

  function getFrameCapacityBytes(): number {
    return Math.min(window.getSizeBytes(), MAX_FRAME_BYTES);
  }

  function clearBacklog(): void {
    snapshot = undefined;
    backlog = [];
    backlogByteCount = 0;
  }

  function skipBacklogOver(durationMs: number): void {
    const capacityBytes = window.estimateCapacityBytes(durationMs) * TYPICAL_COMPRESSION_RATIO;
    if (backlogByteCount <= Math.min(capacityBytes, MAX_BACKLOG_BYTES)) return;
    clearBacklog();
    mode = "skipping";
  }

  function isBlocked(): boolean {
    return floodByteCount > 0 || !window.isOpen();
  }

  function isInterruptPending(): boolean {
    return interruptFrameCount > 0 && performance.now() - interruptedAt < INTERRUPT_TIMEOUT_MS;
  }

  function canOverlapSnapshots(): boolean {
    return mode === "skipping" && floodByteCount <= MAX_FLOOD_BYTES && window.isOpen();
  }

  /** Returns undefined if nothing can be sent before the next frame or acknowledgement. */
  function getNextSendTime(): number | undefined {
    const isIdle = mode === "streaming" && !snapshot && backlogByteCount === 0;
    if (!isStarted || isIdle || mode === "capturing") return undefined;
    if (isBlocked()) {
      if (isInterruptPending()) return lastOutputAt + INTERRUPT_SETTLE_MS;
      return canOverlapSnapshots() ? lastSentAt + FLOOD_SNAPSHOT_INTERVAL_MS : undefined;
    }
    if (mode === "skipping" || snapshot) return 0;
    if (backlogByteCount >= getFrameCapacityBytes()) {
      // Spreads a window over half a round trip. In one burst it would all queue at the bottleneck.
      const spacingMs = (window.getRoundTripMs() * lastFrameByteCount) / window.getSizeBytes() / 2;
      return spacingMs < 1 ? 0 : lastSentAt + spacingMs;
    }
    const nextTokenAt = burstRestoredAt - (BURST_FRAME_COUNT - 1) * getFrameIntervalMs();
    return Math.max(nextTokenAt, lastSentAt + MIN_FRAME_INTERVAL_MS);
  }

  function flushOutput(): void {
    clearTimeout(timer);
    for (let sendAt = getNextSendTime(); sendAt !== undefined; sendAt = getNextSendTime()) {
      const delayMs = sendAt - performance.now();
      if (delayMs > 0) {
        timer = setTimeout(flushOutput, Math.ceil(delayMs));
        return;
      }
      sendNext();
    }
  }

  function sendNext(): void {
    const isBypass = isBlocked() && isInterruptPending();
    if (isBypass) {
      interruptFrameCount--;
      skipBacklogOver(MAX_URGENT_BACKLOG_MS);
    }
    if (mode === "skipping") {
      mode = "capturing";
      options.requestSnapshot();
    } else if (snapshot) {
      sendFrame(snapshot.data, snapshot);
      snapshot = undefined;
    } else {
      sendFrame(takeBacklog(isBypass ? backlogByteCount : getFrameCapacityBytes()));
    }
  }

  function takeBacklog(maxByteCount: number): Uint8Array {
    let chunkCount = 0;
    let byteCount = 0;
    for (const chunk of backlog) {
      if (byteCount >= maxByteCount) break;
      chunkCount++;
      byteCount += chunk.length;
    }
    const bytes = Buffer.concat(backlog.splice(0, chunkCount));
    if (byteCount > maxByteCount) backlog.unshift(bytes.subarray(maxByteCount));
    backlogByteCount -= Math.min(byteCount, maxByteCount);
    return bytes.subarray(0, maxByteCount);
  }

  function sendFrame(data: Uint8Array, source?: TerminalSnapshot, isFlood = false): void {
    const encoded = options.encode(data);
    const byteCounts = { encoded: encoded.length, decoded: data.length };
    const acknowledge = window.recordFrame(byteCounts, isFlood);
    if (isFlood) floodByteCount += encoded.length;
    lastSentAt = performance.now();
    lastFrameByteCount = encoded.length;
    const intervalMs = getFrameIntervalMs();
    burstRestoredAt = Math.min(
      Math.max(burstRestoredAt, lastSentAt) + intervalMs,
      lastSentAt + BURST_FRAME_COUNT * intervalMs,
    );
    options.send(
      encoded,
      source,
      acknowledge &&
        (() => {
          acknowledge();
          if (isFlood) floodByteCount -= encoded.length;
          flushOutput();
        }),
    );
  }

  return {
    push(frame) {
      if (frame.type === "snapshot") {
        clearBacklog();
        if (mode === "capturing") sendFrame(frame.data, frame, true);
        else snapshot = frame;
        mode = "streaming";
      } else {
        lastOutputAt = performance.now();
        if (mode === "streaming") {
          backlog.push(frame.data);
          backlogByteCount += frame.data.length;
          skipBacklogOver(MAX_BACKLOG_MS);
        }
      }
      flushOutput();
    },
    start() {
      isStarted = true;
      skipBacklogOver(MAX_URGENT_BACKLOG_MS);
      flushOutput();
    },
    recordInput(isInterrupt) {
      burstRestoredAt = 0;
      if (isInterrupt) {
        interruptFrameCount = INTERRUPT_FRAME_COUNT;
        interruptedAt = performance.now();
        skipBacklogOver(MAX_URGENT_BACKLOG_MS);
      }
      flushOutput();
    },
    stop() {
      isStarted = false;
      clearBacklog();
      flushOutput();
    },
  };
}
