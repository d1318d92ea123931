import { when } from "@legendapp/state";

import { ApiError } from "@/lib/protocol/api-error";

import {
  addAgent,
  AGENT_ID,
  appendMessages,
  createMessageTexts,
  getDeliveredReplies,
  requestApproval,
} from "../../../test/support/agent-session";
import { createTranscriptFixture } from "../../../test/support/transcript-fixture";
import type { RepliesStore } from "./replies-store";

const NETWORK_ERROR = new ApiError("network", "connection reset");

function getStates(replies: RepliesStore) {
  return replies.pending$.get().map(({ state }) => state);
}

function waitForState(replies: RepliesStore, expectedState: string) {
  return when(() => getStates(replies).every((state) => state === expectedState));
}

/** The server accepts the reply, but its response never reaches the phone. */
async function sendWithLostResponse({ api, backend, replies }) {
  api.sendReply = async (sessionId, request) => {
    await backend.api.sendReply(sessionId, request);
    throw NETWORK_ERROR;
  };
  replies.sendReply(AGENT_ID, "Run the tests");
  await waitForState(replies, "failed");
  api.sendReply = backend.api.sendReply;
}

describe("drafts", () => {
  test("survive a restart, separately for each session", async () => {
    const fixture = await createTranscriptFixture();
    fixture.drafts.setDraft(AGENT_ID, "First line\nSecond line");

    const { drafts } = fixture.restart();

    expect(drafts.getDraft(AGENT_ID)).toBe("First line\nSecond line");
    expect(drafts.getDraft("other")).toBe("");
  });

  test("survive a list from which their session's record was skipped", async () => {
    const { api, backend, drafts, server } = await createTranscriptFixture();
    drafts.setDraft(AGENT_ID, "Run the tests");
    api.getProjects = async () => ({ ...(await backend.api.getProjects()), sessions: [] });

    await server.projects.refresh();

    expect(drafts.getDraft(AGENT_ID)).toBe("Run the tests");
  });

  test("leave storage as soon as they are sent", async () => {
    const { drafts, phone, replies } = await createTranscriptFixture();
    drafts.saveDraft(AGENT_ID, "Run the tests");

    replies.sendDraft(AGENT_ID);

    expect(phone.stores.get("profile.1")!.get("drafts")).not.toContain("Run the tests");
  });
});

describe("delivery", () => {
  test("goes from sending to sent, and ends when the entry arrives", async () => {
    const { open, replies } = await createTranscriptFixture();
    const history: string[][] = [];
    replies.pending$.onChange(() => history.push(getStates(replies)));

    replies.sendReply(AGENT_ID, "Run the tests");
    await waitForState(replies, "sent");
    await open().waitForText("Run the tests");

    expect(history).toEqual([["sending"], ["sent"], []]);
  });

  test("trims the text and normalises its line breaks", async () => {
    const { backend, replies } = await createTranscriptFixture();

    replies.sendReply(AGENT_ID, "  alpha\r\nbeta \n");
    await waitForState(replies, "sent");

    expect(await getDeliveredReplies(backend)).toEqual(["alpha\nbeta"]);
  });

  test("sends a draft once for a double tap", async () => {
    const { backend, drafts, replies } = await createTranscriptFixture();
    drafts.setDraft(AGENT_ID, "Run the tests");

    replies.sendDraft(AGENT_ID);
    replies.sendDraft(AGENT_ID);
    await waitForState(replies, "sent");

    expect(await getDeliveredReplies(backend)).toEqual(["Run the tests"]);
  });

  test("keeps the order of replies when the first request is slower", async () => {
    const { api, backend, replies } = await createTranscriptFixture();
    api.sendReply = async (sessionId, request) => {
      if (request.text === "First") await new Promise(setImmediate);
      await backend.api.sendReply(sessionId, request);
    };

    replies.sendReply(AGENT_ID, "First");
    replies.sendReply(AGENT_ID, "Second");
    await waitForState(replies, "sent");

    expect(await getDeliveredReplies(backend)).toEqual(["First", "Second"]);
  });
});

describe("a lost response", () => {
  test("causes no second delivery on retry", async () => {
    const fixture = await createTranscriptFixture();
    await sendWithLostResponse(fixture);
    const { backend, replies } = fixture;

    replies.retryReply(replies.pending$.get()[0].requestId);
    await waitForState(replies, "sent");

    expect(await getDeliveredReplies(backend)).toEqual(["Run the tests"]);
  });

  test("is resolved without a retry by the next catch-up", async () => {
    const fixture = await createTranscriptFixture();
    await sendWithLostResponse(fixture);

    await fixture.open().waitForText("Run the tests");

    expect(fixture.replies.pending$.get()).toEqual([]);
  });

  test("causes no second delivery on retry after a restart", async () => {
    const fixture = await createTranscriptFixture();
    await sendWithLostResponse(fixture);
    const { backend, replies } = fixture.restart();

    replies.retryReply(replies.pending$.get()[0].requestId);
    await waitForState(replies, "sent");

    expect(await getDeliveredReplies(backend)).toEqual(["Run the tests"]);
  });
});

