import { SOCKET_PATH } from "@/lib/protocol/routes";

import { createFakePhone } from "../fakes/fake-phone";
import { advanceUntilSettled } from "./clock";
import { createKeyLog } from "./key-log";
import { AGENT_IDS } from "./recording-backend";
import { launchApp, openSessionScreens } from "./simulated-app";
import { startSimulatedServer, type SimulatedServer } from "./simulated-server";

const MAX_SAVE_ATTEMPT_COUNT = 100;
const KEY_WARNING_PATTERN = /keys may not have arrived/;

/** Stands between the app and the network. `send` performs the real request. */
export type HttpInterceptor = (send: () => Promise<Response>) => Promise<Response>;

/** Two servers, and a phone with a profile for each. One session of the active server is open. */
export async function createEnvironment() {
  const servers = [await startSimulatedServer("near", 80), await startSimulatedServer("far", 400)];
  const phone = createFakePhone();
  const keyLog = createKeyLog(() => servers.flatMap(({ records }) => records.keys));
  const interceptors = new Set<HttpInterceptor>();
  let app = launch();
  let screens: ReturnType<typeof openSessionScreens>;
  let lastId = 0;

  function launch() {
    return launchApp({ ...phone.adapters, fetch: interceptFetch }, (message) => {
      if (KEY_WARNING_PATTERN.test(message)) keyLog.excuseOutstandingKeys();
    });
  }

  function interceptFetch(input: Request | string, init: RequestInit) {
    const request = new Request(input, init);
    // Compression runs in the thread pool, which the simulated clock would outrun.
    request.headers.set("Accept-Encoding", "identity");
    const send = () => phone.adapters.fetch(request);
    const interceptor = Array.from(interceptors).at(-1);
    // The socket's polling requests are subject to the link's faults only.
    return interceptor && !request.url.includes(SOCKET_PATH) ? interceptor(send) : send();
  }

  function getProfile({ name }: SimulatedServer) {
    return app.profiles.profiles$.peek().find((profile) => profile.name === name);
  }

  /** The user repeats a save that times out, as on a connection that a fault abandoned. */
  async function saveProfile(server: SimulatedServer) {
    const input = { name: server.name, baseUrl: server.url, token: server.getToken() };
    for (let attemptCount = 1; ; attemptCount++) {
      try {
        return await advanceUntilSettled(app.servers.saveServer(input, getProfile(server)));
      } catch (error) {
        if (attemptCount === MAX_SAVE_ATTEMPT_COUNT) throw error;
      }
    }
  }

  function openScreens(sessionId: string) {
    keyLog.openView();
    screens = openSessionScreens(app.servers.getActiveServer()!, sessionId);
  }

  function closeScreens() {
    screens.close();
    keyLog.closeView();
  }

  /** The Terminal screen asks before it discards keys that wait for a connection. */
  function leaveScreens() {
    if (screens.terminal.linkStatus$.peek().queuedKeyCount > 0) {
      keyLog.excuseOutstandingKeys();
      screens.terminal.discardQueuedInput();
    }
    closeScreens();
  }

  for (const server of servers) await saveProfile(server);
  openScreens(AGENT_IDS[0]);

  return {
    servers,
    phone,
    keyLog,
    interceptors,
    /** The replies that the app accepted. */
    writtenReplies: [] as string[],
    createId: (prefix: string) => `${prefix}-${++lastId}`,
    getScreens: () => screens,
    getStore: (server: SimulatedServer) => app.servers.getServer(getProfile(server)!.id)!,
    getActiveServer: () =>
      servers.find(({ name }) => name === app.profiles.getActiveProfile()!.name)!,
    openSession(sessionId: string) {
      leaveScreens();
      openScreens(sessionId);
    },
    activateProfile(server: SimulatedServer) {
      leaveScreens();
      app.profiles.setActiveProfile(getProfile(server)!.id);
      openScreens(screens.sessionId);
    },
    /** Saving replaces the profile's store, also under a screen that is open. */
    async enterToken(server: SimulatedServer) {
      await saveProfile(server);
      closeScreens();
      openScreens(screens.sessionId);
    },
    restartApp() {
      app.kill();
      // Keys are held in memory only, and a killed process cannot warn.
      keyLog.excuseOutstandingKeys();
      closeScreens();
      app = launch();
      openScreens(screens.sessionId);
    },
    async close() {
      closeScreens();
      app.kill();
      for (const server of servers) await server.close();
    },
  };
}

export type Environment = Awaited<ReturnType<typeof createEnvironment>>;
