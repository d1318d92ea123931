import { randomUUID } from "node:crypto";

import { isNoServerError, type TmuxCli, type TmuxCommand } from "./tmux-cli";

export interface Pane {
  /** The Panehop session id. It includes the server's process id, because a new server reuses pane ids. */
  sessionId: string;
  paneId: string;
  tmuxSessionId: string;
  /** The title that a client set, or "". */
  customTitle: string;
  /** The title that the pane's program set, or "". */
  programTitle: string;
  /** The pane's name and its tmux target. */
  defaultTitle: string;
  directory: string;
  activityTimeMs: number;
  isDead: boolean;
  /** True once tmux knows how the process of a dead pane ended. */
  hasExitStatus: boolean;
  /** The value of the `agent` pane option, or "" if it is not set. */
  agentOption: string;
  /** The `requestId` that created the pane's tmux session, or "". */
  createRequestId: string;
}

export const SESSION_ID_FORMAT = "#{pid}-#{s/%//:pane_id}";
/** In the environment of a tmux session, because `new-session` can set that but no option. */
export const REQUEST_ID_VARIABLE = "PANEHOP_REQUEST_ID";

const FORMATS = {
  sessionId: SESSION_ID_FORMAT,
  paneId: "#{pane_id}",
  tmuxSessionId: "#{session_id}",
  directory:
    "#{?pane_current_path,#{pane_current_path},#{?pane_start_path,#{pane_start_path},#{session_path}}}",
  activitySeconds: "#{window_activity}",
  dead: "#{pane_dead}",
  exitStatus: "#{pane_dead_status}#{pane_dead_signal}",
  customTitle: "#{@panehop-title}",
  agentOption: "#{@panehop-agent}",
  createRequestId: `#{${REQUEST_ID_VARIABLE}}`,
  // tmux's defaults say nothing about a pane: a window is named by its command, a pane by the host.
  windowName: "#{?automatic-rename,,#{window_name}}",
  paneTitle: "#{?#{==:#{pane_title},#{host}},,#{pane_title}}",
  command: "#{pane_current_command}",
  target: "#{session_name}:#{window_index}#{?#{==:#{window_panes},1},,.#{pane_index}}",
};

type PaneFields = Record<keyof typeof FORMATS, string>;

/** Resolves to an empty list if the tmux server is not running. */
export async function listPanes(tmux: TmuxCli): Promise<Pane[]> {
  // Names and paths can hold any character, so the separator is one that they cannot predict.
  const separator = randomUUID();
  const format = Object.values(FORMATS).join(separator) + separator + separator.toUpperCase();
  const output = await tmux.run([["list-panes", "-a", "-F", format]]).catch((error: unknown) => {
    if (isNoServerError(error)) return "";
    throw error;
  });

  const panes = new Map<string, Pane>();
  for (const record of output.split(`${separator.toUpperCase()}\n`).slice(0, -1)) {
    const values = record.split(separator);
    const entries = Object.keys(FORMATS).map((key, index) => [key, values[index]]);
    const pane = createPane(Object.fromEntries(entries) as PaneFields);
    // A window that is linked into several tmux sessions is listed once for each.
    if (!panes.has(pane.sessionId)) panes.set(pane.sessionId, pane);
  }
  return Array.from(panes.values());
}

/** Stores `value` with the pane, so that it outlives this process. */
export function getSetOptionCommand(
  paneId: string,
  name: "title" | "agent",
  value: string,
): TmuxCommand {
  return ["set-option", "-p", "-t", paneId, `@panehop-${name}`, encodeOption(value)];
}

function createPane(fields: PaneFields): Pane {
  const { sessionId, paneId, tmuxSessionId, directory } = fields;
  const name = fields.windowName || fields.paneTitle || fields.command;
  return {
    sessionId,
    paneId,
    tmuxSessionId,
    customTitle: decodeOption(fields.customTitle),
    programTitle: fields.paneTitle,
    defaultTitle: `${name} · ${fields.target}`,
    directory,
    activityTimeMs: Number(fields.activitySeconds) * 1000,
    isDead: fields.dead === "1",
    hasExitStatus: fields.exitStatus !== "",
    agentOption: decodeOption(fields.agentOption),
    createRequestId: decodeOption(fields.createRequestId),
  };
}

/** Encoding keeps a client's text inert in a tmux argument. */
export function encodeOption(value: string): string {
  return Buffer.from(value).toString("base64");
}

export function decodeOption(value: string): string {
  return Buffer.from(value, "base64").toString();
}
