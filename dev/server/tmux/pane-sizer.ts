import type { TerminalSize } from "@/lib/protocol/terminal";
import { createTaskQueue } from "@/lib/task-queue";

import type { ControlClient } from "./control-client";
import { createNumericFormat } from "./numeric-format";
import type { TmuxCommand } from "./tmux-cli";

/**
 * Sizes a pane as any tmux client does: the window follows the client that was used last, so a
 * desktop keystroke takes the size back. A pane of a split window is zoomed while it has the size.
 */
export interface PaneSizer {
  claimSize(size: TerminalSize): Promise<void>;
  releaseSize(): Promise<void>;
  /** Restores the split if another client has taken the size. */
  handleLayoutChange(): Promise<void>;
}

const WINDOW_FORMAT = createNumericFormat({
  columnCount: "window_width",
  rowCount: "window_height",
  paneCount: "window_panes",
  zoomed: "window_zoomed_flag",
});

type WindowState = ReturnType<typeof WINDOW_FORMAT.parse>;

export function createPaneSizer(client: ControlClient, paneId: string): PaneSizer {
  const enqueue = createTaskQueue();
  /** The window as `claimSize` left it. */
  let takenWindow: WindowState | undefined;
  /** The split before the zoom. tmux does not keep its proportions through a resize. */
  let split: { window: WindowState; layout: string } | undefined;

  async function runAndGetWindow(commands: TmuxCommand[], run = client.run): Promise<WindowState> {
    const replies = await run([...commands, WINDOW_FORMAT.getCommand(paneId)]);
    return WINDOW_FORMAT.parse(replies.at(-1)?.[0]);
  }

  async function claimSize(size: TerminalSize): Promise<void> {
    const window = await runAndGetWindow([]);
    const needsZoom = window.paneCount > 1 && !window.zoomed;
    if (needsZoom) {
      const [reply] = await client.run([
        ["display-message", "-p", "-t", paneId, "#{window_layout}"],
      ]);
      split = { window, layout: reply?.[0] ?? "" };
    }
    const commands = [
      getSizeCommand(size),
      // Makes this the window's latest client. The size applies at the next refresh-client.
      ["switch-client", "-E", "-Z", "-t", paneId],
      ...(needsZoom ? [["resize-pane", "-Z", "-t", paneId]] : []),
      ["refresh-client", "-f", "!ignore-size"],
      getSizeCommand(size),
    ];
    takenWindow = await runAndGetWindow(commands, client.runExclusive);
  }

  async function releaseSize(): Promise<void> {
    if (!takenWindow) return;
    // An ignored size still applies while no other client is attached. An unsplit window keeps it,
    // so that a client can resume, and a split one returns to the size of its layout.
    const sizeCommand = getSizeCommand(split?.window ?? takenWindow);
    takenWindow = undefined;
    await restoreSplit(
      await runAndGetWindow([["refresh-client", "-f", "ignore-size"], sizeCommand]),
    );
  }

  async function restoreSplit(window: WindowState): Promise<void> {
    const previous = split;
    split = undefined;
    if (!window.zoomed || window.paneCount !== previous?.window.paneCount) return;
    await client.run([["select-layout", "-t", paneId, previous.layout]]);
  }

  async function handleLayoutChange(): Promise<void> {
    if (!split || !takenWindow) return;
    const { columnCount, rowCount } = takenWindow;
    const window = await runAndGetWindow([]);
    if (window.columnCount === columnCount && window.rowCount === rowCount) return;
    await restoreSplit(window);
  }

  return {
    claimSize: (size) => enqueue(() => claimSize(size)),
    releaseSize: () => enqueue(releaseSize),
    handleLayoutChange: () => enqueue(handleLayoutChange),
  };
}

function getSizeCommand({ columnCount, rowCount }: TerminalSize): TmuxCommand {
  return ["refresh-client", "-C", `${columnCount}x${rowCount}`];
}
