import type { Backend, BackendTerminal, TerminalListener } from "@/lib/host/backend";
import { createHost } from "@/lib/host/host";
import { createSessionRegistry } from "@/lib/host/session-registry";

/**
 * A host over a backend that only records its calls, with the terminal session "shell" and the
 * agent session "agent". A snapshot's data is all the output so far.
 */
export function createFakeBackendHost() {
  const registry = createSessionRegistry();
  registry.setProject({ id: "project", name: "project" });
  registry.addSession({ id: "shell", projectId: "project", kind: "terminal", title: "Shell" });
  registry.addSession({ id: "agent", projectId: "project", kind: "agent", title: "Agent" });

  let listener: TerminalListener | undefined;
  let size = { columnCount: 80, rowCount: 24 };
  let screenText = "";

  function changeSize(newSize: typeof size) {
    if (newSize.columnCount === size.columnCount && newSize.rowCount === size.rowCount) return;
    size = newSize;
    listener?.onInvalidate();
  }

  const terminal = jest.mocked<BackendTerminal>({
    captureScreen: jest.fn(async (onCapture) => {
      onCapture({ ...size, data: new TextEncoder().encode(screenText) });
    }),
    setSize: jest.fn(async (newSize) => changeSize(newSize)),
    releaseSize: jest.fn(async () => {}),
    writeInput: jest.fn(async () => {}),
    close: jest.fn(),
  });

  const backend = jest.mocked<Backend>({
    version: "1.0.0",
    getAccounts: jest.fn(async () => []),
    getAgentTypes: jest.fn(async () => []),
    createSession: jest.fn(async () => "shell"),
    renameSession: jest.fn(async () => {}),
    endSession: jest.fn(async () => {}),
    sendReply: jest.fn(async () => {}),
    sendAnswer: jest.fn(async () => {}),
    interruptSession: jest.fn(async () => {}),
    getHistory: jest.fn(async () => ({ lines: [] })),
    openTerminal: jest.fn(async (_sessionId, newListener) => {
      listener = newListener;
      return terminal;
    }),
    reportError: jest.fn(),
  });

  return {
    ...createHost(registry, backend),
    registry,
    backend,
    terminal,
    /** Resizes the terminal as a desktop client does. */
    changeSize,
    writeOutput(text: string) {
      screenText += text;
      listener?.onOutput(new TextEncoder().encode(text));
    },
  };
}
