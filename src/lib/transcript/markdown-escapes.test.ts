import { escapeMarkdown } from "./markdown-escapes";

test.each([
  ["<div>\ntext\n</div>", "\\<div>\ntext\n\\</div>"],
  ["- <Button /> is unused", "- \\<Button /> is unused"],
  ["> <!-- note -->", "> \\<!-- note -->"],
  ["a || b || c", "a \\|\\| b \\|\\| c"],
  ["```\ncode\n```\n<div>", "```\ncode\n```\n\\<div>"],
  ["an unmatched ` mark\n\n<div> and `", "an unmatched ` mark\n\n\\<div> and `"],
])("escapes %j", (markdown, expected) => {
  expect(escapeMarkdown(markdown)).toBe(expected);
});

test.each([
  "<https://example.com>",
  "see Map<K, V>",
  "| a | b |",
  "`a || b || c`",
  "``a ` || b``",
  "```html\n<div>a || b</div>\n```",
  "```html\r\n<div>\r\n```\r\n",
  "1. Edit:\n   ```html\n   <div>\n   ```",
  "````\n```\n<div>\n````",
  "~~~\n<div>\n~~~",
  "```\n<div> in a fence that is never closed",
  "    <div>a || b</div>",
])("leaves %j unchanged", (markdown) => {
  expect(escapeMarkdown(markdown)).toBe(markdown);
});

test.each([
  ["See ![chart](a.png) and [docs](b)", "See [Image: chart](a.png) and [docs](b)"],
  ["![chart](a.png) [docs](b)", "[Image: chart](a.png) [docs](b)"],
  ["![chart](a.png)\r\nCaption", "[Image: chart](a.png)\r\nCaption"],
  ["Result:\n![chart](a.png)", "Result:\n[Image: chart](a.png)"],
  ["- ![](a.png)", "- [Image](a.png)"],
  ["[![build](a.svg)](ci)", "[Image: build](ci)"],
])("turns the inline image in %j into a link", (markdown, expected) => {
  expect(escapeMarkdown(markdown)).toBe(expected);
});

test.each([
  "![chart](a.png)",
  "Result:\r\n\r\n![chart](a.png)\r\n\r\nDone",
  "Use `![alt](url)`",
  "```\nx = vec![1](2)\n```",
  "a \\![b](c)",
])("leaves %j unchanged, which has no inline image", (markdown) => {
  expect(escapeMarkdown(markdown)).toBe(markdown);
});
