import { screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { DICTATED_TEXT } from "../../../test/fakes/fake-dictation";
import { createFakePhone } from "../../../test/fakes/fake-phone";
import {
  addAgent,
  AGENT_ID,
  AGENT_TITLE,
  getDeliveredReplies,
  requestApproval,
} from "../../../test/support/agent-session";
import { addCleanup } from "../../../test/support/cleanup";
import { fillField, pressButton, renderConnectedApp } from "../../../test/support/render-app";

const SESSION_ROW_NAME = new RegExp(`^${AGENT_TITLE}, `);

/** Runs in place of a request. `send` performs the real one. */
type Interceptor = (send: () => Promise<Response>) => Promise<Response>;

/** Leaves a request without a response until the test ends. */
function stallRequest() {
  return new Promise<Response>((_resolve, reject) => {
    addCleanup(() => reject(new TypeError("the test ended")));
  });
}

async function renderProjects({ entryCount = 1 } = {}) {
  const phone = createFakePhone();
  const interceptors = new Map<string, Interceptor>();
  const { fetch } = phone.adapters;
  phone.adapters.fetch = (input, init) => {
    const { pathname } = new URL(input instanceof Request ? input.url : input);
    const intercept = interceptors.get(pathname.split("/").at(-1)!) ?? ((send) => send());
    return intercept(() => fetch(input, init));
  };
  const app = await renderConnectedApp({ phone, hasSampleData: false });
  addAgent(app.server, { entryCount });
  return { ...app, interceptors };
}

async function renderTranscript() {
  const app = await renderProjects();
  await pressButton(SESSION_ROW_NAME);
  await screen.findByText("Message 0");
  return app;
}

async function sendReply(text: string) {
  await fillField("Reply", text);
  await pressButton("Send reply");
}

describe("states", () => {
  test("shows a skeleton until the first page arrives", async () => {
    const { interceptors } = await renderProjects();
    interceptors.set("transcript", stallRequest);

    await pressButton(SESSION_ROW_NAME);

    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  test("shows the empty state when there are no entries", async () => {
    await renderProjects({ entryCount: 0 });

    await pressButton(SESSION_ROW_NAME);

    expect(await screen.findByText("Tell Codex what to work on.")).toBeOnTheScreen();
  });

  test("names the cause when the first page fails", async () => {
    const { interceptors } = await renderProjects();
    const error = { code: "serverError", message: "The log file is unreadable." };
    interceptors.set("transcript", async () => Response.json(error, { status: 500 }));

    await pressButton(SESSION_ROW_NAME);

    expect(await screen.findByText(error.message)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Retry" })).toBeOnTheScreen();
  });

  test("asks for a new token when the server rejects it", async () => {
    const { interceptors } = await renderProjects();
    interceptors.set("transcript", async () => new Response(null, { status: 401 }));

    await pressButton(SESSION_ROW_NAME);

    await screen.findByLabelText("Reply");
    expect(await screen.findByRole("button", { name: "Enter token" })).toBeOnTheScreen();
  });

  test("shows the cached page and the draft, read-only, after an offline restart", async () => {
    const { phone, restart } = await renderTranscript();
    await fillField("Reply", "Unsent text");
    phone.setNetworkAvailable(false);
    restart();

    await pressButton(SESSION_ROW_NAME);

    expect(await screen.findByText("Message 0")).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced .* Read-only for now\.$/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Reply")).toHaveDisplayValue("Unsent text");
    expect(screen.getByRole("button", { name: "Send reply" })).toBeDisabled();
  });

  test("keeps the entries readable when the session is removed", async () => {
    const { server } = await renderTranscript();

    server.removeSession(AGENT_ID);

    expect(await screen.findByText("This session has ended")).toBeOnTheScreen();
    expect(screen.getByText("Message 0")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Reply")).not.toBeOnTheScreen();
  });

  test("warns when the session falls back to the system account", async () => {
    const { server } = await renderTranscript();

    server.updateSession(AGENT_ID, { usesFallbackAccount: true });

    expect(await screen.findByText("Using the system account")).toBeOnTheScreen();
  });
});

describe("status", () => {
  test("updates the header, row and card after a session finishes while disconnected", async () => {
    const { phone, server } = await renderTranscript();
    server.updateSession(AGENT_ID, { status: "running" });
    await screen.findByText("Running");
    phone.setNetworkAvailable(false);
    server.updateSession(AGENT_ID, { status: "finished" });

    phone.setNetworkAvailable(true);

    expect(await screen.findByText("Finished")).toBeOnTheScreen();
    await pressButton("Back");
    expect(await screen.findByRole("button", { name: /, Finished/ })).toBeOnTheScreen();
    expect(screen.queryByText("Running")).not.toBeOnTheScreen();
  });

  test("announces a new question to screen readers", async () => {
    const { server } = await renderTranscript();
    const announce = jest.spyOn(AccessibilityInfo, "announceForAccessibility");

    requestApproval(server, "npm test");

    await waitFor(() => expect(announce).toHaveBeenCalledWith("Needs you. Run this command?"));
  });

  test("Stop interrupts a running agent", async () => {
    const { server } = await renderTranscript();
    server.updateSession(AGENT_ID, { status: "running" });

    await pressButton("Stop agent");

    await screen.findByText("Idle");
    await waitFor(() => expect(server.getSession(AGENT_ID).status).toBe("idle"));
  });
});

describe("replies", () => {
  test("appears at once as sending, and leaves the reply box", async () => {
    const { interceptors } = await renderTranscript();
    interceptors.set("replies", stallRequest);

    await sendReply("Run the tests");

    expect(await screen.findByText("You · Sending…")).toBeOnTheScreen();
    expect(screen.getByText("Run the tests")).toBeOnTheScreen();
    expect(screen.getByLabelText("Reply")).toHaveDisplayValue("");
  });

  test("is delivered by Retry after a failure", async () => {
    const { interceptors, server } = await renderTranscript();
    interceptors.set("replies", () => Promise.reject(new TypeError("connection reset")));
    await sendReply("Run the tests");
    await screen.findByText("You · Not confirmed");
    interceptors.clear();

    await pressButton("Retry");

    await screen.findByText(/^You · \d/);
    expect(await getDeliveredReplies(server)).toEqual(["Run the tests"]);
  });

  test("has one delivery and one bubble if the connection drops before the response", async () => {
    const { interceptors, phone, server } = await renderTranscript();
    interceptors.set("replies", async (send) => {
      const response = send();
      phone.setNetworkAvailable(false);
      await response;
      throw new TypeError("connection reset");
    });
    await sendReply("Run the tests");
    await screen.findByText("You · Not confirmed");

    phone.setNetworkAvailable(true);

    await screen.findByText(/^You · \d/);
    expect(screen.getAllByText("Run the tests")).toHaveLength(1);
    expect(await getDeliveredReplies(server)).toEqual(["Run the tests"]);
  });

  test("approves nothing and keeps the draft while an approval is pending", async () => {
    const { server } = await renderTranscript();
    requestApproval(server, "rm -rf build");
    await screen.findByText("rm -rf build");

    await sendReply("yes");

    expect(await screen.findByText(/^Answer the agent's question first/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Reply")).toHaveDisplayValue("yes");
    expect(server.getAnswers(AGENT_ID)).toEqual([]);
    expect(await getDeliveredReplies(server)).toEqual([]);
  });

  test("sends dictated text after its review", async () => {
    const { server } = await renderTranscript();
    await pressButton("Dictate");
    await pressButton("Stop");

    await pressButton("Send");

    await screen.findByText(/^You · \d/);
    expect(await getDeliveredReplies(server)).toEqual([DICTATED_TEXT]);
  });
});

describe("input requests", () => {
  test("leaves the next request unanswered when another client resolved the shown one", async () => {
    const { interceptors, server } = await renderTranscript();
    requestApproval(server, "command A");
    interceptors.set("answers", (send) => {
      requestApproval(server, "command B");
      return send();
    });

    await pressButton("Allow");

    expect(await screen.findByText(/^That question is no longer open/)).toBeOnTheScreen();
    expect(server.getAnswers(AGENT_ID)).toEqual([]);
    expect(server.getSession(AGENT_ID).inputRequest?.id).toBe("command B");
  });

  test("disables the options while offline", async () => {
    const { phone, server } = await renderTranscript();
    requestApproval(server, "npm test");
    await screen.findByText("npm test");

    phone.setNetworkAvailable(false);

    await waitFor(() => expect(screen.getByRole("button", { name: "Allow" })).toBeDisabled());
    expect(screen.getByRole("button", { name: "Deny" })).toBeDisabled();
  });

  test("leads to the terminal when only the terminal can answer", async () => {
    const { server } = await renderTranscript();
    const inputRequest = { id: "1", question: "Sign in", options: [], requiresTerminal: true };
    server.updateSession(AGENT_ID, { status: "needsInput", inputRequest });

    await pressButton("Answer in the terminal");

    expect(await screen.findByRole("button", { name: "Open transcript" })).toBeOnTheScreen();
  });

  test("can be answered before the entries arrive", async () => {
    const { interceptors, server } = await renderProjects();
    interceptors.set("transcript", stallRequest);
    requestApproval(server, "npm test");
    await pressButton(/^Needs you: /);

    await pressButton("Deny");

    await waitFor(() =>
      expect(server.getAnswers(AGENT_ID)).toEqual([
        { inputRequestId: "npm test", optionId: "deny" },
      ]),
    );
  });
});

test("opens the session's terminal and returns to the transcript", async () => {
  await renderTranscript();
  await pressButton("Open terminal");

  await pressButton("Open transcript");

  expect(await screen.findByText("Message 0")).toBeOnTheScreen();
});

describe("a truncated entry", () => {
  const LONG_TEXT = "word ".repeat(4000);

  async function openLongEntry(interceptor: Interceptor) {
    const app = await renderTranscript();
    app.interceptors.set("text", interceptor);
    app.server.appendEntry(AGENT_ID, { role: "user", text: LONG_TEXT });
    await pressButton("Show all");
    return app;
  }

  test("cannot be copied while its rest is loading", async () => {
    await openLongEntry(stallRequest);

    await screen.findByText("60% so far");

    expect(screen.getByRole("button", { name: "Copy all" })).toBeDisabled();
  });

  test("shows the server's reason if its rest is unavailable", async () => {
    const body = { code: "notFound", message: "See the agent's log." };

    await openLongEntry(async () => Response.json(body, { status: 404 }));

    expect(await screen.findByText(/See the agent's log/)).toBeVisible();
  });

  test("is copied whole once its rest has loaded", async () => {
    const { phone } = await openLongEntry((send) => send());
    await waitFor(() => expect(screen.getByRole("button", { name: "Copy all" })).toBeEnabled());

    await pressButton("Copy all");

    expect(await phone.adapters.clipboard.getText()).toBe(LONG_TEXT);
  });
});
