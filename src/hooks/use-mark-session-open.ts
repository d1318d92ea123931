import { useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useServer } from "./use-server";
import { useStores } from "./use-stores";

/** Clears the session's banner and share of the badge while the calling screen has focus. */
export function useMarkSessionOpen(sessionId: string): void {
  const { alerts } = useStores();
  const { profileId } = useServer();
  useFocusEffect(
    useCallback(
      () => alerts.markSessionOpen({ profileId, sessionId }),
      [alerts, profileId, sessionId],
    ),
  );
}
