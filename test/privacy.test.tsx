import { Socket } from "node:net";
import { inspect } from "node:util";

import { screen } from "@testing-library/react-native";

import { fillField, fillServerForm, pressButton, pressTab, renderApp } from "./support/render-app";
import { typeText } from "./support/terminal/terminal-screen";
import { startServerForTest } from "./support/test-runtime";

const TYPED_COMMAND = "echo typed-in-terminal";

/** Uses every screen once, from Projects. */
async function visitEveryScreen() {
  await pressButton(/^Needs you: Webhook retries/);
  await screen.findByText(/Failed webhooks are dropped/);
  await pressButton("Dictate");
  await pressButton("Stop");
  await screen.findByLabelText("Dictated text");
  await pressButton("Discard");
  await pressButton("Allow");
  await fillField("Reply", "an unsent draft");
  await pressButton("Back");

  await pressButton(/^dev server, /);
  await screen.findAllByText(/payments-api main \$/);
  typeText(TYPED_COMMAND);
  await screen.findByText(new RegExp(TYPED_COMMAND));
  await pressButton("Back");

  await pressButton("New session in dotfiles");
  await pressButton("Open a plain terminal instead");
  await pressButton("Back");

  await pressTab("Usage");
  await screen.findByText("Personal");

  await pressTab("Servers");
  await pressButton("Edit workstation");
  await pressButton("Close");
  await pressButton("Settings");
  await pressButton("Increase font size");
}

/** Records every TCP connection of the test process, which includes the app's socket. */
function spyOnConnections() {
  const connect = jest.spyOn(Socket.prototype, "connect");
  return () =>
    connect.mock.calls
      .flat(2)
      .filter((options) => options?.port)
      .map(({ host, port }) => `http://${host}:${port}`);
}

async function runAppWithServer() {
  const server = await startServerForTest({ token: "token-that-must-not-leak" });
  const { phone } = renderApp();
  await pressButton("Add server");
  await fillServerForm(server);
  await pressButton("Save");
  await visitEveryScreen();
  // Leaving the foreground writes the pending cache.
  phone.setForeground(false);
  return { phone, server };
}

afterEach(() => jest.restoreAllMocks());

test("writes no secret to storage, URLs or logs", async () => {
  const logs = ["log", "info", "warn", "error", "debug"].map((method) =>
    jest.spyOn(console, method),
  );

  const { phone, server } = await runAppWithServer();

  expect(Array.from(phone.tokens.values())).toEqual([server.token]);
  expect(phone.getStoredText()).not.toContain(server.token);
  expect(phone.getStoredText()).not.toContain(TYPED_COMMAND);
  expect(phone.requestedUrls.join()).not.toContain(server.token);
  expect(
    inspect(
      logs.map(({ mock }) => mock.calls),
      { depth: 8 },
    ),
  ).not.toContain(server.token);
});

test("contacts only the configured server", async () => {
  const getConnectedOrigins = spyOnConnections();

  const { phone, server } = await runAppWithServer();

  const requestedOrigins = phone.requestedUrls.map((url) => new URL(url).origin);
  expect(new Set(requestedOrigins)).toEqual(new Set([server.url]));
  expect(new Set(getConnectedOrigins())).toEqual(new Set([server.url]));
});

test("makes no request and no write in demo mode", async () => {
  const getConnectedOrigins = spyOnConnections();
  const { phone } = renderApp();
  const storedText = phone.getStoredText();

  await pressButton("Explore a demo");
  await visitEveryScreen();
  phone.setForeground(false);

  expect([...phone.requestedUrls, ...getConnectedOrigins()]).toEqual([]);
  expect(phone.getStoredText()).toBe(storedText);
  expect(phone.tokens.size).toBe(0);
  expect(phone.adapters.notifier.getPermissionRequestCount()).toBe(0);
});

test("discards the demo's changes on Exit", async () => {
  renderApp();
  await pressButton("Explore a demo");
  await pressButton(/^payments-api, /);

  await pressButton("Exit demo");
  await pressButton("Explore a demo");

  expect(await screen.findByRole("button", { name: /^payments-api, / })).toBeExpanded();
});
