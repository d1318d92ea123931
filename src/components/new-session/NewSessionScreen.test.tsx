import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakePhone } from "../../../test/fakes/fake-phone";
import {
  fillField,
  pressButton,
  renderConnectedApp,
  selectOption,
} from "../../../test/support/render-app";

const PROMPT_LABEL = "First prompt (optional)";
const TITLE_LABEL = "Title (optional)";
const TERMINAL_LABEL = "Open a plain terminal instead";

async function openNewSession(options = {}) {
  const app = await renderConnectedApp(options);
  const { sessions: initialSessions } = await app.server.api.getProjects();
  await pressButton("New session in payments-api");
  await screen.findByRole("heading", { name: "New session" });

  async function getCreatedSessions() {
    const { sessions } = await app.server.api.getProjects();
    return sessions.filter(({ id }) => !initialSessions.some((session) => session.id === id));
  }
  return { ...app, getCreatedSessions };
}

/** The server receives the first POST, but its response never arrives. */
function createPhoneThatLosesFirstResponse() {
  const phone = createFakePhone();
  const { fetch } = phone.adapters;
  let isLost = false;
  phone.adapters.fetch = async (input, init) => {
    const response = await fetch(input, init);
    if (isLost || !response.url.endsWith("/sessions")) return response;
    isLost = true;
    throw new TypeError("connection reset");
  };
  return phone;
}

async function selectWorkAccount() {
  await selectOption("Claude Code");
  await selectOption("Work");
}

function waitForFormToClose() {
  return waitFor(() => expect(screen.queryByLabelText(PROMPT_LABEL)).not.toBeOnTheScreen());
}

test("creates the session in the preset project, with the chosen agent and account", async () => {
  const { getCreatedSessions } = await openNewSession();
  await selectWorkAccount();

  await pressButton("Create");

  await waitForFormToClose();
  expect(await getCreatedSessions()).toMatchObject([
    { projectId: "payments-api", kind: "agent", agentType: "claude-code", accountId: "work" },
  ]);
});

test("shows the highest usage of each account", async () => {
  await openNewSession();

  await selectOption("Claude Code");

  expect(await screen.findByRole("radio", { name: "Work, 92% used" })).toBeOnTheScreen();
  expect(screen.getByRole("radio", { name: "Personal, 41% used" })).toBeOnTheScreen();
});

test("disables Create until an account is chosen", async () => {
  await openNewSession();

  await selectOption("Claude Code");

  await screen.findByRole("radio", { name: /^Work/ });
  expect(screen.getByRole("button", { name: "Create" })).toBeDisabled();
});

test("clears the account when the agent type changes", async () => {
  await openNewSession();
  await selectWorkAccount();

  await selectOption("Codex");
  await selectOption("Claude Code");

  expect(await screen.findByRole("radio", { name: /^Work/ })).not.toBeChecked();
  expect(screen.getByRole("button", { name: "Create" })).toBeDisabled();
});

test("keeps the account when the chosen agent type is tapped again", async () => {
  await openNewSession();
  await selectWorkAccount();

  await selectOption("Claude Code");

  expect(screen.getByRole("radio", { name: /^Work/ })).toBeChecked();
});

test("explains an agent type that has no accounts", async () => {
  const { server } = await renderConnectedApp({ hasSampleData: false });
  server.addProject({ id: "api", name: "api" });
  await pressButton("New session in api");

  await selectOption("Codex");

  expect(await screen.findByText(/^Codex has no account on this server/)).toBeOnTheScreen();
});

