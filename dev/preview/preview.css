/*
 * The browser's stack hides a covered screen with display: none. LegendList then measures each of its
 * rows as 0 and mounts them all. A phone keeps the layout of a covered screen, and so does this rule.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* In a browser LegendList clips each row to its own box, which hides a sliding row. A phone does not. */
[style*="contain:"] {
  contain: layout style !important;
}
