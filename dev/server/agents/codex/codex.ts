import type { Agent } from "../agent";
import { parseHook } from "./codex-hooks";
import { getArguments, SUBMIT_KEY } from "./codex-launch";
import { readRateLimits } from "./codex-rate-limits";
import { hasActionTitle, parseScreen } from "./codex-screen";
import { parseTranscriptLine } from "./codex-transcript";

export const CODEX: Agent = {
  type: { id: "codex", displayName: "Codex" },
  program: "codex",
  homeVariable: "CODEX_HOME",
  keys: { submit: SUBMIT_KEY.tmuxName, allow: "y", deny: "Escape", interrupt: "Escape" },
  getArguments,
  parseHook,
  parseTranscriptLine,
  mayShowDialog: hasActionTitle,
  parseScreen,
  // A leading "!" runs a shell command, a leading "/" runs a Codex command, and a trailing "$name"
  // or "@name" opens a completion menu. Codex trims the spaces that prevent them.
  escapeReply: (text) => ` ${text} `,
  readRateLimits,
};
