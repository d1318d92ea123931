import { createDemoServer } from "@/lib/demo/demo-server";
import { createStores } from "@/state/stores";

import { createFakePhone } from "../fakes/fake-phone";

/** Runs the pending promises and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 50) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** The app's stores on a fake phone, with in-memory servers. It requires fake timers. */
export function createAlertsFixture() {
  const phone = createFakePhone();
  const demoServers = new Map();
  const launchApp = () => createStores(phone.adapters, (baseUrl) => demoServers.get(baseUrl).api);

  const fixture = {
    phone,
    notifier: phone.adapters.notifier,
    backgroundRunner: phone.adapters.backgroundRunner,
    stores: launchApp(),

    /** Saves and activates a server that has one agent session for each entry of `statuses`. */
    async addServer(name = "workstation", statuses = { agent: "running" }) {
      const baseUrl = `https://${name}.example`;
      const server = createDemoServer({ isAutoplayEnabled: false, hasSampleData: false });
      demoServers.set(baseUrl, server);
      server.addProject({ id: "payments", name: "payments-api" });
      for (const [id, status] of Object.entries(statuses)) {
        server.addSession({ id, projectId: "payments", kind: "agent", title: "Retries", status });
      }
      await Promise.all([
        fixture.stores.servers.saveServer({ name, baseUrl, token: "token" }),
        advanceTime(),
      ]);
      const profile = fixture.stores.profiles.getActiveProfile()!;
      return {
        ...server,
        profile,
        session: { profileId: profile.id, sessionId: "agent" },
        async setStatus(status, changes = {}) {
          server.updateSession("agent", { status, ...changes });
          await advanceTime();
        },
      };
    },
    async setForeground(isForeground) {
      phone.setForeground(isForeground);
      await advanceTime();
    },
    async updateSettings(changes) {
      fixture.stores.settings.updateSettings(changes);
      await advanceTime();
    },
    async restartApp() {
      fixture.stores.dispose();
      fixture.stores = launchApp();
      await advanceTime();
    },
    runPeriodicTask: () => Promise.all([fixture.backgroundRunner.runPeriodicTask(), advanceTime()]),
    dispose() {
      fixture.stores.dispose();
      for (const server of demoServers.values()) server.close();
    },
  };
  return fixture;
}
