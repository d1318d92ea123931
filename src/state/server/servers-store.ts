import { batch } from "@legendapp/state";

import type { Adapters } from "@/adapters/adapters";
import { testConnection } from "@/lib/client/connection-test";
import { createEmitter, type Unsubscribe } from "@/lib/emitter";
import type { Profile, ProfileInput } from "@/lib/profile";
import type { Health } from "@/lib/protocol/records";
import type { ServerApi } from "@/lib/protocol/server-api";
import type { ToastStore } from "@/state/toast-store";
import { createValue, type ReadonlyValue } from "@/state/value";

import type { ProfilesStore } from "./profiles-store";
import { createServerStore, getProfileStoreId, type ServerStore } from "./server-store";

export type ServerApiFactory = (
  baseUrl: string,
  getToken: () => Promise<string | null>,
) => ServerApi;

export class KeychainError extends Error {}

export interface ServersStore {
  /** One store for each profile. A store is replaced when its address changes. */
  servers$: ReadonlyValue<ServerStore[]>;
  /** Tracked. */
  getServer: (profileId: string | undefined) => ServerStore | undefined;
  /** Tracked. */
  getActiveServer: () => ServerStore | undefined;
  /** `profile` is the profile being edited, if any. */
  testServer: (input: ProfileInput, profile?: Profile) => Promise<Health>;
  /** Tests a changed address or token first, and saves nothing if that fails or `signal` aborts. */
  saveServer: (input: ProfileInput, profile?: Profile, signal?: AbortSignal) => Promise<void>;
  deleteServer: (profile: Profile) => Promise<void>;
  /** Reports a server just before it is deleted, while its data is still readable. */
  subscribeToDeletions: (listener: (server: ServerStore) => void) => Unsubscribe;
  dispose: () => void;
}

interface ServersStoreOptions {
  adapters: Adapters;
  createServerApi: ServerApiFactory;
  profiles: ProfilesStore;
  toasts: ToastStore;
}

export function createServersStore({
  adapters,
  createServerApi,
  profiles,
  toasts,
}: ServersStoreOptions): ServersStore {
  const { keychain, storage, createUuid } = adapters;
  const servers$ = createValue(profiles.profiles$.peek().map(openServer));
  const deletions = createEmitter<ServerStore>();

  function openServer({ id, baseUrl, keychainKey }: Profile): ServerStore {
    const api = createServerApi(baseUrl, () => keychain.getToken(keychainKey));
    const server = createServerStore({ profileId: id, api, adapters, toasts });
    let wasConnected = false;
    server.status$.onChange(({ state, health, lastReceivedAt }) => {
      const isConnected = state === "connected";
      if (isConnected) {
        profiles.updateProfile(id, { lastConnectedAt: Date.now(), serverVersion: health?.version });
      } else if (wasConnected && lastReceivedAt) {
        profiles.updateProfile(id, { lastConnectedAt: lastReceivedAt });
      }
      wasConnected = isConnected;
    });
    return server;
  }

  function closeServer(profileId: string): void {
    getServer(profileId)?.dispose();
    servers$.set(servers$.peek().filter((server) => server.profileId !== profileId));
  }

  function getServer(profileId: string | undefined): ServerStore | undefined {
    return servers$.get().find((server) => server.profileId === profileId);
  }

  function testServer({ baseUrl, token }: ProfileInput, profile?: Profile): Promise<Health> {
    const getToken = async (): Promise<string | null> =>
      token === "" && profile ? keychain.getToken(profile.keychainKey) : token;
    return testConnection(createServerApi(baseUrl, getToken));
  }

  async function saveServer(
    input: ProfileInput,
    previous?: Profile,
    signal?: AbortSignal,
  ): Promise<void> {
    const { name, baseUrl, token } = input;
    if (previous?.baseUrl === baseUrl && token === "") {
      profiles.updateProfile(previous.id, { name });
      return;
    }

    await testServer(input, previous);
    if (signal?.aborted) return;
    const id = previous?.id ?? createUuid();
    const profile = { id, name, baseUrl, keychainKey: `token.${id}` };
    if (token !== "") await keychain.setToken(profile.keychainKey, token).catch(throwKeychainError);
    // A new token for the same address keeps the store, and with it a terminal's queued keys.
    const keptServer = previous?.baseUrl === baseUrl ? getServer(id) : undefined;
    keptServer?.connection.stop();
    batch(() => {
      if (previous) profiles.updateProfile(id, profile);
      else profiles.addProfile(profile);
      if (!keptServer) {
        closeServer(id);
        servers$.set([...servers$.peek(), openServer(profile)]);
      }
      profiles.setActiveProfile(id);
    });
    keptServer?.connection.start();
  }

  async function deleteServer({ id, keychainKey }: Profile): Promise<void> {
    // The token goes first: if that fails, the profile remains and the user can try again.
    await keychain.deleteToken(keychainKey).catch(throwKeychainError);
    const server = getServer(id);
    if (server) deletions.emit(server);
    batch(() => {
      closeServer(id);
      profiles.removeProfile(id);
    });
    storage.deleteStore(getProfileStoreId(id));
  }

  return {
    servers$,
    getServer,
    getActiveServer: () => getServer(profiles.getActiveProfile()?.id),
    testServer,
    saveServer,
    deleteServer,
    subscribeToDeletions: deletions.subscribe,
    dispose() {
      for (const server of servers$.peek()) server.dispose();
    },
  };
}

function throwKeychainError(): never {
  throw new KeychainError("The keychain is unavailable");
}
