import { randomUUID } from "node:crypto";

import type { TmuxCli, TmuxCommand } from "./tmux-cli";

/** The time of `send-keys -H` is quadratic in its argument count. */
const MAX_KEY_BYTES_PER_COMMAND = 256;

/** Returns command lists that type `keys` when they are run in order. */
export function getKeyCommands(paneId: string, keys: string): TmuxCommand[][] {
  const hexBytes = Array.from(Buffer.from(keys), (byte) => byte.toString(16));
  const commandLists: TmuxCommand[][] = [];
  for (let index = 0; index < hexBytes.length; index += MAX_KEY_BYTES_PER_COMMAND) {
    const chunk = hexBytes.slice(index, index + MAX_KEY_BYTES_PER_COMMAND);
    commandLists.push([getExitModeCommand(paneId), ["send-keys", "-H", "-t", paneId, ...chunk]]);
  }
  return commandLists;
}

/** Pastes `text` as one bracketed block if the pane's program has enabled bracketed paste. */
export async function pasteText(tmux: TmuxCli, paneId: string, text: string): Promise<void> {
  const input = normalizePaste(text);
  if (input === "") return;
  const bufferName = `panehop-${randomUUID()}`;
  const commands = [
    ["load-buffer", "-b", bufferName, "-"],
    getExitModeCommand(paneId),
    ["paste-buffer", "-p", "-d", "-b", bufferName, "-t", paneId],
  ];
  await tmux.run(commands, { input });
}

/**
 * tmux sends each line feed as a carriage return. Other control characters are removed, because
 * ESC can end the bracket and the terminal driver acts on characters such as Ctrl-C inside it.
 */
export function normalizePaste(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(/[^\P{Cc}\t\n]/gu, "");
}

/** A pane that a desktop client has put in copy mode consumes input as commands. */
export function getExitModeCommand(paneId: string): TmuxCommand {
  return ["copy-mode", "-q", "-t", paneId];
}
