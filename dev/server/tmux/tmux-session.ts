import { existsSync } from "node:fs";

import { ApiError } from "@/lib/protocol/api-error";

import { encodeOption, REQUEST_ID_VARIABLE, SESSION_ID_FORMAT } from "./pane-list";
import type { TmuxCli, TmuxCommand } from "./tmux-cli";

/**
 * Starts a detached tmux session, and the tmux server if necessary, and resolves to the session id
 * of its pane. No client sees the pane before `setupCommands` have run.
 */
export async function startTmuxSession(
  tmux: TmuxCli,
  directory: string,
  sessionArguments: string[] = [],
  setupCommands: TmuxCommand[] = [],
): Promise<string> {
  if (!existsSync(directory)) throw new ApiError("notFound", `${directory} no longer exists`);
  // The directory is the client's own, because tmux would expand formats in the argument of -c.
  const command = ["new-session", "-d", "-P", "-F", SESSION_ID_FORMAT, ...sessionArguments];
  return (await tmux.run([command, ...setupCommands], { directory })).trim();
}

/** Returns the `sessionArguments` that set the `createRequestId` of the new session's pane. */
export function getRequestIdArguments(requestId: string): string[] {
  return ["-e", `${REQUEST_ID_VARIABLE}=${encodeOption(requestId)}`];
}
