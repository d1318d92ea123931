import { canHostPrograms } from "./commands";
import type { CursorLine } from "./cursor-line";
import { isAtShellPrompt } from "./prompt-history";

/**
 * Detects a terminal inside the pane, such as a second tmux. The modes are then the multiplexer's,
 * and do not show whether a program reads the line or the terminal driver echoes it.
 */
interface NestedTerminalDetector {
  /** True if `line` is in a nested terminal, and does not start with its shell's prompt. */
  isReaderUnknown(line: CursorLine): boolean;
  /** `command` is the last one submitted. Call for every line that is not echoing keys. */
  recordOutput(line: CursorLine, command: string): void;
  recordSnapshot(line: CursorLine, foregroundCommand: string): void;
  /** Esc, except at the prompt, shows that the nested terminal runs an editor. */
  recordEscape(line: CursorLine): void;
}

export function createNestedTerminalDetector(): NestedTerminalDetector {
  let screen: "primary" | "program" | "nested" = "primary";
  let nestedPrompt: string | undefined;

  function isReaderUnknown(line: CursorLine): boolean {
    const hasPrompt = nestedPrompt && line.beforeCursor.join("").startsWith(nestedPrompt);
    return screen === "nested" && !hasPrompt;
  }

  function classifyScreen(line: CursorLine, command: string): void {
    if (!line.isAlternateScreen) {
      screen = "primary";
      nestedPrompt = undefined;
    } else if (isAtShellPrompt(line) && line.afterCursor[0] === " ") {
      screen = "nested";
      nestedPrompt = line.beforeCursor.join("");
    } else if (screen !== "nested") {
      screen = canHostPrograms(command) ? "nested" : "program";
    }
  }

  return {
    isReaderUnknown,
    // The command that opened the screen is checked only once, so that Esc can overrule it.
    recordOutput: (line, command) => classifyScreen(line, screen === "primary" ? command : ""),
    recordSnapshot: classifyScreen,
    recordEscape(line) {
      if (isReaderUnknown(line)) screen = "program";
    },
  };
}
