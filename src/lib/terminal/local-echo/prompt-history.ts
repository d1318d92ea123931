import type { CursorLine } from "./cursor-line";

/** The ends of common shell and REPL prompts, and Oh My Zsh's default. "50% " is not one. */
const SHELL_PROMPT_PATTERN = /(?:[$#❯»λ]|(?:^|\D)%|\S>) $|^➜ .* $/;
/** After these commands, a line editor may show the usual prompt and echo nothing. */
const ECHO_COMMAND_PATTERN = /\bstty |\bread +-/;
const MAX_PROMPT_COUNT = 32;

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
  /** Removes every prompt if `text` holds a command that can turn echo off. */
  inspectCommand(text: string): void;
  clear(): void;
}

export function createPromptHistory(): PromptHistory {
  let prompts: { text: string; cellCount: number }[] = [];

  const getText = (line: CursorLine): string => line.beforeCursor.join("");
  const findPromptLength = (line: CursorLine): number | undefined =>
    prompts.find(({ text }) => getText(line).startsWith(text))?.cellCount;

  return {
    isAtTrustedPrompt: (line) =>
      line.isEditorActive &&
      !line.isAlternateScreen &&
      findPromptLength(line) === line.beforeCursor.length,
    hasLineReader: (line) =>
      line.isEditorActive ||
      line.isAlternateScreen ||
      SHELL_PROMPT_PATTERN.test(getText(line)) ||
      findPromptLength(line) !== undefined,
    getPromptLength: (line) => findPromptLength(line) ?? line.beforeCursor.length,
    recordEcho(line) {
      const text = getText(line);
      const isNew = findPromptLength(line) === undefined;
      if (!isNew || line.isAlternateScreen || !SHELL_PROMPT_PATTERN.test(text)) return;
      const prompt = { text, cellCount: line.beforeCursor.length };
      prompts = [prompt, ...prompts].slice(0, MAX_PROMPT_COUNT);
    },
    inspectCommand(text) {
      if (ECHO_COMMAND_PATTERN.test(text)) prompts = [];
    },
    clear() {
      prompts = [];
    },
  };
}
