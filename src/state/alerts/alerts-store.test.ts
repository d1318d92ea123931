import { advanceTime, createAlertsFixture } from "../../../test/support/alerts-fixture";

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createAlertsFixture();
});

afterEach(() => app.dispose());

async function addServerAndLeaveApp(...options) {
  const server = await app.addServer(...options);
  await app.setForeground(false);
  return server;
}

describe("banners", () => {
  test("name the session, its question and its server, and omit the command", async () => {
    const server = await addServerAndLeaveApp();
    const inputRequest = {
      id: "1",
      question: "Run this?",
      detail: "deploy --key=abc",
      options: [],
    };

    await server.setStatus("needsInput", { inputRequest });

    expect(app.notifier.getBanners()).toEqual([
      {
        ...server.session,
        kind: "needsInput",
        title: "Needs you: Retries",
        body: "Run this?\npayments-api on workstation",
      },
    ]);
  });

  test("are not posted for a transition in the foreground, even after the app is left", async () => {
    const server = await app.addServer();

    await server.setStatus("needsInput");
    await app.setForeground(false);

    expect(app.notifier.getNotifications()).toEqual([]);
  });

  test.each([
    ["notifyNeedsInput", "finished"],
    ["notifyFinished", "needsInput"],
  ])("with %s off, are posted only for %s", async (setting, expectedKind) => {
    const server = await addServerAndLeaveApp();
    await app.updateSettings({ [setting]: false });

    await server.setStatus("needsInput");
    await server.setStatus("finished");

    expect(app.notifier.getNotifications()).toMatchObject([{ kind: expectedKind }]);
  });

  test("are not posted by five reconnects, and then twice for two finishes", async () => {
    const statuses = { agent: "finished", second: "finished", third: "finished" };
    const server = await addServerAndLeaveApp("workstation", statuses);
    const openChannel = jest.spyOn(server.api, "openChannel");

    for (let index = 0; index < 5; index++) {
      app.phone.setNetworkAvailable(false);
      app.phone.setNetworkAvailable(true);
      await advanceTime();
    }
    expect(openChannel).toHaveBeenCalledTimes(5);
    expect(app.notifier.getNotifications()).toHaveLength(0);

    for (const status of ["running", "finished", "running", "finished"])
      await server.setStatus(status);
    expect(app.notifier.getNotifications()).toHaveLength(2);
  });

  test("are posted for a transition that happened while disconnected", async () => {
    const server = await addServerAndLeaveApp();
    app.phone.setNetworkAvailable(false);
    await server.setStatus("finished");

    app.phone.setNetworkAvailable(true);
    await advanceTime();

    expect(app.notifier.getNotifications()).toMatchObject([{ kind: "finished" }]);
  });

  test("are not repeated after a restart", async () => {
    const server = await addServerAndLeaveApp();
    await server.setStatus("needsInput");

    await app.restartApp();
    await app.runPeriodicTask();

    expect(app.notifier.getNotifications()).toHaveLength(1);
  });

  test("are still posted after one has failed, and the failure is shown", async () => {
    const server = await addServerAndLeaveApp();
    jest.spyOn(console, "warn").mockImplementationOnce(() => {});
    jest.spyOn(app.notifier, "notify").mockRejectedValueOnce(new Error("Scheduling failed"));

    await server.setStatus("needsInput");
    await server.setStatus("finished");

    expect(app.notifier.getBanners()).toMatchObject([{ kind: "finished" }]);
    expect(app.stores.toasts.message$.peek()).toMatch(/late or missing/);
  });
});

describe("the badge", () => {
  test("counts the waiting sessions of all profiles", async () => {
    await app.addServer("first", { a: "needsInput", b: "finished" });
    await app.addServer("second", { a: "needsInput", b: "needsInput" });

    expect(app.notifier.getBadge()).toBe(3);
  });

  test("is set once permission is granted in the system settings", async () => {
    app.notifier.setPermission("denied");
    await addServerAndLeaveApp("workstation", { agent: "needsInput" });

    app.notifier.setPermission("granted");
    await app.setForeground(true);

    expect(app.notifier.getBadge()).toBe(1);
  });
});

describe("an open session", () => {
  test("stays out of the badge after a restart", async () => {
    const server = await app.addServer("workstation", { agent: "needsInput", other: "needsInput" });

    app.stores.alerts.markSessionOpen(server.session)();
    await app.restartApp();

    expect(app.notifier.getBadge()).toBe(1);
  });

  test("does not clear the same session id on another server", async () => {
    const first = await app.addServer("first", { agent: "needsInput" });
    await app.addServer("second", { agent: "needsInput" });

    app.stores.alerts.markSessionOpen(first.session);
    await advanceTime();

    expect(app.notifier.getBadge()).toBe(1);
  });

  test("alerts while the app is left, and is cleared on return", async () => {
    const server = await app.addServer();
    app.stores.alerts.markSessionOpen(server.session);
    await app.setForeground(false);

    await server.setStatus("needsInput");
    expect([app.notifier.getBanners().length, app.notifier.getBadge()]).toEqual([1, 1]);

    await app.setForeground(true);
    expect([app.notifier.getBanners().length, app.notifier.getBadge()]).toEqual([0, 0]);
  });
});

describe("a muted session", () => {
  test("has no banner after a restart, and still counts toward the badge", async () => {
    const server = await app.addServer();
    app.stores.alerts.setMuted(server.session, true);
    await app.restartApp();
    await app.setForeground(false);

    await server.setStatus("needsInput");

    expect(app.notifier.getNotifications()).toEqual([]);
    expect(app.notifier.getBadge()).toBe(1);
  });

  test("alerts again once it is unmuted", async () => {
    const server = await addServerAndLeaveApp();
    app.stores.alerts.setMuted(server.session, true);
    app.stores.alerts.setMuted(server.session, false);

    await server.setStatus("finished");

    expect(app.notifier.getNotifications()).toHaveLength(1);
  });

  test("stays muted after a list from which its record was skipped", async () => {
    const server = await app.addServer();
    app.stores.alerts.setMuted(server.session, true);
    const list = await server.api.getProjects();
    jest.spyOn(server.api, "getProjects").mockResolvedValueOnce({ ...list, sessions: [] });

    await app.stores.servers.getActiveServer().projects.refresh();

    expect(app.stores.alerts.isMuted(server.session)).toBe(true);
  });

  test("does not pass its mute on to a later session with the same id", async () => {
    const server = await app.addServer();
    app.stores.alerts.setMuted(server.session, true);

    server.removeSession("agent");
    await advanceTime();

    expect(app.stores.alerts.isMuted(server.session)).toBe(false);
  });
});

test("requests permission after the first server is saved, and at no other time", async () => {
  await advanceTime();
  expect(app.notifier.getPermissionRequestCount()).toBe(0);

  await app.addServer("first");
  await app.addServer("second");
  await app.restartApp();
  expect(app.notifier.getPermissionRequestCount()).toBe(1);
});

test("deleting a profile removes its banners and its share of the badge", async () => {
  await app.addServer("kept", { agent: "needsInput" });
  const server = await addServerAndLeaveApp("deleted");
  await server.setStatus("needsInput");
  await app.setForeground(true);

  await app.stores.servers.deleteServer(server.profile);
  await advanceTime();

  expect(app.notifier.getBanners()).toEqual([]);
  expect(app.notifier.getBadge()).toBe(1);
});
