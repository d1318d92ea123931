import { when } from "@legendapp/state";

import { ApiError } from "@/lib/protocol/api-error";
import { PAGE_SIZE } from "@/lib/transcript/entry-window";

import {
  addAgent,
  AGENT_ID,
  appendMessages,
  createMessageTexts,
} from "../../../test/support/agent-session";
import { createTranscriptFixture } from "../../../test/support/transcript-fixture";

afterEach(() => jest.useRealTimers());

describe("opening", () => {
  test("loads only the newest page of 10,000 entries", async () => {
    const { open } = await createTranscriptFixture({ entryCount: 10_000 });

    const transcript = open();
    await transcript.waitForText("Message 9999");

    expect(transcript.getTexts()).toEqual(createMessageTexts(10_000 - PAGE_SIZE, 10_000));
  });

  test("shows entries before the attachment is acknowledged", async () => {
    const { open, server } = await createTranscriptFixture({ entryCount: 1 });
    server.connection.getChannel()!.attachTranscript = () => new Promise(() => {});

    const transcript = open();
    await transcript.waitForText("Message 0");

    expect(transcript.getTexts()).toEqual(["Message 0"]);
  });

  test("fetches an entry written between the first page and the attachment", async () => {
    const { backend, open, server } = await createTranscriptFixture({ entryCount: 1 });
    const channel = server.connection.getChannel()!;
    const { attachTranscript } = channel;
    channel.attachTranscript = async (sessionId) => {
      await when(() => server.transcripts.getTranscript(sessionId)?.window$.get() !== undefined);
      appendMessages(backend, ["Message 1"]);
      await attachTranscript(sessionId);
    };

    const transcript = open();
    await transcript.waitForText("Message 1");

    expect(transcript.getTexts()).toEqual(createMessageTexts(0, 2));
  });

  test("keeps entries that arrive during a request once and in order", async () => {
    const { api, backend, open } = await createTranscriptFixture({ entryCount: 1 });
    let entryCount = 1;
    api.getTranscript = async (sessionId, query) => {
      appendMessages(backend, [`Message ${entryCount++}`]);
      const page = await backend.api.getTranscript(sessionId, query);
      appendMessages(backend, [`Message ${entryCount++}`]);
      return page;
    };

    const transcript = open();
    await transcript.waitForText("Message 4");

    expect(transcript.getTexts()).toEqual(createMessageTexts(0, 5));
  });

  test("keeps the order when more than a page of entries arrives during a request", async () => {
    const { api, backend, open } = await createTranscriptFixture();
    api.getTranscript = jest
      .fn(backend.api.getTranscript)
      .mockImplementationOnce(backend.api.getTranscript)
      .mockImplementationOnce((sessionId, query) => {
        appendMessages(backend, createMessageTexts(0, 80));
        return backend.api.getTranscript(sessionId, query);
      });
    const transcript = open();
    await transcript.waitForText("Message 79");

    appendMessages(backend, ["Message 80"]);
    await transcript.waitForText("Message 80");

    expect(transcript.getTexts()).toEqual(createMessageTexts(80 - PAGE_SIZE, 81));
  });

  test("retries a failed first page with backoff", async () => {
    const { api, backend, open } = await createTranscriptFixture({ entryCount: 1 });
    jest.useFakeTimers();
    api.getTranscript = () => Promise.reject(new ApiError("serverError", "disk failure"));
    const transcript = open();
    await when(() => transcript.error$.get() !== undefined);
    api.getTranscript = backend.api.getTranscript;

    await jest.advanceTimersByTimeAsync(1000);

    expect(transcript.getTexts()).toEqual(["Message 0"]);
  });

  test("requests smaller pages after a timeout", async () => {
    const { api, backend, open } = await createTranscriptFixture({ entryCount: 100 });
    jest.useFakeTimers();
    api.getTranscript = (sessionId, query) =>
      query.limit > 10
        ? Promise.reject(new ApiError("timeout", "the page is too large for the link"))
        : backend.api.getTranscript(sessionId, query);
    const transcript = open();

    await jest.advanceTimersByTimeAsync(1000);

    expect(transcript.getTexts()).toEqual(createMessageTexts(90, 100));
  });
});

describe("on a link that carries 80,000 bytes before the timeout", () => {
  test.each([
    ["one entry of 1 MB", ["x".repeat(1_000_000)]],
    ["a page of long entries", Array(PAGE_SIZE).fill("x".repeat(10_000))],
  ])("opens at the first attempt with %s", async (_name, texts) => {
    const { api, backend, open } = await createTranscriptFixture();
    appendMessages(backend, [...texts, "Newest"]);
    api.getTranscript = async (sessionId, query) => {
      const page = await backend.api.getTranscript(sessionId, query);
      if (JSON.stringify(page).length > 80_000) throw new ApiError("timeout", "page too large");
      return page;
    };
    const transcript = open();

    await when(() => transcript.window$.get() ?? transcript.error$.get());

    expect(transcript.getTexts().at(-1)).toBe("Newest");
  });
});

