import type { BackendTerminal, TerminalListener } from "@/lib/host/backend";
import type { TerminalSize } from "@/lib/protocol/terminal";

import { attachControlClient, type ControlClient } from "./control-client";
import { createOutputTail } from "./output-tail";
import { PANE_STATE_FORMAT, type PaneState } from "./pane-capture";
import { createPaneHistory, type PaneHistory } from "./pane-history";
import { getKeyCommands, pasteText } from "./pane-input";
import { type Pane, SESSION_ID_FORMAT } from "./pane-list";
import { createPaneSizer, type PaneSizer } from "./pane-sizer";
import { createSnapshot, getSnapshotCommands } from "./pane-snapshot";
import type { TmuxCli } from "./tmux-cli";

export interface PaneTerminal extends BackendTerminal {
  history: PaneHistory;
  /** Follows the pane to another tmux session. Does nothing if the client is already there. */
  followSession(tmuxSessionId: string): void;
  /** Resolves once the window has its size and layout back. */
  close(): Promise<void>;
}

export interface PaneTerminalOptions {
  tmux: TmuxCli;
  /** May be outdated. If it is not, it saves the first connection a call to `getTmuxSessionId`. */
  pane: Pane;
  listener: TerminalListener;
  /** Rejects if the pane no longer exists. */
  getTmuxSessionId(): Promise<string>;
  reportError(error: unknown): void;
  onClose(): void;
}

interface Connection {
  client: ControlClient;
  sizer: PaneSizer;
}

const HISTORY_REFRESH_DELAY_MS = 1000;

