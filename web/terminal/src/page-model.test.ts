import type { HistoryLine } from "@/lib/protocol/records";
import type { PageEvent } from "@/lib/terminal/page-events";

import { getVisibleLines } from "../../../test/support/terminal/terminal-page";
import { waitUntil } from "../../../test/support/wait-until";
import { createPageModel, type PageModel } from "./page-model";
import { findUrlAt, getRangeText } from "./text-range";

const ROW_HEIGHT = 17;
const SIZE = { columnCount: 40, rowCount: 5 };
const models: PageModel[] = [];

afterEach(() => models.splice(0).forEach((model) => model.dispose()));

/** Returns the numbers from `first` to `last` as strings. Row `n` of the server holds `n`. */
function listNumbers(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, offset) => String(first + offset));
}

function createPage(getHistoryLine = (index: number): HistoryLine => ({ text: String(index) })) {
  const events: PageEvent[] = [];
  const server = { isReachable: true };
  const model = createPageModel((event) => {
    events.push(event);
    if (event.type !== "historyRequested") return;
    const firstIndex = Math.max(0, event.cursor - event.limit);
    const lines = listNumbers(firstIndex, event.cursor - 1)
      .map(Number)
      .map(getHistoryLine);
    const page = server.isReachable ? { lines, nextCursor: firstIndex || undefined } : null;
    void model.handleCommand({ type: "history", requestId: event.requestId, page });
  });
  models.push(model);
  model.viewport.setFontSize(13);
  model.viewport.setSize({ width: 390, height: SIZE.rowCount * ROW_HEIGHT });
  const encode = (text: string) => Buffer.from(text).toString("base64");

  return {
    ...model,
    events,
    server,
    getLines: () => getVisibleLines(model),
    writeSnapshot: (text: string, options = {}) =>
      model.handleCommand({
        type: "snapshot",
        frameId: 1,
        ...SIZE,
        ...options,
        data: encode(text),
      }),
    writeOutput: (text: string) =>
      model.handleCommand({ type: "output", frameId: 2, data: encode(text) }),
    async scrollRows(rowCount: number) {
      model.viewport.scrollBy({ x: 0, y: rowCount * ROW_HEIGHT });
      while (model.historyLoader.getStatus() === "loading") {
        await new Promise<void>((resolve) => void model.viewport.subscribe(resolve));
      }
    },
  };
}

async function createPageWithNumbers(first: number, last: number) {
  const page = createPage();
  await page.writeSnapshot(listNumbers(first, last).join("\r\n"), { historyCursor: first });
  return page;
}

describe("notices", () => {
  test("moves the last rows above a notice", async () => {
    const page = await createPageWithNumbers(0, 4);

    await page.handleCommand({ type: "setBottomInset", height: 2 * ROW_HEIGHT });

    expect(page.getLines()).toEqual(["2", "3", "4"]);
  });

  test("does not move rows that a notice leaves uncovered", async () => {
    const page = await createPageWithNumbers(0, 2);

    await page.handleCommand({ type: "setBottomInset", height: 2 * ROW_HEIGHT });

    expect(page.getLines()).toEqual(["0", "1", "2"]);
  });

  test("has no cursor and no mouse reporting once the session has ended", async () => {
    const page = createPage();
    await page.writeSnapshot("\x1b[?1002h");

    await page.handleCommand({ type: "endSession" });

    expect(page.viewport.getScrollback().emulator.getModes()).toMatchObject({
      isCursorVisible: false,
      isWheelReported: false,
    });
  });
});

