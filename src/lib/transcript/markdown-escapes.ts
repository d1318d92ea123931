const LIST_MARKER = String.raw`(?:[-*+]|\d{1,9}[.)]) +`;
const FENCED_CODE = String.raw`^[ \t>]*(?:${LIST_MARKER})?(\`{3,}(?=[^\`\n]*$)|~{3,})[^]*?(?:^[ \t>]*\1[\`~]*[ \t]*$|(?![^]))`;
const INDENTED_CODE = String.raw`^(?: {4}|\t)(?![ \t]*${LIST_MARKER}).*`;
const CODE_SPAN = String.raw`(?<!\`)(\`+)(?!\`)(?:(?!\n\n)[^])*?(?<!\`)\2(?!\`)`;
const HTML_BLOCK_START = String.raw`^[ \t>]*(?:${LIST_MARKER})?<(?=[!?]|/?[a-z][a-z\d-]*(?:[\s/>]|$))`;
const SPOILER_DELIMITER = String.raw`(?<!\\)\|\|`;

/** Code comes first, so that no syntax inside it is matched. */
const SYNTAX_PATTERN = new RegExp(
  `${FENCED_CODE}|${INDENTED_CODE}|${CODE_SPAN}|(${HTML_BLOCK_START}|${SPOILER_DELIMITER})`,
  "gim",
);

/** A private-use character. */
const TAB_PLACEHOLDER = "\uE009";

/**
 * Protects the text that the Markdown parser would lose, and for which it has no flag. It drops a
 * block that starts with an HTML tag, hides the middle of `a || b || c` as a spoiler, and turns the
 * tabs that indent code into spaces. Only a top-level fence reaches `restoreTabs` on every platform.
 */
export function escapeMarkdown(markdown: string): string {
  return markdown.replace(
    SYNTAX_PATTERN,
    (match, fence?: string, _backticks?: string, hidingSyntax?: string) => {
      if (hidingSyntax) return match.replace(/[<|]/g, "\\$&");
      if (!fence || !match.startsWith(fence)) return match;
      return match.replace(/^\t+/gm, (tabs) => TAB_PLACEHOLDER.repeat(tabs.length));
    },
  );
}

/** Takes the content of a code block from Markdown that `escapeMarkdown` returned. */
export function restoreTabs(code: string): string {
  return code.replaceAll(TAB_PLACEHOLDER, "\t");
}
