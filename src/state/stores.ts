import type { Adapters } from "@/adapters/adapters";

import { manageActiveConnection } from "./active-connection";
import { createAlertsStore, type AlertsStore } from "./alerts-store";
import { createPersistence } from "./persistence";
import { createProfilesStore, type ProfilesStore } from "./profiles-store";
import { createServersStore, type ServerApiFactory, type ServersStore } from "./servers-store";
import { createSettingsStore, type SettingsStore } from "./settings-store";
import { createToastStore, type ToastStore } from "./toast-store";
import type { ReadonlyValue } from "./value";
import { observeWaitingSessions, type WaitingSession } from "./waiting-sessions";

export interface Stores {
  isDemo: boolean;
  adapters: Adapters;
  alerts: AlertsStore;
  profiles: ProfilesStore;
  servers: ServersStore;
  settings: SettingsStore;
  toasts: ToastStore;
  waitingSessions$: ReadonlyValue<WaitingSession[]>;
  dispose: () => void;
}

export function createStores(adapters: Adapters, createServerApi: ServerApiFactory): Stores {
  const persistence = createPersistence(adapters.storage.openStore("app"), adapters.lifecycle);
  const toasts = createToastStore();
  const settings = createSettingsStore(persistence);
  const profiles = createProfilesStore(persistence);
  const servers = createServersStore({ adapters, createServerApi, profiles, toasts });
  const alerts = createAlertsStore({ adapters, profiles, servers, settings, toasts });
  const stopManagingConnection = manageActiveConnection(servers, adapters);

  return {
    isDemo: false,
    adapters,
    alerts,
    profiles,
    servers,
    settings,
    toasts,
    waitingSessions$: observeWaitingSessions(servers),
    dispose() {
      stopManagingConnection();
      alerts.dispose();
      servers.dispose();
      toasts.dispose();
      persistence.close();
    },
  };
}
