import { once } from "node:events";

import { formatServerInfo, startDevServer } from "./dev-server";
import { USAGE } from "./options";

async function runServer(argv: string[]): Promise<void> {
  if (argv.includes("--help")) return console.log(USAGE);

  const server = await startDevServer(argv);
  const signalled = Promise.race(
    ["SIGINT", "SIGTERM", "SIGHUP"].map((name) => once(process, name)),
  );
  console.log(formatServerInfo(server));
  await signalled;
  await server.close();
}

runServer(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
