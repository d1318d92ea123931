import { getGridSize } from "@/lib/terminal/grid";

import type { Environment } from "./environment";
import { getEntries } from "./recording-backend";
import { FONT_SIZE, VIEW_SIZE } from "./simulated-app";

/** The cursor is on an empty last row. */
const VISIBLE_LINE_COUNT = getGridSize(VIEW_SIZE, FONT_SIZE).rowCount - 1;

/** Returns what the app shows, and what it should show according to the servers. */
export function getStates(environment: Environment) {
  const {
    server: store,
    sessionId,
    transcript,
    terminal,
    getTerminalLines,
  } = environment.getScreens();
  const server = environment.getActiveServer();
  const lists = environment.servers.map(({ getRegistry }) => getRegistry().getProjectList());
  const indexes = environment.servers.map((other) =>
    environment.getStore(other).projects.index$.peek(),
  );
  const shownEntries = transcript.window$.peek()?.entries ?? [];
  const entries = getEntries(server.getRegistry(), sessionId);
  const firstIndex = transcript.window$.peek()?.hasOlder ? -shownEntries.length : 0;

  return {
    actual: {
      connectionState: store.status$.peek().state,
      terminalState: terminal.linkStatus$.peek().state,
      projects: indexes.map((index) => toRecordsById(index?.projects.values())),
      sessions: indexes.map((index) => toRecordsById(index?.sessions.values())),
      transcript: shownEntries.map(({ text }) => text),
      terminalLines: getTerminalLines(),
      badgeCount: environment.phone.adapters.notifier.getBadge(),
    },
    expected: {
      connectionState: "connected",
      terminalState: "live",
      projects: lists.map(({ projects }) => toRecordsById(projects)),
      sessions: lists.map(({ sessions }) => toRecordsById(sessions)),
      transcript: entries.slice(firstIndex).map(({ text }) => text),
      terminalLines: server.records.terminals.get(sessionId)!.lines.slice(-VISIBLE_LINE_COUNT),
      badgeCount: lists
        .flatMap(({ sessions }) => sessions)
        .filter(({ status }) => status === "needsInput").length,
    },
  };
}

function toRecordsById(records: Iterable<{ id: string }> = []) {
  return Object.fromEntries(Array.from(records, (record) => [record.id, record]));
}
