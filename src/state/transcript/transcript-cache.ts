import { z } from "zod";

import {
  entryWindowSchema,
  getCacheableWindow,
  type EntryWindow,
} from "@/lib/transcript/entry-window";
import type { Persistence } from "@/state/persistence";

export const MAX_CACHED_SESSION_COUNT = 30;

const cachedTranscriptSchema = z.object({ window: entryWindowSchema, syncedAt: z.number() });

/** The newest page of the most recently opened transcripts, in storage. */
export interface TranscriptCache {
  read(sessionId: string): z.infer<typeof cachedTranscriptSchema> | undefined;
  write(sessionId: string, window: EntryWindow, syncedAt: number): void;
  scheduleWrite(sessionId: string, window: EntryWindow, syncedAt: number): void;
  /** Removes the transcripts of every session for which `isRetained` returns false. */
  retainSessions(isRetained: (sessionId: string) => boolean): void;
}

export function createTranscriptCache(persistence: Persistence): TranscriptCache {
  /** Least recently written first. */
  const sessionIds$ = persistence.createStoredValue("transcriptIds", z.array(z.string()), []);

  function setSessionIds(sessionIds: string[]): void {
    for (const id of sessionIds$.peek()) {
      if (!sessionIds.includes(id)) persistence.remove(getKey(id));
    }
    sessionIds$.set(sessionIds);
  }

  function markRecentlyUsed(sessionId: string): void {
    if (sessionIds$.peek().at(-1) === sessionId) return;
    const otherIds = sessionIds$.peek().filter((id) => id !== sessionId);
    setSessionIds([...otherIds, sessionId].slice(-MAX_CACHED_SESSION_COUNT));
  }

  return {
    read: (sessionId) => persistence.read(getKey(sessionId), cachedTranscriptSchema),
    write(sessionId, window, syncedAt) {
      markRecentlyUsed(sessionId);
      persistence.write(getKey(sessionId), { window: getCacheableWindow(window), syncedAt });
    },
    scheduleWrite(sessionId, window, syncedAt) {
      markRecentlyUsed(sessionId);
      persistence.scheduleWrite(getKey(sessionId), () => ({
        window: getCacheableWindow(window),
        syncedAt,
      }));
    },
    retainSessions(isRetained) {
      const sessionIds = sessionIds$.peek();
      if (!sessionIds.every(isRetained)) setSessionIds(sessionIds.filter(isRetained));
    },
  };
}

function getKey(sessionId: string): string {
  return `transcript.${sessionId}`;
}
