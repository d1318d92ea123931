import { when } from "@legendapp/state";

import { MAX_CACHED_WINDOW_BYTES, PAGE_SIZE } from "@/lib/transcript/entry-window";

import {
  addAgent,
  AGENT_ID,
  appendMessages,
  createMessageTexts,
} from "../../../test/support/agent-session";
import { createTranscriptFixture } from "../../../test/support/transcript-fixture";
import { MAX_CACHED_SESSION_COUNT } from "./transcript-cache";

const LARGE_TEXT = "x".repeat(1_000_000);

type Fixture = Awaited<ReturnType<typeof createTranscriptFixture>>;

async function visitTranscript({ open }: Fixture, sessionId = AGENT_ID) {
  const transcript = open(sessionId);
  await transcript.refresh();
  transcript.close();
}

async function removeAgent({ backend, server }: Fixture) {
  backend.removeSession(AGENT_ID);
  await when(() => !server.projects.index$.get()?.sessions.has(AGENT_ID));
  await server.projects.refresh();
}

describe("cache", () => {
  test("holds the newest page after a restart without a connection", async () => {
    const fixture = await createTranscriptFixture({ entryCount: 120 });
    const transcript = fixture.open();
    await transcript.refresh();
    await transcript.loadOlderPage();

    const cached = fixture.restart().open();

    expect(cached.getTexts()).toEqual(createMessageTexts(120 - PAGE_SIZE, 120));
    expect(cached.window$.get()?.hasOlder).toBe(true);
  });

  test("is bounded in bytes", async () => {
    const fixture = await createTranscriptFixture();
    appendMessages(fixture.backend, Array(PAGE_SIZE).fill("漢".repeat(50_000)));

    await visitTranscript(fixture);

    const storedText = fixture.phone.stores.get("profile.1")!.get(`transcript.${AGENT_ID}`)!;
    expect(Buffer.byteLength(storedText)).toBeLessThanOrEqual(MAX_CACHED_WINDOW_BYTES);
  });

  test("keeps the entries that precede a 1 MB entry", async () => {
    const fixture = await createTranscriptFixture({ entryCount: 1 });
    appendMessages(fixture.backend, [LARGE_TEXT]);
    await visitTranscript(fixture);

    const cached = fixture.restart().open();

    expect(cached.window$.get()?.entries).toMatchObject([
      { text: "Message 0" },
      { fullTextLength: LARGE_TEXT.length },
    ]);
  });

  test("ignores damaged content", async () => {
    const fixture = await createTranscriptFixture({ entryCount: 1 });
    fixture.phone.stores.get("profile.1")!.set(`transcript.${AGENT_ID}`, '{"version":1,"da');
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});

    const transcript = fixture.open();
    await transcript.refresh();

    expect(transcript.getTexts()).toEqual(["Message 0"]);
  });
});

describe("after opening 100 sessions in turn", () => {
  const sessionIds = Array.from({ length: 100 }, (_, index) => `session-${index}`);

  async function visitSessions() {
    const fixture = await createTranscriptFixture();
    for (const id of sessionIds) addAgent(fixture.backend, { id, entryCount: 1 });
    await fixture.server.projects.refresh();
    for (const id of sessionIds) await visitTranscript(fixture, id);
    return fixture;
  }

  test("no transcript stays in memory", async () => {
    const { getTranscript } = await visitSessions();

    expect(sessionIds.filter(getTranscript)).toEqual([]);
  });

  test("only the most recent transcripts stay in storage", async () => {
    const { server } = await visitSessions();

    expect(server.persistence.getKeys().filter((key) => key.startsWith("transcript."))).toEqual(
      sessionIds.slice(-MAX_CACHED_SESSION_COUNT).map((id) => `transcript.${id}`),
    );
  });
});

test("follows a transcript until its last screen closes", async () => {
  const { backend, open } = await createTranscriptFixture();
  const firstScreen = open();
  const secondScreen = open();
  await secondScreen.refresh();

  firstScreen.close();
  appendMessages(backend, ["Message 0"]);
  await secondScreen.waitForText("Message 0");

  expect(secondScreen.getTexts()).toEqual(["Message 0"]);
});

describe("a removed session", () => {
  test("loses its cache and draft", async () => {
    const fixture = await createTranscriptFixture({ entryCount: 1 });
    await visitTranscript(fixture);
    fixture.drafts.saveDraft(AGENT_ID, "Unsent text");

    await removeAgent(fixture);
    fixture.restart();

    expect(fixture.phone.getStoredText()).not.toMatch(/Message 0|Unsent text/);
  });

  test("keeps its entries and draft while it is open", async () => {
    const fixture = await createTranscriptFixture({ entryCount: 1 });
    const transcript = fixture.open();
    await transcript.refresh();
    fixture.drafts.setDraft(AGENT_ID, "Unsent text");

    await removeAgent(fixture);

    expect(transcript.getTexts()).toEqual(["Message 0"]);
    expect(fixture.drafts.getDraft(AGENT_ID)).toBe("Unsent text");
  });

  test("loses its cache when its screen closes", async () => {
    const fixture = await createTranscriptFixture({ entryCount: 1 });
    const transcript = fixture.open();
    await transcript.refresh();
    await removeAgent(fixture);

    transcript.close();

    expect(fixture.phone.getStoredText()).not.toContain("Message 0");
  });
});
