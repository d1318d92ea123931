import type { ColorName } from "@/constants/theme";
import type { TranscriptEntry } from "@/lib/protocol/records";

interface ToolAppearance {
  verb: string;
  color: ColorName;
  /** One line of bounded length. */
  summary: string;
}

const MAX_SUMMARY_LENGTH = 200;

const APPEARANCE_BY_TOOL_NAME = new Map<string, Omit<ToolAppearance, "summary">>([
  ["read", { verb: "Read", color: "info" }],
  ["edit", { verb: "Edited", color: "violet" }],
  ["run", { verb: "Ran", color: "sand" }],
  ["search", { verb: "Searched", color: "teal" }],
]);

export function getToolAppearance({ tool, text }: TranscriptEntry): ToolAppearance {
  const name = tool?.name ?? "Tool";
  return {
    ...(APPEARANCE_BY_TOOL_NAME.get(name) ?? { verb: name, color: "pink" }),
    summary: (tool?.summary ?? text).slice(0, MAX_SUMMARY_LENGTH).replace(/\s+/g, " ").trim(),
  };
}
