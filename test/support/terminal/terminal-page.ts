import type { PageModel } from "../../../web/terminal/src/page-model";
import { getColumnTexts } from "../../../web/terminal/src/row";

/** Returns the text of each row that the page shows, without trailing spaces or empty last rows. */
export function getVisibleLines({ viewport }: PageModel) {
  const { start, end } = viewport.getVisibleRange();
  const lines = Array.from({ length: end - start }, (_, offset) => {
    const row = viewport.getScrollback().getRow(start + offset);
    return row ? getColumnTexts(row).join("").trimEnd() : "";
  });
  while (lines.at(-1) === "") lines.pop();
  return lines;
}
