import { createScreen } from "@/lib/demo/terminal/screen";
import type { Backend } from "@/lib/host/backend";
import { createHost } from "@/lib/host/host";
import { createSessionRegistry, type SessionRegistry } from "@/lib/host/session-registry";

/** Every server uses the same ids, so state that reaches the wrong profile shows as a mismatch. */
export const AGENT_IDS = ["first-agent", "second-agent"];
export const PROJECT_ID = "project";

/** What the programs behind a server have received and printed. It outlives the server's process. */
export function createRecords() {
  const terminals = new Map(
    AGENT_IDS.map((id) => [id, { screen: createScreen(), lines: [] as string[] }]),
  );
  return {
    terminals,
    keys: [] as string[],
    replies: [] as string[],
    answers: [] as { pendingId: string | undefined; answeredId: string }[],
    /** A process creates a session once for each `requestId`. The next process does not know it. */
    creations: [] as string[],
    printLines(sessionId: string, lines: string[]) {
      const terminal = terminals.get(sessionId)!;
      terminal.lines.push(...lines);
      terminal.screen.writeLines(lines);
    },
  };
}

export type Records = ReturnType<typeof createRecords>;

/** One process of a server: the real host over a backend that echoes input and records requests. */
export function startBackend(records: Records, previousRegistry?: SessionRegistry) {
  const registry = previousRegistry ? restoreRegistry(previousRegistry) : createInitialRegistry();
  const processId = crypto.randomUUID();

  const backend: Backend = {
    version: "1.0.0",
    getAccounts: async () => [],
    getAgentTypes: async () => [],
    async createSession({ requestId, projectId, kind }) {
      const id = `session-${records.creations.push(`${requestId} in process ${processId}`)}`;
      return registry.addSession({ id, projectId, kind, title: requestId }).id;
    },
    async renameSession() {},
    async endSession() {},
    async interruptSession() {},
    async sendReply(sessionId, { requestId, text }) {
      records.replies.push(text);
      registry.appendEntry(sessionId, { role: "user", text, requestId });
    },
    async sendAnswer(sessionId, { inputRequestId }) {
      const pendingId = registry.getSession(sessionId).inputRequest?.id;
      records.answers.push({ pendingId, answeredId: inputRequestId });
    },
    getHistory: async (id, query) => records.terminals.get(id)!.screen.getHistory(query),
    async openTerminal(sessionId, listener) {
      const { screen } = records.terminals.get(sessionId)!;
      screen.setListener(listener);
      return {
        captureScreen: async (onCapture) => onCapture(screen.capture()),
        setSize: async (size) => screen.setSize(size),
        async releaseSize() {},
        async writeInput(_kind, data) {
          const keys = data.split(";").filter(Boolean);
          records.keys.push(...keys);
          records.printLines(sessionId, keys);
        },
        close: () => screen.setListener(undefined),
      };
    },
    reportError(error) {
      throw error;
    },
  };
  return { ...createHost(registry, backend), registry };
}

/** Returns the whole transcript, oldest entry first. */
export function getEntries(registry: SessionRegistry, sessionId: string) {
  return registry.getTranscript(sessionId, { limit: Number.MAX_SAFE_INTEGER }).entries;
}

function createInitialRegistry() {
  const registry = createSessionRegistry();
  registry.setProject({ id: PROJECT_ID, name: PROJECT_ID });
  for (const id of AGENT_IDS) {
    registry.addSession({ id, projectId: PROJECT_ID, kind: "agent", title: id });
  }
  return registry;
}

/** As on a server without `keepsRequestIds`, the revision starts again and entries lose their `requestId`. */
function restoreRegistry(previous: SessionRegistry) {
  const registry = createSessionRegistry();
  const { projects, sessions } = previous.getProjectList();
  for (const project of projects) registry.setProject(project);
  for (const session of sessions) {
    registry.addSession(session);
    for (const { requestId: _requestId, ...entry } of getEntries(previous, session.id)) {
      registry.appendEntry(session.id, entry);
    }
  }
  return registry;
}
