/* oxlint-disable no-control-regex -- these patterns match terminal control sequences. */
import type { HistoryLine } from "@/lib/protocol/records";

import {
  applyRendition,
  formatRendition,
  removeRendition,
  type GraphicRendition,
} from "./graphic-rendition";

const SHIFT_OUT = "\x0e";
const SHIFT_IN = "\x0f";
const HYPERLINK_PATTERN = /\x1b\]8;.*?\x1b\\/g;
const LEADING_SGR_PATTERN = /^(?:\x1b\[[\d;:]*m)+/;
const LINE_DRAWING_TOKEN_PATTERN = /\x1b\[[\d;:]*m|[\x0e\x0f`-~]/g;
/** The DEC Special Graphics characters for "`" to "~". */
const LINE_DRAWING_CHARACTERS = "◆▒␉␌␍␊°±␤␋┘┐┌└┼⎺⎻─⎼⎽├┤┴┬│≤≥π≠£·";

/**
 * Converts the lines of `capture-pane -e -N` to rows that each start from default attributes.
 * `joinedLines` is the same range from `capture-pane -J`, which shows the rows that are wrapped.
 * The row at `fullRowIndex` keeps its trailing spaces.
 */
export function parseRows(
  lines: string[],
  joinedLines: string[],
  fullRowIndex?: number,
): HistoryLine[] {
  const styledLines = lines.map((line) => line.replace(HYPERLINK_PATTERN, ""));
  const wrappedFlags = getWrappedFlags(styledLines, joinedLines);
  const rendition: GraphicRendition = new Map();

  return convertLineDrawing(styledLines).map((line, index) => {
    const content = line.replace(LEADING_SGR_PATTERN, "");
    applyRendition(rendition, line.slice(0, line.length - content.length));
    const styledText = content && formatRendition(rendition) + content;
    applyRendition(rendition, content);
    // tmux pads a row with blank cells, which matter only if they are styled or the line continues.
    const hasPadding = rendition.size === 0 && !wrappedFlags[index + 1] && index !== fullRowIndex;
    const text = hasPadding ? styledText.replace(/(?<! ) +$/, "") : styledText;
    return wrappedFlags[index] ? { text, isWrapped: true } : { text };
  });
}

/** A row continues the previous one if the joined text has no line feed between them. */
function getWrappedFlags(styledLines: string[], joinedLines: string[]): boolean[] {
  const joinedText = `${joinedLines.join("\n")}\n`;
  const flags = [false];
  let position = 0;
  for (const line of styledLines) {
    const plainLine = removeRendition(line).replace(/[\x0e\x0f]/g, "");
    // From tmux 3.4, -J omits the padding that -N includes, so only the common prefix is consumed.
    let length = 0;
    while (length < plainLine.length && plainLine[length] === joinedText[position + length])
      length++;
    position += length;
    const hasLineFeed = joinedText[position] === "\n";
    if (hasLineFeed) position++;
    flags.push(!hasLineFeed && length > 0);
  }
  return flags;
}

/** tmux writes line-drawing cells as ASCII between SO and SI, and the shift carries across lines. */
function convertLineDrawing(lines: string[]): string[] {
  let isShifted = false;

  function convertToken(token: string): string {
    if (token === SHIFT_OUT || token === SHIFT_IN) {
      isShifted = token === SHIFT_OUT;
      return "";
    }
    if (!isShifted || token.length > 1) return token;
    return LINE_DRAWING_CHARACTERS.charAt(token.charCodeAt(0) - "`".charCodeAt(0));
  }

  return lines.map((line) =>
    isShifted || line.includes(SHIFT_OUT)
      ? line.replace(LINE_DRAWING_TOKEN_PATTERN, convertToken)
      : line,
  );
}
