import { hasErrorCode } from "@/lib/protocol/api-error";
import type { TranscriptEntry } from "@/lib/protocol/records";
import { EVENTS } from "@/lib/protocol/routes";
import type { TranscriptPage } from "@/lib/protocol/server-api";
import {
  appendEntries,
  createEntryWindow,
  PAGE_SIZE,
  prependPage,
  type EntryWindow,
} from "@/lib/transcript/entry-window";
import { createRefresher, type Refresher } from "@/state/server/refresher";
import type { ServerContext } from "@/state/server/server-context";
import { createValue, type ReadonlyValue } from "@/state/value";

import type { TranscriptCache } from "./transcript-cache";

/** Live entries are appended in batches. A longer interval renders less often and shows them later. */
const APPEND_INTERVAL_MS = 100;

type OlderPageState = "idle" | "loading" | "failed";

/** One open transcript. It follows the server until it is disposed of. */
export interface TranscriptStore extends Refresher {
  /** Undefined until the first page arrives, if nothing is cached. */
  window$: ReadonlyValue<EntryWindow | undefined>;
  /** The last time that `window$` was known to end at the newest entry, in epoch milliseconds. */
  syncedAt$: ReadonlyValue<number | undefined>;
  olderPageState$: ReadonlyValue<OlderPageState>;
  /** Never rejects: a failure is stored in `olderPageState$`. */
  loadOlderPage: () => Promise<void>;
}

interface TranscriptStoreOptions {
  sessionId: string;
  cache: TranscriptCache;
  /** Receives entries from the end of the transcript, before `window$` holds them. */
  onNewerEntries: (entries: TranscriptEntry[]) => void;
}

export function createTranscriptStore(
  { connection, request }: ServerContext,
  { sessionId, cache, onNewerEntries }: TranscriptStoreOptions,
): TranscriptStore {
  const cached = cache.read(sessionId);
  const window$ = createValue(cached?.window);
  const syncedAt$ = createValue(cached?.syncedAt);
  const olderPageState$ = createValue<OlderPageState>("idle");
  let pageSize = PAGE_SIZE;
  /** True while events continue the window without a gap. */
  let isLive = false;
  let hasReceivedPage = false;
  /** Entries from events, which wait for the current catch-up request or for `appendTimer`. */
  let bufferedEntries: TranscriptEntry[] = [];
  let appendTimer: ReturnType<typeof setTimeout> | undefined;

  async function fetchPage(cursor?: { before?: string; after?: string }): Promise<TranscriptPage> {
    try {
      return await request((api) => api.getTranscript(sessionId, { ...cursor, limit: pageSize }));
    } catch (error) {
      // On a slow link, a page of long entries would exceed the timeout on every retry.
      if (hasErrorCode(error, "timeout")) pageSize = Math.ceil(pageSize / 5);
      throw error;
    }
  }

  function setNewestWindow(window: EntryWindow): void {
    const syncedAt = Date.now();
    syncedAt$.set(syncedAt);
    window$.set(window);
    cache.scheduleWrite(sessionId, window, syncedAt);
  }

  function appendToWindow(entries: TranscriptEntry[]): void {
    const window = window$.peek();
    if (!window) return;
    onNewerEntries(entries);
    setNewestWindow(appendEntries(window, entries));
  }

  function flushBufferedEntries(): void {
    appendTimer = undefined;
    if (!isLive || bufferedEntries.length === 0) return;
    appendToWindow(bufferedEntries.splice(0));
    appendTimer = setTimeout(flushBufferedEntries, APPEND_INTERVAL_MS);
  }

  /** Resolves to undefined if the window cannot be continued and must be replaced. */
  async function fetchFollowingPage(): Promise<TranscriptPage | undefined> {
    const after = window$.peek()?.entries.at(-1)?.id;
    if (after === undefined) return undefined;
    try {
      const page = await fetchPage({ after });
      // A stale cache is skipped. After a reconnect the gap is filled, which keeps the scroll offset.
      return page.hasMore && !hasReceivedPage ? undefined : page;
    } catch (error) {
      if (hasErrorCode(error, "notFound")) return undefined;
      throw error;
    }
  }

  async function fetchNewerEntries(isLatest: () => boolean): Promise<void> {
    bufferedEntries = [];
    const followingPage = await fetchFollowingPage();
    const page = followingPage ?? (await fetchPage());
    if (!isLatest()) return;
    hasReceivedPage = true;
    if (followingPage) {
      appendToWindow(page.entries);
      if (page.hasMore && page.entries.length > 0) await fetchNewerEntries(isLatest);
    } else {
      onNewerEntries(page.entries);
      setNewestWindow(createEntryWindow(page));
    }
  }

  const refresher = createRefresher(connection, async (isLatest) => {
    isLive = false;
    // The first catch-up shows entries after one round trip. The second one fetches the entries
    // that were written before the attachment took effect.
    await Promise.all([
      connection.getChannel()?.attachTranscript(sessionId),
      fetchNewerEntries(isLatest),
    ]);
    if (isLatest()) await fetchNewerEntries(isLatest);
    if (!isLatest()) return;
    appendToWindow(bufferedEntries.splice(0));
    isLive = true;
  });

  const unsubscribeFromEvents = connection.subscribeToEvents((event) => {
    if (event.type !== EVENTS.transcriptAppended || event.entry.sessionId !== sessionId) return;
    bufferedEntries.push(event.entry);
    if (appendTimer === undefined) flushBufferedEntries();
  });

  const unsubscribeFromStatus = connection.subscribeToStatus(({ state, lastReceivedAt = 0 }) => {
    if (state === "connected") return;
    pageSize = PAGE_SIZE;
    if (!isLive) return;
    isLive = false;
    syncedAt$.set(Math.max(lastReceivedAt, syncedAt$.peek() ?? 0));
  });

  async function loadOlderPage(): Promise<void> {
    const before = window$.peek()?.entries[0]?.id;
    if (!window$.peek()?.hasOlder || olderPageState$.peek() === "loading") return;
    olderPageState$.set("loading");
    try {
      const page = await fetchPage({ before });
      const window = window$.peek();
      // A catch-up may have replaced the window, and the page would then leave a gap.
      if (window && window.entries[0]?.id === before) window$.set(prependPage(window, page));
      olderPageState$.set("idle");
    } catch {
      olderPageState$.set("failed");
    }
  }

  if (connection.getStatus().state === "connected") void refresher.refresh();

  return {
    ...refresher,
    window$,
    syncedAt$,
    olderPageState$,
    loadOlderPage,
    dispose() {
      refresher.dispose();
      clearTimeout(appendTimer);
      unsubscribeFromEvents();
      unsubscribeFromStatus();
      connection.getChannel()?.detachTranscript(sessionId);
      const window = window$.peek();
      const syncedAt = isLive ? Date.now() : syncedAt$.peek();
      if (window && syncedAt) cache.write(sessionId, window, syncedAt);
    },
  };
}
