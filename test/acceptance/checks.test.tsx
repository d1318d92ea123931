import { screen, waitFor } from "@testing-library/react-native";

import { createFakePhone } from "../fakes/fake-phone";
import { addAgent, AGENT_ID, AGENT_TITLE, getDeliveredReplies } from "../support/agent-session";
import {
  fillField,
  fillServerForm,
  selectOption,
  pressButton,
  pressTab,
  renderApp,
  renderConnectedApp,
} from "../support/render-app";
import { renderTerminal, SESSION_ID, typeText } from "../support/terminal/terminal-screen";
import { addProfile, startServerForTest } from "../support/test-runtime";

test("Fresh install", async () => {
  renderApp();

  expect(await screen.findByRole("button", { name: "Add server" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Explore a demo" })).toBeOnTheScreen();
  expect(screen.queryByText("Projects")).toBeNull();
});

test("Wrong token", async () => {
  const server = await startServerForTest();
  const { phone } = renderApp();
  await pressButton("Add server");
  await fillServerForm({ url: server.url, token: "wrong-token" });

  await pressButton("Test connection");

  expect(await screen.findByText("Authentication failed")).toBeOnTheScreen();
  expect(phone.getStoredText()).not.toContain(server.url);
  expect(phone.tokens.size).toBe(0);
});

test("Save a server", async () => {
  const server = await startServerForTest();
  const { phone } = renderApp();
  await pressButton("Add server");
  await fillServerForm(server);

  await pressButton("Save");

  expect(await screen.findByText("payments-api")).toBeOnTheScreen();
  phone.setForeground(false);
  expect(Array.from(phone.tokens.values())).toEqual([server.token]);
  expect(phone.getStoredText()).toContain("payments-api");
  expect(phone.getStoredText()).not.toContain(server.token);
});

test("Collapse a card", async () => {
  const { server, restart } = await renderConnectedApp({ hasSampleData: false });
  server.addProject({ id: "api", name: "api" });
  server.addSession({ id: "shell", projectId: "api", kind: "terminal", title: "shell" });
  server.addSession({ id: "agent", projectId: "api", kind: "agent", title: "Fix the build" });
  await pressButton("api, 2 sessions, 1 agent");

  restart();

  expect(await screen.findByRole("button", { name: "api, 2 sessions, 1 agent" })).toBeCollapsed();
  expect(screen.getByText("2 sessions · 1 agent")).toBeOnTheScreen();
  expect(screen.queryByText("Fix the build")).toBeNull();
});

test("Sticky Ctrl", async () => {
  const { getSentText } = await renderTerminal();

  await pressButton("Ctrl");
  typeText("c");

  await waitFor(() => expect(getSentText()).toBe("\x03"));
  expect(screen.getByRole("button", { name: "Ctrl" })).toHaveAccessibilityValue({ text: "Off" });
});

test("Needs-input alert", async () => {
  const { phone, server } = await renderConnectedApp({ hasSampleData: false });
  const { notifier } = phone.adapters;
  addAgent(server);
  await screen.findByText(AGENT_TITLE);
  phone.setForeground(false);

  server.updateSession(AGENT_ID, { status: "needsInput" });

  await waitFor(() => expect(notifier.getBadge()).toBe(1));
  expect(notifier.getBanners()).toMatchObject([{ title: `Needs you: ${AGENT_TITLE}` }]);
});

test("Dictation review", async () => {
  const { phone, server } = await renderConnectedApp({ hasSampleData: false });
  addAgent(server);
  await pressButton(new RegExp(`^${AGENT_TITLE}, `));
  await pressButton("Dictate");
  await pressButton("Stop");
  await fillField("Dictated text", "Run the tests twice");

  await pressButton("Discard");

  await waitFor(() => expect(screen.queryByLabelText("Dictated text")).not.toBeOnTheScreen());
  expect(await getDeliveredReplies(server)).toEqual([]);
  expect(server.getInputs(AGENT_ID)).toEqual([]);
  expect(phone.requestedUrls).not.toContainEqual(expect.stringContaining("/replies"));
});

test("New session", async () => {
  await renderConnectedApp();
  await pressButton("New session in payments-api");
  await fillField("Title (optional)", "Add refund reasons");

  await selectOption("Codex");

  expect(await screen.findByRole("radio", { name: /^Team/ })).toBeOnTheScreen();
  expect(screen.queryByRole("radio", { name: /^(Work|Personal)/ })).not.toBeOnTheScreen();
  await selectOption("Team");
  await pressButton("Create");
  expect(await screen.findByRole("heading", { name: "Add refund reasons" })).toBeOnTheScreen();
});

test("Fallback banner", async () => {
  const { server } = await renderTerminal();
  expect(screen.queryByText("Using the system account")).not.toBeOnTheScreen();

  server.updateSession(SESSION_ID, { usesFallbackAccount: true });

  expect(await screen.findByText("Using the system account")).toBeOnTheScreen();
});

test("Demo mode offline", async () => {
  const phone = createFakePhone();
  phone.setNetworkAvailable(false);
  renderApp(phone);

  await pressButton("Explore a demo");

  expect(await screen.findByText("payments-api")).toBeOnTheScreen();
  await pressButton(/^dev server, /);
  await screen.findAllByText(/payments-api main \$/);
  typeText("pwd");
  await pressButton("Enter");
  expect(await screen.findByText(/^\/.*\/payments-api$/)).toBeOnTheScreen();
  await pressButton("Back");
  await pressButton(/^Webhook retries, /);
  expect(await screen.findByText(/Failed webhooks are dropped/)).toBeOnTheScreen();
});

test("Delete a server", async () => {
  const { phone, runtime, serverStore } = await renderConnectedApp();
  const otherServer = await startServerForTest({ token: "other-token", hasSampleData: false });
  await addProfile(runtime, otherServer, "build-box");
  phone.setForeground(false);
  phone.setForeground(true);
  expect(phone.getStoredText()).toContain("payments-api");
  await pressTab("Servers");
  await pressButton("Edit workstation");

  await pressButton("Delete server");
  await pressButton("Delete");

  expect(await screen.findByText("build-box")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText("workstation")).not.toBeOnTheScreen());
  expect(Array.from(phone.tokens.values())).toEqual(["other-token"]);
  expect(phone.getStoredText()).not.toContain("payments-api");
  expect(phone.getStoredText()).not.toContain(serverStore.profileId);
});
