/* oxlint-disable no-control-regex -- these patterns match terminal control sequences. */
import { applyRendition, formatRendition, type GraphicRendition } from "./graphic-rendition";

/** The latest output of a pane, which holds the parser state that tmux does not report. */
export interface OutputTail {
  /** Returns true if `data` completes a sequence that erases the screen or leaves the alternate one. */
  append(data: Uint8Array): boolean;
  /** Returns the bytes that restore the attributes, the character set and an incomplete character. */
  getParserState(): Buffer;
  clear(): void;
}

/** Attributes that were set earlier than this are not restored. Each snapshot scans these bytes. */
const TAIL_BYTES = 16_384;
const ERASE_PATTERN = /\x1b\[[23]J|\x1b\[H\x1b\[J|\x1b\[\?(?:1049|1047|47)l|\x1bc/g;
const MAX_ERASE_LENGTH = "\x1b[?1049l".length;
const INCOMPLETE_UTF8_PATTERN =
  /(?:[\xc2-\xdf]|[\xe0-\xef][\x80-\xbf]?|[\xf0-\xf4][\x80-\xbf]{0,2})$/;

export function createOutputTail(): OutputTail {
  // Latin-1, so that each character is one byte.
  let tail = "";

  return {
    append(data) {
      const overlap = tail.slice(1 - MAX_ERASE_LENGTH);
      const text = Buffer.from(data.buffer, data.byteOffset, data.length).toString("latin1");
      tail = (tail + text).slice(-TAIL_BYTES);
      const matches = Array.from((overlap + text).matchAll(ERASE_PATTERN));
      return matches.some((match) => match.index + match[0].length > overlap.length);
    },
    getParserState() {
      const rendition: GraphicRendition = new Map();
      applyRendition(rendition, tail);
      const isLast = (sequence: string, opposite: string): boolean =>
        tail.lastIndexOf(sequence) > tail.lastIndexOf(opposite);
      const sequences = [
        formatRendition(rendition),
        isLast("\x1b(0", "\x1b(B") ? "\x1b(0" : "",
        isLast("\x0e", "\x0f") ? "\x0e" : "",
        INCOMPLETE_UTF8_PATTERN.exec(tail.slice(-3))?.[0] ?? "",
      ];
      return Buffer.from(sequences.join(""), "latin1");
    },
    clear() {
      tail = "";
    },
  };
}
