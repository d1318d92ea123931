import type { Page } from "@playwright/test";

import {
  addAgent,
  AGENT_ID,
  appendMessages,
  createMessageTexts,
  requestApproval,
} from "../support/agent-session";
import { expect, getButton, holdRequests, launchWithServer } from "./fixtures";
import { getMessage, readClipboard, test } from "./transcript-fixtures";

const LARGE_OUTPUT = Array.from(
  { length: 40_000 },
  (_, index) => `compiled module ${index} of 40000`,
).join("\n");
const LARGE_ENTRY = {
  role: "tool" as const,
  text: LARGE_OUTPUT,
  tool: { name: "run", summary: "npm run build" },
};
const TOOL_BETWEEN_MESSAGES = {
  entryCount: 10,
  entries: [
    LARGE_ENTRY,
    ...createMessageTexts(10, 15).map((text) => ({ role: "agent" as const, text })),
  ],
};

/** Turns the wheel until the message is in view, and waits for the scrolling to end. */
async function scrollBackTo(page: Page, index: number) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(getMessage(page, index)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await getMessage(page, index).click({ trial: true });
}

async function getTop(page: Page, index: number) {
  return (await getMessage(page, index).boundingBox())!.y;
}

function getScrollHeight(page: Page) {
  return page
    .getByTestId("transcript-content")
    .evaluate((content) => content.firstElementChild!.scrollHeight);
}

test("answers a request in two taps from launch", async ({ page, server }) => {
  addAgent(server, { entryCount: 20 });
  await launchWithServer(page, server);
  await page.goto("about:blank");
  requestApproval(server, "npm run db:migrate");
  await page.goto("/");

  await getButton(page, /^Needs you: /).tap();
  await expect(getButton(page, "Allow")).toBeInViewport({ ratio: 1 });
  await getButton(page, "Allow").tap();

  await expect
    .poll(() => server.getAnswers(AGENT_ID))
    .toEqual([{ inputRequestId: "npm run db:migrate", optionId: "allow" }]);
});

test("ignores a tap on a request just as it replaces another", async ({
  page,
  server,
  openTranscript,
}) => {
  await openTranscript({ entryCount: 1 });
  requestApproval(server, "command A");
  await expect(page.getByText("command A", { exact: true })).toBeVisible();
  // The page itself taps, so that the tap follows the replacement without a delay.
  await page.evaluate(() => {
    const observer = new MutationObserver(() => {
      const card = document.querySelector('[aria-label="Input request"]');
      if (!card?.textContent?.includes("command B")) return;
      observer.disconnect();
      card.querySelector<HTMLElement>('[aria-label="Allow"]')!.click();
    });
    observer.observe(document.body, { subtree: true, childList: true });
  });

  requestApproval(server, "command B");

  await expect(page.getByRole("alert")).toContainText("This is a new question");
  expect(server.getAnswers(AGENT_ID)).toEqual([]);
});

test("opens 10,000 entries at the newest, with few rows mounted and 1 MB of output collapsed", async ({
  page,
  openTranscript,
}) => {
  await openTranscript({
    entryCount: 9998,
    entries: [LARGE_ENTRY, { role: "agent", text: "Message 9999" }],
  });

  await expect(getMessage(page, 9999)).toBeInViewport({ ratio: 1 });
  await expect(getButton(page, "Ran npm run build")).toHaveAttribute("aria-expanded", "false");
  await expect(page.getByText("compiled module")).toHaveCount(0);
  expect(await page.getByText(/^Message \d+$/).count()).toBeLessThan(30);
});

