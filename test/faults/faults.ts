import { USER_ACTIONS } from "./actions";
import { advanceTime } from "./clock";
import { AGENT_IDS, type Records } from "./recording-backend";
import type { HttpInterceptor, World } from "./world";

const CONNECTION_RESET_INTERVAL_MS = 500;
/** Another fault can keep the input from arriving. */
const INPUT_TIMEOUT_MS = 3000;

type EndFault = () => void;

/** Starts a fault. If it lasts, the result ends it. `choice` is a random non-negative integer. */
type Fault = (world: World, choice: number) => EndFault | void | Promise<void>;

export const FAULTS = {
  dropConnections: (world) => world.getActiveServer().link.resetConnections(),
  dropConnectionsRepeatedly(world, choice) {
    const { link } = world.getActiveServer();
    const timer = setInterval(
      link.resetConnections,
      CONNECTION_RESET_INTERVAL_MS + (choice % 2000),
    );
    return () => clearInterval(timer);
  },
  startSilentOutage(world) {
    const { link } = world.getActiveServer();
    link.setOutage(true);
    return () => link.setOutage(false);
  },
  abandonConnections: (world) => world.getActiveServer().link.changeClientAddress(),
  changeNetwork({ servers, phone }) {
    for (const { link } of servers) link.changeClientAddress();
    phone.setNetworkAvailable(true);
  },
  disableNetwork({ servers, phone }) {
    for (const { link } of servers) link.changeClientAddress();
    phone.setNetworkAvailable(false);
    return () => phone.setNetworkAvailable(true);
  },

  restartListener: (world) => world.getActiveServer().restartListener(),
  restartBackend: (world) => world.getActiveServer().restartBackend(),
  crashBackendAfterReply: (world) =>
    crashBackendAfter(world, USER_ACTIONS.sendReply, ({ replies }) => replies.length),
  crashBackendAfterKeys: (world) =>
    crashBackendAfter(world, USER_ACTIONS.pasteText, ({ keys }) => keys.length),
  changeToken: (world) => world.getActiveServer().changeToken(),

  respondWith401: (world) => interceptHttp(world, async () => new Response("", { status: 401 })),
  respondWith500: (world) => interceptHttp(world, async () => createErrorResponse()),
  respondWith500AfterAccepting: (world) =>
    interceptHttp(world, (send) => send().then(createErrorResponse)),
  respondWithLoginPage: (world) =>
    interceptHttp(world, async () => new Response("<html>Sign in</html>")),
  loseResponses: (world) =>
    interceptHttp(world, (send) => send().then(() => Promise.reject(new TypeError("reset")))),
  delayResponses: (world, choice) =>
    interceptHttp(world, async (send) => {
      const response = await send();
      await new Promise((resolve) => setTimeout(resolve, choice % 12_000));
      return response;
    }),
  truncateResponses: (world) => rewriteBodies(world, (body) => body.slice(0, body.length / 2)),
  invalidateSessionRecords(world) {
    const endFault = rewriteBodies(world, (body) => body.replaceAll('"kind":"agent"', '"kind":0'));
    return () => {
      endFault();
      // The app has told the user that it skipped a record, and the user pulls to refresh.
      void world.getScreens().server.projects.refresh();
    };
  },

  moveToBackground({ phone }) {
    phone.setForeground(false);
    return () => phone.setForeground(true);
  },
  terminateWebView: (world) => world.getScreens().reloadPage(),
  restartApp: (world) => world.restartApp(),
  reopenScreens: (world, choice) => world.openSession(AGENT_IDS[choice % AGENT_IDS.length]),
  switchProfile: (world) =>
    world.activateProfile(world.servers.find((server) => server !== world.getActiveServer())!),
} satisfies Record<string, Fault>;

/** Ends the backend once it has applied the user's input, and before the phone can learn that. */
async function crashBackendAfter(world: World, sendInput, getCount: (records: Records) => number) {
  const server = world.getActiveServer();
  const initialCount = getCount(server.records);
  const deadline = Date.now() + INPUT_TIMEOUT_MS;
  if (world.phone.adapters.lifecycle.isForeground()) sendInput(world);
  while (getCount(server.records) === initialCount && Date.now() < deadline) await advanceTime(1);
  server.link.resetConnections();
  await server.restartBackend();
}

function interceptHttp({ interceptors }: World, interceptor: HttpInterceptor): EndFault {
  interceptors.add(interceptor);
  return () => void interceptors.delete(interceptor);
}

function rewriteBodies(world: World, rewrite: (body: string) => string): EndFault {
  return interceptHttp(world, async (send) => {
    const response = await send();
    return new Response(rewrite(await response.text()) || null, { status: response.status });
  });
}

function createErrorResponse() {
  return Response.json({ code: "serverError", message: "injected failure" }, { status: 500 });
}
