import { spawn } from "node:child_process";
import { once } from "node:events";

import { EXPO_ENVIRONMENT } from "./expo-environment";
import { formatServerInfo, startDevServer } from "./server/dev-server";

/** Runs the dev server and the preview until either Ctrl-C or the end of the preview. */
async function startDevelopment(): Promise<void> {
  const server = await startDevServer(process.argv.slice(2));
  console.log(formatServerInfo(server));

  const preview = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", "dev/preview", "--web", "--localhost"],
    {
      env: {
        ...process.env,
        ...EXPO_ENVIRONMENT,
        EXPO_PUBLIC_PREVIEW_SERVER_URL: server.url,
        EXPO_PUBLIC_PREVIEW_TOKEN: server.token,
      },
      stdio: "inherit",
    },
  );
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
