import type { ServerContext } from "./server-context";

export interface TranscriptsStore {
  dispose: () => void;
}

export function createTranscriptsStore(_context: ServerContext): TranscriptsStore {
  return { dispose() {} };
}
