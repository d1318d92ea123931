import { when } from "@legendapp/state";

import { ApiError } from "@/lib/protocol/api-error";

import { appendMessages } from "../../../test/support/agent-session";
import { addCleanup } from "../../../test/support/cleanup";
import { createTranscriptFixture } from "../../../test/support/transcript-fixture";

const LONG_TEXT = Array.from({ length: 100_000 }, (_, index) => `line ${index}`).join("\n");

/** Opens a transcript whose only entry has `text`. */
async function createEntryFixture(text: string) {
  const fixture = await createTranscriptFixture();
  appendMessages(fixture.backend, [text]);
  const transcript = fixture.open();
  await transcript.refresh();
  const getEntryText = jest.spyOn(fixture.api, "getEntryText");

  function openText() {
    const store = fixture.createEntryText(transcript.window$.peek()!.entries[0]);
    addCleanup(store.dispose);
    return { ...store, waitUntilComplete: () => when(() => store.text$.get() === text) };
  }

  return { ...fixture, getEntryText, openText };
}

test("loads the whole text of a long entry", async () => {
  const { text$, refresh } = (await createEntryFixture(LONG_TEXT)).openText();

  await refresh();

  expect(text$.get() === LONG_TEXT).toBe(true);
});

test("sends no request for an entry that is complete", async () => {
  const { getEntryText, openText } = await createEntryFixture("Short");

  await openText().refresh();

  expect(getEntryText).not.toHaveBeenCalled();
});

test("resumes after a reconnect without fetching a part twice", async () => {
  const { backend, connect, getEntryText, openText, server } = await createEntryFixture(LONG_TEXT);
  getEntryText
    .mockImplementationOnce(backend.api.getEntryText)
    .mockRejectedValueOnce(new ApiError("network", "connection reset"));
  const { error$, waitUntilComplete } = openText();
  await when(() => error$.get() !== undefined);
  server.connection.stop();

  await connect();
  await waitUntilComplete();

  const [, failedCall, nextCall] = getEntryText.mock.calls;
  expect(nextCall).toEqual(failedCall);
});

test("stops loading when it is disposed of", async () => {
  const { getEntryText, openText } = await createEntryFixture(LONG_TEXT);
  const { dispose, refresh } = openText();
  const refreshing = refresh();
  getEntryText.mockClear();

  dispose();
  await refreshing;

  expect(getEntryText).not.toHaveBeenCalled();
});

test("fails if the server's text ends before its stated length", async () => {
  const { getEntryText, openText } = await createEntryFixture(LONG_TEXT);
  getEntryText.mockResolvedValue("");
  const { error$, refresh } = openText();

  await refresh();

  expect(error$.get()).toMatchObject({ code: "invalidResponse" });
});
