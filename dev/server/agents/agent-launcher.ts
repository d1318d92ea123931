import { randomBytes } from "node:crypto";
import { access, constants, mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import which from "which";
import { z } from "zod";

import { getSetOptionCommand } from "../tmux/pane-list";
import { getChildEnvironment, type TmuxCli } from "../tmux/tmux-cli";
import { getRequestIdArguments, startTmuxSession } from "../tmux/tmux-session";
import type { ManagedAccount } from "./accounts";
import { FIRST_PROMPT_FILE, normalizeMessage } from "./agent-session";
import { HOOK_COMMAND, HOOK_DIRECTORY_VARIABLE } from "./hook-directory";

/** Stored with the agent's pane, so that a restarted dev server finds the session again. */
export const launchRecordSchema = z.object({
  /** The name of the state directory, and of the tmux session. */
  launchId: z.string().regex(/^[\w-]+$/),
  agentType: z.string(),
  accountId: z.string(),
  usesFallbackAccount: z.boolean(),
});

export type LaunchRecord = z.infer<typeof launchRecordSchema>;

export interface LaunchRequest {
  requestId: string;
  account: ManagedAccount;
  directory: string;
  firstPrompt: string | undefined;
}

/** Large enough for the agent to show most approval dialogs in full while no client is attached. */
const INITIAL_SIZE_OPTIONS = ["-x", "120", "-y", "50"];

/** Resolves to the session's id. The agent is the pane's own process, so no shell outlives it. */
export async function launchAgent(
  tmux: TmuxCli,
  stateRoot: string,
  { requestId, account, directory, firstPrompt }: LaunchRequest,
): Promise<string> {
  const { agent, homeDirectory } = account;
  const message = firstPrompt?.trim() && normalizeMessage(firstPrompt);
  const hasHome = homeDirectory !== undefined && (await isUsableDirectory(homeDirectory));
  const record: LaunchRecord = {
    launchId: `${agent.type.id}-${randomBytes(3).toString("hex")}`,
    agentType: agent.type.id,
    accountId: account.id,
    usesFallbackAccount: homeDirectory !== undefined && !hasHome,
  };
  const stateDirectory = path.join(stateRoot, record.launchId);
  const variables = {
    ...(hasHome && { [agent.homeVariable]: homeDirectory }),
    [HOOK_DIRECTORY_VARIABLE]: stateDirectory,
  };

  const programPath = await which(agent.program);
  const env = { ...getChildEnvironment(), ...variables };
  const agentArguments = await agent.getArguments({ programPath, hookCommand: HOOK_COMMAND, env });
  const assignments = Object.entries(variables).map(([name, value]) => `${name}=${value}`);
  const command = ["env", ...assignments, programPath, ...agentArguments];
  const sessionOptions = [...INITIAL_SIZE_OPTIONS, ...getRequestIdArguments(requestId)];
  const target = `=${record.launchId}:`;

  await mkdir(stateDirectory, { recursive: true, mode: 0o700 });
  try {
    if (message) await writeFile(path.join(stateDirectory, FIRST_PROMPT_FILE), message);
    return await startTmuxSession(
      tmux,
      directory,
      ["-s", record.launchId, ...sessionOptions, ...command],
      [
        getSetOptionCommand(target, "agent", JSON.stringify(record)),
        // A crash leaves its message on the screen, and a normal exit ends the session.
        ["set-option", "-p", "-t", target, "remain-on-exit", "failed"],
      ],
    );
  } catch (error) {
    await rm(stateDirectory, { recursive: true, force: true });
    throw error;
  }
}

function isUsableDirectory(directory: string): Promise<boolean> {
  // The trailing separator makes the check fail for a file.
  return access(directory + path.sep, constants.R_OK | constants.W_OK | constants.X_OK).then(
    () => true,
    () => false,
  );
}
