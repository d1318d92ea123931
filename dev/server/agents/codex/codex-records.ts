import { z } from "zod";

import { parseJson } from "../json-parser";

const textPartsSchema = z.array(z.object({ text: z.string().optional() }));

const fileChangeSchema = z.union([
  z.object({ type: z.enum(["add", "delete"]), content: z.string() }),
  z.object({ type: z.literal("update"), unified_diff: z.string() }),
]);

const itemSchema = z.intersection(
  z.object({ id: z.string() }),
  z.discriminatedUnion("type", [
    z.object({ type: z.enum(["UserMessage", "AgentMessage"]), content: textPartsSchema }),
    z.object({ type: z.literal("Plan"), text: z.string() }),
    z.object({
      type: z.literal("CommandExecution"),
      command: z.array(z.string()),
      parsed_cmd: z.array(z.object({ type: z.string() })),
      status: z.string(),
      aggregated_output: z.string().nullish(),
      exit_code: z.number().nullish(),
    }),
    z.object({
      type: z.literal("FileChange"),
      changes: z.record(z.string(), fileChangeSchema),
      status: z.string().nullish(),
    }),
    z.object({
      type: z.literal("McpToolCall"),
      server: z.string(),
      tool: z.string(),
      result: z.object({ content: textPartsSchema }).nullish(),
      error: z.object({ message: z.string() }).nullish(),
    }),
    z.object({ type: z.literal("WebSearch"), query: z.string() }),
  ]),
);

const rateLimitSchema = z.object({
  used_percent: z.number(),
  window_minutes: z.number().positive(),
  resets_at: z.number(),
});

const recordSchema = z.object({
  type: z.literal("event_msg"),
  timestamp: z.iso.datetime(),
  payload: z.discriminatedUnion("type", [
    z.object({ type: z.enum(["task_started", "turn_aborted"]) }),
    z.object({
      type: z.literal("task_complete"),
      turn_id: z.string(),
      error: z.object({ message: z.string() }).nullish(),
    }),
    z.object({ type: z.literal("item_completed"), item: itemSchema }),
    z.object({
      type: z.literal("token_count"),
      rate_limits: z.object({
        // Other ids are limits of single models.
        limit_id: z.literal("codex").nullish(),
        primary: rateLimitSchema.nullish(),
        secondary: rateLimitSchema.nullish(),
      }),
    }),
  ]),
});

export type CodexItem = z.infer<typeof itemSchema>;
export type CodexFileChange = z.infer<typeof fileChangeSchema>;
export type CodexRateLimit = z.infer<typeof rateLimitSchema>;

/** Returns undefined for a line of a transcript file that holds no event that Panehop shows. */
export function parseRecord(line: string): z.infer<typeof recordSchema> | undefined {
  // Most of a transcript is model context, which this check skips without parsing it.
  if (!line.includes('"type":"event_msg"')) return undefined;
  return recordSchema.safeParse(parseJson(line)).data;
}
