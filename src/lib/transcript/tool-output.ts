export type DiffLineKind = "added" | "removed" | "header" | "context";

interface DiffLine {
  kind: DiffLineKind;
  text: string;
}

const DIFF_START_PATTERN = /^(?:diff --git |--- .*\r?\n\+\+\+ |@@ )/;
/** A removed SQL comment also starts with "--- ", so a file header needs all three lines. */
const FILE_HEADER_PATTERN = /^--- .*\r?\n\+\+\+ .*\r?\n(?=@@)/gm;
// oxlint-disable-next-line no-control-regex -- It matches ANSI control sequences.
const CONTROL_SEQUENCE_PATTERN = /\u001b\[[0-?]*[ -/]*[@-~]/g;

export function isUnifiedDiff(text: string): boolean {
  return DIFF_START_PATTERN.test(text);
}

export function countDiffLines(diff: string): { addedCount: number; removedCount: number } {
  const hunks = diff.replace(FILE_HEADER_PATTERN, "");
  return {
    addedCount: hunks.match(/^\+/gm)?.length ?? 0,
    removedCount: hunks.match(/^-/gm)?.length ?? 0,
  };
}

/** `diff` may be any run of whole lines from a unified diff. */
export function parseDiffLines(diff: string): DiffLine[] {
  const lines = diff.split("\n");
  const isFileHeaderAt = (index: number): boolean =>
    ["--- ", "+++ ", "@@"].every((prefix, offset) => lines[index + offset]?.startsWith(prefix));

  function getKind(line: string, index: number): DiffLineKind {
    if (isFileHeaderAt(index) || isFileHeaderAt(index - 1)) return "header";
    if (line.startsWith("+")) return "added";
    if (line.startsWith("-")) return "removed";
    return /^(?:@@|diff --git |index |\\ )/.test(line) ? "header" : "context";
  }

  return lines.map((text, index) => ({ kind: getKind(text, index), text }));
}

/** Removes colour codes, carriage returns and the final line break, and expands tabs. */
export function formatOutput(text: string): string {
  return text
    .replace(CONTROL_SEQUENCE_PATTERN, "")
    .replace(/\r\n?/g, "\n")
    .replace(/\t/g, "    ")
    .replace(/\n$/, "");
}