/** Streams one pane through a control client, which is attached on first use and after a detach. */
export function createPaneTerminal(options: PaneTerminalOptions): PaneTerminal {
  const { tmux, pane, listener } = options;
  const { paneId } = pane;
  const tail = createOutputTail();
  const history = createPaneHistory(tmux, paneId, invalidateScreen);
  const pausedPaneIds = new Set<string>();
  let connection: Promise<Connection> | undefined;
  let attachedSessionId: string | undefined = pane.tmuxSessionId;
  /** The size of the last snapshot, while output still reproduces the screen. */
  let validSize: TerminalSize | undefined;
  let hasUncheckedErase = false;
  let isSkippingBacklog = false;
  let historyTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function getConnection(): Promise<Connection> {
    connection ??= connect().catch(async (error: unknown) => {
      connection = undefined;
      attachedSessionId = undefined;
      // Rejects with `notFound` instead if the pane has ended since the last poll.
      await options.getTmuxSessionId();
      throw error;
    });
    return connection;
  }

  async function connect(): Promise<Connection> {
    attachedSessionId ??= await options.getTmuxSessionId();
    pausedPaneIds.clear();
    isSkippingBacklog = false;
    const client = await attachControlClient(tmux, attachedSessionId, {
      onOutput: handleOutput,
      onNotification: handleNotification,
      onExit: handleDisconnect,
    });
    // A newer tmux server reuses pane ids.
    const [reply] = await client.run([["display-message", "-p", "-t", paneId, SESSION_ID_FORMAT]]);
    if (reply?.[0] === pane.sessionId) return { client, sizer: createPaneSizer(client, paneId) };
    client.close();
    throw new Error(`tmux no longer has the pane of session ${pane.sessionId}`);
  }

  function runInBackground(task: (current: Connection) => Promise<unknown>): void {
    const current = connection;
    current?.then(task).catch((error: unknown) => {
      // A command that was pending when its client exited is expected to fail.
      if (connection === current) options.reportError(error);
    });
  }

  async function disconnect(): Promise<void> {
    const previous = connection;
    handleDisconnect();
    await previous
      ?.then(({ client, sizer }) => sizer.releaseSize().finally(() => client.close()))
      .catch(options.reportError);
  }

  function handleDisconnect(): void {
    connection = undefined;
    attachedSessionId = undefined;
    tail.clear();
    invalidateScreen();
  }

  function invalidateScreen(): void {
    if (!validSize || isClosed) return;
    validSize = undefined;
    listener.onInvalidate();
  }

  function handleOutput(outputPaneId: string, data: Uint8Array, isLate: boolean): void {
    if (outputPaneId !== paneId) return pausePane(outputPaneId);
    if (isClosed) return;
    if (isLate) skipBacklog(["pause", "continue"]);
    if (tail.append(data)) handleErase();
    listener.onOutput(data);
    historyTimer ??= setTimeout(refreshHistory, HISTORY_REFRESH_DELAY_MS);
  }

  /** Unlike `off`, `pause` stops the output for this client without blocking the pane's program. */
  function pausePane(otherPaneId: string): void {
    if (pausedPaneIds.has(otherPaneId)) return;
    pausedPaneIds.add(otherPaneId);
    runInBackground(({ client }) => client.run([["refresh-client", "-A", `${otherPaneId}:pause`]]));
  }

  /** `pause` discards the output that tmux has buffered, and `continue` resumes after the gap. */
  function skipBacklog(actions: ("pause" | "continue")[]): void {
    if (isSkippingBacklog) return;
    isSkippingBacklog = true;
    const commands = actions.map((action) => ["refresh-client", "-A", `${paneId}:${action}`]);
    runInBackground(({ client }) =>
      client.run(commands, () => {
        isSkippingBacklog = false;
        tail.clear();
        invalidateScreen();
      }),
    );
  }

  /** tmux moves an erased primary screen to its history, which a client's emulator does not. */
  function handleErase(): void {
    if (hasUncheckedErase) return;
    hasUncheckedErase = true;
    runInBackground(({ client }) =>
      checkState(client, (state) => {
        hasUncheckedErase = false;
        return !state.alternateScreen;
      }),
    );
  }

  function handleNotification(name: string, fields: string[]): void {
    if (name === "%pause" && fields[0] === paneId) {
      skipBacklog(["continue"]);
    } else if (name === "%layout-change") {
      runInBackground(async ({ client, sizer }) => {
        await sizer.handleLayoutChange();
        await checkState(client, hasSizeChanged);
      });
    }
  }

  async function checkState(
    client: ControlClient,
    needsSnapshot: (state: PaneState) => boolean,
  ): Promise<void> {
    await client.run([PANE_STATE_FORMAT.getCommand(paneId)], ([reply]) => {
      if (needsSnapshot(PANE_STATE_FORMAT.parse(reply?.[0]))) invalidateScreen();
    });
  }

  function hasSizeChanged({ columnCount, rowCount }: PaneState): boolean {
    return columnCount !== validSize?.columnCount || rowCount !== validSize.rowCount;
  }

  function refreshHistory(): void {
    history
      .refresh()
      .catch(options.reportError)
      .finally(() => (historyTimer = undefined));
  }

  return {
    history,
    followSession(tmuxSessionId) {
      if (attachedSessionId !== undefined && attachedSessionId !== tmuxSessionId) void disconnect();
    },
    async captureScreen(onCapture) {
      const { client } = await getConnection();
      await client.run(getSnapshotCommands(paneId), (replies) => {
        const screen = createSnapshot(replies, history, tail.getParserState());
        validSize = { columnCount: screen.columnCount, rowCount: screen.rowCount };
        hasUncheckedErase = false;
        // The snapshot has anchored the history. In a flood, a refresh would capture all of it.
        clearTimeout(historyTimer);
        historyTimer = undefined;
        onCapture(screen);
      });
    },
    async setSize(size) {
      const { client, sizer } = await getConnection();
      await sizer.claimSize(size);
      await checkState(client, hasSizeChanged);
    },
    async releaseSize() {
      await (await connection)?.sizer.releaseSize();
    },
    async writeInput(kind, data) {
      if (kind === "paste") return pasteText(tmux, paneId, data);
      const { client } = await getConnection();
      for (const commands of getKeyCommands(paneId, data)) await client.run(commands);
    },
    close() {
      if (!isClosed) options.onClose();
      isClosed = true;
      clearTimeout(historyTimer);
      return disconnect();
    },
  };
}