describe("a retry on a server that has forgotten the requestId", () => {
  /** Leaves one failed reply, "yes", in a transcript that already has an earlier "yes". */
  async function createFailedReply() {
    const fixture = await createTranscriptFixture();
    const { api, backend, open, replies } = fixture;
    backend.appendEntry(AGENT_ID, { role: "user", text: "yes" });
    await open().waitForText("yes");
    api.sendReply = () => Promise.reject(NETWORK_ERROR);
    replies.sendReply(AGENT_ID, "yes");
    await waitForState(replies, "failed");
    api.sendReply = jest.fn(backend.api.sendReply);
    return fixture;
  }

  test("is not sent if the transcript has its text, even pages before the end", async () => {
    const { api, backend, replies, toasts } = await createFailedReply();
    backend.appendEntry(AGENT_ID, { role: "user", text: "yes" });
    appendMessages(backend, createMessageTexts(0, 120));

    replies.retryReply(replies.pending$.get()[0].requestId);
    await waitForState(replies, "sent");

    expect(api.sendReply).not.toHaveBeenCalled();
    expect(toasts.message$.get()).toContain("already arrived");
  });

  test("is sent if only an earlier entry has its text", async () => {
    const { api, replies } = await createFailedReply();

    replies.retryReply(replies.pending$.get()[0].requestId);
    await waitForState(replies, "sent");

    expect(api.sendReply).toHaveBeenCalledTimes(1);
  });
});

test("a retry is sent despite an old entry with its text if the server keeps its ids", async () => {
  const fixture = (await createTranscriptFixture()).restart();
  const { api, backend, replies } = fixture;
  api.getHealth = async () => ({ ...(await backend.api.getHealth()), keepsRequestIds: true });
  await fixture.connect();
  backend.appendEntry(AGENT_ID, { role: "user", text: "yes" });
  jest.spyOn(api, "sendReply").mockRejectedValueOnce(NETWORK_ERROR);
  replies.sendReply(AGENT_ID, "yes");
  await waitForState(replies, "failed");

  replies.retryReply(replies.pending$.get()[0].requestId);
  await waitForState(replies, "sent");

  expect(await getDeliveredReplies(backend)).toEqual(["yes", "yes"]);
});

describe("a sent reply on a server that has forgotten the requestId", () => {
  /** Leaves one sent reply, "yes", that the agent has not logged, after an earlier "yes". */
  async function createSentReply() {
    const fixture = await createTranscriptFixture();
    fixture.backend.appendEntry(AGENT_ID, { role: "user", text: "yes" });
    const transcript = fixture.open();
    await transcript.refresh();
    fixture.api.sendReply = async () => {};
    fixture.replies.sendReply(AGENT_ID, "yes");
    await waitForState(fixture.replies, "sent");
    return { ...fixture, transcript };
  }

  test("is replaced by a later entry with its text", async () => {
    const { backend, replies, transcript } = await createSentReply();

    backend.appendEntry(AGENT_ID, { role: "user", text: "yes" });
    await transcript.refresh();

    expect(getStates(replies)).toEqual([]);
  });

  test("is not replaced by an entry of another session", async () => {
    const { backend, open, replies } = await createSentReply();
    addAgent(backend, { id: "other" });

    backend.appendEntry("other", { id: "other-entry", role: "user", text: "yes" });
    await open("other").waitForText("yes");

    expect(getStates(replies)).toEqual(["sent"]);
  });
});

describe("an undelivered reply", () => {
  test("is failed after a restart that interrupted it", async () => {
    const fixture = await createTranscriptFixture();
    fixture.api.sendReply = () => new Promise(() => {});
    fixture.replies.sendReply(AGENT_ID, "Run the tests");

    const { replies } = fixture.restart();

    expect(replies.pending$.get()).toMatchObject([{ text: "Run the tests", state: "failed" }]);
  });

  test("returns to the draft without replacing newer text", async () => {
    const { api, drafts, replies } = await createTranscriptFixture();
    api.sendReply = () => Promise.reject(NETWORK_ERROR);
    replies.sendReply(AGENT_ID, "Older text");
    await waitForState(replies, "failed");
    drafts.setDraft(AGENT_ID, "Newer text");

    replies.moveToDraft(replies.pending$.get()[0].requestId);

    expect(drafts.getDraft(AGENT_ID)).toBe("Older text\n\nNewer text");
    expect(replies.pending$.get()).toEqual([]);
  });

  test("returns to the draft if an approval began before its event arrived", async () => {
    const { backend, drafts, replies, server, toasts } = await createTranscriptFixture();
    server.connection.stop();
    requestApproval(backend, "rm -rf build");
    drafts.setDraft(AGENT_ID, "yes");

    replies.sendDraft(AGENT_ID);
    await when(() => toasts.message$.get() !== undefined);

    expect(drafts.getDraft(AGENT_ID)).toBe("yes");
    expect(toasts.message$.get()).toContain("Your draft is kept.");
    expect(backend.getSession(AGENT_ID).status).toBe("needsInput");
  });

  test("becomes the draft if it was dictated during an approval", async () => {
    const { backend, drafts, replies, server } = await createTranscriptFixture();
    requestApproval(backend, "rm -rf build");
    await server.projects.refresh();

    replies.sendReply(AGENT_ID, "Dictated text");

    expect(drafts.getDraft(AGENT_ID)).toBe("Dictated text");
    expect(replies.pending$.get()).toEqual([]);
  });

  test("stays in the draft if it exceeds 1 MB", async () => {
    const { drafts, replies, toasts } = await createTranscriptFixture();
    drafts.setDraft(AGENT_ID, "é".repeat(500_001));

    replies.sendDraft(AGENT_ID);

    expect(drafts.getDraft(AGENT_ID)).toHaveLength(500_001);
    expect(toasts.message$.get()).toBe("A reply can be up to 1 MB. Your draft is kept.");
  });
});
