import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";

import type { ServerApi } from "@/lib/protocol/server-api";

import { createHttpApp } from "./http-app";
import { createSocketServer } from "./socket-server";

export const DEFAULT_HOST = "127.0.0.1";
export const DEFAULT_PORT = 8787;

export interface ServerOptions {
  api: ServerApi;
  token: string;
  host?: string;
  /** 0 selects a free port. */
  port?: number;
}

export interface RunningServer {
  url: string;
  /** Drops every connection and frees the port. `api` stays usable. */
  close(): Promise<void>;
}

/** Serves `api` over HTTP and Socket.IO. */
export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { api, token, host = DEFAULT_HOST, port = DEFAULT_PORT } = options;
  const app = createHttpApp(api, token);
  const httpServer = createServer(
    // The override would replace Request and Response for the whole process, clients included.
    getRequestListener((request) => app.fetch(toNativeRequest(request)), {
      overrideGlobalObjects: false,
    }),
  );
  const io = createSocketServer(httpServer, api, token);

  // A closing handshake never completes with a client that has vanished, so close destroys these.
  const connections = new Set<{ destroy(): void }>();
  httpServer.on("connection", (connection) => {
    connections.add(connection);
    connection.on("close", () => connections.delete(connection));
  });

  await once(httpServer.listen(port, host), "listening");
  const address = httpServer.address() as AddressInfo;
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${address.port}`,
    async close() {
      const closed = io.close();
      httpServer.close();
      for (const connection of connections) connection.destroy();
      await closed;
    },
  };
}

/** Hono's body limit copies a request that has no Content-Length, which needs a native instance. */
function toNativeRequest({ url, method, headers, body }: Request): Request {
  const init = { method, headers, body, duplex: "half" };
  return new Request(url, init);
}
