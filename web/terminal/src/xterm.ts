import { Unicode11Addon } from "@xterm/addon-unicode11";
import { Terminal } from "@xterm/headless";

import type { TerminalSize } from "@/lib/protocol/terminal";

/**
 * Creates an xterm.js parser and buffer. Nothing subscribes to its `onData`, so its replies to
 * terminal queries go nowhere: tmux has already answered them.
 */
export function createXterm(size: TerminalSize, scrollback: number): Terminal {
  const terminal = new Terminal({
    cols: size.columnCount,
    rows: size.rowCount,
    scrollback,
    allowProposedApi: true,
    logLevel: "off",
  });
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = "11";
  return terminal;
}

/** Resolves when `data` is parsed. */
export function writeToXterm(terminal: Terminal, data: string | Uint8Array): Promise<void> {
  return new Promise((resolve) => terminal.write(data, resolve));
}
