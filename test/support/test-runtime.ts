import { when } from "@legendapp/state";

import { createRuntime, type Runtime } from "@/state/runtime";

import { createFakePhone } from "../fakes/fake-phone";
import { addCleanup } from "./cleanup";
import { startTestServer } from "./test-server";

/** Starts a test server that is closed after the test. */
export async function startServerForTest(options = {}) {
  const server = await startTestServer(options);
  addCleanup(server.close);
  return server;
}

/** Creates the app's state, without views. It is disposed of after the test. */
export function startRuntime(phone = createFakePhone()) {
  const runtime = createRuntime(phone.adapters);
  addCleanup(runtime.dispose);
  return { phone, runtime, stores: runtime.stores$.peek() };
}

/** Saves and activates a profile, and resolves to its store once it has synced. */
export async function addProfile(runtime: Runtime, { url, token }, name = "workstation") {
  const { servers } = runtime.stores$.peek();
  await servers.saveServer({ name, baseUrl: url, token });
  const store = servers.getActiveServer()!;
  await when(
    () => store.projects.index$.get() !== undefined && store.accounts.list$.get() !== undefined,
  );
  return store;
}
