import type { Unsubscribe } from "@/lib/emitter";
import type { TranscriptEntry } from "@/lib/protocol/records";
import type { ProjectsStore } from "@/state/server/projects-store";
import type { ServerContext } from "@/state/server/server-context";
import { createValue } from "@/state/value";

import { createDraftsStore, type DraftsStore } from "./drafts-store";
import { createEntryTextStore, fetchEntryText, type EntryTextStore } from "./entry-text-store";
import { createRepliesStore, type RepliesStore } from "./replies-store";
import { createTranscriptCache } from "./transcript-cache";
import { createTranscriptStore, type TranscriptStore } from "./transcript-store";

export interface TranscriptsStore {
  drafts: DraftsStore;
  replies: RepliesStore;
  /** Keeps the transcript in memory until every caller has called the returned function. */
  openTranscript: (sessionId: string) => Unsubscribe;
  /** Tracked. Returns undefined unless the transcript is open. */
  getTranscript: (sessionId: string) => TranscriptStore | undefined;
  /** The caller disposes of the store. */
  createEntryText: (entry: TranscriptEntry) => EntryTextStore;
  fetchEntryText: (entry: TranscriptEntry) => Promise<string>;
  dispose: () => void;
}

interface OpenTranscript {
  store: TranscriptStore;
  referenceCount: number;
}

export function createTranscriptsStore(
  context: ServerContext,
  projects: ProjectsStore,
): TranscriptsStore {
  const cache = createTranscriptCache(context.persistence);
  const drafts = createDraftsStore(context.persistence);
  const replies = createRepliesStore(context, projects, drafts, getLastEntryId);
  const openTranscripts$ = createValue(new Map<string, OpenTranscript>());

  function getLastEntryId(sessionId: string): string | undefined {
    return openTranscripts$.peek().get(sessionId)?.store.window$.peek()?.entries.at(-1)?.id;
  }

  /** An open session keeps its data, so that the user can still copy it after the session ends. */
  function deleteRemovedSessions(): void {
    const index = projects.index$.peek();
    if (!index || index.hasSkippedSessions) return;
    const { sessions } = index;
    const isRetained = (id: string): boolean => sessions.has(id) || openTranscripts$.peek().has(id);
    cache.retainSessions(isRetained);
    drafts.retainSessions(isRetained);
    replies.retainReplies(({ sessionId }) => isRetained(sessionId));
  }

  function closeTranscript(sessionId: string): void {
    const openTranscripts = new Map(openTranscripts$.peek());
    openTranscripts.get(sessionId)?.store.dispose();
    openTranscripts.delete(sessionId);
    openTranscripts$.set(openTranscripts);
    // An accepted reply does not always get an entry: an agent's own commands have none.
    replies.retainReplies((reply) => reply.sessionId !== sessionId || reply.state !== "sent");
    deleteRemovedSessions();
  }

  const unsubscribe = projects.index$.onChange(deleteRemovedSessions);

  return {
    drafts,
    replies,
    openTranscript(sessionId) {
      const transcript = openTranscripts$.peek().get(sessionId) ?? {
        store: createTranscriptStore(context, {
          sessionId,
          cache,
          onNewerEntries: replies.confirmReplies,
        }),
        referenceCount: 0,
      };
      transcript.referenceCount++;
      openTranscripts$.set(new Map(openTranscripts$.peek()).set(sessionId, transcript));
      return () => {
        if (--transcript.referenceCount === 0) closeTranscript(sessionId);
      };
    },
    getTranscript: (sessionId) => openTranscripts$.get().get(sessionId)?.store,
    createEntryText: (entry) => createEntryTextStore(context, entry),
    fetchEntryText: (entry) => fetchEntryText(context, entry),
    dispose() {
      unsubscribe();
      for (const sessionId of openTranscripts$.peek().keys()) closeTranscript(sessionId);
    },
  };
}
