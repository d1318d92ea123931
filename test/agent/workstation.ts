import { execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import { createInterface } from "node:readline";

import { startTmux } from "../support/tmux/tmux";
import { API_KEY_VARIABLE, createCodexHome } from "./codex-home";
import { startModelStub } from "./model-stub";

const REPOSITORY_DIRECTORY = path.resolve(__dirname, "../..");

export type Workstation = Awaited<ReturnType<typeof startWorkstation>>;

/**
 * Starts the model stub, a private tmux server and the dev server's own process. The account "Work"
 * has a home directory, and "Missing" has none. Codex inherits nothing from this process but PATH.
 */
export async function startWorkstation() {
  const model = await startModelStub();
  const tmux = await startTmux();
  const { rootDirectory, homeDirectory, directory } = tmux;
  const accountDirectory = path.join(rootDirectory, "work");
  const configPath = path.join(rootDirectory, "panehop.json");
  const token = randomUUID();
  const env = {
    PATH: [path.join(__dirname, "node_modules/.bin"), process.env.PATH].join(path.delimiter),
    HOME: homeDirectory,
    // Codex installs no sandbox helper in a home directory that is inside the temporary one.
    TMPDIR: path.join(rootDirectory, "tmp"),
    [API_KEY_VARIABLE]: "dummy",
    // No setting stops Codex from fetching announcements at start, so the stub refuses the request.
    HTTPS_PROXY: model.url,
    HTTP_PROXY: model.url,
    NO_PROXY: "127.0.0.1",
  };

  await mkdir(env.TMPDIR);
  for (const variable of Object.entries(env)) await tmux.run("set-environment", "-g", ...variable);
  await createCodexHome(accountDirectory, model.url, directory);
  await createCodexHome(path.join(homeDirectory, ".codex"), model.url, directory);
  const accounts = [
    { label: "Work", agentType: "codex", homeDirectory: "work" },
    { label: "Missing", agentType: "codex", homeDirectory: "missing" },
  ];
  await writeFile(configPath, JSON.stringify({ projects: ["project"], accounts }));

  const serverArguments = ["--tmux", "--tmux-socket", tmux.socketPath, "--config", configPath];
  const serverEnv = { ...env, INIT_CWD: directory, PANEHOP_TOKEN: token };
  let server = await spawnDevServer([...serverArguments, "--port", "0"], serverEnv);
  const { url } = server;

  async function startServer() {
    server = await spawnDevServer([...serverArguments, "--port", new URL(url).port], serverEnv);
  }

  return {
    url,
    token,
    model,
    tmux,
    accountDirectory,
    /** Makes Codex ask at start whether to trust the project, which it does only in a repository. */
    async revokeProjectTrust() {
      execFileSync("git", ["init", "--quiet", directory]);
      await createCodexHome(accountDirectory, model.url, homeDirectory);
    },
    stopServer: () => server.stop(),
    startServer,
    restartServer: () => server.stop().then(startServer),
    async close() {
      await server.stop();
      model.close();
      await tmux.close();
    },
  };
}

async function spawnDevServer(serverArguments: string[], env: object) {
  const nodeArguments = ["--import", "tsx", "dev/server/main.ts", ...serverArguments];
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_DIRECTORY,
    env: env as NodeJS.ProcessEnv,
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exit = once(child, "exit");
  async function stop() {
    child.kill();
    await exit;
  }
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\/\/\S+/.exec(line)?.[0];
    if (url) return { url, stop };
  }
  throw new Error("the dev server exited before it printed its address");
}
