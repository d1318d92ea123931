import { execFile } from "node:child_process";
import { mkdir, mkdtemp, realpath, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { waitUntil } from "../wait-until";

export type TestTmux = Awaited<ReturnType<typeof startTmux>>;

const SHELL_COMMAND = "PS1='$ ' HISTFILE= exec bash --noprofile --norc";

/**
 * Starts a private tmux server with no session and no status line. Its shells show the prompt `$ `
 * and inherit nothing from this process except PATH.
 */
export async function startTmux({ historyLimit = 50_000 } = {}) {
  const rootDirectory = await realpath(await mkdtemp(path.join(tmpdir(), "panehop-")));
  const directory = path.join(rootDirectory, "project");
  const homeDirectory = path.join(rootDirectory, "home");
  await Promise.all([mkdir(directory), mkdir(homeDirectory)]);
  const socketPath = path.join(rootDirectory, "tmux.sock");
  // A desktop client needs a terminal, which a pane of this second server provides.
  const desktopSocketPath = path.join(rootDirectory, "desktop.sock");
  const env = { PATH: process.env.PATH, HOME: homeDirectory, LANG: "C.UTF-8", SHELL: "/bin/sh" };

  async function runOn(socket: string, ...command: string[]) {
    const tmuxArguments = ["-u", "-S", socket, "-f", "/dev/null", ...command];
    const options = { env: env as never, cwd: directory, maxBuffer: Infinity };
    return (await promisify(execFile)("tmux", tmuxArguments, options)).stdout;
  }

  async function startServer(socket: string) {
    const options = {
      "exit-empty": "off",
      status: "off",
      "escape-time": "0",
      "history-limit": String(historyLimit),
      "default-command": SHELL_COMMAND,
    };
    const commands = Object.entries(options).flatMap((option) => [";", "set", "-g", ...option]);
    await runOn(socket, "start-server", ...commands);
  }

  const run = (...command: string[]) => runOn(socketPath, ...command);
  const runOnDesktop = (...command: string[]) => runOn(desktopSocketPath, ...command);

  /** Expands a tmux format for a pane. */
  async function getFormat(target: string, format: string) {
    return (await run("display-message", "-p", "-t", target, format)).trim();
  }

  await startServer(socketPath);

  return {
    socketPath,
    /** Where sessions start by default. Its name, and so its project's, is "project". */
    directory,
    homeDirectory,
    /** A temporary directory that `close` removes. */
    rootDirectory,
    run,
    getFormat,

    /** Resolves to the pane's id. Without `command`, it waits for the shell's prompt. */
    async createSession({
      name = "",
      command = "",
      columnCount = 80,
      rowCount = 24,
      cwd = directory,
    } = {}) {
      const options = ["-c", cwd, "-x", String(columnCount), "-y", String(rowCount)];
      if (name) options.push("-s", name);
      if (command) options.push(command);
      const output = await run("new-session", "-d", "-P", "-F", "#{pane_id}", ...options);
      const paneId = output.trim();
      await waitUntil(async () => {
        const screen = await run("capture-pane", "-p", "-t", paneId);
        if (!command && !screen.includes("$")) throw new Error(`pane ${paneId} shows no prompt`);
      });
      return paneId;
    },

    /** Resolves to the id under which the tmux backend lists the pane. */
    getSessionId: (target: string) => getFormat(target, "#{pid}-#{s/%//:pane_id}"),

    /** Resolves to the pane's visible text. Rows have no trailing spaces. */
    capturePane: (target: string, ...options: string[]) =>
      run("capture-pane", "-p", "-t", target, ...options),

    /** Attaches an ordinary tmux client in a terminal of the given size. */
    async attachDesktop(target: string, { columnCount = 180, rowCount = 50 } = {}) {
      await startServer(desktopSocketPath);
      const options = ["-F", "#{pane_id} #{pane_tty}", "-x", `${columnCount}`, "-y", `${rowCount}`];
      const command = ["env", "-u", "TMUX", "tmux", "-u", "-S", socketPath, "attach", "-t", target];
      const output = await runOnDesktop("new-session", "-d", "-P", ...options, ...command);
      const [paneId, tty] = output.trim().split(" ") as [string, string];
      await waitUntil(async () => {
        const ttys = (await run("list-clients", "-F", "#{client_tty}")).split("\n");
        if (!ttys.includes(tty)) throw new Error(`no client is attached from ${tty}`);
      });
      return {
        /** Types literal text. "\r" is Enter. */
        type: (text: string) => runOnDesktop("send-keys", "-t", paneId, "-l", "--", text),
        captureScreen: () => runOnDesktop("capture-pane", "-p", "-t", paneId),
      };
    },

    async close() {
      // Either server may have exited, or never started.
      await Promise.allSettled([run("kill-server"), runOnDesktop("kill-server")]);
      await rm(rootDirectory, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
