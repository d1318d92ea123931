import { createDemoServer, type DemoServerOptions } from "@/lib/demo/demo-server";

import { startServer } from "../../dev/server/server";
import { TEST_TOKEN } from "../../dev/server/test-token";

interface TestServerOptions extends DemoServerOptions {
  token?: string;
  port?: number;
}

/** Starts the dev server on loopback over a scripted backend that changes only when the test says so. */
export async function startTestServer({
  token = TEST_TOKEN,
  port = 0,
  ...options
}: TestServerOptions = {}) {
  const backend = createDemoServer({ isAutoplayEnabled: false, ...options });
  const server = await startServer({ api: backend.api, token, port });
  let closing: Promise<void> | undefined;
  return {
    ...backend,
    url: server.url,
    token,
    close: () => (closing ??= server.close().then(backend.close)),
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
