import { once } from "node:events";
import path from "node:path";

import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

const PREVIEW_DIRECTORY = path.resolve(__dirname, "../../dist/preview");

/** Serves the output of `npm run build:preview` on loopback. */
export async function startPreviewServer() {
  const app = new Hono()
    .use(serveStatic({ root: PREVIEW_DIRECTORY }))
    .use(serveStatic({ root: PREVIEW_DIRECTORY, path: "index.html" }));
  const server = serve({ fetch: app.fetch, hostname: "127.0.0.1", port: 0 });
  await once(server, "listening");
  const { port } = server.address() as { port: number };
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
