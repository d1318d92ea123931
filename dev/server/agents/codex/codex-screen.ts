import {
  applyRendition,
  removeRendition,
  type GraphicRendition,
} from "../../tmux/graphic-rendition";
import type { PaneCapture } from "../../tmux/pane-capture";
import type { AgentScreen, Approval } from "../agent";
import { PATCH_TOOL, SHELL_TOOL } from "./codex-hooks";

const ACTION_TITLE_PATTERN = /\[ [!.] \] Action Required/;
const FIRST_OPTION_PATTERN = /^[›>\s] ?1\. /;
const ALLOW_OPTION_PATTERN = /^[›\s] 1\. Yes/;
const TRUNCATION_PATTERN = /\[…\d+lines?\]/;
const PROMPT_PATTERN = /^[›»] /;
const PROMPT_WIDTH = 2;
const DIM = 2;

/** Without whitespace, because Codex wraps a dialog to the pane's width. */
const HEADING_BY_TOOL: Record<string, string> = {
  [SHELL_TOOL]: "Wouldyouliketorunthefollowingcommand?",
  [PATCH_TOOL]: "Wouldyouliketomakethefollowingedits?",
};

export function hasActionTitle(title: string): boolean {
  return ACTION_TITLE_PATTERN.test(title);
}

export function parseScreen(
  title: string,
  capture: PaneCapture,
  approvals: Approval[],
): AgentScreen {
  const { state, screenRows } = capture;
  const rows = screenRows.map((row) => removeRendition(row.text));
  if (hasActionTitle(title)) return { type: "dialog", approval: findApproval(rows, approvals) };
  if (!state.cursorVisible) {
    return { type: rows.some((row) => FIRST_OPTION_PATTERN.test(row)) ? "dialog" : "other" };
  }
  // Codex draws a composer before its start-up dialogs, and sets the title after them.
  if (!title.endsWith("codex")) return { type: "other" };
  const isEmpty = state.cursorX === PROMPT_WIDTH && hasPlaceholder(screenRows[state.cursorY]?.text);
  return { type: isEmpty ? "emptyComposer" : "draft" };
}

/** An empty composer shows dim placeholder text after its prompt. */
function hasPlaceholder(styledRow = ""): boolean {
  const row = removeRendition(styledRow);
  const firstWord = /^\S+/.exec(row.slice(PROMPT_WIDTH))?.[0];
  if (!PROMPT_PATTERN.test(row) || firstWord === undefined) return false;
  const rendition: GraphicRendition = new Map();
  applyRendition(rendition, styledRow.slice(0, styledRow.lastIndexOf(firstWord)));
  return rendition.has(DIM);
}

/**
 * Parallel tool calls open their dialogs in another order than their hooks run, so the dialog's
 * text decides. If it fits two different requests, neither is returned.
 */
function findApproval(rows: string[], approvals: Approval[]): Approval | undefined {
  const optionIndex = rows.findLastIndex((row) => ALLOW_OPTION_PATTERN.test(row));
  if (optionIndex === -1) return undefined;
  const dialogText = removeWhitespace(rows.slice(0, optionIndex).join(""));
  const candidates = approvals.filter(({ toolName, input }) => {
    const headingIndex = dialogText.indexOf(HEADING_BY_TOOL[toolName] ?? toolName);
    if (headingIndex === -1) return false;
    const showsInput =
      toolName === SHELL_TOOL && !TRUNCATION_PATTERN.test(dialogText.slice(headingIndex));
    return !showsInput || dialogText.endsWith(`$${removeWhitespace(input)}`);
  });
  const newest = candidates.at(-1);
  return candidates.every(({ input }) => input === newest?.input) ? newest : undefined;
}

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, "");
}
