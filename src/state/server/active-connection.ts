import { observe } from "@legendapp/state";

import type { Adapters } from "@/adapters/adapters";
import type { Connection } from "@/lib/client/connection";
import type { Unsubscribe } from "@/lib/emitter";
import { createValue } from "@/state/value";

import type { ServersStore } from "./servers-store";

/** Keeps the active profile's connection started, and every other connection stopped. */
export function manageActiveConnection(
  servers: ServersStore,
  { lifecycle, network }: Adapters,
): Unsubscribe {
  // A launch for the periodic task never reaches the foreground, and must not open a socket.
  const hasBeenForeground$ = createValue(lifecycle.isForeground());
  let connection: Connection | undefined;
  /** Undefined until the first report, which a connection must not take for a change of network. */
  let isNetworkAvailable: boolean | undefined;

  const subscriptions = [
    observe(
      () => (hasBeenForeground$.get() ? servers.getActiveServer()?.connection : undefined),
      ({ value: nextConnection }) => {
        if (nextConnection === connection) return;
        const previousConnection = connection;
        connection = nextConnection;
        previousConnection?.stop();
        if (isNetworkAvailable !== undefined) connection?.setNetworkAvailable(isNetworkAvailable);
        connection?.start();
      },
    ),
    lifecycle.subscribe((isForeground) => {
      if (!isForeground) return;
      connection?.retryNow();
      hasBeenForeground$.set(true);
    }),
    network.subscribe((isAvailable) => {
      isNetworkAvailable = isAvailable;
      connection?.setNetworkAvailable(isAvailable);
    }),
  ];

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
