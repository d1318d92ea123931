import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

import { getPortPromise } from "portfinder";

import { EXPO_ENVIRONMENT } from "./expo-environment";
import { formatServerInfo, startDevServer } from "./server/dev-server";
import { USAGE } from "./server/options";
import { TEST_TOKEN } from "./server/test-token";

const DEFAULT_PREVIEW_PORT = 8081;
const STATUS_POLL_INTERVAL_MS = 200;

/** Runs the dev server and the preview until either Ctrl-C or the end of the preview. */
async function startDevelopment(argv: string[]): Promise<void> {
  if (argv.includes("--help")) return console.log(USAGE);

  const server = await startDevServer(argv);
  const port = await getPortPromise({ port: DEFAULT_PREVIEW_PORT });
  // Any web page can load the bundle as a script, so a secret token travels in the URL's fragment.
  const isSecretToken = server.token !== TEST_TOKEN;
  const fragment = isSecretToken ? `/#token=${encodeURIComponent(server.token)}` : "";

  const expoArguments = ["start", "dev/preview", "--web", "--localhost", "--port", String(port)];
  const preview = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_PREVIEW_SERVER_URL: server.url,
      EXPO_PUBLIC_PREVIEW_TOKEN: isSecretToken ? "" : server.token,
    },
    stdio: "inherit",
  });
  for (const signal of ["SIGINT", "SIGTERM"] as const)
    process.on(signal, () => preview.kill(signal));

  const exited = once(preview, "exit");
  // Expo takes seconds to start, during which a browser would report the URL as unreachable.
  if (await waitUntilServing(preview, port)) {
    console.log(
      `\nPreview         http://localhost:${port}${fragment}\n${formatServerInfo(server)}\n`,
    );
  }
  await exited;
  await server.close();
  process.exitCode = preview.exitCode ?? 0;
}

/** Resolves to false if `preview` exits first. An open port is not enough: Expo probes it at startup. */
async function waitUntilServing(preview: ChildProcess, port: number): Promise<boolean> {
  while (preview.exitCode === null && preview.signalCode === null) {
    const response = await fetch(`http://localhost:${port}/status`).catch(() => undefined);
    if (response?.ok) return true;
    await delay(STATUS_POLL_INTERVAL_MS);
  }
  return false;
}

startDevelopment(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
