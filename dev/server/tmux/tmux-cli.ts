import { spawn, type ChildProcessWithoutNullStreams } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";

import { createTaskQueue } from "@/lib/task-queue";

/**
 * A tmux command as an argument vector. tmux expands formats in many arguments, so
 * text from a client travels on standard input or encoded, never as an argument.
 */
export type TmuxCommand = string[];

export interface RunOptions {
  input?: string;
  /** The working directory of the tmux client, which a new session inherits. */
  directory?: string;
}

export interface TmuxCli {
  /** Runs `commands` without interleaved pane output, and resolves to what they print. */
  run(commands: TmuxCommand[], options?: RunOptions): Promise<string>;
  spawnClient(clientArguments: string[]): ChildProcessWithoutNullStreams;
  /**
   * tmux crashes if it sends a notification, such as `%client-detached`, while a control client is
   * connecting. Such a connection and whatever causes a notification therefore run one at a time.
   */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

/** These cause no notification, so they need not wait for `runExclusive`. */
const READ_ONLY_COMMANDS = ["list-panes", "capture-pane", "display-message"];
const NO_SERVER_PATTERN =
  /no server running|No such file or directory|Connection refused|server exited|no current target/;

export function createTmuxCli(socketPath: string | undefined): TmuxCli {
  // -u stops tmux from replacing non-ASCII characters when the locale is not UTF-8.
  const globalArguments = socketPath === undefined ? ["-u"] : ["-u", "-S", socketPath];
  const env = getChildEnvironment();
  const runExclusive = createTaskQueue();

  function spawnClient(clientArguments: string[], cwd?: string): ChildProcessWithoutNullStreams {
    const child = spawn("tmux", [...globalArguments, ...clientArguments], { env, cwd });
    // A write fails only if the client has exited, which its "close" event reports.
    child.stdin.on("error", () => {});
    return child;
  }

  async function runCommands(
    commands: TmuxCommand[],
    { input, directory }: RunOptions = {},
  ): Promise<string> {
    const commandArguments = commands
      .flatMap((command) => [";", ...command.map(escapeSeparator)])
      .slice(1);
    const child = spawnClient(commandArguments, directory);
    child.stdin.end(input);
    const [output, errorOutput, [exitCode]] = await Promise.all([
      text(child.stdout),
      text(child.stderr),
      once(child, "close"),
    ]);
    if (exitCode !== 0) throw new Error(`tmux ${commands[0]?.[0]}: ${errorOutput.trim()}`);
    return output;
  }

  return {
    spawnClient,
    runExclusive,
    run(commands, options) {
      const isReadOnly = commands.every(([name = ""]) => READ_ONLY_COMMANDS.includes(name));
      const task = (): Promise<string> => runCommands(commands, options);
      return isReadOnly ? task() : runExclusive(task);
    },
  };
}

/** tmux reads a trailing `;` in an argument as the end of the command. */
function escapeSeparator(argument: string): string {
  return argument.replace(/;$/, "\\;");
}

/** True if a command failed because the tmux server is not running or has no session. */
export function isNoServerError(error: unknown): boolean {
  return error instanceof Error && NO_SERVER_PATTERN.test(error.message);
}

/** Omits the access token and npm's variables, which a new tmux server would pass to every shell. */
export function getChildEnvironment(): NodeJS.ProcessEnv {
  const env = { ...process.env };
  if (env.npm_execpath) {
    // `npm run` prepends this project's binaries to PATH, and its own node-gyp-bin after them.
    env.PATH = env.PATH?.replace(/^.*?\/node-gyp-bin:/, "");
    for (const name of ["COLOR", "INIT_CWD", "NODE"]) delete env[name];
    // npm's default for an unset EDITOR switches zsh to vi key bindings.
    if (env.EDITOR === "vi") delete env.EDITOR;
  }
  for (const name of Object.keys(env)) {
    if (/^(PANEHOP|npm)_/.test(name)) delete env[name];
  }
  return env;
}
