import { startLinkSimulator } from "../../dev/link-simulator/link-simulator";
import { startServer } from "../../dev/server/server";
import { advanceUntilSettled } from "./clock";
import { createRecords, startBackend } from "./recording-backend";

/** A dev server on loopback that can be restarted, behind a link with a fixed round-trip time. */
export async function startSimulatedServer(name: string, roundTripMs: number) {
  const records = createRecords();
  let backend = startBackend(records);
  let token = crypto.randomUUID();
  let listener = await startServer({ api: backend.api, token, port: 0 });
  const port = Number(new URL(listener.url).port);
  const link = await startLinkSimulator(port, { roundTripMs, bitsPerSecond: Infinity });

  /** The port is bound again at once, because another process could otherwise take it. */
  async function restartListener(whileStopped = () => {}) {
    await listener.close();
    whileStopped();
    listener = await startServer({ api: backend.api, token, port });
  }

  return {
    name,
    link,
    records,
    url: link.url,
    getToken: () => token,
    getRegistry: () => backend.registry,
    restartListener,
    restartBackend: () =>
      restartListener(() => {
        backend.close();
        backend = startBackend(records, backend.registry);
      }),
    async changeToken() {
      token = crypto.randomUUID();
      await restartListener();
    },
    async close() {
      await advanceUntilSettled(Promise.all([link.close(), listener.close()]));
      backend.close();
    },
  };
}

export type SimulatedServer = Awaited<ReturnType<typeof startSimulatedServer>>;