describe("live entries", () => {
  test("appends a burst of entries in a few updates", async () => {
    const { backend, open } = await createTranscriptFixture();
    const transcript = open();
    await transcript.refresh();
    const listener = jest.fn();
    transcript.window$.onChange(listener);

    appendMessages(backend, createMessageTexts(0, 300));
    await transcript.waitForText("Message 299");

    expect(transcript.getTexts()).toEqual(createMessageTexts(0, 300));
    expect(listener.mock.calls.length).toBeLessThan(5);
  });

  test("ignores the entries of another session", async () => {
    const { backend, open } = await createTranscriptFixture();
    addAgent(backend, { id: "other" });
    const transcript = open();
    await Promise.all([transcript.refresh(), open("other").refresh()]);

    appendMessages(backend, ["Other message"], "other");
    appendMessages(backend, ["Own message"], AGENT_ID);
    await transcript.waitForText("Own message");

    expect(transcript.getTexts()).toEqual(["Own message"]);
  });
});

describe("catching up", () => {
  test("fills a gap of several pages after a reconnect", async () => {
    const { backend, connect, open, server } = await createTranscriptFixture({ entryCount: 3 });
    const transcript = open();
    await transcript.refresh();
    server.connection.stop();
    appendMessages(backend, createMessageTexts(3, 180));

    await connect();
    await transcript.waitForText("Message 179");

    expect(transcript.getTexts()).toEqual(createMessageTexts(0, 180));
  });

  test("replaces a cached page that is more than a page behind", async () => {
    const { backend, open } = await createTranscriptFixture({ entryCount: 3 });
    const firstVisit = open();
    await firstVisit.waitForText("Message 2");
    firstVisit.close();
    appendMessages(backend, createMessageTexts(3, 1000));

    const transcript = open();
    await transcript.waitForText("Message 999");

    expect(transcript.getTexts()).toEqual(createMessageTexts(1000 - PAGE_SIZE, 1000));
  });

  test("reloads the newest page if the server no longer has the last entry", async () => {
    const fixture = await createTranscriptFixture({ entryCount: 5 });
    const { backend } = fixture;
    const transcript = fixture.open();
    await transcript.refresh();
    fixture.server.connection.stop();
    backend.removeSession(AGENT_ID);
    addAgent(backend);
    appendMessages(backend, ["After the restart"]);

    await fixture.connect();
    await transcript.waitForText("After the restart");

    expect(transcript.getTexts()).toEqual(["After the restart"]);
  });
});

describe("older pages", () => {
  test("prepends pages up to the first entry", async () => {
    const { open } = await createTranscriptFixture({ entryCount: 120 });
    const transcript = open();
    await transcript.refresh();

    await transcript.loadOlderPage();
    await transcript.loadOlderPage();

    expect(transcript.getTexts()).toEqual(createMessageTexts(0, 120));
    expect(transcript.window$.get()?.hasOlder).toBe(false);
  });

  test("sends one request for concurrent calls", async () => {
    const { api, open } = await createTranscriptFixture({ entryCount: 200 });
    const transcript = open();
    await transcript.refresh();
    const getTranscript = jest.spyOn(api, "getTranscript");

    await Promise.all([transcript.loadOlderPage(), transcript.loadOlderPage()]);

    expect(getTranscript).toHaveBeenCalledTimes(1);
  });

  test("reports a failure and keeps the loaded entries", async () => {
    const { api, open } = await createTranscriptFixture({ entryCount: 200 });
    const transcript = open();
    await transcript.refresh();
    api.getTranscript = () => Promise.reject(new ApiError("network", "connection reset"));

    await transcript.loadOlderPage();

    expect(transcript.olderPageState$.get()).toBe("failed");
    expect(transcript.getTexts()).toHaveLength(PAGE_SIZE);
  });

  test("discards a page if the window was replaced during its request", async () => {
    const { api, backend, open } = await createTranscriptFixture({ entryCount: 200 });
    const firstVisit = open();
    await firstVisit.refresh();
    firstVisit.close();
    appendMessages(backend, createMessageTexts(200, 400));
    const transcript = open();
    api.getTranscript = async (sessionId, query) => {
      if (query.before) await transcript.waitForText("Message 399");
      return backend.api.getTranscript(sessionId, query);
    };

    await transcript.loadOlderPage();

    expect(transcript.getTexts()).toEqual(createMessageTexts(400 - PAGE_SIZE, 400));
  });
});
