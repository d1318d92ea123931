const ECHO_COMMAND_PATTERN = /\bstty |\bread +-/;
/** A command that is named by its path, is sourced, or is a shell. `ssh` counts as one. */
const SCRIPT_PATTERN = /(?:^|[;&|(]) *(?:sudo )?(?:\S*\/|\. |source |[\w.-]*sh\b)/;
const MULTIPLEXER_PATTERN = /\b(?:tmux|screen|zellij|byobu)(?![\w./])/;

/** True if a line editor may show the usual prompt after `command`, and echo nothing. */
export function canDisableEcho(command: string): boolean {
  return ECHO_COMMAND_PATTERN.test(command) || SCRIPT_PATTERN.test(command);
}

/** True if `command` may show other programs on an alternate screen that it has opened. */
export function canHostPrograms(command: string): boolean {
  return MULTIPLEXER_PATTERN.test(command) || SCRIPT_PATTERN.test(command);
}