describe("output", () => {
  test("replaces the screen with a snapshot that interrupts an escape sequence", async () => {
    const page = createPage();
    await page.writeSnapshot("old\x1b]0;unfinished");

    await page.writeSnapshot("new");

    expect(page.getLines()).toEqual(["new"]);
  });

  test("hides a tmux window title that is split across frames", async () => {
    const page = createPage();
    await page.writeSnapshot("a\x1b");

    await page.writeOutput("kvim é\x1b\\b");

    expect(page.getLines()).toEqual(["ab"]);
  });

  test("answers no terminal query and writes no clipboard", async () => {
    const page = createPage();

    await page.writeSnapshot("\x1b[6n\x1b[c\x1b[?1$p\x1b]52;c;aGk=\x07");

    expect(new Set(page.events.map(({ type }) => type))).toEqual(
      new Set(["viewChanged", "rendered"]),
    );
  });

  test("saves a screen that a new page restores", async () => {
    const [page, nextPage] = [createPage(), createPage()];
    await page.writeSnapshot(listNumbers(1, 20).join("\r\n"));
    await waitUntil(() => expect(page.events.at(-1)?.type).toBe("screenSaved"));
    const { screen } = page.events.at(-1);

    await nextPage.handleCommand({ type: "restoreScreen", screen });

    expect(nextPage.getLines()).toEqual(listNumbers(16, 20));
  });

  test("keeps the last text in view when the grid is taller than the view", async () => {
    const page = createPage();

    await page.writeSnapshot(listNumbers(1, 12).join("\r\n"), { columnCount: 180, rowCount: 50 });

    expect(page.getLines()).toEqual(listNumbers(8, 12));
  });

  test("draws dark text where a light colour is on a light background", async () => {
    const page = createPage();

    await page.writeSnapshot("\x1b[37;44ma");

    expect(page.viewport.getScrollback().getRow(0)?.runs[0].style).toBe(
      "color:#141414;background:#8CC7FF",
    );
  });

  test.each([
    ["38;5;202", "#ff5f00"],
    ["38;5;240", "#585858"],
    ["38;2;1;2;3", "#010203"],
  ])("draws SGR %s as %s", async (parameters, color) => {
    const page = createPage();

    await page.writeSnapshot(`\x1b[${parameters}ma`);

    expect(page.viewport.getScrollback().getRow(0)?.runs[0].style).toBe(`color:${color}`);
  });
});

describe("scrolling", () => {
  test("requests no history until the view is scrolled", async () => {
    const page = await createPageWithNumbers(1000, 1004);

    expect(page.events).not.toContainEqual(expect.objectContaining({ type: "historyRequested" }));
  });

  test("keeps 5,000 rows of scrollback without the server", async () => {
    const page = createPage();
    await page.writeSnapshot(listNumbers(1, 6005).join("\r\n"));

    await page.scrollRows(-10_000);

    expect(page.getLines()).toEqual(listNumbers(1001, 1005));
  });

  test("joins the server's rows to a scrollback that has dropped rows", async () => {
    const page = await createPageWithNumbers(100, 12_104);
    await page.scrollRows(-5000);

    await page.scrollRows(-2);

    expect(page.getLines()).toEqual(listNumbers(7098, 7102));
  });

  test("keeps the colours of the server's rows", async () => {
    const page = createPage((index) => ({ text: `\x1b[32m${index}` }));
    await page.writeSnapshot("10", { historyCursor: 10 });

    await page.scrollRows(-1);

    expect(page.viewport.getScrollback().getRow(9)?.runs[0].style).toBe("color:#93E1B6");
  });

  test("stops at the first row of the session", async () => {
    const page = await createPageWithNumbers(2, 6);

    await page.scrollRows(-100);

    expect(page.getLines()).toEqual(listNumbers(0, 4));
  });

  test("stays in place while output pushes its rows out of the scrollback", async () => {
    const page = await createPageWithNumbers(0, 20);
    await page.scrollRows(-10);
    const lines = page.getLines();

    await page.writeOutput(`\r\n${listNumbers(21, 9000).join("\r\n")}`);

    expect(page.getLines()).toEqual(lines);
  });

  test("fetches the rows that were dropped below a scrolled view", async () => {
    const page = await createPageWithNumbers(0, 20);
    await page.scrollRows(-10);
    await page.writeOutput(`\r\n${listNumbers(21, 9000).join("\r\n")}`);

    await page.scrollRows(1000);

    expect(page.getLines()).toEqual(listNumbers(1006, 1010));
  });

  test("stays in place when a snapshot arrives", async () => {
    const page = await createPageWithNumbers(0, 20);
    await page.scrollRows(-10);

    await page.writeSnapshot("latest", { historyCursor: 500 });

    expect(page.getLines()).toEqual(listNumbers(6, 10));
  });

  test("shows the latest snapshot on return to the bottom", async () => {
    const page = await createPageWithNumbers(0, 20);
    await page.scrollRows(-10);
    await page.writeSnapshot("latest", { historyCursor: 500 });

    await page.scrollRows(10);

    expect(page.getLines()).toEqual(["latest"]);
  });

  test.each([
    ["reflowed", { columnCount: 80, historyCursor: 990 }],
    ["cleared", { historyCursor: 0 }],
  ])("fetches no rows for an old snapshot after history is %s", async (_, snapshot) => {
    const page = await createPageWithNumbers(1000, 1400);
    await page.scrollRows(-1);
    await page.writeSnapshot("latest", snapshot);

    await page.scrollRows(-1000);

    expect(page.historyLoader.getStatus()).toBe("outdated");
  });

  test("loads the rows on a retry after a failed request", async () => {
    const page = await createPageWithNumbers(1000, 1004);
    page.server.isReachable = false;
    await page.scrollRows(-2);
    expect(page.historyLoader.getStatus()).toBe("failed");
    page.server.isReachable = true;

    page.historyLoader.retry();
    await page.scrollRows(-1);

    expect(page.getLines()).toEqual(listNumbers(997, 1001));
  });
});

