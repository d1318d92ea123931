export const PROTOCOL_VERSION = 1;

/** Applies to one paste, reply or first prompt, encoded as UTF-8. */
export const MAX_TEXT_BYTES = 1_000_000;
/** One JSON body or socket message. JSON escapes a control character as six bytes. */
export const MAX_JSON_BYTES = 6 * MAX_TEXT_BYTES + 10_000;
export const MAX_TITLE_LENGTH = 120;
export const MAX_RECORDING_MS = 5 * 60_000;
export const MAX_RECORDING_BYTES = 10_000_000;
export const MAX_TRANSCRIPT_PAGE_SIZE = 200;
/** In UTF-16 code units. A longer entry is truncated, and the rest is requested in parts. */
export const MAX_ENTRY_TEXT_LENGTH = 12_000;
export const MAX_TEXT_PART_LENGTH = 48_000;
export const MAX_HISTORY_PAGE_SIZE = 1000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_ROW_COUNT = 200;

export function getByteLength(text: string): number {
  return new TextEncoder().encode(text).length;
}
