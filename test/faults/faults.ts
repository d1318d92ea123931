import { USER_ACTIONS } from "./actions";
import { advanceTime } from "./clock";
import type { HttpInterceptor, Environment } from "./environment";
import { AGENT_IDS, type Records } from "./recording-backend";

const CONNECTION_RESET_INTERVAL_MS = 500;
/** Another fault can keep the input from arriving. */
const INPUT_TIMEOUT_MS = 3000;

type EndFault = () => void;

/** Starts a fault. If it lasts, the result ends it. `choice` is a random non-negative integer. */
type Fault = (environment: Environment, choice: number) => EndFault | void | Promise<void>;

export const FAULTS = {
  dropConnections: (environment) => environment.getActiveServer().link.resetConnections(),
  dropConnectionsRepeatedly(environment, choice) {
    const { link } = environment.getActiveServer();
    const timer = setInterval(
      link.resetConnections,
      CONNECTION_RESET_INTERVAL_MS + (choice % 2000),
    );
    return () => clearInterval(timer);
  },
  startSilentOutage(environment) {
    const { link } = environment.getActiveServer();
    link.setOutage(true);
    return () => link.setOutage(false);
  },
  abandonConnections: (environment) => environment.getActiveServer().link.changeClientAddress(),
  changeNetwork({ servers, phone }) {
    for (const { link } of servers) link.changeClientAddress();
    phone.setNetworkAvailable(true);
  },
  disableNetwork({ servers, phone }) {
    for (const { link } of servers) link.changeClientAddress();
    phone.setNetworkAvailable(false);
    return () => phone.setNetworkAvailable(true);
  },

  restartListener: (environment) => environment.getActiveServer().restartListener(),
  restartBackend: (environment) => environment.getActiveServer().restartBackend(),
  crashBackendAfterReply: (environment) =>
    crashBackendAfter(environment, USER_ACTIONS.sendReply, ({ replies }) => replies.length),
  crashBackendAfterKeys: (environment) =>
    crashBackendAfter(environment, USER_ACTIONS.pasteText, ({ keys }) => keys.length),
  changeToken: (environment) => environment.getActiveServer().changeToken(),

  respondWith401: (environment) =>
    interceptHttp(environment, async () => new Response("", { status: 401 })),
  respondWith500: (environment) => interceptHttp(environment, async () => createErrorResponse()),
  respondWith500AfterAccepting: (environment) =>
    interceptHttp(environment, (send) => send().then(createErrorResponse)),
  respondWithLoginPage: (environment) =>
    interceptHttp(environment, async () => new Response("<html>Sign in</html>")),
  loseResponses: (environment) =>
    interceptHttp(environment, (send) => send().then(() => Promise.reject(new TypeError("reset")))),
  delayResponses: (environment, choice) =>
    interceptHttp(environment, async (send) => {
      const response = await send();
      await new Promise((resolve) => setTimeout(resolve, choice % 12_000));
      return response;
    }),
  truncateResponses: (environment) =>
    rewriteBodies(environment, (body) => body.slice(0, body.length / 2)),
  invalidateSessionRecords(environment) {
    const endFault = rewriteBodies(environment, (body) =>
      body.replaceAll('"kind":"agent"', '"kind":0'),
    );
    return () => {
      endFault();
      // The app has told the user that it skipped a record, and the user pulls to refresh.
      void environment.getScreens().server.projects.refresh();
    };
  },

  moveToBackground({ phone }) {
    phone.setForeground(false);
    return () => phone.setForeground(true);
  },
  terminateWebView: (environment) => environment.getScreens().reloadPage(),
  restartApp: (environment) => environment.restartApp(),
  reopenScreens: (environment, choice) =>
    environment.openSession(AGENT_IDS[choice % AGENT_IDS.length]),
  switchProfile: (environment) =>
    environment.activateProfile(
      environment.servers.find((server) => server !== environment.getActiveServer())!,
    ),
} satisfies Record<string, Fault>;

/** Ends the backend once it has applied the user's input, and before the phone can learn that. */
async function crashBackendAfter(
  environment: Environment,
  sendInput,
  getCount: (records: Records) => number,
) {
  const server = environment.getActiveServer();
  const initialCount = getCount(server.records);
  const deadline = Date.now() + INPUT_TIMEOUT_MS;
  if (environment.phone.adapters.lifecycle.isForeground()) sendInput(environment);
  while (getCount(server.records) === initialCount && Date.now() < deadline) await advanceTime(1);
  server.link.resetConnections();
  await server.restartBackend();
}

function interceptHttp({ interceptors }: Environment, interceptor: HttpInterceptor): EndFault {
  interceptors.add(interceptor);
  return () => void interceptors.delete(interceptor);
}

function rewriteBodies(environment: Environment, rewrite: (body: string) => string): EndFault {
  return interceptHttp(environment, async (send) => {
    const response = await send();
    return new Response(rewrite(await response.text()) || null, { status: response.status });
  });
}

function createErrorResponse() {
  return Response.json({ code: "serverError", message: "injected failure" }, { status: 500 });
}
