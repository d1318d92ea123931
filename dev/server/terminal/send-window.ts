/** In encoded bytes. Half a second at 64 kbit/s, which is the longest that an echo can wait. */
export const MIN_WINDOW_BYTES = 4096;
/** In decoded bytes. Bounds the client's render queue, however well the output compresses. */
export const MAX_UNRENDERED_BYTES = 512 * 1024;
/** The window grows while queueing delay is below this. More gives throughput and costs latency. */
const MAX_QUEUEING_DELAY_MS = 100;
/** Fewer acknowledgements save bytes, and more of them keep the window from stalling. */
const ACKNOWLEDGEMENTS_PER_WINDOW = 3;
/** The first frames are all acknowledged, because one sample may include a slow first render. */
const INITIAL_SAMPLE_COUNT = 3;
const DEFAULT_ROUND_TRIP_MS = 50;

interface ByteCounts {
  encoded: number;
  decoded: number;
}

/** Limits the unacknowledged output of one attachment, adapting to the delay that it causes. */
export interface SendWindow {
  getSizeBytes(): number;
  /** The lowest round-trip time measured, which is the one without queueing. */
  getRoundTripMs(): number;
  /** The encoded bytes that the link can probably deliver in `durationMs`. */
  estimateCapacityBytes(durationMs: number): number;
  isOpen(): boolean;
  /** If the frame needs an acknowledgement, returns the function to call when that arrives. */
  recordFrame(frame: ByteCounts, isAcknowledgementRequired: boolean): (() => void) | undefined;
}

export function createSendWindow(initialRoundTripMs = DEFAULT_ROUND_TRIP_MS): SendWindow {
  const inFlight: ByteCounts = { encoded: 0, decoded: 0 };
  /** The part of `inFlight` that no requested acknowledgement covers yet. */
  let uncovered: ByteCounts = { encoded: 0, decoded: 0 };
  let sizeBytes = MIN_WINDOW_BYTES;
  let minRoundTripMs: number | undefined;
  let frameCount = 0;
  let hasSeenQueueing = false;

  function getRoundTripMs(): number {
    return minRoundTripMs ?? initialRoundTripMs;
  }

  function getUsedFraction({ encoded, decoded }: ByteCounts): number {
    return Math.max(encoded / sizeBytes, decoded / MAX_UNRENDERED_BYTES);
  }

  function handleAcknowledgement(covered: ByteCounts, sampleMs: number): void {
    minRoundTripMs = Math.min(minRoundTripMs ?? sampleMs, sampleMs);
    if (sampleMs - minRoundTripMs > MAX_QUEUEING_DELAY_MS) {
      hasSeenQueueing = true;
      sizeBytes = Math.max(MIN_WINDOW_BYTES, sizeBytes - Math.ceil(covered.encoded / 2));
    } else if (inFlight.encoded >= sizeBytes / 2) {
      // A window that is mostly unused has not been tested, so it does not grow.
      sizeBytes += covered.encoded;
    }
    inFlight.encoded -= covered.encoded;
    inFlight.decoded -= covered.decoded;
  }

  return {
    getSizeBytes: () => sizeBytes,
    getRoundTripMs,
    estimateCapacityBytes(durationMs) {
      const roundTripCount = durationMs / getRoundTripMs();
      // Until the window finds the link's limit, it doubles with every round trip.
      const growingWindowCount = hasSeenQueueing ? 0 : 2 ** roundTripCount - 1;
      return sizeBytes * Math.max(roundTripCount, growingWindowCount);
    },
    // A window that shrank may be full of uncovered bytes, which no acknowledgement would release.
    isOpen: () => getUsedFraction(inFlight) < 1 || inFlight.encoded === uncovered.encoded,
    recordFrame(frame, isAcknowledgementRequired) {
      for (const counts of [inFlight, uncovered]) {
        counts.encoded += frame.encoded;
        counts.decoded += frame.decoded;
      }
      const isDue =
        ++frameCount <= INITIAL_SAMPLE_COUNT ||
        getUsedFraction(uncovered) >= 1 / ACKNOWLEDGEMENTS_PER_WINDOW ||
        getUsedFraction(inFlight) >= 1;
      if (!isDue && !isAcknowledgementRequired) return undefined;
      const covered = uncovered;
      const sentAt = performance.now();
      uncovered = { encoded: 0, decoded: 0 };
      return () => handleAcknowledgement(covered, performance.now() - sentAt);
    },
  };
}
