import { createDemoServer } from "@/lib/demo/demo-server";

import { parseOptions, type DevServerOptions } from "./options";
import { startServer, type RunningServer } from "./server";
import { createTmuxBackend } from "./tmux/tmux-backend";

export interface DevServer extends RunningServer {
  token: string;
}

/** Starts the backend and the server that `argv` selects. An error's message is ready to print. */
export async function startDevServer(
  argv: string[],
  env: Partial<NodeJS.ProcessEnv> = process.env,
): Promise<DevServer> {
  const options = parseOptions(argv, env);
  const backend = options.tmux ? await createTmuxBackend(options.tmux) : createDemoServer();
  try {
    const server = await startServer({ ...options, api: backend.api });
    return {
      url: server.url,
      token: options.token,
      async close() {
        await server.close();
        await backend.close();
      },
    };
  } catch (error) {
    await backend.close();
    throw new Error(describeListenError(error as NodeJS.ErrnoException, options));
  }
}

export function formatServerInfo({ url, token }: DevServer): string {
  return `Server address  ${url}\nAccess token    ${token}`;
}

function describeListenError(error: NodeJS.ErrnoException, options: DevServerOptions): string {
  const { host, port } = options;
  switch (error.code) {
    case "EADDRINUSE":
      return `Port ${port} on ${host} is in use. Stop the other process or pass --port.`;
    case "EADDRNOTAVAIL":
    case "ENOTFOUND":
      return `--host must be an address of this machine, received "${host}"`;
    default:
      return `Cannot listen on ${host}:${port}: ${error.message}`;
  }
}
