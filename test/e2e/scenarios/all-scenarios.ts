import { DICTATION_SCENARIOS } from "./dictation-scenarios";
import { PROJECT_SCENARIOS } from "./project-scenarios";
import { SERVER_SCENARIOS } from "./server-scenarios";
import { SHELL_SCENARIOS } from "./shell-scenarios";
import { TERMINAL_SCENARIOS } from "./terminal-scenarios";
import { TRANSCRIPT_SCENARIOS } from "./transcript-scenarios";

/** Every screen and state. The screenshots and the accessibility tests both run this list. */
export const ALL_SCENARIOS = [
  ...SERVER_SCENARIOS,
  ...PROJECT_SCENARIOS,
  ...TRANSCRIPT_SCENARIOS,
  ...TERMINAL_SCENARIOS,
  ...DICTATION_SCENARIOS,
  ...SHELL_SCENARIOS,
];
