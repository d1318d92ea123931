import { setTimeout as delay } from "node:timers/promises";

import { createControlParser, type ControlMessage } from "./control-parser";
import type { TmuxCli, TmuxCommand } from "./tmux-cli";

export interface ControlListener {
  /** `isLate` means that tmux has a backlog of output for this client. */
  onOutput(paneId: string, data: Uint8Array, isLate: boolean): void;
  onNotification(name: string, fields: string[]): void;
  /** Called if tmux ends an attached client. It is not called after `close`. */
  onExit(): void;
}

export interface ControlClient {
  /**
   * Runs `commands` without interleaved pane output, and resolves to the lines of each reply.
   * `onReplies` receives them synchronously, before any later output reaches the listener.
   */
  run(commands: TmuxCommand[], onReplies?: (replies: string[][]) => void): Promise<string[][]>;
  /** For commands that cause a notification. They are sent while no control client is connecting. */
  runExclusive(commands: TmuxCommand[]): Promise<string[][]>;
  close(): void;
}

interface PendingRequest {
  commandCount: number;
  replies: string[][];
  onReplies?: (replies: string[][]) => void;
  resolve(replies: string[][]): void;
  reject(error: unknown): void;
}

/**
 * tmux drops a pane's output and sends `%pause` when the client is this far behind. It only bounds
 * tmux's memory while this process is suspended: tmux 3.3 can withhold queued replies after it.
 */
const PAUSE_AFTER_SECONDS = 10;
/** Output that tmux buffered for longer is late. A lower value costs more snapshots. */
const MAX_AGE_MS = 2000;
/** Replies are queued behind output, so this bounds the delay of Ctrl-C during a flood. */
const MAX_AGE_BEFORE_REPLY_MS = 20;
/** tmux sends a backlog in long lines. A short one is old only because the machine is busy. */
const MIN_BACKLOG_BYTES = 512;
/** A client that does not exit blocks `runExclusive` for this long. */
const EXIT_TIMEOUT_MS = 2000;

/** Attaches a control-mode client that does not affect any window's size until it sets one. */
export function attachControlClient(
  tmux: TmuxCli,
  tmuxSessionId: string,
  listener: ControlListener,
): Promise<ControlClient> {
  return tmux.runExclusive(() => startControlClient(tmux, tmuxSessionId, listener));
}

function startControlClient(
  tmux: TmuxCli,
  tmuxSessionId: string,
  listener: ControlListener,
): Promise<ControlClient> {
  const flags = `pause-after=${PAUSE_AFTER_SECONDS}`;
  const child = tmux.spawnClient(["-C", "attach-session", "-E", "-f", flags, "-t", tmuxSessionId]);
  const exit = new Promise((resolve) => child.on("close", resolve));
  const requests: PendingRequest[] = [];
  let state: "attaching" | "attached" | "closed" = "attaching";

  const client: ControlClient = {
    run: (commands, onReplies) =>
      new Promise((resolve, reject) => {
        if (state === "closed") throw new Error("the tmux control client has exited");
        const line = commands.map(formatCommand).join(" ; ");
        requests.push({ commandCount: commands.length, replies: [], onReplies, resolve, reject });
        child.stdin.write(`${line}\n`);
      }),
    async runExclusive(commands) {
      // tmux reads the line before it accepts another client, so the queue need not await the reply.
      const { replies } = await tmux.runExclusive(async () => ({ replies: client.run(commands) }));
      return replies;
    },
    close() {
      state = "closed";
      void tmux.runExclusive(() => {
        // tmux detaches the client at end of input, once its remaining output has been read.
        child.stdin.end();
        return Promise.race([exit, delay(EXIT_TIMEOUT_MS, undefined, { ref: false })]);
      });
    },
  };

  function handleReply(isError: boolean, lines: string[]): void {
    const request = requests[0];
    if (!request) return;
    request.replies.push(lines);
    // An error cancels the remaining commands of its line, so they have no reply.
    if (!isError && request.replies.length < request.commandCount) return;
    requests.shift();
    try {
      if (isError) throw new Error(`tmux: ${lines.join(" ")}`);
      request.onReplies?.(request.replies);
      request.resolve(request.replies);
    } catch (error) {
      request.reject(error);
    }
  }

  return new Promise((resolve, reject) => {
    function handleMessage(message: ControlMessage): void {
      if (message.type === "reply") return handleReply(message.isError, message.lines);
      if (state === "closed") return;
      if (message.type === "output") {
        const maxAgeMs = requests.length > 0 ? MAX_AGE_BEFORE_REPLY_MS : MAX_AGE_MS;
        const isLate = message.ageMs > maxAgeMs && message.data.length >= MIN_BACKLOG_BYTES;
        return listener.onOutput(message.paneId, message.data, isLate);
      }
      if (state === "attached") return listener.onNotification(message.name, message.fields);
      // A command that arrives before this notification runs without a session.
      if (message.name !== "%session-changed") return;
      state = "attached";
      resolve(client);
    }

    child.stdout.on("data", createControlParser(handleMessage));
    child.on("error", reject);
    child.on("close", () => {
      const wasAttached = state === "attached";
      state = "closed";
      const error = new Error(`the tmux control client of session ${tmuxSessionId} has exited`);
      reject(error);
      for (const request of requests.splice(0)) request.reject(error);
      if (wasAttached) listener.onExit();
    });
  });
}

function formatCommand(command: TmuxCommand): string {
  const unsafeArgument = command.find((argument) => /['\n]/.test(argument));
  if (unsafeArgument !== undefined) {
    throw new Error(`a control-mode argument cannot be quoted: ${JSON.stringify(unsafeArgument)}`);
  }
  return command.map((argument) => `'${argument}'`).join(" ");
}
