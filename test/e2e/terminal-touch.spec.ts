import { expect, getButton, launchWithServer } from "./fixtures";
import {
  createTouchscreen,
  getCellPoint,
  getRows,
  getScreenText,
  getTerminalFrame,
  openTerminal,
  test,
  typeText,
} from "./terminal-fixtures";

const SESSION_ID = "dotfiles-shell";
const CLEAR_SCREEN = "\x1b[H\x1b[2J";
const TOP = { x: 200, y: 130 };
const BOTTOM = { x: 200, y: 640 };
const LONG_URL = `https://example.com/${"a".repeat(100)}`;

/** Opens a scripted terminal that shows `output`, whose last line is `lastLine`. */
async function openWithOutput(page, server, output: string, lastLine: string) {
  await launchWithServer(page, server);
  await openTerminal(page, server.getSession(SESSION_ID).title);
  server.writeOutput(SESSION_ID, CLEAR_SCREEN + output);
  await expect(getRows(page).filter({ hasText: lastLine }).first()).toBeVisible();
  return createTouchscreen(page);
}

function formatLines(count: number) {
  return Array.from({ length: count }, (_, index) => `line ${index + 1}\r\n`).join("");
}

const getCopyButton = (page) => getTerminalFrame(page).getByRole("button", { name: "Copy" });
const getClipboardText = (page) => page.evaluate(() => navigator.clipboard.readText());

async function longPress(page, touchscreen, point) {
  await touchscreen.press(point);
  await expect(getCopyButton(page)).toBeVisible();
  await touchscreen.release();
}

async function getHandlePoint(page, name: "start" | "end") {
  const box = (await getTerminalFrame(page).locator(`#${name}-handle`).boundingBox())!;
  return { x: box.x + box.width / 2, y: box.y + 10 };
}

