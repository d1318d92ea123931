import type { Adapters } from "@/adapters/adapters";

import { createAlertsStore, type AlertsStore } from "./alerts/alerts-store";
import { createPersistence } from "./persistence";
import { manageActiveConnection } from "./server/active-connection";
import { createProfilesStore, type ProfilesStore } from "./server/profiles-store";
import {
  createServersStore,
  type ServerApiFactory,
  type ServersStore,
} from "./server/servers-store";
import { observeWaitingSessions, type WaitingSession } from "./server/waiting-sessions";
import { createSettingsStore, type SettingsStore } from "./settings-store";
import { createToastStore, type ToastStore } from "./toast-store";
import type { ReadonlyValue } from "./value";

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
