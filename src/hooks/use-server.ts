import { useSelector } from "@legendapp/state/react";
import { createContext, use } from "react";

import type { ConnectionState } from "@/lib/client/connection";
import type { Session } from "@/lib/protocol/records";
import type { ServerStore } from "@/state/server/server-store";

export const ServerStoreContext = createContext<ServerStore | undefined>(undefined);

export function useServer(): ServerStore {
  const server = use(ServerStoreContext);
  if (!server) throw new Error("useServer requires a ServerProvider ancestor");
  return server;
}

export function useConnectionState(): ConnectionState {
  const { status$ } = useServer();
  return useSelector(() => status$.get().state);
}

/** While this is false, cached data is read-only. */
export function useIsConnected(): boolean {
  const { status$ } = useServer();
  return useSelector(() => status$.get().state === "connected");
}

/** Returns undefined before the first sync, and after the session is removed. */
export function useSession(sessionId: string): Session | undefined {
  const { projects } = useServer();
  return useSelector(() => projects.index$.get()?.sessions.get(sessionId));
}

export function useProjectName(projectId: string | undefined): string | undefined {
  const { projects } = useServer();
  return useSelector(() =>
    projectId ? projects.index$.get()?.projects.get(projectId)?.name : undefined,
  );
}

export function useAgentName(agentTypeId: string | undefined): string {
  const { accounts } = useServer();
  return useSelector(() => accounts.getAgentName(agentTypeId));
}