test("reaches the last line of 1 MB of output", async ({ page, openTranscript }) => {
  await openTranscript({ entries: [LARGE_ENTRY] });
  await getButton(page, "Ran npm run build").tap();
  await getButton(page, "Show all").tap();

  await expect(async () => {
    await page.mouse.move(200, 400);
    await page.mouse.wheel(0, 1_000_000);
    await expect(page.getByText("compiled module 39999 of")).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test("copies the whole output of a tool, not its preview", async ({ page, openTranscript }) => {
  await openTranscript({ entries: [LARGE_ENTRY] });
  await getButton(page, "Ran npm run build").tap();

  await getButton(page, "Copy output").tap();

  await expect.poll(async () => (await readClipboard(page)).length).toBe(LARGE_OUTPUT.length);
});

test("keeps a tool row in view when it expands above the last screenful", async ({
  page,
  openTranscript,
}) => {
  await openTranscript(TOOL_BETWEEN_MESSAGES);

  await getButton(page, "Ran npm run build").tap();

  await getButton(page, "Copy output").click({ trial: true });
  await expect(getButton(page, "Ran npm run build")).toBeInViewport({ ratio: 0.9 });
});

test("follows live entries again after a tool row is collapsed", async ({
  page,
  server,
  openTranscript,
}) => {
  await openTranscript(TOOL_BETWEEN_MESSAGES);
  await getButton(page, "Ran npm run build").tap();
  await getButton(page, "Copy output").click({ trial: true });
  await getButton(page, "Ran npm run build").tap();
  await expect(getMessage(page, 14)).toBeInViewport({ ratio: 1 });

  appendMessages(server, createMessageTexts(15, 20));

  await expect(getMessage(page, 19)).toBeInViewport({ ratio: 1 });
});

test("colours the added and removed lines of a diff", async ({ page, openTranscript }) => {
  const text = "@@ -1 +1 @@\n-const limit = 1;\n+const limit = 5;";
  await openTranscript({
    entries: [{ role: "tool", text, tool: { name: "edit", summary: "limit.ts" } }],
  });

  await getButton(page, "Edited limit.ts, 1 added, 1 removed").tap();

  await expect(page.getByText("-const limit = 1;")).toHaveCSS("color", "rgb(255, 180, 168)");
  await expect(page.getByText("+const limit = 5;")).toHaveCSS("color", "rgb(147, 225, 182)");
});

test("loads an older page without moving the visible rows", async ({ page, openTranscript }) => {
  const releasePage = await holdRequests(page, /before=/);
  await openTranscript({ entryCount: 100 });
  await expect(getMessage(page, 99)).toBeInViewport();
  await scrollBackTo(page, 50);
  const [top, scrollHeight] = [await getTop(page, 51), await getScrollHeight(page)];

  releasePage();

  await expect.poll(() => getScrollHeight(page)).toBeGreaterThan(scrollHeight * 1.5);
  await expect.poll(async () => Math.abs((await getTop(page, 51)) - top)).toBeLessThan(2);
});

test("keeps a request in view when the entries arrive after it", async ({
  page,
  server,
  openTranscript,
}) => {
  const releasePage = await holdRequests(page, /\/transcript\?limit/);
  await page.setViewportSize({ width: 320, height: 568 });
  await openTranscript({ entryCount: 8 });
  requestApproval(server, "npm test");
  await expect(getButton(page, "Allow")).toBeVisible();

  releasePage();

  await getMessage(page, 7).click({ trial: true });
  await expect(getButton(page, "Allow")).toBeInViewport({ ratio: 1 });
});

test("follows live entries while at the end", async ({ page, server, openTranscript }) => {
  await openTranscript({ entryCount: 20 });
  await expect(getMessage(page, 19)).toBeInViewport();

  appendMessages(server, createMessageTexts(20, 40));

  await expect(getMessage(page, 39)).toBeInViewport({ ratio: 1 });
});

test.describe("while scrolled back", () => {
  test.beforeEach(async ({ page, openTranscript }) => {
    await openTranscript({ entryCount: 40 });
    await expect(getMessage(page, 39)).toBeInViewport();
    await scrollBackTo(page, 20);
  });

  test("does not follow live entries", async ({ page, server }) => {
    const [top, scrollHeight] = [await getTop(page, 20), await getScrollHeight(page)];

    appendMessages(server, ["Message 40"]);

    await expect.poll(() => getScrollHeight(page)).toBeGreaterThan(scrollHeight);
    expect(await getTop(page, 20)).toBeCloseTo(top, 0);
  });

  test("leads back to a request that arrives", async ({ page, server }) => {
    requestApproval(server, "npm test");

    await getButton(page, "Needs you. Go to the question").tap();

    await expect(getButton(page, "Allow")).toBeInViewport({ ratio: 1 });
  });

  test("scrolls to a reply that is sent", async ({ page }) => {
    await page.getByLabel("Reply", { exact: true }).fill("Run the tests");

    await getButton(page, "Send reply").tap();

    await expect(page.getByTestId("transcript-content").getByText("Run the tests")).toBeInViewport({
      ratio: 1,
    });
  });
});
