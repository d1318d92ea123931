import { router, type Href } from "expo-router";

import type { Session } from "@/lib/protocol/records";

import { useStores } from "./use-stores";

type SessionView = "terminal" | "transcript";

export function getSessionHref(view: SessionView, profileId: string, sessionId: string): Href {
  return { pathname: `/${view}`, params: { profileId, sessionId } };
}

/** Returns a function that activates a session's profile and opens the session over the tabs. */
export function useOpenSession(): (
  profileId: string,
  session: Pick<Session, "id" | "kind">,
) => void {
  const { profiles } = useStores();
  return (profileId, { id, kind }) => {
    if (router.canDismiss()) router.dismissAll();
    profiles.setActiveProfile(profileId);
    router.navigate(getSessionHref(kind === "agent" ? "transcript" : "terminal", profileId, id));
  };
}
