import type { CursorLine } from "./cursor-line";

/** The ends of common shell and REPL prompts, and Oh My Zsh's default. "50% " is not one. */
const SHELL_PROMPT_PATTERN = /(?:[$#❯»λ]|(?:^|\D)%|\S>) $|^➜ .* $/;
const MAX_PROMPT_COUNT = 32;

interface Prompt {
  text: string;
  cellCount: number;
}

/** Records the shell prompts at which keys have echoed. */
interface PromptHistory {
  /** True if the cursor is directly after a recorded prompt, which a line editor has printed. */
  isAtTrustedPrompt(line: CursorLine): boolean;
  /**
   * True if an echo on `line` comes from a program that reads the line. Otherwise it may come from
   * the terminal driver while a command runs, and that command can turn echo off at any time.
   */
  hasLineReader(line: CursorLine): boolean;
  /** Returns the number of leading cells that Backspace may not be able to erase. */
  getPromptLength(line: CursorLine): number;
  /** `line` is the line as it was before the echo. */
  recordEcho(line: CursorLine): void;
  /** Returns the last submitted line without its prompt, or undefined if that is not recorded. */
  getSubmittedCommand(line: CursorLine): string | undefined;
  clear(): void;
}

export function createPromptHistory(): PromptHistory {
  let prompts: Prompt[] = [];

  const findPrompt = (lineText: string): Prompt | undefined =>
    prompts.find(({ text }) => lineText.startsWith(text));
  const findPromptLength = (line: CursorLine): number | undefined =>
    findPrompt(getText(line))?.cellCount;

  return {
    isAtTrustedPrompt: (line) =>
      line.isEditorActive &&
      !line.isAlternateScreen &&
      findPromptLength(line) === line.beforeCursor.length,
    hasLineReader: (line) =>
      line.isEditorActive ||
      line.isAlternateScreen ||
      isAtShellPrompt(line) ||
      findPromptLength(line) !== undefined,
    getPromptLength: (line) => findPromptLength(line) ?? line.beforeCursor.length,
    recordEcho(line) {
      const isNew = findPromptLength(line) === undefined;
      if (!isNew || line.isAlternateScreen || !isAtShellPrompt(line)) return;
      const prompt = { text: getText(line), cellCount: line.beforeCursor.length };
      prompts = [prompt, ...prompts].slice(0, MAX_PROMPT_COUNT);
    },
    getSubmittedCommand({ submittedText }) {
      const prompt = findPrompt(submittedText);
      return prompt && submittedText.slice(prompt.text.length);
    },
    clear() {
      prompts = [];
    },
  };
}

export function isAtShellPrompt(line: CursorLine): boolean {
  return SHELL_PROMPT_PATTERN.test(getText(line));
}

function getText(line: CursorLine): string {
  return line.beforeCursor.join("");
}
