import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";

const LINE_FEED = 0x0a;

/**
 * Returns a function that passes each complete line that was appended since its last call to
 * `onLine`. A file that does not exist yet has no lines.
 */
export function createLineReader(
  filePath: string,
  onLine: (line: string) => void,
): () => Promise<void> {
  let offset = 0;

  return async () => {
    const size = await getFileSize(filePath);
    if (size <= offset) return;
    let lineParts: Buffer[] = [];
    for await (const chunk of createReadStream(filePath, { start: offset, end: size - 1 })) {
      let remaining = chunk as Buffer;
      for (let end = remaining.indexOf(LINE_FEED); end !== -1; end = remaining.indexOf(LINE_FEED)) {
        const line = Buffer.concat([...lineParts, remaining.subarray(0, end)]);
        lineParts = [];
        remaining = remaining.subarray(end + 1);
        offset += line.length + 1;
        onLine(line.toString());
      }
      lineParts.push(remaining);
    }
  };
}

async function getFileSize(filePath: string): Promise<number> {
  try {
    return (await stat(filePath)).size;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") return 0;
    throw error;
  }
}
