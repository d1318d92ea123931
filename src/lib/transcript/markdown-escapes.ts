const LIST_MARKER = String.raw`(?:[-*+]|\d{1,9}[.)]) +`;
const FENCED_CODE = String.raw`^[ \t>]*(?:${LIST_MARKER})?(\`{3,}(?=[^\`\n]*$)|~{3,})[^]*?(?:^[ \t>]*\1[\`~]*[ \t]*$|(?![^]))`;
const INDENTED_CODE = String.raw`^(?: {4}|\t)(?![ \t]*${LIST_MARKER}).*`;
const CODE_SPAN = String.raw`(?<!\`)(\`+)(?!\`)(?:(?!\n\n)[^])*?(?<!\`)\2(?!\`)`;
const HTML_BLOCK_START = String.raw`^[ \t>]*(?:${LIST_MARKER})?<(?=[!?]|/?[a-z][a-z\d-]*(?:[\s/>]|$))`;
const SPOILER_DELIMITER = String.raw`(?<!\\)\|\|`;

const SYNTAX_PATTERN = new RegExp(
  `${FENCED_CODE}|${INDENTED_CODE}|${CODE_SPAN}|(${HTML_BLOCK_START}|${SPOILER_DELIMITER})`,
  "gim",
);

/**
 * Escapes the syntax with which the Markdown parser hides text, and for which it has no flag: it
 * drops a block that starts with an HTML tag, and it treats `a || b || c` as a spoiler. Code is
 * matched first, so that it stays unchanged.
 */
export function escapeHiddenText(markdown: string): string {
  return markdown.replace(SYNTAX_PATTERN, (match, _fence, _backticks, hidingSyntax?: string) =>
    hidingSyntax ? match.replace(/[<|]/g, "\\$&") : match,
  );
}
