import type { Adapters } from "@/adapters/adapters";

import type { Persistence } from "./persistence";
import type { ProfilesStore } from "./profiles-store";
import type { ServersStore } from "./servers-store";
import type { SettingsStore } from "./settings-store";
import type { ToastStore } from "./toast-store";

export interface AlertsStore {
  dispose: () => void;
}

interface AlertsStoreOptions {
  adapters: Adapters;
  persistence: Persistence;
  profiles: ProfilesStore;
  servers: ServersStore;
  settings: SettingsStore;
  toasts: ToastStore;
}

export function createAlertsStore(_options: AlertsStoreOptions): AlertsStore {
  return { dispose() {} };
}
