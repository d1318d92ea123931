import { act, screen, waitFor } from "@testing-library/react-native";
import { addMinutes } from "date-fns/addMinutes";
import { RefreshControl } from "react-native";

import { pressTab, renderConnectedApp } from "../../../test/support/render-app";

afterEach(() => jest.restoreAllMocks());

function createAccount({ usedPercent = 40, resetMinuteCount = 30 } = {}) {
  const resetsAt = addMinutes(Date.now(), resetMinuteCount).toISOString();
  const windows = [{ name: "Daily", usedPercent, resetsAt }];
  return { id: "lab", label: "Lab", agentType: "codex", windows };
}

/** Resolves once the refresh that the focus starts has finished. */
async function openUsage(options = {}) {
  const app = await renderConnectedApp(options);
  const { list$ } = app.serverStore.accounts;
  const initialList = list$.peek();
  await pressTab("Usage");
  await waitFor(() => expect(list$.peek() === initialList).toBe(false));
  return app;
}

test("shows the accounts of all agent types together, each with its chip", async () => {
  await openUsage();

  for (const name of ["Work", "Team", "Personal"]) {
    expect(await screen.findByRole("heading", { name })).toBeOnTheScreen();
  }
  expect(screen.getAllByText("Claude Code")).toHaveLength(2);
  expect(screen.getAllByText("Codex")).toHaveLength(1);
});

test("shows one bar per window, with its used percent and reset time", async () => {
  await openUsage();

  const bars = await screen.findAllByRole("progressbar", { name: /^(5 hours|Weekly)/ });

  expect(bars).toHaveLength(6);
  expect(bars[0]).toHaveTextContent(/^5 hours92% usedResets in \d+ min$/);
});

test("shows the empty state without accounts", async () => {
  await openUsage({ hasSampleData: false });

  expect(await screen.findByText("No managed accounts.")).toBeOnTheScreen();
});

test("refreshes on focus", async () => {
  const { server } = await openUsage();
  await pressTab("Projects");
  server.addAccount(createAccount());

  await pressTab("Usage");

  expect(await screen.findByText("40% used")).toBeOnTheScreen();
});

test("refreshes on pull", async () => {
  const { server } = await openUsage();
  server.addAccount(createAccount());

  await act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)!.props.onRefresh());

  expect(await screen.findByText("40% used")).toBeOnTheScreen();
});

test("refreshes when the app returns to the foreground", async () => {
  const { phone, server } = await openUsage();
  phone.setForeground(false);
  server.addAccount(createAccount());

  phone.setForeground(true);

  expect(await screen.findByText("40% used")).toBeOnTheScreen();
});

test("shows no figure for a window whose reset time has passed", async () => {
  const { server } = await renderConnectedApp({ hasSampleData: false });
  server.addAccount(createAccount({ usedPercent: 97, resetMinuteCount: -5 }));

  await pressTab("Usage");

  expect(await screen.findByText("No current figure")).toBeOnTheScreen();
  expect(screen.queryByText("97% used")).not.toBeOnTheScreen();
});

test("shows the cached accounts after an offline restart", async () => {
  const { phone, restart } = await openUsage();
  phone.setNetworkAvailable(false);

  restart();
  await pressTab("Usage");

  expect(await screen.findByText("92% used")).toBeOnTheScreen();
  expect(screen.getByText(/^Last synced/)).toBeOnTheScreen();
});

test("keeps the accounts on screen when a refresh fails", async () => {
  const { server } = await renderConnectedApp();
  jest.spyOn(console, "error").mockImplementation(() => {});
  jest.spyOn(server.api, "getAccounts").mockRejectedValue(new Error("usage provider is down"));

  await pressTab("Usage");

  expect(await screen.findByText("The server had a problem")).toBeOnTheScreen();
  expect(screen.getByText("92% used")).toBeOnTheScreen();
});
