import { spawn } from "node:child_process";
import { once } from "node:events";
import { homedir } from "node:os";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";
import { stripVTControlCharacters } from "node:util";

import { z } from "zod";

import type { LaunchOptions } from "../agent";
import { HOOK_EVENT_NAMES } from "./codex-hooks";

/** Enter also confirms a dialog, so a reply is submitted with a key that only the composer binds. */
export const SUBMIT_KEY = { codexName: "ctrl-alt-f12", tmuxName: "C-M-F12" };

const HOOK_TIMEOUT_SECONDS = 10;
const APP_SERVER_TIMEOUT_MS = 8000;
const HOOK_LIST_REQUEST_ID = 2;

const hookSchema = z.object({ key: z.string(), source: z.string(), currentHash: z.string() });
const hookListSchema = z.object({
  result: z.object({ data: z.array(z.object({ hooks: z.array(hookSchema) })) }),
});

/** Every setting is a command-line override, so the account's own files stay unchanged. */
export async function getArguments(options: LaunchOptions): Promise<string[]> {
  const command = JSON.stringify(options.hookCommand);
  const handler = `{type="command",command=${command},timeout=${HOOK_TIMEOUT_SECONDS}}`;
  const hookSettings = HOOK_EVENT_NAMES.map((name) => `hooks.${name}=[{hooks=[${handler}]}]`);

  // Codex runs a hook only if its hash is trusted. Hooks from other sources keep their own state.
  const trustEntries = (await listHooks(options, hookSettings))
    .filter((hook) => hook.source === "sessionFlags")
    .map((hook) => `${JSON.stringify(hook.key)}={trusted_hash="${hook.currentHash}"}`);
  if (trustEntries.length !== HOOK_EVENT_NAMES.length) {
    throw new Error(
      "Codex didn't load its hooks. Check this account's config.toml: it must be valid and allow hooks.",
    );
  }

  const settings = [
    ...hookSettings,
    `hooks.state={${trustEntries.join(",")}}`,
    `tui.keymap.composer.submit=["enter","${SUBMIT_KEY.codexName}"]`,
    'tui.terminal_title=["activity","app-name"]',
  ];
  // The shared daemon would run the hooks with its own environment.
  return ["--no-daemon", ...toArguments(settings)];
}

async function listHooks(
  { programPath, env }: LaunchOptions,
  settings: string[],
): Promise<z.infer<typeof hookSchema>[]> {
  const options = { env, cwd: homedir(), timeout: APP_SERVER_TIMEOUT_MS };
  const child = spawn(programPath, [...toArguments(settings), "app-server"], options);
  await once(child, "spawn");
  const errorOutput = text(child.stderr);
  const requests = [
    { id: 1, method: "initialize", params: { clientInfo: { name: "panehop", version: "1" } } },
    { method: "initialized" },
    { id: HOOK_LIST_REQUEST_ID, method: "hooks/list", params: {} },
  ];
  // A write fails only if Codex has exited, which its error output explains below.
  child.stdin.on("error", () => {});
  child.stdin.write(requests.map((request) => `${JSON.stringify(request)}\n`).join(""));
  try {
    for await (const line of createInterface({ input: child.stdout })) {
      const message = JSON.parse(line) as { id?: number };
      if (message.id !== HOOK_LIST_REQUEST_ID) continue;
      return hookListSchema.parse(message).result.data.flatMap((entry) => entry.hooks);
    }
  } finally {
    child.stdin.end();
  }
  throw new Error(`Codex didn't start: ${stripVTControlCharacters(await errorOutput).trim()}`);
}

function toArguments(settings: string[]): string[] {
  return settings.flatMap((setting) => ["-c", setting]);
}
