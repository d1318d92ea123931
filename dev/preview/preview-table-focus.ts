/**
 * The Markdown library's browser build scrolls a table in an element that has no tab stop, and has
 * no prop that adds one. Its phone build uses a native scroll view.
 */
export function addTableTabStops(): void {
  const tables = document.getElementsByTagName("table");
  new MutationObserver(() => {
    for (const table of tables) table.parentElement?.setAttribute("tabindex", "0");
  }).observe(document.body, { childList: true, subtree: true });
}