describe("selection", () => {
  const URL = `https://example.com/${"a".repeat(100)}`;

  test.each([
    ["build 7f3a9c failed", 8, "7f3a9c"],
    ["error: (src/app.ts:12)", 10, "src/app.ts:12"],
    ["error: see above", 1, "error"],
    ["a 你好 b", 5, "你好"],
    ["│name│", 2, "name"],
    ["one two", 3, "one"],
    ["  indented", 1, "indented"],
    ["a   b", 2, ""],
  ])("selects the word of %j at column %i", async (text, columnIndex, expected) => {
    const page = createPage();
    await page.writeSnapshot(text);

    page.selection.selectWordAt({ rowIndex: 0, columnIndex });

    expect(page.selection.getText()).toBe(expected);
  });

  test("selects a wrapped URL whole, without the text after it", async () => {
    const page = createPage();
    await page.writeSnapshot(`${URL} done`);

    page.selection.selectWordAt({ rowIndex: 1, columnIndex: 5 });

    expect(page.selection.getText()).toBe(URL);
  });

  test("joins wrapped rows and keeps other line breaks", async () => {
    const page = createPage();
    const longLine = `${"a".repeat(39)} b`;
    await page.writeSnapshot(`${longLine}\r\nc   \r\nd`);
    page.selection.selectWordAt({ rowIndex: 0, columnIndex: 0 });

    page.selection.extendTo(page.selection.getRange()!, { rowIndex: 3, columnIndex: 20 });

    expect(page.selection.getText()).toBe(`${longLine}\nc\nd`);
  });

  test("keeps its text when output overwrites the cells", async () => {
    const page = createPage();
    await page.writeSnapshot("build 7f3a9c failed");
    page.selection.selectWordAt({ rowIndex: 0, columnIndex: 8 });

    await page.writeOutput("\r\x1b[Kretrying the build");

    expect(page.selection.getText()).toBe("7f3a9c");
  });

  test("holds back a snapshot until it is cleared", async () => {
    const page = createPage();
    await page.writeSnapshot("selected");
    page.selection.selectWordAt({ rowIndex: 0, columnIndex: 0 });
    await page.writeSnapshot("latest");
    expect(page.getLines()).toEqual(["selected"]);

    page.selection.clear();

    expect(page.getLines()).toEqual(["latest"]);
  });

  test.each([
    ["see https://example.com/a.", "https://example.com/a"],
    ["(at https://example.com/a)", "https://example.com/a"],
    ["see https://example.com/a_(b)", "https://example.com/a_(b)"],
    ["see ftp://example.com/a", undefined],
  ])("finds the link in %j", async (text, expected) => {
    const page = createPage();
    await page.writeSnapshot(text);
    const { getRow } = page.viewport.getScrollback();

    const range = findUrlAt(getRow, { rowIndex: 0, columnIndex: 12 });

    expect(range && getRangeText(getRow, range)).toBe(expected);
  });
});
