import type { HistoryLine } from "@/lib/protocol/records";

import { servePane } from "../../../test/support/tmux/tmux-backend";
import { waitUntil } from "../../../test/support/wait-until";
import { createPaneHistory } from "./pane-history";
import { createTmuxCli } from "./tmux-cli";

function getRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => String(first + index));
}

/** Serves a pane in which the row with index i will hold the number i. */
async function serveNumbers(last: number, historyLimit?: number) {
  const pane = await servePane({ isRaw: true, historyLimit });

  async function printNumbers(first: number, end: number) {
    await pane.print(`${getRange(first, end).join("\r\n")}\r\n`);
    await waitUntil(async () => expect(await pane.capture()).toContain(`${end}\n`));
  }

  /** Pages back from `cursor` to the oldest row. */
  async function readHistory(cursor: number | undefined, limit = 1000) {
    const lines: HistoryLine[] = [];
    while (cursor !== undefined) {
      const page = await pane.api.getHistory(pane.sessionId, { cursor, limit });
      lines.unshift(...page.lines);
      cursor = page.nextCursor;
    }
    return lines.map((line) => line.text);
  }

  await printNumbers(0, last);
  const phone = await pane.attach();
  const topNumber = Number.parseInt(await phone.getScreen(), 10);
  const cursor = phone.snapshots[0].historyCursor!;
  const getOldestNumber = async () => Number.parseInt(await pane.capture("-S", "-"), 10);
  return { ...pane, phone, topNumber, cursor, printNumbers, readHistory, getOldestNumber };
}

test("pages through every row above the snapshot once", async () => {
  const { readHistory, cursor, topNumber } = await serveNumbers(20_000);
  expect(await readHistory(cursor)).toEqual(getRange(0, topNumber - 1));
});

test("reads an old page without capturing the rows between it and the screen", async () => {
  const { tmux, paneId } = await serveNumbers(20_000);
  const cli = createTmuxCli(tmux.socketPath);
  const run = jest.spyOn(cli, "run");

  const page = await createPaneHistory(cli, paneId, jest.fn()).getPage({ cursor: 12, limit: 2 });

  expect(page.lines).toEqual([{ text: "10" }, { text: "11" }]);
  const outputs = await Promise.all(run.mock.results.map(({ value }) => value));
  expect(outputs.join("")).not.toMatch(/^10000\b/m);
});

test("keeps the trailing spaces of a page's last row if its line continues", async () => {
  const { api, sessionId, print, attach, capture } = await servePane({ isRaw: true });
  await print(`${"x".padEnd(50)}y${"\r\n".repeat(30)}end`);
  await waitUntil(async () => expect(await capture()).toContain("end"));
  await attach();

  const page = await api.getHistory(sessionId, { cursor: 1, limit: 1 });

  expect(page.lines).toEqual([{ text: "x".padEnd(50) }]);
});

test("keeps indexes stable while output continues", async () => {
  const { readHistory, cursor, topNumber, printNumbers } = await serveNumbers(3000);
  const [rows] = await Promise.all([readHistory(cursor, 100), printNumbers(3001, 40_000)]);
  expect(rows).toEqual(getRange(0, topNumber - 1));
});

test("serves rows that scrolled off after the snapshot", async () => {
  const { api, sessionId, printNumbers } = await serveNumbers(100);
  await printNumbers(101, 9000);
  const page = await api.getHistory(sessionId, { cursor: 4000, limit: 3 });
  expect(page).toEqual({
    lines: [{ text: "3997" }, { text: "3998" }, { text: "3999" }],
    nextCursor: 3997,
  });
});

test("keeps indexes stable when tmux trims at the history limit", async () => {
  const pane = await serveNumbers(5000, 2000);
  await pane.printNumbers(5001, 6234);

  const rows = await pane.readHistory(pane.cursor, 300);

  expect(rows).toEqual(getRange(await pane.getOldestNumber(), pane.topNumber - 1));
  expect(pane.phone.snapshots).toHaveLength(1);
});

test("keeps indexes stable through more output than the history limit", async () => {
  const { api, sessionId, printNumbers } = await serveNumbers(100, 1000);
  for (let last = 800; last <= 3600; last += 700) {
    await printNumbers(last - 699, last);
    const page = await api.getHistory(sessionId, { cursor: last - 500, limit: 1 });
    expect(page.lines).toEqual([{ text: String(last - 501) }]);
  }
});

test("returns no rows once tmux has trimmed all those above the snapshot", async () => {
  const { readHistory, cursor, printNumbers } = await serveNumbers(500, 1000);
  await printNumbers(501, 5000);
  expect(await readHistory(cursor)).toEqual([]);
});

test("keeps one phone's indexes valid when a second one attaches at the history limit", async () => {
  const pane = await serveNumbers(5000, 2000);
  await pane.printNumbers(5001, 5700);
  await pane.attach();

  const snapshot = pane.phone.snapshots.at(-1)!;
  const topNumber = Number(/(\d+)\r\n/.exec(Buffer.from(snapshot.data).toString())![1]);
  const rows = await pane.readHistory(snapshot.historyCursor);

  expect(rows).toEqual(getRange(await pane.getOldestNumber(), topNumber - 1));
});

test("starts each row with its own colours and marks wrapped rows", async () => {
  const { api, sessionId, print, attach, capture } = await servePane({ isRaw: true });
  await print(`\x1b[31m${"x".repeat(50)}yz\x1b[m\r\nplain${"\r\n".repeat(20)}end`);
  await waitUntil(async () => expect(await capture()).toContain("end"));
  const cursor = (await attach()).snapshots[0].historyCursor!;

  const page = await api.getHistory(sessionId, { cursor, limit: 2 });

  expect(page.lines).toEqual([
    { text: expect.stringContaining("\x1b[31myz"), isWrapped: true },
    { text: "plain" },
  ]);
});

test("sends a snapshot when a program clears the history", async () => {
  const { phone, print } = await serveNumbers(500);
  await print("\x1b[3J");
  await waitUntil(() => expect(phone.snapshots.at(-1)?.historyCursor).toBe(0));
});

test("sends a snapshot in place of rows that clear-history removed", async () => {
  const { phone, tmux, paneId, readHistory, cursor } = await serveNumbers(500);
  await tmux.run("clear-history", "-t", paneId);
  expect(await readHistory(cursor)).toEqual([]);
  await waitUntil(() => expect(phone.snapshots.at(-1)?.historyCursor).toBe(0));
});

test("keeps rows reachable after a program erases the screen", async () => {
  const { phone, print, readHistory } = await serveNumbers(500);
  await print("\x1b[H\x1b[2J");
  await waitUntil(() => expect(phone.snapshots).toHaveLength(2));
  expect(await readHistory(phone.snapshots[1].historyCursor)).toEqual(getRange(0, 500));
});
