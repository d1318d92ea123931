import { type CellPosition, getColumnTexts, type RowReader } from "./row";

// Format characters end a URL, because one that reverses the text could disguise its host.
const URL_PATTERN = /https?:\/\/[\w[][^\s<>"`\u2500-\u259f\p{Cf}]*/giu;
const WORD_PATTERN = /[^\s()[\]{}<>'"`,;|\u2500-\u259f]+/g;
const TRAILING_PUNCTUATION = ".,;:!?'*";
const OPENING_BRACKETS: Record<string, string> = { ")": "(", "]": "[", "}": "{" };

/** Bounds the search in one very long line, such as minified JSON. */
const MAX_WRAPPED_ROW_COUNT = 100;

/** Both ends are included, and `start` is not after `end`. */
export interface CellRange {
  start: CellPosition;
  end: CellPosition;
}

interface LineCell extends CellPosition {
  /** The offset of the cell's character in the line's text. */
  offset: number;
}

export function compareCells(first: CellPosition, second: CellPosition): number {
  return first.rowIndex - second.rowIndex || first.columnIndex - second.columnIndex;
}

/** Returns the text of `range`, with line breaks only between rows that are not wrapped. */
export function getRangeText(getRow: RowReader, { start, end }: CellRange): string {
  const lines: string[][] = [];
  for (let rowIndex = start.rowIndex; rowIndex <= end.rowIndex; rowIndex += 1) {
    const row = getRow(rowIndex);
    if (!row) continue;
    const texts = getColumnTexts(row).slice(
      rowIndex === start.rowIndex ? start.columnIndex : 0,
      rowIndex === end.rowIndex ? end.columnIndex + 1 : undefined,
    );
    const previousLine = lines.at(-1);
    if (row.isWrapped && previousLine) previousLine.push(...texts);
    else lines.push(texts);
  }
  return lines.map((texts) => texts.join("").trimEnd()).join("\n");
}

export function findUrlAt(getRow: RowReader, position: CellPosition): CellRange | undefined {
  return findMatchAt(getRow, position, URL_PATTERN, trimUrl);
}

/** A URL counts as one word. */
export function findWordAt(getRow: RowReader, position: CellPosition): CellRange | undefined {
  return (
    findUrlAt(getRow, position) ??
    findMatchAt(getRow, position, WORD_PATTERN, (word) => word.replace(/(?<=\w)[.:]$/, ""))
  );
}

function findMatchAt(
  getRow: RowReader,
  position: CellPosition,
  pattern: RegExp,
  trimMatch: (match: string) => string,
): CellRange | undefined {
  const { text, cells } = readLine(getRow, position.rowIndex);
  const target = cells.find((cell) => compareCells(cell, position) === 0);
  if (!target) return undefined;
  for (const match of text.matchAll(pattern)) {
    const endOffset = match.index + trimMatch(match[0]).length;
    if (target.offset < match.index || target.offset >= endOffset) continue;
    const matched = cells.filter(({ offset }) => offset >= match.index && offset < endOffset);
    return { start: matched[0] ?? target, end: matched.at(-1) ?? target };
  }
  return undefined;
}

/** Joins the row at `rowIndex` with the rows that it wraps from and to. */
function readLine(getRow: RowReader, rowIndex: number): { text: string; cells: LineCell[] } {
  let firstIndex = rowIndex;
  let lastIndex = rowIndex;
  while (rowIndex - firstIndex < MAX_WRAPPED_ROW_COUNT && getRow(firstIndex)?.isWrapped) {
    firstIndex -= 1;
  }
  while (lastIndex - rowIndex < MAX_WRAPPED_ROW_COUNT && getRow(lastIndex + 1)?.isWrapped) {
    lastIndex += 1;
  }

  let text = "";
  let offset = 0;
  const cells: LineCell[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const row = getRow(index);
    for (const [columnIndex, columnText] of (row ? getColumnTexts(row) : []).entries()) {
      if (columnText !== "") offset = text.length;
      cells.push({ rowIndex: index, columnIndex, offset });
      text += columnText;
    }
  }
  return { text, cells };
}

/** Removes the punctuation and the closing brackets that belong to the sentence around a URL. */
function trimUrl(url: string): string {
  let trimmed = url;
  while (hasTrailingPunctuation(trimmed)) trimmed = trimmed.slice(0, -1);
  return trimmed;
}

function hasTrailingPunctuation(url: string): boolean {
  const lastCharacter = url.slice(-1);
  const openingBracket = OPENING_BRACKETS[lastCharacter];
  if (!openingBracket) return TRAILING_PUNCTUATION.includes(lastCharacter);
  return url.split(lastCharacter).length > url.split(openingBracket).length;
}
