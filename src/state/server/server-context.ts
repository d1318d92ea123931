import type { Adapters } from "@/adapters/adapters";
import type { Connection } from "@/lib/client/connection";
import type { ServerApi } from "@/lib/protocol/server-api";
import type { Persistence } from "@/state/persistence";
import type { ToastStore } from "@/state/toast-store";

/** What the stores of one profile share. */
export interface ServerContext {
  profileId: string;
  adapters: Adapters;
  /** Started only for the active profile. */
  connection: Connection;
  /** The profile's own store, deleted with the profile. */
  persistence: Persistence;
  toasts: ToastStore;
  /** Calls the server and reports a failure to the connection, so that a 401 sets authFailed. */
  request: <Result>(send: (api: ServerApi) => Promise<Result>) => Promise<Result>;
}
