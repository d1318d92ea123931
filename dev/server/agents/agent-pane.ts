import { setTimeout as delay } from "node:timers/promises";

import { ApiError } from "@/lib/protocol/api-error";

import { getCaptureCommands, parseCapture } from "../tmux/pane-capture";
import { getExitModeCommand, pasteText } from "../tmux/pane-input";
import type { TmuxCli, TmuxCommand } from "../tmux/tmux-cli";
import type { Agent, AgentScreen } from "./agent";
import type { AgentLog } from "./agent-log";

/** Operates an agent's terminal interface. Each step checks the screen before and after its keys. */
export interface AgentPane {
  readScreen(): Promise<AgentScreen>;
  /** Resolves once `text` is in the composer, where a later failure leaves it. */
  pasteMessage(text: string): Promise<void>;
  /** tmux runs `commands` together with the key, even if this process ends meanwhile. */
  submitMessage(commands?: TmuxCommand[]): Promise<void>;
  answerApproval(approvalId: string, key: string): Promise<void>;
  sendKey(key: string): Promise<void>;
}

/** Three waits fit in a client's 10 s request timeout. */
const SCREEN_TIMEOUT_MS = 3000;
const SCREEN_POLL_INTERVAL_MS = 25;

export function createAgentPane(
  tmux: TmuxCli,
  paneId: string,
  agent: Agent,
  log: AgentLog,
): AgentPane {
  const { displayName } = agent.type;
  const refusalByScreenType = {
    dialog: `${displayName} is asking a question. Answer it first.`,
    draft: `There's unsent text in ${displayName}. Open the terminal to send or clear it.`,
    other: `${displayName} isn't ready for a message. Open the terminal to see why.`,
    emptyComposer: `${displayName} didn't take the message. Try again.`,
  };

  async function readScreen(): Promise<AgentScreen> {
    const titleCommand = ["display-message", "-p", "-t", paneId, "#{pane_title}"];
    const output = await tmux.run([titleCommand, ...getCaptureCommands(paneId, 0)]);
    const [title = "", ...lines] = output.split("\n");
    // An approval's hook finishes before its dialog opens, so the log is read after the capture.
    await log.read();
    return agent.parseScreen(title, parseCapture(lines, 0), log.getApprovals());
  }

  /** Resolves to the first screen that satisfies `isExpected`, or to the last one at the timeout. */
  async function waitForScreen(isExpected: (screen: AgentScreen) => boolean): Promise<AgentScreen> {
    const deadline = Date.now() + SCREEN_TIMEOUT_MS;
    let screen = await readScreen();
    while (!isExpected(screen) && Date.now() < deadline) {
      await delay(SCREEN_POLL_INTERVAL_MS);
      screen = await readScreen();
    }
    return screen;
  }

  async function requireScreen(
    expectedType: AgentScreen["type"],
    pendingTypes: AgentScreen["type"][],
  ): Promise<void> {
    const { type } = await waitForScreen((screen) => !pendingTypes.includes(screen.type));
    if (type !== expectedType) throw new ApiError("conflict", refusalByScreenType[type]);
  }

  async function sendKey(key: string, commands: TmuxCommand[] = []): Promise<void> {
    await tmux.run([getExitModeCommand(paneId), ["send-keys", "-t", paneId, key], ...commands]);
  }

  return {
    readScreen,
    sendKey,
    async pasteMessage(text) {
      await requireScreen("emptyComposer", ["other"]);
      await pasteText(tmux, paneId, agent.escapeReply(text));
      await requireScreen("draft", ["emptyComposer", "other"]);
    },
    async submitMessage(commands) {
      await sendKey(agent.keys.submit, commands);
      const { type } = await waitForScreen((screen) => screen.type !== "draft");
      if (type === "draft") throw new ApiError("conflict", refusalByScreenType.draft);
    },
    async answerApproval(approvalId, key) {
      const isShown = (screen: AgentScreen): boolean =>
        screen.type === "dialog" && screen.approval?.id === approvalId;
      if (!isShown(await readScreen())) {
        throw new ApiError("conflict", `input request "${approvalId}" is not pending`);
      }
      await sendKey(key);
      log.resolveApproval(approvalId);
      // Until the agent redraws, the answered dialog would be reported as a new question.
      await waitForScreen((screen) => screen.type !== "dialog" || screen.approval !== undefined);
    },
  };
}
