import { expect } from "./fixtures";
import { getScreenText, getTerminalFrame, test, typeText } from "./terminal-fixtures";

test.use({ linkProfile: { roundTripMs: 800, bitsPerSecond: 64_000 } });

test("underlines typed keys over the rows until the server echoes them", async ({
  page,
  openPane,
}) => {
  await openPane();
  await typeText(page, "git pu");
  await expect.poll(() => getScreenText(page)).toBe("$ git pu");
  const predictedCells = getTerminalFrame(page).locator("#prediction .typed");

  await typeText(page, "sh");

  await expect(predictedCells).toHaveText(["s", "h"]);
  await expect.poll(() => getScreenText(page)).toBe("$ git push");
  await expect(predictedCells).toHaveCount(0);
});
