import fc from "fast-check";

import { getFirstChunk, splitIntoChunks } from "./text-chunks";

const LIMITS = { maxLineCount: 2, maxLength: 10 };

test.each([
  ["keeps a text within the limits whole", "one\ntwo", "one\ntwo"],
  ["cuts after maxLineCount lines", "a\nb\nc", "a\nb\n"],
  ["cuts at the last line break before maxLength", "one\nlong second line", "one\n"],
  ["cuts a first line that exceeds maxLength", "0123456789abc", "0123456789"],
  ["does not split a surrogate pair", "012345678😀", "012345678"],
])("getFirstChunk %s", (_title, text, expected) => {
  expect(getFirstChunk(text, LIMITS)).toBe(expected);
});

test("splitIntoChunks returns bounded chunks that concatenate to the text", () => {
  const texts = fc.string({ unit: fc.constantFrom("a", "\n", "😀"), maxLength: 200, size: "max" });
  fc.assert(
    fc.property(texts, (text) => {
      const chunks = splitIntoChunks(text, LIMITS);

      expect(chunks.join("")).toBe(text);
      expect(chunks.filter(({ length }) => length > LIMITS.maxLength)).toEqual([]);
    }),
  );
});
