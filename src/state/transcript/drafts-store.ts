import { z } from "zod";

import type { Persistence } from "@/state/persistence";
import { createValue } from "@/state/value";

const STORAGE_KEY = "drafts";

const storedDraftsSchema = z.array(z.tuple([z.string(), z.string()]));

/** The text in each session's reply box. */
export interface DraftsStore {
  /** Tracked. */
  getDraft: (sessionId: string) => string;
  /** Batches the write to storage, because it is called for every keystroke. */
  setDraft: (sessionId: string, text: string) => void;
  /** Writes to storage at once, for text that moves between a draft and a pending reply. */
  saveDraft: (sessionId: string, text: string) => void;
  retainSessions: (isRetained: (sessionId: string) => boolean) => void;
}

export function createDraftsStore(persistence: Persistence): DraftsStore {
  const drafts$ = createValue(new Map(persistence.read(STORAGE_KEY, storedDraftsSchema)));
  const getStoredDrafts = (): [string, string][] => Array.from(drafts$.peek());

  function setDraft(sessionId: string, text: string): void {
    const drafts = new Map(drafts$.peek());
    if (text === "") drafts.delete(sessionId);
    else drafts.set(sessionId, text);
    drafts$.set(drafts);
    persistence.scheduleWrite(STORAGE_KEY, getStoredDrafts);
  }

  return {
    getDraft: (sessionId) => drafts$.get().get(sessionId) ?? "",
    setDraft,
    saveDraft(sessionId, text) {
      setDraft(sessionId, text);
      persistence.write(STORAGE_KEY, getStoredDrafts());
    },
    retainSessions(isRetained) {
      for (const sessionId of drafts$.peek().keys()) {
        if (!isRetained(sessionId)) setDraft(sessionId, "");
      }
    },
  };
}
