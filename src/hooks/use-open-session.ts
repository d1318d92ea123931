import { router, useNavigationContainerRef, type Href } from "expo-router";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Session } from "@/lib/protocol/records";
import { estimateViewSize } from "@/lib/terminal/screen-layout";

import { useIsCompactLandscape } from "./use-is-compact-landscape";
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
  const openTerminal = useOpenTerminal();
  return (profileId, { id, kind }) => {
    if (router.canDismiss()) router.dismissAll();
    profiles.setActiveProfile(profileId);
    if (kind === "agent") router.navigate(getSessionHref("transcript", profileId, id));
    else openTerminal(profileId, id);
  };
}

/** Returns a function that opens a terminal over the current screen, and attaches while it mounts. */
export function useOpenTerminal(): (profileId: string, sessionId: string) => void {
  const { servers, settings, isDemo } = useStores();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isCompactLandscape = useIsCompactLandscape();
  const navigation = useNavigationContainerRef();

  return (profileId, sessionId) => {
    const server = servers.getServer(profileId);
    const session = server?.projects.index$.peek()?.sessions.get(sessionId);
    const view = estimateViewSize({
      window,
      insets,
      isCompactLandscape,
      hasDemoRibbon: isDemo,
      hasBanner: session?.usesFallbackAccount ?? false,
    });
    server?.terminals.preloadTerminal(sessionId, view, settings.settings$.peek().fontSize);

    const href = getSessionHref("terminal", profileId, sessionId);
    // `navigate` would reuse another terminal's screen, and discard the keys that it has queued.
    if (isOtherTerminal(navigation.getCurrentRoute(), sessionId)) router.push(href);
    else router.navigate(href);
  };
}

function isOtherTerminal(
  route: { name: string; params?: { sessionId?: string } } | undefined,
  sessionId: string,
): boolean {
  return route?.name === "terminal" && route.params?.sessionId !== sessionId;
}
