import { screen, waitFor } from "@testing-library/react-native";

import {
  fillServerForm,
  pressButton,
  pressTab,
  renderApp,
  renderConnectedApp,
} from "../support/render-app";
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
