import { MAX_ENTRY_TEXT_LENGTH, MAX_TRANSCRIPT_PAGE_SIZE } from "@/lib/protocol/limits";

import { openChannel } from "./channels";
import { AGENT_ID, SCRIPTED_SERVERS, type ScriptedServer } from "./servers";

describe.each(SCRIPTED_SERVERS)("$name", ({ start }) => {
  let server: ScriptedServer;

  beforeEach(async () => {
    server = await start();
  });

  /** The ids are "1", "2" and so on. */
  function appendEntries(entryCount: number) {
    for (let id = 1; id <= entryCount; id++) {
      server.demo.appendEntry(AGENT_ID, { id: String(id), role: "agent", text: "Text" });
    }
  }

  test.each([
    [{ limit: 2 }, ["4", "5"], true],
    [{ limit: 5 }, ["1", "2", "3", "4", "5"], false],
    [{ before: "4", limit: 2 }, ["2", "3"], true],
    [{ before: "3", limit: 2 }, ["1", "2"], false],
    [{ before: "1", limit: 2 }, [], false],
    [{ after: "1", limit: 2 }, ["2", "3"], true],
    [{ after: "3", limit: 2 }, ["4", "5"], false],
    [{ after: "5", limit: 2 }, [], false],
  ])("of five entries, %j selects %j with hasMore %s", async (query, ids, hasMore) => {
    appendEntries(5);

    const page = await server.api.getTranscript(AGENT_ID, query);

    expect(page).toMatchObject({ entries: ids.map((id) => ({ id })), hasMore });
  });

  test("returns a page of the maximum size", async () => {
    appendEntries(MAX_TRANSCRIPT_PAGE_SIZE + 1);

    const page = await server.api.getTranscript(AGENT_ID, { limit: MAX_TRANSCRIPT_PAGE_SIZE });

    expect(page.entries).toHaveLength(MAX_TRANSCRIPT_PAGE_SIZE);
  });

  test.each([
    [{ limit: MAX_TRANSCRIPT_PAGE_SIZE + 1 }, "invalidRequest"],
    [{ limit: 0 }, "invalidRequest"],
    [{ before: "2", after: "1", limit: 1 }, "invalidRequest"],
    [{ after: "unknown", limit: 1 }, "notFound"],
  ])("refuses the query %j with %s", async (query, code) => {
    appendEntries(2);

    await expect(server.api.getTranscript(AGENT_ID, query)).rejects.toMatchObject({ code });
  });

  test("sends a new entry to a channel that attached the transcript", async () => {
    const channel = await openChannel(server.api);
    await channel.attachTranscript(AGENT_ID);
    const entry = { role: "tool", text: "ok", tool: { name: "run", summary: "make" } } as const;

    server.demo.appendEntry(AGENT_ID, entry);
    await channel.ping();

    expect(channel.events).toMatchObject([
      { type: "transcript:appended", entry: { ...entry, sessionId: AGENT_ID } },
    ]);
  });

  test("sends only the start of a long entry to a channel", async () => {
    const channel = await openChannel(server.api);
    await channel.attachTranscript(AGENT_ID);

    server.demo.appendEntry(AGENT_ID, { role: "tool", text: "x".repeat(1_000_000) });
    await channel.ping();

    expect(channel.events).toMatchObject([
      { entry: { text: "x".repeat(MAX_ENTRY_TEXT_LENGTH), fullTextLength: 1_000_000 } },
    ]);
  });

  test("returns an entry's text from an offset in UTF-16 code units", async () => {
    const text = `${"🙂".repeat(50_000)}end`;
    server.demo.appendEntry(AGENT_ID, { id: "a/b?c", role: "tool", text });

    const part = await server.api.getEntryText(AGENT_ID, { entryId: "a/b?c", offset: 99_998 });

    expect(part).toBe("🙂end");
  });

  test.each([
    [{ entryId: "unknown", offset: 0 }, "notFound"],
    [{ entryId: "1", offset: -1 }, "invalidRequest"],
  ])("refuses the text query %j with %s", async (query, code) => {
    appendEntries(1);

    await expect(server.api.getEntryText(AGENT_ID, query)).rejects.toMatchObject({ code });
  });

  test("sends no entry to a channel that detached the transcript", async () => {
    const channel = await openChannel(server.api);
    await channel.attachTranscript(AGENT_ID);
    channel.detachTranscript(AGENT_ID);
    await channel.ping();

    appendEntries(1);
    await channel.ping();

    expect(channel.events.map(({ type }) => type)).not.toContain("transcript:appended");
  });
});
