import { appendFile, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import fc from "fast-check";

import { createLineReader } from "./line-reader";

let directory: string;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), "panehop-lines-"));
});

afterAll(() => rm(directory, { recursive: true }));

/** Reads before the file exists, and after each append of `chunkSize` bytes. */
async function readWhileAppending(text: string, chunkSize: number) {
  const filePath = path.join(await mkdtemp(path.join(directory, "run-")), "transcript.jsonl");
  const content = Buffer.from(text);
  const lines: string[] = [];
  const readLines = createLineReader(filePath, (line) => lines.push(line));
  await readLines();
  for (let index = 0; index < content.length; index += chunkSize) {
    await appendFile(filePath, content.subarray(index, index + chunkSize));
    await readLines();
  }
  return lines;
}

test("reads each complete line once, wherever the writes end", async () => {
  const linesArbitrary = fc.array(fc.string({ unit: "grapheme" }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(linesArbitrary, fc.integer({ min: 5, max: 60 }), async (lines, chunkSize) => {
      const text = `${lines.map((line) => `${line}\n`).join("")}incomplete`;
      expect(await readWhileAppending(text, chunkSize)).toEqual(lines);
    }),
    { numRuns: 30 },
  );
});

test("reads a line that is longer than a stream chunk", async () => {
  const line = "你".repeat(100_000);
  expect(await readWhileAppending(`${line}\n`, Infinity)).toEqual([line]);
});
