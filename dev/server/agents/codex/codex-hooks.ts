import { z } from "zod";

import type { HookEvent } from "../agent";

/** The transcript reports the start and end of each turn, so no hook is needed for those. */
export const HOOK_EVENT_NAMES = ["SessionStart", "PermissionRequest", "PostToolUse"];

export const SHELL_TOOL = "Bash";
export const PATCH_TOOL = "apply_patch";

const hookSchema = z.discriminatedUnion("hook_event_name", [
  z.object({ hook_event_name: z.literal("SessionStart"), transcript_path: z.string() }),
  z.object({
    hook_event_name: z.enum(["PermissionRequest", "PostToolUse"]),
    tool_name: z.enum([SHELL_TOOL, PATCH_TOOL]),
    tool_input: z.object({ command: z.string() }),
  }),
]);

export function parseHook(payload: unknown): HookEvent | undefined {
  const hook = hookSchema.safeParse(payload).data;
  if (!hook) return undefined;
  if (hook.hook_event_name === "SessionStart") {
    return { type: "transcriptOpened", path: hook.transcript_path };
  }
  const { command } = hook.tool_input;
  const isShell = hook.tool_name === SHELL_TOOL;
  const call = { toolName: hook.tool_name, input: isShell ? command : removePatchMarkers(command) };
  if (hook.hook_event_name === "PostToolUse") return { type: "toolFinished", ...call };
  const question = isShell ? "Run this command?" : "Make these edits?";
  return { type: "approvalRequested", question, ...call };
}

/** Keeps each file's header, such as "Add File: notes.txt", and its lines. */
function removePatchMarkers(patch: string): string {
  return patch.replace(/^\*\*\* (?:(?:Begin|End) Patch$)?/gm, "").trim();
}
