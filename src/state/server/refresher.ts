import type { Connection } from "@/lib/client/connection";
import { getRetryDelayMs } from "@/lib/client/retry-delay";
import { createValue, type ReadonlyValue } from "@/state/value";

export interface Refresher {
  /** The failure of the latest refresh, or undefined if it succeeded. */
  error$: ReadonlyValue<unknown>;
  /** Never rejects: a failure is stored in `error$`. */
  refresh: () => Promise<void>;
  dispose: () => void;
}

/**
 * Runs `load` after every connect, and retries it with backoff while the connection is up. `load`
 * must discard its response if `isLatest` returns false.
 */
export function createRefresher(
  connection: Connection,
  load: (isLatest: () => boolean) => Promise<void>,
): Refresher {
  const error$ = createValue<unknown>(undefined);
  let latestRefreshId = 0;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isConnected = connection.getStatus().state === "connected";

  async function refresh(): Promise<void> {
    clearTimeout(retryTimer);
    const refreshId = ++latestRefreshId;
    const isLatest = (): boolean => refreshId === latestRefreshId;
    try {
      await load(isLatest);
      if (!isLatest()) return;
      failureCount = 0;
      error$.set(undefined);
    } catch (error) {
      if (!isLatest()) return;
      error$.set(error);
      if (isConnected) retryTimer = setTimeout(refresh, getRetryDelayMs(failureCount++));
    }
  }

  const unsubscribe = connection.subscribeToStatus(() => {
    const wasConnected = isConnected;
    isConnected = connection.getStatus().state === "connected";
    if (!isConnected) clearTimeout(retryTimer);
    if (!isConnected || wasConnected) return;
    // A failure from before this connection would be shown as a failure of the connected server.
    error$.set(undefined);
    void refresh();
  });

  return {
    error$,
    refresh,
    dispose() {
      unsubscribe();
      clearTimeout(retryTimer);
      latestRefreshId++;
    },
  };
}