test("offers a plain terminal on a server without agent types", async () => {
  const { server } = await renderConnectedApp();
  jest.spyOn(server.api, "getAgentTypes").mockResolvedValue([]);

  await pressButton("New session in payments-api");

  expect(await screen.findByText(/^This server has no agents/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Open a plain terminal" })).toBeEnabled();
  expect(screen.queryByRole("button", { name: "Create" })).not.toBeOnTheScreen();
});

test("normalises the whitespace of a pasted title and prompt", async () => {
  const { server, getCreatedSessions } = await openNewSession();
  await selectWorkAccount();
  await fillField(TITLE_LABEL, "  Add\r\nrefunds ");
  await fillField(PROMPT_LABEL, "\r\nFirst line\r\nSecond line\r\n");

  await pressButton("Create");

  await waitForFormToClose();
  const [session] = await getCreatedSessions();
  const { entries } = await server.api.getTranscript(session.id, { limit: 10 });
  expect(session.title).toBe("Add refunds");
  expect(entries[0]).toMatchObject({ role: "user", text: "First line\nSecond line" });
});

test.each([
  [TITLE_LABEL, "a".repeat(121), "Use at most 120 characters."],
  [PROMPT_LABEL, "é".repeat(500_001), "Use at most 1 MB of text."],
])("rejects an oversized value in %s", async (label, text, message) => {
  const { getCreatedSessions } = await openNewSession();
  await selectWorkAccount();
  await fillField(label, text);

  await pressButton("Create");

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(await getCreatedSessions()).toEqual([]);
});

test("creates one session when Create is tapped three times", async () => {
  const { getCreatedSessions } = await openNewSession();
  await selectWorkAccount();
  const button = await screen.findByRole("button", { name: "Create", disabled: false });

  for (let tapCount = 0; tapCount < 3; tapCount++) fireEvent.press(button);

  await waitForFormToClose();
  expect(await getCreatedSessions()).toHaveLength(1);
});

test("keeps the form after a failure", async () => {
  await openNewSession({ phone: createPhoneThatLosesFirstResponse() });
  await selectWorkAccount();
  await fillField(PROMPT_LABEL, "Add refund reasons");

  await pressButton("Create");

  expect(await screen.findByText("Can't reach this server")).toBeOnTheScreen();
  expect(screen.getByLabelText(PROMPT_LABEL)).toHaveDisplayValue("Add refund reasons");
  expect(screen.getByRole("radio", { name: /^Work/ })).toBeChecked();
});

test("clears a failure when the form is edited", async () => {
  await openNewSession({ phone: createPhoneThatLosesFirstResponse() });
  await selectWorkAccount();
  await pressButton("Create");
  await screen.findByText("Can't reach this server");

  await fillField(PROMPT_LABEL, "Add refund reasons");

  await waitFor(() => expect(screen.queryByText("Can't reach this server")).not.toBeOnTheScreen());
});

test("creates one session when Create is retried after a lost response", async () => {
  const { getCreatedSessions } = await openNewSession({
    phone: createPhoneThatLosesFirstResponse(),
  });
  await selectWorkAccount();
  await pressButton("Create");
  await screen.findByText("Can't reach this server");

  await pressButton("Create");

  await waitForFormToClose();
  expect(await getCreatedSessions()).toHaveLength(1);
});

test("applies an edit that is made after a lost response", async () => {
  const { getCreatedSessions } = await openNewSession({
    phone: createPhoneThatLosesFirstResponse(),
  });
  await selectWorkAccount();
  await pressButton("Create");
  await screen.findByText("Can't reach this server");

  await selectOption("Personal");
  await pressButton("Create");

  await waitForFormToClose();
  expect(await getCreatedSessions()).toContainEqual(
    expect.objectContaining({ accountId: "personal" }),
  );
});

test("creates a plain terminal without an agent or an account", async () => {
  const { getCreatedSessions } = await openNewSession();
  await fillField(TITLE_LABEL, "logs");

  await pressButton(TERMINAL_LABEL);

  await waitForFormToClose();
  expect(await getCreatedSessions()).toMatchObject([{ kind: "terminal", title: "logs" }]);
});

test("asks before a plain terminal discards the first prompt", async () => {
  const { getCreatedSessions } = await openNewSession();
  await fillField(PROMPT_LABEL, "Add refund reasons");

  await pressButton(TERMINAL_LABEL);

  expect(await screen.findByText("Discard the first prompt?")).toBeOnTheScreen();
  expect(await getCreatedSessions()).toEqual([]);
});

test("asks before Close discards typed text", async () => {
  await openNewSession();
  await fillField(PROMPT_LABEL, "Add refund reasons");

  await pressButton("Close");

  expect(await screen.findByText("Discard this session?")).toBeOnTheScreen();
});

test("disables both actions while offline", async () => {
  const { phone } = await openNewSession();
  await selectWorkAccount();

  phone.setNetworkAvailable(false);

  await screen.findByText("Offline");
  expect(screen.getByRole("button", { name: "Create" })).toBeDisabled();
  expect(screen.getByRole("button", { name: TERMINAL_LABEL })).toBeDisabled();
});

test("disables Create when the server removes the project", async () => {
  const { server } = await openNewSession();
  await selectWorkAccount();

  server.removeProject("payments-api");

  await screen.findByText("This project is gone");
  expect(screen.getByRole("button", { name: "Create" })).toBeDisabled();
});

test("reveals a long list of accounts a page at a time", async () => {
  const { server } = await renderConnectedApp({ hasSampleData: false });
  server.addProject({ id: "blog", name: "blog" });
  for (let index = 0; index < 500; index++) {
    const account = { id: `account-${index}`, label: `Account ${index}`, windows: [] };
    server.addAccount({ ...account, agentType: "codex" });
  }
  await pressButton("New session in blog");
  await selectOption("Codex");

  await pressButton("Show more (494)");

  await screen.findByRole("button", { name: "Show more (474)" });
  expect(screen.getAllByRole("radio", { name: /^Account / })).toHaveLength(26);
});
