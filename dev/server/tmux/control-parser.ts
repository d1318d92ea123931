export type ControlMessage =
  /** `ageMs` is how long tmux buffered `data`. */
  | { type: "output"; paneId: string; ageMs: number; data: Uint8Array }
  | { type: "reply"; isError: boolean; lines: string[] }
  | { type: "notification"; name: string; fields: string[] };

const LINE_FEED = 0x0a;
const BACKSLASH = 0x5c;
const DIGIT_ZERO = 0x30;
const MAX_OUTPUT_HEADER_BYTES = 80;
const OUTPUT_HEADER_PATTERN = /^%extended-output (%\d+) (\d+) [^:]*: /;

/** Returns a function that accepts the output of a `pause-after` control client in any chunks. */
export function createControlParser(
  onMessage: (message: ControlMessage) => void,
): (chunk: Buffer) => void {
  let partialLine: Buffer = Buffer.alloc(0);
  let block: { guard: string; lines: string[] } | undefined;

  function parseBlockLine(
    { guard, lines }: { guard: string; lines: string[] },
    line: string,
  ): void {
    // Captured pane text can start with "%end", so only the whole guard line ends a block.
    const isError = line === `%error ${guard}`;
    if (!isError && line !== `%end ${guard}`) {
      lines.push(line);
      return;
    }
    block = undefined;
    // The last field is 0 for the attach command and for hooks, which the client did not send.
    if (!guard.endsWith(" 0")) onMessage({ type: "reply", isError, lines });
  }

  function parseLine(line: Buffer): void {
    if (block) return parseBlockLine(block, line.toString());
    const header = OUTPUT_HEADER_PATTERN.exec(line.toString("latin1", 0, MAX_OUTPUT_HEADER_BYTES));
    if (header) {
      const data = decodeOutput(line.subarray(header[0].length));
      return onMessage({ type: "output", paneId: header[1] ?? "", ageMs: Number(header[2]), data });
    }
    const [name = "", ...fields] = line.toString().split(" ");
    if (name === "%begin") block = { guard: fields.join(" "), lines: [] };
    else onMessage({ type: "notification", name, fields });
  }

  return (chunk) => {
    let remaining = Buffer.concat([partialLine, chunk]);
    for (let end = remaining.indexOf(LINE_FEED); end !== -1; end = remaining.indexOf(LINE_FEED)) {
      parseLine(remaining.subarray(0, end));
      remaining = remaining.subarray(end + 1);
    }
    partialLine = remaining;
  };
}

/** Decodes `\ooo` escapes. It works on bytes, because tmux splits UTF-8 sequences between lines. */
function decodeOutput(escaped: Buffer): Uint8Array {
  const data = new Uint8Array(escaped.length);
  const getDigit = (index: number): number => (escaped[index] ?? DIGIT_ZERO) - DIGIT_ZERO;
  let length = 0;
  for (let index = 0; index < escaped.length; index++) {
    let byte = escaped[index] ?? 0;
    if (byte === BACKSLASH) {
      byte = getDigit(index + 1) * 64 + getDigit(index + 2) * 8 + getDigit(index + 3);
      index += 3;
    }
    data[length++] = byte;
  }
  return data.subarray(0, length);
}
