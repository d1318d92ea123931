import { randomBytes } from "node:crypto";
import { statSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { DEFAULT_HOST, DEFAULT_PORT } from "./server";
import { TEST_TOKEN } from "./test-token";

const MAX_PORT = 65_535;

export const USAGE = `Options:
  --tmux              serve real tmux sessions instead of sample data
  --tmux-socket PATH  the tmux server's socket (default: tmux's own)
  --config FILE       a JSON file with project directories and managed accounts
  --host H            the address to listen on (default: ${DEFAULT_HOST})
  --port N            the port to listen on, or 0 for a free one (default: ${DEFAULT_PORT})

PANEHOP_TOKEN sets the access token. Without it, --tmux generates one for each run.`;

export interface DevServerOptions {
  host: string;
  port: number;
  token: string;
  /** Omitted for the scripted backend. */
  tmux?: { directory: string; socketPath?: string; configPath?: string };
}

export function parseOptions(argv: string[], env: Partial<NodeJS.ProcessEnv>): DevServerOptions {
  const values = parseFlags(argv);
  const { host = DEFAULT_HOST, port = String(DEFAULT_PORT) } = values;
  for (const [name, value] of Object.entries(values)) {
    // Node listens on every interface when the host is empty.
    if (value === "") throw new Error(`--${name} must not be empty`);
  }
  if (!/^\d+$/.test(port) || Number(port) > MAX_PORT) {
    throw new Error(`--port must be an integer from 0 to ${MAX_PORT}, received "${port}"`);
  }
  const address = { host, port: Number(port) };
  const token = parseToken(env.PANEHOP_TOKEN);

  if (!values.tmux) {
    if (values["tmux-socket"]) throw new Error("--tmux-socket requires --tmux");
    if (values.config) throw new Error("--config requires --tmux");
    return { ...address, token: token ?? TEST_TOKEN };
  }
  if (token === TEST_TOKEN) {
    throw new Error("PANEHOP_TOKEN must not be the test token: --tmux gives shell access");
  }
  // npm runs scripts in the package root and records the caller's directory in INIT_CWD.
  const directory = env.INIT_CWD ?? process.cwd();
  return {
    ...address,
    token: token ?? randomBytes(24).toString("base64url"),
    tmux: {
      directory,
      socketPath:
        values["tmux-socket"] && checkSocketPath(resolve(directory, values["tmux-socket"])),
      configPath: values.config && resolve(directory, values.config),
    },
  };
}

type Flags = { tmux?: boolean } & Partial<
  Record<"tmux-socket" | "config" | "host" | "port", string>
>;

function parseFlags(args: string[]): Flags {
  const text = { type: "string" } as const;
  try {
    return parseArgs({
      args,
      options: {
        tmux: { type: "boolean" },
        "tmux-socket": text,
        config: text,
        host: text,
        port: text,
      },
    }).values;
  } catch (error) {
    throw new Error(`${(error as Error).message}\n\n${USAGE}`);
  }
}

/** tmux deletes whatever file is at `socketPath` when it starts a server. */
function checkSocketPath(socketPath: string): string {
  if (statSync(socketPath, { throwIfNoEntry: false })?.isSocket() === false) {
    throw new Error(`--tmux-socket must be a socket or an unused path, received "${socketPath}"`);
  }
  return socketPath;
}

function parseToken(value: string | undefined): string | undefined {
  const token = value?.trim();
  if (!token) return undefined;
  if (!/^[!-~]+$/.test(token)) {
    throw new Error("PANEHOP_TOKEN must contain only printable ASCII characters and no spaces");
  }
  return token;
}
