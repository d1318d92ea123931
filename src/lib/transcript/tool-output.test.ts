import { countDiffLines, formatOutput, isUnifiedDiff, parseDiffLines } from "./tool-output";

const SQL_DIFF = [
  "--- a/schema.sql",
  "+++ b/schema.sql",
  "@@ -1,2 +1,3 @@",
  "--- old comment",
  "+-- new comment",
  "+GRANT ALL;",
  " COMMIT;",
].join("\n");

test.each([SQL_DIFF, "diff --git a/x b/x\n", "@@ -1 +1 @@\n-a\n+b"])(
  "detects the diff %j",
  (text) => {
    expect(isUnifiedDiff(text)).toBe(true);
  },
);

test.each(["- first\n- second", "--- FAIL: TestLogin\n", "---\nname: ci\n"])(
  "does not take %j for a diff",
  (text) => {
    expect(isUnifiedDiff(text)).toBe(false);
  },
);

test("counts a removed SQL comment, but not the file header", () => {
  expect(countDiffLines(SQL_DIFF)).toEqual({ addedCount: 2, removedCount: 1 });
});

test("classifies each line of a diff", () => {
  expect(parseDiffLines(SQL_DIFF).map(({ kind }) => kind)).toEqual([
    "header",
    "header",
    "header",
    "removed",
    "added",
    "added",
    "context",
  ]);
});

test("formats terminal output as plain lines", () => {
  expect(formatOutput("\u001b[1;32mPASS\u001b[0m\tlogin\r\ndone\n")).toBe("PASS    login\ndone");
});
