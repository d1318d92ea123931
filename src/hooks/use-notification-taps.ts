import { useEffect, useEffectEvent } from "react";

import type { SessionReference } from "@/adapters/notifier";

import { useOpenSession } from "./use-open-session";
import { useStores } from "./use-stores";

/** Opens the session of each tapped banner. The root navigator must be mounted. */
export function useNotificationTaps(): void {
  const { adapters, servers, toasts } = useStores();
  const openSession = useOpenSession();

  const handleTap = useEffectEvent(({ profileId, sessionId }: SessionReference) => {
    // The cache is written with each banner, so the session is known in a cold start too.
    const session = servers.getServer(profileId)?.projects.index$.peek()?.sessions.get(sessionId);
    if (session) openSession(profileId, session);
    else toasts.showToast("That session has ended.");
  });

  useEffect(() => adapters.notifier.subscribeToTaps((session) => handleTap(session)), [adapters]);
}
