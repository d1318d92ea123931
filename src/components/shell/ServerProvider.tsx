import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";

import { useRouteParam } from "@/hooks/use-route-param";
import { ServerStoreContext } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";

/** Provides the server of the route's `profileId` parameter, or else the active server. */
export function ServerProvider({ children }: { children: ReactNode }): ReactNode {
  const { servers } = useStores();
  const profileId = useRouteParam("profileId");
  const server = useSelector(() =>
    profileId ? servers.getServer(profileId) : servers.getActiveServer(),
  );

  if (!server) return null;
  return (
    <ServerStoreContext key={server.profileId} value={server}>
      {children}
    </ServerStoreContext>
  );
}
