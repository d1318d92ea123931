import type { Page } from "@playwright/test";

import { expect } from "./fixtures";
import { getScreenText, getTerminalFrame, test, typeText } from "./terminal-fixtures";

test.use({ linkProfile: { roundTripMs: 800, bitsPerSecond: 64_000 } });

test("underlines typed keys over the rows until they echo", async ({ page, openPane }) => {
  await openPane();
  await typeText(page, "git pu");
  await expect.poll(() => getScreenText(page)).toBe("$ git pu");
  const frames = await recordFrames(page);

  await page.keyboard.insertText("sh");

  await expect
    .poll(() => frames.jsonValue())
    .toEqual(
      expect.arrayContaining([
        { rows: "$ git pu", underlined: "sh" },
        { rows: "$ git push", underlined: "" },
      ]),
    );
});

/** Records each drawn frame, because a prediction can be gone before a locator finds it. */
function recordFrames(page: Page) {
  return getTerminalFrame(page)
    .getByRole("main")
    .evaluateHandle((main) => {
      const frames: object[] = [];
      const getText = (selector: string) =>
        Array.from(main.querySelectorAll(selector), (element) => element.textContent).join("");
      new MutationObserver(() => {
        frames.push({ rows: getText("#rows"), underlined: getText("#prediction .typed") });
      }).observe(main, { childList: true, subtree: true });
      return frames;
    });
}
