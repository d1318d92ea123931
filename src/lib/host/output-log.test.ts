import fc from "fast-check";

import { createOutputLog, MAX_RESUMABLE_BYTES } from "./output-log";

test("reads exactly the bytes after an offset, however they were chunked", () => {
  const chunkLengths = fc.array(fc.nat(MAX_RESUMABLE_BYTES * 1.5), { maxLength: 8 });
  fc.assert(
    fc.property(chunkLengths, fc.nat(MAX_RESUMABLE_BYTES), (lengths, missedCount) => {
      const log = createOutputLog();
      const chunks = lengths.map((length, index) => Buffer.alloc(length, `chunk ${index}.`));
      for (const chunk of chunks) log.append(chunk);
      const stream = Buffer.concat(chunks);
      const offsetCount = Math.min(missedCount, stream.length);

      const data = log.read(log.getEndOffset() - offsetCount);

      expect(stream.subarray(stream.length - offsetCount).equals(data!)).toBe(true);
    }),
  );
});

test.each([
  [MAX_RESUMABLE_BYTES, MAX_RESUMABLE_BYTES],
  [MAX_RESUMABLE_BYTES + 1, undefined],
])("after %i missed bytes, the length read is %s", (missedCount, expectedLength) => {
  const log = createOutputLog();
  const offset = log.getEndOffset();

  log.append(new Uint8Array(missedCount));

  expect(log.read(offset)?.length).toBe(expectedLength);
});

test("refuses an offset beyond its end", () => {
  const log = createOutputLog();

  expect(log.read(log.getEndOffset() + 1)).toBeUndefined();
});

test("refuses the last offset from before clear", () => {
  const log = createOutputLog();
  const offset = log.getEndOffset();

  log.clear();

  expect(log.read(offset)).toBeUndefined();
});
