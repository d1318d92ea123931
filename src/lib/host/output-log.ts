/** A larger log resumes after longer outages, but a snapshot then reaches the client sooner. */
export const MAX_RESUMABLE_BYTES = 256 * 1024;

const INITIAL_OFFSET_PER_MS = 1000;

/** The most recent bytes of one terminal's output stream. */
interface OutputLog {
  getEndOffset(): number;
  append(data: Uint8Array): void;
  /** Returns the bytes after `offset`, or undefined if the log does not have all of them. */
  read(offset: number): Uint8Array | undefined;
  /** Makes every offset issued so far unresumable. */
  clear(): void;
}

export function createOutputLog(): OutputLog {
  // Twice the capacity, so that old bytes are evicted with one copy per MAX_RESUMABLE_BYTES.
  const buffer = new Uint8Array(2 * MAX_RESUMABLE_BYTES);
  let byteCount = 0;
  // Starts from the clock, so that an offset from an earlier log or process is out of range.
  let endOffset = Date.now() * INITIAL_OFFSET_PER_MS;

  return {
    getEndOffset: () => endOffset,
    append(data) {
      const retained = data.subarray(-MAX_RESUMABLE_BYTES);
      if (byteCount + retained.length > buffer.length) {
        buffer.copyWithin(0, byteCount - MAX_RESUMABLE_BYTES, byteCount);
        byteCount = MAX_RESUMABLE_BYTES;
      }
      buffer.set(retained, byteCount);
      byteCount += retained.length;
      endOffset += data.length;
    },
    read(offset) {
      const missedCount = endOffset - offset;
      if (missedCount < 0 || missedCount > Math.min(byteCount, MAX_RESUMABLE_BYTES))
        return undefined;
      return buffer.slice(byteCount - missedCount, byteCount);
    },
    clear() {
      byteCount = 0;
      endOffset += 1;
    },
  };
}
