import type { Unsubscribe } from "@/lib/emitter";
import { createLruMap } from "@/lib/lru-map";
import type { Dimensions } from "@/lib/terminal/grid";
import type { SavedScreen } from "@/lib/terminal/page-events";
import type { ServerContext } from "@/state/server/server-context";

import { createTerminalStore, type TerminalStore } from "./terminal-store";

/** A phone's screen takes about 3 kB. */
const MAX_SAVED_SCREEN_COUNT = 32;
/** A preloaded terminal that no screen has activated by this time is detached. */
export const PRELOAD_TIMEOUT_MS = 3000;

export interface TerminalsStore {
  /** Attaches at an estimated size, so that the round trip overlaps with mounting the screen. */
  preloadTerminal: (sessionId: string, view: Dimensions, fontSize: number) => void;
  /** Returns the preloaded terminal of the session, or a new one that is detached until activated. */
  createTerminal: (sessionId: string) => TerminalStore;
  dispose: () => void;
}

interface Preload {
  sessionId: string;
  terminal: TerminalStore;
  deactivate: Unsubscribe;
  timer: ReturnType<typeof setTimeout>;
}

/** Holds the last screen of recent sessions, in memory only, because output may contain secrets. */
export function createTerminalsStore(context: ServerContext): TerminalsStore {
  const savedScreens = createLruMap<SavedScreen>(MAX_SAVED_SCREEN_COUNT);
  let preload: Preload | undefined;
  let activeScreenCount = 0;

  function endPreload(): void {
    clearTimeout(preload?.timer);
    preload?.deactivate();
    preload = undefined;
  }

  function activateForScreen(terminal: TerminalStore): Unsubscribe {
    // Before the preload ends, so that a preloaded terminal stays attached.
    const deactivate = terminal.activate();
    endPreload();
    activeScreenCount++;
    return () => {
      activeScreenCount--;
      deactivate();
    };
  }

  return {
    preloadTerminal(sessionId, view, fontSize) {
      // A channel has one attachment, which the open screen keeps if it refuses to be left.
      if (activeScreenCount > 0) return;
      endPreload();
      const terminal = createTerminalStore(context, sessionId, savedScreens);
      terminal.setLayout(view, fontSize);
      const timer = setTimeout(endPreload, PRELOAD_TIMEOUT_MS);
      preload = { sessionId, terminal, deactivate: terminal.activate(), timer };
    },
    createTerminal(sessionId) {
      const terminal =
        preload?.sessionId === sessionId
          ? preload.terminal
          : createTerminalStore(context, sessionId, savedScreens);
      return { ...terminal, activate: () => activateForScreen(terminal) };
    },
    dispose() {
      endPreload();
      savedScreens.clear();
    },
  };
}
