import type { Adapters } from "@/adapters/adapters";
import { createNetworkServerApi } from "@/lib/client/network-server-api";

import { createDemoStores } from "./demo-stores";
import { createStores, type Stores } from "./stores";
import { createValue, type ReadonlyValue } from "./value";

/** The app's state. It exists outside React, because the periodic task runs without views. */
export interface Runtime {
  /** The demo's stores while the demo runs, and otherwise the user's. */
  stores$: ReadonlyValue<Stores>;
  startDemo: () => Promise<void>;
  exitDemo: () => void;
  dispose: () => void;
}

export function createRuntime(adapters: Adapters): Runtime {
  const userStores: Stores = createStores(adapters, (baseUrl, getToken) =>
    createNetworkServerApi({
      baseUrl,
      getToken,
      fetch: adapters.fetch,
      onInvalidRecord(message) {
        console.warn(message);
        userStores.toasts.showToast(
          "The server sent something this app can't read. It was skipped.",
        );
      },
    }),
  );
  const stores$ = createValue(userStores);

  // iOS keeps keychain items after the app is uninstalled.
  if (userStores.profiles.isNewInstallation) {
    adapters.keychain.deleteAllTokens().catch(console.warn);
  }

  function switchStores(stores: Stores): void {
    const previousStores = stores$.peek();
    stores$.set(stores);
    if (previousStores.isDemo) previousStores.dispose();
  }

  return {
    stores$,
    startDemo: async () => switchStores(await createDemoStores(adapters)),
    exitDemo: () => switchStores(userStores),
    dispose() {
      switchStores(userStores);
      userStores.dispose();
    },
  };
}
