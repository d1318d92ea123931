export interface ChunkLimits {
  maxLineCount: number;
  /** In UTF-16 code units. */
  maxLength: number;
}

/** Returns the start of `text`, cut after a line break unless its first line is too long. */
export function getFirstChunk(text: string, { maxLineCount, maxLength }: ChunkLimits): string {
  const lines = text.slice(0, maxLength).split("\n", maxLineCount + 1);
  if (text.length <= maxLength && lines.length <= maxLineCount) return text;
  if (lines.length > 1) return `${lines.slice(0, -1).join("\n")}\n`;
  const isSurrogatePairSplit = (text.codePointAt(maxLength - 1) ?? 0) > 0xffff;
  return text.slice(0, isSurrogatePairSplit ? maxLength - 1 : maxLength);
}

/** The chunks concatenate to `text`. */
export function splitIntoChunks(text: string, limits: ChunkLimits): string[] {
  const chunks: string[] = [];
  for (let offset = 0; offset < text.length;) {
    const chunk = getFirstChunk(text.slice(offset, offset + limits.maxLength + 1), limits);
    chunks.push(chunk);
    offset += chunk.length;
  }
  return chunks;
}
