import type { Page } from "@playwright/test";

import { sizes } from "@/constants/theme";
import { estimateViewSize } from "@/lib/terminal/screen-layout";

import {
  expect,
  getButton,
  launchWithServer,
  openSession,
  setSafeAreaInsets,
  test,
} from "./fixtures";
import { openTerminal } from "./terminal-fixtures";

const KEY_LABELS = [
  "Esc",
  "Left arrow",
  "Up arrow",
  "Down arrow",
  "Right arrow",
  "Tab",
  "Pipe",
  "Ctrl",
  "Shift-Tab",
  "Ctrl-C",
  "Slash",
  "Hyphen",
  "Paste",
  "Dictate",
  "Show keyboard",
  "Enter",
];

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const WINDOWS = [
  { width: 320, height: 568, insets: { top: 20 } },
  { width: 360, height: 640, insets: { top: 24 } },
  { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  { width: 667, height: 375, insets: {} },
  { width: 844, height: 390, insets: { left: 47, right: 47, bottom: 21 } },
];

function getViewBox(page: Page) {
  return page.getByTitle("Terminal", { exact: true }).boundingBox();
}

/** Resolves to the labels of the keys that are full touch targets and wholly inside the window. */
function listUsableKeys(page: Page) {
  return page
    .getByRole("toolbar", { name: "Terminal keys" })
    .getByRole("button")
    .evaluateAll(
      (keys, minimumSize) =>
        keys
          .filter((key) => {
            const { width, height, left, right } = key.getBoundingClientRect();
            return Math.min(width, height) >= minimumSize && left >= 0 && right <= innerWidth;
          })
          .map((key) => key.ariaLabel),
      sizes.touchTarget,
    );
}

for (const { insets, ...viewport } of WINDOWS) {
  test.describe(`in a ${viewport.width} × ${viewport.height} window`, () => {
    test.use({ viewport });

    test.beforeEach(async ({ page, server }) => {
      await setSafeAreaInsets(page, insets);
      await launchWithServer(page, server);
    });

    test("measures the size that it estimates at the tap", async ({ page }) => {
      await openTerminal(page, "dev server");

      expect(await getViewBox(page)).toMatchObject(
        estimateViewSize({
          window: viewport,
          insets: { ...NO_INSETS, ...insets },
          isCompactLandscape: viewport.width > viewport.height,
          hasDemoRibbon: false,
          hasBanner: false,
        }),
      );
    });

    test("has every key as a full touch target", async ({ page }) => {
      await openTerminal(page, "dev server");
      const labels = await listUsableKeys(page);

      if (labels.includes("More keys")) {
        await getButton(page, "More keys").tap();
        await getButton(page, "Shift-Tab").waitFor();
        labels.push(...(await listUsableKeys(page)));
      }

      expect(labels).toEqual(expect.arrayContaining(KEY_LABELS));
    });
  });
}

test("attaches before the terminal screen has mounted", async ({ page, server }) => {
  await page.addInitScript(() => {
    const { send } = WebSocket.prototype;
    WebSocket.prototype.send = function (data) {
      if (String(data).includes("terminal:attach")) {
        document.body.dataset.frameCountAtAttach = String(frames.length);
      }
      send.call(this, data);
    };
  });
  await launchWithServer(page, server);

  await openTerminal(page, "dev server");

  await expect(page.locator("body")).toHaveAttribute("data-frame-count-at-attach", "0");
});

test("includes the demo ribbon and the fallback banner in its estimate", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Explore a demo").click();
  await openSession(page, "Webhook retries");

  await getButton(page, "Open terminal").first().click();

  await expect
    .poll(() => getViewBox(page))
    .toMatchObject(
      estimateViewSize({
        window: page.viewportSize()!,
        insets: NO_INSETS,
        isCompactLandscape: false,
        hasDemoRibbon: true,
        hasBanner: true,
      }),
    );
});