test.describe("scrolling", () => {
  test("passes the 5,000-line boundary with consecutive numbers", async ({ page, openPane }) => {
    test.slow();
    await openPane();
    await typeText(page, "seq 1 20000\n");
    await expect.poll(() => getScreenText(page)).toMatch(/\n20000\n\$$/);
    // Records the offset between the number in each drawn row and the number in the row above it.
    await getTerminalFrame(page)
      .getByRole("list")
      .evaluate((list) => {
        window.steps = new Map();
        new MutationObserver(() => {
          const numbers = Array.from(list.children, (row) => Number.parseInt(row.textContent));
          numbers.forEach((number, index) => {
            const step = number - numbers[index - 1];
            if (!Number.isNaN(step) && window.steps.get(number) !== 0)
              window.steps.set(number, step);
          });
        }).observe(list, { childList: true, subtree: true });
      });
    const touchscreen = await createTouchscreen(page);

    await expect
      .poll(
        async () => {
          await touchscreen.drag(TOP, BOTTOM);
          return Number.parseInt(await getScreenText(page));
        },
        { intervals: [0], timeout: 200_000 },
      )
      .toBeLessThan(14_700);

    const steps = new Map(
      await getTerminalFrame(page)
        .locator("body")
        .evaluate(() => [...window.steps]),
    );
    const numbers = Array.from({ length: 5200 }, (_, offset) => 14_750 + offset);
    expect(numbers.filter((number) => steps.get(number) !== 1)).toEqual([]);
  });

  test("continues with momentum after a fling", async ({ page, server }) => {
    const touchscreen = await openWithOutput(page, server, formatLines(500), "line 500");

    await touchscreen.fling(TOP, { x: TOP.x, y: TOP.y + 170 });

    // The finger itself moved 10 rows, from about line 460.
    await expect
      .poll(async () => Number((await getScreenText(page)).match(/\d+/)))
      .toBeLessThan(420);
  });

  test("sends no key and ignores new output", async ({ page, server }) => {
    const touchscreen = await openWithOutput(page, server, `${formatLines(200)}$ draft`, "draft");
    await touchscreen.drag(TOP, BOTTOM);
    await expect(getRows(page).filter({ hasText: "line 140" })).toBeVisible();
    const scrolledText = await getScreenText(page);
    const thumb = getTerminalFrame(page).locator("#scrollbar");
    const thumbStyle = (await thumb.getAttribute("style"))!;

    server.writeOutput(SESSION_ID, formatLines(100));

    await expect(thumb).not.toHaveAttribute("style", thumbStyle);
    expect(await getScreenText(page)).toBe(scrolledText);
    expect(server.getInputs(SESSION_ID)).toEqual([]);
  });

  test("returns to the bottom with the button", async ({ page, server }) => {
    const touchscreen = await openWithOutput(page, server, formatLines(200), "line 200");
    await touchscreen.drag(TOP, BOTTOM);

    await getButton(page, "Scroll to bottom").tap();

    await expect.poll(() => getScreenText(page)).toMatch(/line 200$/);
    await expect(getButton(page, "Scroll to bottom")).toBeHidden();
  });

  test("sends wheel events to a program that enabled the mouse", async ({ page, server }) => {
    const output = "\x1b[?1049h\x1b[?1000h\x1b[?1006heditor";
    const touchscreen = await openWithOutput(page, server, output, "editor");

    await touchscreen.drag(TOP, { x: TOP.x, y: TOP.y + 60 });

    await expect
      .poll(() => server.getInputs(SESSION_ID))
      .toEqual([{ kind: "keys", data: expect.stringMatching(/^.\[<64;25;\d+M$/) }]);
  });

  test("sends nothing to a full-screen program without the mouse", async ({ page, server }) => {
    const touchscreen = await openWithOutput(page, server, "\x1b[?1049hpager", "pager");

    await touchscreen.drag(TOP, BOTTOM);
    await getButton(page, "Esc").tap();

    await expect.poll(() => server.getInputs(SESSION_ID)).toEqual([{ kind: "keys", data: "\x1b" }]);
  });
});

test.describe("selection", () => {
  test("copies a long-pressed word while output arrives", async ({ page, server }) => {
    const touchscreen = await openWithOutput(page, server, "build 7f3a9c failed\r\n", "build");
    await longPress(page, touchscreen, await getCellPoint(page, "build", 8));
    server.writeOutput(SESSION_ID, formatLines(100));
    await expect(getRows(page).filter({ hasText: "line 20" })).toBeVisible();

    await getCopyButton(page).tap();

    await expect.poll(() => getClipboardText(page)).toBe("7f3a9c");
    expect(server.getInputs(SESSION_ID)).toEqual([]);
  });

  test("extends with both handles", async ({ page, server }) => {
    const touchscreen = await openWithOutput(page, server, formatLines(9), "line 9");
    await longPress(page, touchscreen, await getCellPoint(page, "line 5", 1));

    const start = await getHandlePoint(page, "start");
    await touchscreen.drag(start, { x: start.x, y: start.y - 17 });
    const end = await getHandlePoint(page, "end");
    await touchscreen.drag(end, { x: end.x + 100, y: end.y + 17 });
    await getCopyButton(page).tap();

    await expect.poll(() => getClipboardText(page)).toBe("line 4\nline 5\nline 6");
  });

  test("scrolls while a handle rests at the edge", async ({ page, server }) => {
    const touchscreen = await openWithOutput(page, server, formatLines(100), "line 100");
    await longPress(page, touchscreen, await getCellPoint(page, "line 80", 5));

    await touchscreen.press(await getHandlePoint(page, "start"));
    await touchscreen.move({ x: 10, y: 76 });
    await expect(getRows(page).filter({ hasText: /^line 1$/ })).toBeVisible();
    await touchscreen.release();
    await getCopyButton(page).tap();

    await expect.poll(() => getClipboardText(page)).toContain("line 3\nline 4\n");
  });

  test("shows a wrapped link whole and copies it", async ({ page, server }) => {
    await openWithOutput(page, server, `${LONG_URL} done`, "done");
    const { x, y } = await getCellPoint(page, /^a+$/, 10);

    await page.touchscreen.tap(x, y);
    await expect(page.getByRole("dialog").getByText(LONG_URL, { exact: true })).toBeVisible();
    await getButton(page, "Copy link").tap();

    await expect.poll(() => getClipboardText(page)).toBe(LONG_URL);
  });
});

test("focuses the input on a tap", async ({ page, server }) => {
  await openWithOutput(page, server, "ready", "ready");

  await page.touchscreen.tap(BOTTOM.x, BOTTOM.y);

  await expect(page.getByLabel("Terminal input")).toBeFocused();
});

test("lets no touch become a tap gesture, which would focus the WebView", async ({
  page,
  server,
}) => {
  await openWithOutput(page, server, "ready", "ready");
  const body = getTerminalFrame(page).locator("body");
  await body.evaluate(() =>
    addEventListener("touchstart", (event) => (window.isCancelled = event.defaultPrevented)),
  );

  await page.touchscreen.tap(BOTTOM.x, BOTTOM.y);

  await expect.poll(() => body.evaluate(() => window.isCancelled)).toBe(true);
});

test("changes the font size with a pinch, up to 20", async ({ page, server }) => {
  const touchscreen = await openWithOutput(page, server, "ready", "ready");

  await touchscreen.press({ x: 180, y: 400 }, { x: 220, y: 400 });
  await touchscreen.move({ x: 100, y: 400 }, { x: 300, y: 400 });
  await touchscreen.release();

  await expect(getRows(page).first()).toHaveCSS("font-size", "20px");
  await expect.poll(() => server.getTerminalSize(SESSION_ID).columnCount).toBe(31);
});

test.describe("the page", () => {
  test("draws markup in the output as text", async ({ page, server }) => {
    await openWithOutput(page, server, "<img src=x> <a href=x>a</a>", "<img src=x>");

    await expect(getTerminalFrame(page).locator("img, a")).toHaveCount(0);
  });

  test("cannot reach the network", async ({ page, server, previewUrl }) => {
    await openWithOutput(page, server, "ready", "ready");

    const directive = await getTerminalFrame(page)
      .locator("body")
      .evaluate(
        (_, url) =>
          new Promise((resolve) => {
            addEventListener("securitypolicyviolation", (event) =>
              resolve(event.violatedDirective),
            );
            fetch(url, { mode: "no-cors" }).then(
              () => resolve("none"),
              () => undefined,
            );
          }),
        previewUrl,
      );

    expect(directive).toBe("connect-src");
  });
});
