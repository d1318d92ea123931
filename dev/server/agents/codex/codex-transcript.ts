import path from "node:path";

import { z } from "zod";

import type { NewEntry } from "@/lib/host/transcript-log";

import type { TranscriptEvent } from "../agent";
import { parseJson } from "../json-parser";
import { parseRecord, type CodexFileChange, type CodexItem } from "./codex-records";

const DENIED_TEXT = "Denied.";
/** The command types of Codex that are also tool names of the protocol. */
const COMMAND_TOOL_NAMES = ["read", "search"];

const apiErrorSchema = z.object({ error: z.object({ message: z.string() }) });

export function parseTranscriptLine(line: string): TranscriptEvent[] {
  const record = parseRecord(line);
  if (!record) return [];
  const { payload, timestamp } = record;
  switch (payload.type) {
    case "task_started":
      return [{ type: "turn", status: "running", changedAt: timestamp }];
    case "turn_aborted":
      return [{ type: "turn", status: "idle", changedAt: timestamp }];
    case "task_complete": {
      if (!payload.error) return [{ type: "turn", status: "finished", changedAt: timestamp }];
      const { message } = payload.error;
      const text = apiErrorSchema.safeParse(parseJson(message)).data?.error.message ?? message;
      const id = `${payload.turn_id}-error`;
      return [
        { type: "entry", entry: { id, role: "agent", text, createdAt: timestamp } },
        { type: "turn", status: "error", changedAt: timestamp },
      ];
    }
    case "item_completed": {
      const entry = { ...createEntry(payload.item), id: payload.item.id, createdAt: timestamp };
      return [{ type: "entry", entry }];
    }
    case "token_count":
      return [];
  }
}

function createEntry(item: CodexItem): NewEntry {
  switch (item.type) {
    case "UserMessage":
      return { role: "user", text: joinText(item.content) };
    case "AgentMessage":
      return { role: "agent", text: joinText(item.content) };
    case "Plan":
      return { role: "agent", text: item.text };
    case "CommandExecution": {
      const name = getCommandToolName(item.parsed_cmd);
      const exitNotice = item.exit_code ? `Exit code ${item.exit_code}` : "";
      const output = [item.aggregated_output?.trimEnd(), exitNotice].filter(Boolean).join("\n");
      const text = item.status === "declined" ? DENIED_TEXT : output;
      return createToolEntry(name, formatCommand(item.command), text);
    }
    case "FileChange": {
      const changes = Object.entries(item.changes);
      const summary = changes.map(([filePath]) => path.basename(filePath)).join(", ");
      const diff = changes.map(([filePath, change]) => formatDiff(filePath, change)).join("\n");
      const textByStatus: Record<string, string> = {
        declined: DENIED_TEXT,
        failed: "Not applied.",
      };
      return createToolEntry("edit", summary, textByStatus[item.status ?? ""] ?? diff);
    }
    case "McpToolCall": {
      const text = item.error?.message ?? joinText(item.result?.content ?? []);
      return createToolEntry(item.server, item.tool, text);
    }
    case "WebSearch":
      return createToolEntry("search", item.query, "");
  }
}

function createToolEntry(name: string, summary: string, text: string): NewEntry {
  return { role: "tool", text, tool: { name, summary } };
}

function joinText(parts: { text?: string }[]): string {
  return parts.map((part) => part.text ?? "").join("");
}

function getCommandToolName(parts: { type: string }[]): string {
  const isCommonType = (name: string): boolean =>
    parts.length > 0 && parts.every(({ type }) => type === name);
  return COMMAND_TOOL_NAMES.find(isCommonType) ?? "run";
}

function formatCommand(command: string[]): string {
  const [, flag, script] = command;
  const isShellScript = command.length === 3 && (flag === "-lc" || flag === "-c");
  return isShellScript && script !== undefined ? script : command.join(" ");
}

function formatDiff(filePath: string, change: CodexFileChange): string {
  const header = `--- ${filePath}\n+++ ${filePath}\n`;
  if (change.type === "update") return header + change.unified_diff.replace(/\n$/, "");
  const lines = change.content.replace(/\n$/, "").split("\n");
  const isAdded = change.type === "add";
  const ranges = isAdded ? `-0,0 +1,${lines.length}` : `-1,${lines.length} +0,0`;
  return `${header}@@ ${ranges} @@\n${lines.map((line) => (isAdded ? "+" : "-") + line).join("\n")}`;
}
