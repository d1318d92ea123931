import { AGENT_ID } from "../support/agent-session";
import { expect, getButton } from "./fixtures";
import { getMessage, test } from "./transcript-fixtures";

const TALL_TEXT = Array.from({ length: 45 }, (_, index) => `Line ${index}`).join("\n");

test.beforeEach(async ({ page, openTranscript }) => {
  await openTranscript({ entryCount: 20 });
  await expect(getMessage(page, 19)).toBeInViewport({ ratio: 1 });
});

test("scrolls to the end of a reply that is taller than the screen", async ({ page }) => {
  await page.getByLabel("Reply", { exact: true }).fill(TALL_TEXT);

  await getButton(page, "Send reply").tap();

  await expect(getButton(page, "Show all")).toBeInViewport({ ratio: 1 });
});

test("follows the end past an entry that is taller than the screen", async ({ page, server }) => {
  server.appendEntry(AGENT_ID, { role: "agent", text: TALL_TEXT });
  await page.getByText("Line 44").waitFor();

  server.appendEntry(AGENT_ID, { role: "agent", text: "Message 21" });

  await expect(getMessage(page, 21)).toBeInViewport({ ratio: 1 });
});
