import fc from "fast-check";

import { attachPhone, type TestPhone } from "../../../../test/support/tmux/tmux-phone";
import { createDemoServer, type DemoServer } from "../demo-server";

const SESSION_ID = "dev-server";
const SIZE = { columnCount: 26, rowCount: 12 };
const KEYS = [
  "a",
  "echo ",
  "你好",
  "é",
  "\x7f",
  "\x15",
  "\x17",
  "\x01",
  "\x05",
  "\x03",
  "\r",
  "\t",
];
const ARROWS = ["\x1b[A", "\x1b[B", "\x1b[C", "\x1b[D"];

let demo: DemoServer;

beforeEach(() => {
  demo = createDemoServer({ isAutoplayEnabled: false });
});

afterEach(() => demo.close());

/** The rows from the history index `startIndex` on, and the cursor as a history index and column. */
async function getView(phone: TestPhone, startIndex: number) {
  const buffer = (await phone.getTerminal()).buffer.active;
  const firstIndex = phone.snapshots.at(-1)!.historyCursor!;
  const rows = Array.from({ length: buffer.length }, (_, y) =>
    buffer.getLine(y)!.translateToString().trimEnd(),
  );
  return {
    text: rows
      .slice(startIndex - firstIndex)
      .join("\n")
      .trimEnd(),
    cursor: [firstIndex + buffer.baseY + buffer.cursorY, buffer.cursorX],
  };
}

test("a snapshot shows the same rows and cursor as the live output", async () => {
  const keyLists = fc.array(fc.constantFrom(...KEYS, ...ARROWS), { maxLength: 40, size: "max" });
  await fc.assert(
    fc.asyncProperty(keyLists, async (keys) => {
      demo.close();
      demo = createDemoServer({ isAutoplayEnabled: false });
      const live = await attachPhone(demo.api, SESSION_ID, SIZE);
      for (const key of keys) await live.type(key);

      const restored = await attachPhone(demo.api, SESSION_ID, SIZE);

      const startIndex = restored.snapshots[0]!.historyCursor!;
      expect(await getView(restored, startIndex)).toEqual(await getView(live, startIndex));
    }),
  );
});

test("a snapshot restores the modes that output has set", async () => {
  demo.writeOutput(SESSION_ID, "\x1b[?1h\x1b[?2004h");

  const phone = await attachPhone(demo.api, SESSION_ID);

  expect((await phone.getTerminal()).modes).toMatchObject({
    applicationCursorKeysMode: true,
    bracketedPasteMode: true,
  });
});

test("a snapshot does not replay terminal queries", async () => {
  demo.writeOutput(SESSION_ID, "<\x1b[6n\x1b[c>");

  const phone = await attachPhone(demo.api, SESSION_ID);

  expect(new TextDecoder().decode(phone.snapshots[0]!.data)).toMatch(/<>$/);
});

test("a wrapped history row restates its colour", async () => {
  await attachPhone(demo.api, SESSION_ID, { columnCount: 4, rowCount: 2 });
  demo.writeOutput(SESSION_ID, "\n\x1b[31mabcdef\x1b[0m\n");

  const { lines } = await demo.api.getHistory(SESSION_ID, { cursor: 10_000, limit: 2 });

  expect(lines).toEqual([
    { text: "\x1b[31mabcd\x1b[0m" },
    { text: "\x1b[31mef\x1b[0m", isWrapped: true },
  ]);
});

test("an agent's activity appears above the line being typed", async () => {
  const phone = await attachPhone(demo.api, "postgres-17");
  await phone.type("git st");

  await demo.api.sendReply("postgres-17", { requestId: "reply", text: "Keep the old volume" });

  expect(await phone.getScreen()).toMatch(
    /› Keep the old volume\n\n~\/payments-api main \$ git st\n$/,
  );
});

test("an agent's message wraps between words", async () => {
  const phone = await attachPhone(demo.api, "webhook-retries", { columnCount: 44, rowCount: 30 });

  expect(await phone.getScreen()).toContain("five times, and all\n  14 tests pass.");
});
