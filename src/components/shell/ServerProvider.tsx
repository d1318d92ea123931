import { useSelector } from "@legendapp/state/react";
import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";

import { useRouteParam } from "@/hooks/use-route-param";
import { ServerStoreContext } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";

/** Provides the server of the route's `profileId` parameter, or else the active server. */
export function ServerProvider({ children }: { children: ReactNode }): ReactNode {
  const { profiles, servers } = useStores();
  const profileId = useRouteParam("profileId");
  const server = useSelector(() =>
    profileId ? servers.getServer(profileId) : servers.getActiveServer(),
  );

  // A session of another server may have been opened over this screen.
  useFocusEffect(
    useCallback(() => {
      if (profileId && profiles.getProfile(profileId)) profiles.setActiveProfile(profileId);
    }, [profileId, profiles]),
  );

  if (!server) return null;
  return (
    <ServerStoreContext key={server.profileId} value={server}>
      {children}
    </ServerStoreContext>
  );
}
