import { ApiError } from "@/lib/protocol/api-error";

import { advanceTime, createAlertsFixture } from "../../../test/support/alerts-fixture";

const MINUTE_MS = 60_000;

let app;

beforeEach(() => {
  jest.useFakeTimers();
  app = createAlertsFixture();
});

afterEach(() => app.dispose());

describe("the keep-alive", () => {
  test("starts in the foreground and continues in the background while an agent runs", async () => {
    await app.addServer();

    await app.setForeground(false);

    expect(app.backgroundRunner.isKeepAliveRunning()).toBe(true);
  });

  test("stops only after the last agent's banner is posted", async () => {
    const server = await app.addServer();
    await app.setForeground(false);
    const bannerCounts = [];
    jest.spyOn(app.backgroundRunner, "stopKeepAlive").mockImplementation(async () => {
      bannerCounts.push(app.notifier.getBanners().length);
    });

    await server.setStatus("finished");

    expect(bannerCounts).toEqual([1]);
  });

  test("does not start from the background", async () => {
    const server = await app.addServer("workstation", { agent: "idle" });
    await app.setForeground(false);

    await server.setStatus("running");

    expect(app.backgroundRunner.isKeepAliveRunning()).toBe(false);
  });

  test("starts again on return, after the system has ended it", async () => {
    await app.addServer();
    await app.setForeground(false);
    await app.backgroundRunner.stopKeepAlive();

    await app.setForeground(true);

    expect(app.backgroundRunner.isKeepAliveRunning()).toBe(true);
  });

  test.each([{ isKeepAliveEnabled: false }, { notifyFinished: false, notifyNeedsInput: false }])(
    "stops with the settings %j",
    async (changes) => {
      await app.addServer();

      await app.updateSettings(changes);

      expect(app.backgroundRunner.isKeepAliveRunning()).toBe(false);
    },
  );

  test("stops when the only running agent is muted", async () => {
    const server = await app.addServer();

    app.stores.alerts.setMuted(server.session, true);
    await advanceTime();

    expect(app.backgroundRunner.isKeepAliveRunning()).toBe(false);
  });

  test("does not start without notification permission", async () => {
    app.notifier.setPermission("denied");

    await app.addServer();

    expect(app.backgroundRunner.isKeepAliveRunning()).toBe(false);
  });

  test.each([
    [29, true],
    [31, false],
  ])("after %d minutes without the server, is running: %s", async (minuteCount, expected) => {
    await app.addServer();
    await app.setForeground(false);

    app.phone.setNetworkAvailable(false);
    await advanceTime(minuteCount * MINUTE_MS);

    expect(app.backgroundRunner.isKeepAliveRunning()).toBe(expected);
  });
});

describe("an inactive profile", () => {
  async function addInactiveServer(status = "running") {
    const server = await app.addServer("inactive", { agent: status });
    await app.addServer("active", {});
    await app.setForeground(false);
    return server;
  }

  test("is polled when the app comes forward", async () => {
    const server = await addInactiveServer();
    await server.setStatus("needsInput");

    await app.setForeground(true);

    expect(app.notifier.getBadge()).toBe(1);
  });

  test("is polled every minute while the keep-alive runs", async () => {
    const server = await addInactiveServer();
    await server.setStatus("finished");

    await advanceTime(MINUTE_MS);

    expect(app.notifier.getBanners()).toMatchObject([server.session]);
  });

  test("is not polled in the background without the keep-alive", async () => {
    const server = await addInactiveServer("idle");
    const getProjects = jest.spyOn(server.api, "getProjects");

    await advanceTime(5 * MINUTE_MS);

    expect(getProjects).not.toHaveBeenCalled();
  });

  test("is not polled again after it rejects the token", async () => {
    const server = await addInactiveServer();
    const getProjects = jest.spyOn(server.api, "getProjects");
    getProjects.mockRejectedValue(new ApiError("unauthorized", "Invalid token"));

    await app.setForeground(true);
    await advanceTime(5 * MINUTE_MS);

    expect(getProjects).toHaveBeenCalledTimes(1);
  });
});

describe("the periodic task", () => {
  test("posts the banners of every profile before it ends, in a headless start", async () => {
    const servers = [await app.addServer("first"), await app.addServer("second")];
    await app.setForeground(false);
    await app.restartApp();
    for (const server of servers) await server.setStatus("needsInput");

    const banners = app.backgroundRunner.runPeriodicTask().then(app.notifier.getBanners);
    await advanceTime();

    expect(await banners).toMatchObject(servers.map(({ session }) => session));
  });

  test("reports one profile while another is unreachable", async () => {
    const unreachable = await app.addServer("unreachable");
    const reachable = await app.addServer("reachable");
    await app.setForeground(false);
    await app.restartApp();
    jest.spyOn(unreachable.api, "getProjects").mockReturnValue(new Promise(() => {}));
    await reachable.setStatus("finished");

    void app.backgroundRunner.runPeriodicTask();
    await advanceTime();

    expect(app.notifier.getBanners()).toMatchObject([reachable.session]);
  });

  test("is scheduled only while a profile exists", async () => {
    const server = await app.addServer();
    expect(app.backgroundRunner.isPeriodicTaskScheduled()).toBe(true);

    await app.stores.servers.deleteServer(server.profile);
    await advanceTime();
    expect(app.backgroundRunner.isPeriodicTaskScheduled()).toBe(false);
  });
});
