import type { ServerContext } from "./server-context";

export interface TerminalsStore {
  dispose: () => void;
}

export function createTerminalsStore(_context: ServerContext): TerminalsStore {
  return { dispose() {} };
}
