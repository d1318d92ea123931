const LIST_MARKER = String.raw`(?:[-*+]|\d{1,9}[.)]) +`;
const FENCED_CODE = String.raw`^[ \t>]*(?:${LIST_MARKER})?(\`{3,}(?=[^\`\n]*$)|~{3,})[^]*?(?:^[ \t>]*\1[\`~]*[ \t]*$|(?![^]))`;
const INDENTED_CODE = String.raw`^(?: {4}|\t)(?![ \t]*${LIST_MARKER}).*`;
const CODE_SPAN = String.raw`(?<!\`)(\`+)(?!\`)(?:(?!\n\n)[^])*?(?<!\`)\2(?!\`)`;
const CODE = `${FENCED_CODE}|${INDENTED_CODE}|${CODE_SPAN}`;
const HTML_BLOCK_START = String.raw`^[ \t>]*(?:${LIST_MARKER})?<(?=[!?]|/?[a-z][a-z\d-]*(?:[\s/>]|$))`;
const SPOILER_DELIMITER = String.raw`(?<!\\)\|\|`;
const IMAGE = String.raw`(?<!\\)!\[([^[\]\n]*)\](\([^()\n]*\))`;
const IMAGE_PARAGRAPH = String.raw`^(?<!\S[ \t\r]*\n)!\[[^[\]\n]*\]\([^()\n]*\)[ \t]*$(?!\r?\n[ \t]*\S)`;

/** Code comes first, so that no syntax inside it is matched. */
const SYNTAX_PATTERN = new RegExp(`${CODE}|(${HTML_BLOCK_START}|${SPOILER_DELIMITER})`, "gim");
const INLINE_IMAGE_PATTERN = new RegExp(String.raw`${CODE}|${IMAGE_PARAGRAPH}|(\[)?${IMAGE}`, "gm");

/** A private-use character. */
const TAB_PLACEHOLDER = "\uE009";

/**
 * Protects the text that the Markdown parser would lose, and for which it has no flag. It drops a
 * block that starts with an HTML tag, hides the middle of `a || b || c` as a spoiler, and turns the
 * tabs that indent code into spaces. Only a top-level fence reaches `restoreTabs` on every platform.
 */
export function escapeMarkdown(markdown: string): string {
  return replaceInlineImages(markdown).replace(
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

/** The renderer draws an image within text as an empty box, so it becomes a link with its alt text. */
function replaceInlineImages(markdown: string): string {
  return markdown.replace(INLINE_IMAGE_PATTERN, (match, ...groups: (string | undefined)[]) => {
    const [_fence, _backticks, outerLinkStart, altText, destination] = groups;
    if (!destination) return match;
    const label = altText ? `Image: ${altText}` : "Image";
    return outerLinkStart ? `[${label}` : `[${label}]${destination}`;
  });
}
