import { act, screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, renderApp, renderConnectedApp } from "./support/render-app";
import { renderTerminal, typeText } from "./support/terminal/terminal-screen";
import { addProfile, startServerForTest } from "./support/test-runtime";

function addRunningAgent(server, title = "Refund reasons") {
  server.addProject({ id: "api", name: "api" });
  server.addSession({ id: "agent", projectId: "api", kind: "agent", title, status: "running" });
}

async function renderAppWithAgent() {
  const app = await renderConnectedApp({ hasSampleData: false });
  addRunningAgent(app.server);
  await screen.findByText("Refund reasons");
  return { ...app, notifier: app.phone.adapters.notifier };
}

async function waitForBanner(notifier) {
  await waitFor(() => expect(notifier.getBanners()).toHaveLength(1));
  return notifier.getBanners()[0];
}

test("opening a session clears its banner and its share of the badge", async () => {
  const { phone, server, notifier } = await renderAppWithAgent();
  phone.setForeground(false);
  server.updateSession("agent", { status: "needsInput" });
  await waitFor(() => expect(notifier.getBadge()).toBe(1));
  phone.setForeground(true);

  await pressButton(/^Refund reasons, Needs you/);

  await waitFor(() => expect(notifier.getBadge()).toBe(0));
  expect(notifier.getBanners()).toEqual([]);
});

test("tapping a banner in a cold start opens the session on its own server", async () => {
  const { phone, runtime, server, notifier } = await renderAppWithAgent();
  const otherServer = await startServerForTest({ hasSampleData: false });
  addRunningAgent(otherServer, "Same id elsewhere");
  await addProfile(runtime, otherServer, "build-box");
  phone.setForeground(false);
  server.updateSession("agent", { status: "needsInput" });
  await phone.adapters.backgroundRunner.runPeriodicTask();
  const banner = await waitForBanner(notifier);
  screen.unmount();
  runtime.dispose();

  notifier.tapBanner(banner);
  phone.setForeground(true);
  const { stores } = renderApp(phone);

  expect(await screen.findByRole("heading", { name: "Refund reasons" })).toBeOnTheScreen();
  expect(stores.profiles.getActiveProfile()?.name).toBe("workstation");
});

describe("tapping a banner over an unsaved form", () => {
  async function tapBannerOverForm() {
    const { runtime, notifier, serverStore, stores } = await renderAppWithAgent();
    await addProfile(runtime, await startServerForTest(), "build-box");
    await pressButton("New session in dotfiles");
    await fillField("Title (optional)", "Tidy the aliases");
    notifier.tapBanner({ profileId: serverStore.profileId, sessionId: "agent" });
    await screen.findByRole("heading", { name: "Refund reasons" });
    return stores;
  }

  test("opens the session without a prompt", async () => {
    await tapBannerOverForm();

    expect(screen.queryByText("Discard this session?")).not.toBeOnTheScreen();
  });

  test("keeps the form behind the session", async () => {
    await tapBannerOverForm();

    await pressButton("Back");

    expect(await screen.findByDisplayValue("Tidy the aliases")).toBeOnTheScreen();
  });

  test("reactivates the form's server on the way back", async () => {
    const { profiles } = await tapBannerOverForm();

    await pressButton("Back");

    await waitFor(() => expect(profiles.getActiveProfile()?.name).toBe("build-box"));
  });
});

test("tapping another terminal's banner keeps the keys that a terminal has queued", async () => {
  const { getSentText, phone, server, serverStore } = await renderTerminal();
  const { profileId, projects } = serverStore;
  server.addSession({ id: "build", projectId: "api", kind: "terminal", title: "build" });
  await waitFor(() => expect(projects.index$.get()?.sessions.has("build")).toBe(true));
  act(() => phone.setNetworkAvailable(false));
  typeText("ls");
  await screen.findByText("2 keys waiting");

  act(() => phone.adapters.notifier.tapBanner({ profileId, sessionId: "build" }));
  await screen.findByRole("heading", { name: "build" });
  act(() => phone.setNetworkAvailable(true));
  await pressButton("Back");

  await waitFor(() => expect(getSentText()).toBe("ls"));
});

test("tapping the banner of a session that has ended says so", async () => {
  const { notifier, serverStore } = await renderAppWithAgent();

  notifier.tapBanner({ profileId: serverStore.profileId, sessionId: "removed" });

  expect(await screen.findByText("That session has ended.")).toBeOnTheScreen();
});

test("a session that is muted from its menu posts no banner", async () => {
  const { phone, server, notifier } = await renderAppWithAgent();
  await pressButton(/^Refund reasons, Running/);
  await pressButton("Session menu");
  await pressButton("Mute alerts");
  phone.setForeground(false);

  server.updateSession("agent", { status: "needsInput" });

  await waitFor(() => expect(notifier.getBadge()).toBe(1));
  expect(notifier.getNotifications()).toEqual([]);
});

test("demo mode uses neither notifications nor background execution", async () => {
  const { phone, runtime } = renderApp();
  const { notifier, backgroundRunner } = phone.adapters;
  await pressButton("Explore a demo");
  await screen.findByText("payments-api");

  phone.setForeground(false);

  await waitFor(() => expect(runtime.stores$.peek().alerts.permission$.peek()).toBe("granted"));
  expect(notifier.getPermissionRequestCount()).toBe(0);
  expect(notifier.getBadge()).toBe(0);
  expect(backgroundRunner.isKeepAliveRunning()).toBe(false);
  expect(backgroundRunner.isPeriodicTaskScheduled()).toBe(false);
});
