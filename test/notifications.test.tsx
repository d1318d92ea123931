import { screen, waitFor } from "@testing-library/react-native";

import { pressButton, renderApp, renderConnectedApp } from "./support/render-app";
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
