import type { Adapters } from "@/adapters/adapters";
import { createConnection, type ConnectionStatus } from "@/lib/client/connection";
import type { ServerApi } from "@/lib/protocol/server-api";
import { createPersistence } from "@/state/persistence";
import { createTerminalsStore, type TerminalsStore } from "@/state/terminal/terminals-store";
import type { ToastStore } from "@/state/toast-store";
import {
  createTranscriptsStore,
  type TranscriptsStore,
} from "@/state/transcript/transcripts-store";
import { createValue, type ReadonlyValue } from "@/state/value";

import { createAccountsStore, type AccountsStore } from "./accounts-store";
import { createProjectsStore, type ProjectsStore } from "./projects-store";
import type { ServerContext } from "./server-context";

/** The state of one profile. No state is shared, so a late response cannot reach another profile. */
export interface ServerStore extends ServerContext {
  status$: ReadonlyValue<ConnectionStatus>;
  projects: ProjectsStore;
  accounts: AccountsStore;
  transcripts: TranscriptsStore;
  terminals: TerminalsStore;
  dispose: () => void;
}

interface ServerStoreOptions {
  profileId: string;
  api: ServerApi;
  adapters: Adapters;
  toasts: ToastStore;
}

export function getProfileStoreId(profileId: string): string {
  return `profile.${profileId}`;
}

export function createServerStore({
  profileId,
  api,
  adapters,
  toasts,
}: ServerStoreOptions): ServerStore {
  const connection = createConnection(api);
  const status$ = createValue(connection.getStatus());
  connection.subscribeToStatus(() => status$.set(connection.getStatus()));

  const context: ServerContext = {
    profileId,
    adapters,
    connection,
    persistence: createPersistence(
      adapters.storage.openStore(getProfileStoreId(profileId)),
      adapters.lifecycle,
    ),
    toasts,
    request: (send) =>
      send(api).catch((error: unknown) => {
        connection.reportError(error);
        throw error;
      }),
  };
  const projects = createProjectsStore(context);
  const stores = {
    projects,
    accounts: createAccountsStore(context),
    transcripts: createTranscriptsStore(context, projects),
    terminals: createTerminalsStore(context),
  };

  return {
    ...context,
    ...stores,
    status$,
    dispose() {
      connection.stop();
      for (const store of Object.values(stores)) store.dispose();
      context.persistence.close();
    },
  };
}
