import { observe } from "@legendapp/state";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useStores } from "@/hooks/use-stores";
import type { ConnectionState } from "@/lib/client/connection";
import type { WaitingSession } from "@/state/server/waiting-sessions";

/** Announces the changes that show only as a dot or a count. Banners and toasts announce themselves. */
export function useStatusAnnouncements(): void {
  const { servers, waitingSessions$ } = useStores();

  useEffect(() => {
    let previousState: ConnectionState | undefined;
    return observe(() => {
      const state = servers.getActiveServer()?.status$.get().state;
      if (previousState === "reconnecting" && state === "connected") {
        AccessibilityInfo.announceForAccessibility("Connected");
      }
      previousState = state;
    });
  }, [servers]);

  useEffect(() => {
    let previousKeys = new Set(waitingSessions$.peek().map(getWaitKey));
    return observe(() => {
      const waitingSessions = waitingSessions$.get();
      const [first, ...others] = waitingSessions.filter(
        (waiting) => !previousKeys.has(getWaitKey(waiting)),
      );
      previousKeys = new Set(waitingSessions.map(getWaitKey));
      if (!first) return;
      AccessibilityInfo.announceForAccessibility(
        others.length > 0
          ? `${others.length + 1} sessions need you`
          : `${first.session.title} needs you`,
      );
    });
  }, [waitingSessions$]);
}

function getWaitKey({ profileId, session }: WaitingSession): string {
  return `${profileId}/${session.id}/${session.statusChangedAt}`;
}
