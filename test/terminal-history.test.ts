import { createPageModel } from "../web/terminal/src/page-model";
import { getColumnTexts } from "../web/terminal/src/row";
import { addCleanup } from "./support/cleanup";
import { getVisibleLines } from "./support/terminal/terminal-page";
import { servePane } from "./support/tmux/tmux-backend";
import { waitUntil } from "./support/wait-until";

const END_TEXT = "end of output";

function createLines(prefix: string, lineCount: number) {
  return Array.from({ length: lineCount }, (_, index) => `\r\n${prefix} ${index}`).join("");
}

/** Attaches the terminal page to a 50 × 20 pane of real tmux. */
async function attachPage() {
  const pane = await servePane({ isRaw: true });
  const { api, sessionId } = pane;
  const model = createPageModel(async (event) => {
    if (event.type !== "historyRequested") return;
    const { requestId, cursor, limit } = event;
    const page = await api.getHistory(sessionId, { cursor, limit });
    await model.handleCommand({ type: "history", requestId, page });
  });
  addCleanup(model.dispose);
  model.viewport.setSize({ width: 400, height: 400 });
  const channel = api.openChannel({ onOpen() {}, onEvent() {}, onClose() {} });
  const request = { sessionId, inputStreamId: "page", columnCount: 50, rowCount: 20 };
  await channel.attachTerminal(request, (frame) => {
    const data = Buffer.from(frame.data).toString("base64");
    void model.handleCommand({ ...frame, frameId: 1, data });
  });
  return { pane, model };
}

/** Resolves to the history and the screen, in the format of `capture-pane`. */
async function loadAllRows({ viewport }) {
  const scrollback = viewport.getLiveScrollback();
  const range = { start: 0, end: scrollback.emulator.getEndIndex() };
  while (!scrollback.isRangeLoaded(range)) await scrollback.loadPageNear(range);
  return Array.from({ length: range.end }, (_, rowIndex) => {
    const row = scrollback.getRow(rowIndex);
    return row ? getColumnTexts(row).join("").trimEnd() : "(missing)";
  }).join("\n");
}

describe.each([
  ["a region at the top scrolls", `\x1b[1;15r\x1b[15H${createLines("region", 30)}\x1b[r`],
  ["a region below the top scrolls", `\x1b[5;15r\x1b[15H${createLines("region", 30)}\x1b[r`],
  ["the screen is scrolled up (SU)", "\x1b[3S"],
  ["a region is scrolled up beyond its height", "\x1b[1;10r\x1b[99S\x1b[r"],
  ["the screen is erased from its first cell", "\x1b[1;1H\x1b[0J"],
  [
    "the alternate screen scrolls",
    `\x1b[?1049h\x1b[5;15r\x1b[3S${createLines("alternate", 30)}\x1b[r\x1b[?1049l`,
  ],
])("after %s", (_, sequence) => {
  test.each([40, 5100])(
    "has each row of tmux's history once, with %d more lines",
    async (lineCount) => {
      const { pane, model } = await attachPage();

      await pane.print(
        `${createLines("before", 40)}${sequence}\x1b[20H${createLines("after", lineCount)}\r\n${END_TEXT}`,
      );

      await waitUntil(() => expect(getVisibleLines(model).at(-1)).toBe(END_TEXT));
      expect(await loadAllRows(model)).toBe((await pane.capture("-S", "-")).trimEnd());
    },
  );
});
