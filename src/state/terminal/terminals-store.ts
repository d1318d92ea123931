import { createLruMap } from "@/lib/lru-map";
import type { SavedScreen } from "@/lib/terminal/page-messages";
import type { ServerContext } from "@/state/server/server-context";

import { createTerminalStore, type TerminalStore } from "./terminal-store";

/** A phone's screen takes about 3 kB. */
const MAX_SAVED_SCREEN_COUNT = 32;

export interface TerminalsStore {
  /** Has no effect until the terminal is activated. */
  createTerminal: (sessionId: string) => TerminalStore;
  dispose: () => void;
}

/** Holds the last screen of recent sessions, in memory only, because output may contain secrets. */
export function createTerminalsStore(context: ServerContext): TerminalsStore {
  const savedScreens = createLruMap<SavedScreen>(MAX_SAVED_SCREEN_COUNT);
  return {
    createTerminal: (sessionId) => createTerminalStore(context, sessionId, savedScreens),
    dispose: savedScreens.clear,
  };
}
