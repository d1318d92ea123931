import {
  createTranscriptLog,
  MAX_PAGE_TEXT_LENGTH,
  MAX_RETAINED_TEXT_LENGTH,
} from "./transcript-log";

/** The entries' ids are "0", "1" and so on. */
function createLog(texts: string[]) {
  const log = createTranscriptLog("session");
  for (const [index, text] of texts.entries()) log.append({ id: `${index}`, role: "tool", text });
  return log;
}

test.each([
  [12_000, undefined],
  [12_001, 12_001],
])("an entry of %i characters has the fullTextLength %s", (length, expected) => {
  const [entry] = createLog(["a".repeat(length)]).getPage({ limit: 1 }).entries;

  expect([entry.text.length, entry.fullTextLength]).toEqual([12_000, expected]);
});

test("does not truncate inside a surrogate pair", () => {
  const [entry] = createLog([`a${"🙂".repeat(10_000)}`]).getPage({ limit: 1 }).entries;

  expect(entry.text.slice(-2)).toBe("🙂");
});

test("truncates a tool's summary", () => {
  const tool = { name: "run", summary: "a".repeat(501) };

  const entry = createLog([]).append({ role: "tool", text: "", tool });

  expect(entry?.tool?.summary).toHaveLength(500);
});

test.each([
  [{}, ["2", "3", "4", "5", "6", "7"], true],
  [{ before: "6" }, ["0", "1", "2", "3", "4", "5"], false],
  [{ after: "0" }, ["1", "2", "3", "4", "5", "6"], true],
  [{ after: "1" }, ["2", "3", "4", "5", "6", "7"], false],
])("of eight long entries, %j selects %j with hasMore %s", (cursor, ids, hasMore) => {
  const log = createLog(Array(8).fill("a".repeat(MAX_PAGE_TEXT_LENGTH / 6)));

  const page = log.getPage({ ...cursor, limit: 50 });

  expect([page.entries.map(({ id }) => id), page.hasMore]).toEqual([ids, hasMore]);
});

describe("above the retained length", () => {
  const texts = Array(3).fill("a".repeat(MAX_RETAINED_TEXT_LENGTH / 2));

  test("says where the rest of the oldest text is", () => {
    expect(() => createLog(texts).getTextPart({ entryId: "0", offset: 0 })).toThrow("own log");
  });

  test("keeps the newer texts", () => {
    expect(createLog(texts).getTextPart({ entryId: "1", offset: texts[1].length - 2 })).toBe("aa");
  });
});
