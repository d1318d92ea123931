import { spawn } from "node:child_process";
import { once } from "node:events";

import { getPortPromise } from "portfinder";

import { EXPO_ENVIRONMENT } from "./expo-environment";
import { formatServerInfo, startDevServer } from "./server/dev-server";
import { TEST_TOKEN } from "./server/test-token";

const DEFAULT_PREVIEW_PORT = 8081;

/** Runs the dev server and the preview until either Ctrl-C or the end of the preview. */
async function startDevelopment(): Promise<void> {
  const server = await startDevServer(process.argv.slice(2));
  const port = await getPortPromise({ port: DEFAULT_PREVIEW_PORT });
  // Any web page can load the bundle as a script, so a secret token travels in the URL's fragment.
  const isSecretToken = server.token !== TEST_TOKEN;
  const fragment = isSecretToken ? `/#token=${encodeURIComponent(server.token)}` : "";
  console.log(`Preview         http://localhost:${port}${fragment}\n${formatServerInfo(server)}\n`);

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

  await once(preview, "exit");
  await server.close();
  process.exitCode = preview.exitCode ?? 0;
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
