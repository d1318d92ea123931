import { stripVTControlCharacters } from "node:util";

import {
  MAX_COLUMN_COUNT,
  MAX_HISTORY_PAGE_SIZE,
  MAX_ROW_COUNT,
  MAX_TEXT_BYTES,
} from "@/lib/protocol/limits";

import { waitUntil } from "../support/wait-until";
import { attachTerminal } from "./channels";
import { ALL_SERVERS, type ContractServer } from "./servers";

describe.each(ALL_SERVERS)("$name", ({ start }) => {
  let server: ContractServer;

  beforeEach(async () => {
    server = await start();
  });

  describe("attaching", () => {
    test("starts with a snapshot of the prompt at the requested size", async () => {
      const phone = await attachTerminal(server, { columnCount: 47, rowCount: 31 });

      await phone.waitForText("$");

      expect(phone.frames[0]).toMatchObject({ type: "snapshot", columnCount: 47, rowCount: 31 });
    });

    test("accepts the largest size", async () => {
      const size = { columnCount: MAX_COLUMN_COUNT, rowCount: MAX_ROW_COUNT };

      const phone = await attachTerminal(server, size);

      await waitUntil(() => expect(phone.getSnapshot()).toMatchObject(size));
    });

    test.each([
      { columnCount: MAX_COLUMN_COUNT + 1 },
      { rowCount: MAX_ROW_COUNT + 1 },
      { columnCount: 0 },
    ])("refuses the size %j", async (size) => {
      await expect(attachTerminal(server, size)).rejects.toMatchObject({ code: "invalidRequest" });
    });

    test("refuses an unknown session", async () => {
      await expect(attachTerminal(server, { sessionId: "unknown" })).rejects.toMatchObject({
        code: "notFound",
      });
    });

    test("a resize is answered with a snapshot at the new size", async () => {
      const phone = await attachTerminal(server);
      const size = { columnCount: 40, rowCount: 12 };

      phone.resize(size);

      await waitUntil(() => expect(phone.getSnapshot()).toMatchObject(size));
    });

    test("a detached client can send no input", async () => {
      const phone = await attachTerminal(server);

      phone.detach();

      await expect(phone.sendKeys(1, "a")).rejects.toMatchObject({ code: "conflict" });
    });
  });

  describe("input", () => {
    test("runs a command whose output reaches every client", async () => {
      const tablet = await attachTerminal(server, { inputStreamId: "tablet" });
      const phone = await attachTerminal(server);

      await phone.sendKeys(1, "echo $((6*7))你好\r");

      await Promise.all([phone.waitForText("42你好"), tablet.waitForText("42你好")]);
      expect(tablet.getText()).toContain("echo $((6*7))");
    });

    test("applies unacknowledged keys in order", async () => {
      const phone = await attachTerminal(server);

      await Promise.all(
        [..."echo $((1200+34))\r"].map((key, index) => phone.sendKeys(index + 1, key)),
      );

      await waitUntil(() => expect(phone.getText()).toContain("1234"));
    });

    test("applies a sequence once when it is resent after a reconnection", async () => {
      const lost = await attachTerminal(server);
      await lost.sendKeys(1, "echo $((100+");
      await lost.sendKeys(2, "2");
      lost.channel.close();
      const phone = await attachTerminal(server);

      await phone.sendKeys(2, "2");
      await phone.sendKeys(3, "3))\r");

      await waitUntil(() => expect(phone.getText()).toContain("123"));
    });

    test("reports null, then 0, then the last applied sequence of a stream", async () => {
      const first = await attachTerminal(server);
      const second = await attachTerminal(server);
      await second.sendKeys(7, "a");

      const third = await attachTerminal(server);

      expect([first, second, third].map((phone) => phone.lastInputSequence)).toEqual([null, 0, 7]);
    });

    test("a paste submits nothing until Enter", async () => {
      const phone = await attachTerminal(server);

      await phone.sendInput({ sequence: 1, kind: "paste", data: "echo $((6*7))\r\n" });
      await phone.sendKeys(2, "\x15echo $((7*8))\r");

      await phone.waitForText("56");
      expect(phone.getText()).not.toContain("42");
    });

    test("accepts a paste of the maximum size", async () => {
      const phone = await attachTerminal(server);
      await phone.sendKeys(1, "cat > /dev/null\r");
      const data = "123456789\n".repeat(MAX_TEXT_BYTES / 10);

      await expect(phone.sendInput({ sequence: 2, kind: "paste", data })).resolves.toBeUndefined();
    });

    test("refuses a paste that exceeds the maximum by one UTF-8 byte", async () => {
      const phone = await attachTerminal(server);
      const data = `${"x".repeat(MAX_TEXT_BYTES - 1)}é`;

      await expect(phone.sendInput({ sequence: 1, kind: "paste", data })).rejects.toMatchObject({
        code: "tooLarge",
      });
    });
  });

  describe("output", () => {
    test("each frame's offset advances by the length of its data", async () => {
      const phone = await attachTerminal(server);
      await phone.sendKeys(1, "echo $((6*7))é\r");
      await phone.waitForText("42é");

      const snapshot = phone.getSnapshot()!;
      const outputs = phone.frames.slice(phone.frames.indexOf(snapshot) + 1);

      const byteCount = outputs.reduce((sum, frame) => sum + frame.data.length, 0);
      expect(outputs.at(-1)!.offset).toBe(snapshot.offset + byteCount);
    });

    test("resumes from an offset with only the missed output", async () => {
      const lost = await attachTerminal(server);
      await lost.sendKeys(1, "echo $((6*7))\r");
      await lost.waitForText("42");
      lost.channel.close();
      const tablet = await attachTerminal(server, { inputStreamId: "tablet" });
      await tablet.sendKeys(1, "echo $((7*8))\r");
      await tablet.waitForText("56");

      const phone = await attachTerminal(server, { offset: lost.frames.at(-1)!.offset });

      await phone.waitForText("56");
      expect(phone.getSnapshot()).toBeUndefined();
      expect(phone.getText()).not.toContain("42");
    });

    test("sends a snapshot for an offset that it never issued", async () => {
      await attachTerminal(server);

      const phone = await attachTerminal(server, { offset: 5 });

      await waitUntil(() => expect(phone.frames[0]?.type).toBe("snapshot"));
    });
  });

  describe("history", () => {
    /** Prints the numbers from 1 to 1500, and attaches again for a snapshot of the result. */
    async function attachAfterLongOutput() {
      const writer = await attachTerminal(server, { inputStreamId: "writer" });
      await writer.sendKeys(1, "seq 1500; echo $((6*7))end\r");
      await writer.waitForText("42end");
      const phone = await attachTerminal(server);
      await phone.waitForText("42end");
      return { cursor: phone.getSnapshot()!.historyCursor!, text: phone.getText() };
    }

    test("its pages and the snapshot hold every row once", async () => {
      const { cursor, text } = await attachAfterLongOutput();

      let rows = text.split("\n");
      for (let next: number | undefined = cursor; next !== undefined;) {
        const page = await server.api.getHistory(server.terminalId, { cursor: next, limit: 400 });
        rows = [...page.lines.map((line) => line.text), ...rows];
        next = page.nextCursor;
      }

      const numbers = rows.map((row) => Number(stripVTControlCharacters(row))).filter(Boolean);
      expect(numbers).toEqual(Array.from({ length: 1500 }, (_, index) => index + 1));
    });

    test("returns a page of the maximum size", async () => {
      const { cursor } = await attachAfterLongOutput();
      const limit = MAX_HISTORY_PAGE_SIZE;

      const page = await server.api.getHistory(server.terminalId, { cursor, limit });

      expect(page.lines).toHaveLength(limit);
      expect(page.nextCursor).toBe(cursor - limit);
    });

    test("refuses a larger page", async () => {
      const query = { cursor: 0, limit: MAX_HISTORY_PAGE_SIZE + 1 };

      await expect(server.api.getHistory(server.terminalId, query)).rejects.toMatchObject({
        code: "invalidRequest",
      });
    });

    test("has no rows above the first", async () => {
      const page = await server.api.getHistory(server.terminalId, { cursor: 0, limit: 10 });

      expect(page).toEqual({ lines: [] });
    });
  });
});
