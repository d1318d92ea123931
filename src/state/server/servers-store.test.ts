import { when } from "@legendapp/state";

import { createFakePhone } from "../../../test/fakes/fake-phone";
import { addProfile, startRuntime, startServerForTest } from "../../../test/support/test-runtime";
import { KeychainError } from "./servers-store";

async function createFixture() {
  const server = await startServerForTest();
  const app = startRuntime();
  const serverStore = await addProfile(app.runtime, server);
  return { ...app, server, serverStore, profile: app.stores.profiles.getActiveProfile() };
}

function waitForState(serverStore, state) {
  return when(() => serverStore.status$.get().state === state);
}

afterEach(() => jest.restoreAllMocks());

test("saves nothing if the connection test fails", async () => {
  const server = await startServerForTest();
  const { phone, stores } = startRuntime();

  const saving = stores.servers.saveServer({ name: "desk", baseUrl: server.url, token: "wrong" });

  await expect(saving).rejects.toMatchObject({ code: "unauthorized" });
  expect(stores.profiles.profiles$.peek()).toEqual([]);
  expect(phone.tokens.size).toBe(0);
});

test("saves nothing if the keychain fails", async () => {
  const server = await startServerForTest();
  const { phone, stores } = startRuntime();
  phone.adapters.keychain.setToken = () => Promise.reject(new Error("locked"));

  const saving = stores.servers.saveServer({
    name: "desk",
    baseUrl: server.url,
    token: server.token,
  });

  await expect(saving).rejects.toBeInstanceOf(KeychainError);
  expect(stores.profiles.profiles$.peek()).toEqual([]);
});

test("renames a profile while its server is unreachable", async () => {
  const { stores, server, profile } = await createFixture();
  await server.close();

  await stores.servers.saveServer(
    { name: "renamed", baseUrl: profile.baseUrl, token: "" },
    profile,
  );

  expect(stores.profiles.getActiveProfile().name).toBe("renamed");
});

test("connects to a changed address with the saved token", async () => {
  const { stores, profile } = await createFixture();
  const movedServer = await startServerForTest({ hasSampleData: false });

  await stores.servers.saveServer(
    { name: profile.name, baseUrl: movedServer.url, token: "" },
    profile,
  );

  const { projects } = stores.servers.getActiveServer();
  expect(await when(() => projects.index$.get()?.projects.size === 0)).toBe(true);
});

test("keeps each profile's token in a keychain item of its own", async () => {
  const { phone, runtime, stores, server } = await createFixture();

  await addProfile(runtime, await startServerForTest({ token: "other" }), "lab");

  const tokens = stores.profiles.profiles$
    .peek()
    .map(({ keychainKey }) => phone.tokens.get(keychainKey));
  expect(tokens).toEqual([server.token, "other"]);
});

test("connects only the active profile", async () => {
  const { runtime, stores, serverStore, profile } = await createFixture();
  const otherStore = await addProfile(runtime, await startServerForTest({ token: "other" }), "lab");

  stores.profiles.setActiveProfile(profile.id);

  await waitForState(serverStore, "connected");
  expect(otherStore.status$.peek().state).toBe("disconnected");
});

test("activates another profile when the active one is deleted", async () => {
  const { runtime, stores, serverStore } = await createFixture();
  await addProfile(runtime, await startServerForTest(), "lab");

  await stores.servers.deleteServer(stores.profiles.getActiveProfile());

  await waitForState(serverStore, "connected");
  expect(stores.servers.getActiveServer()).toBe(serverStore);
});

test("keeps a profile whose token cannot be deleted", async () => {
  const { phone, stores, profile } = await createFixture();
  phone.adapters.keychain.deleteToken = () => Promise.reject(new Error("locked"));

  await expect(stores.servers.deleteServer(profile)).rejects.toBeInstanceOf(KeychainError);

  expect(stores.profiles.getProfile(profile.id)).toBeDefined();
});

test("does not store a response that arrives after its profile is deleted", async () => {
  const { phone, stores, serverStore, profile } = await createFixture();
  const refreshing = serverStore.projects.refresh();

  await stores.servers.deleteServer(profile);
  await refreshing;
  phone.setForeground(false);

  expect(Array.from(phone.stores.keys())).toEqual(["app"]);
});

describe("at launch", () => {
  async function createUsedPhone() {
    const { phone, runtime, profile, server } = await createFixture();
    runtime.dispose();
    return { phone, profile, server };
  }

  test("has the cached projects before any response", async () => {
    const { phone } = await createUsedPhone();

    const { projects } = startRuntime(phone).stores.servers.getActiveServer();

    expect(projects.index$.peek().projects.has("payments-api")).toBe(true);
  });

  test("keeps the profile if its cache is damaged", async () => {
    jest.spyOn(console, "warn").mockImplementation();
    const { phone, profile } = await createUsedPhone();
    phone.stores.get(`profile.${profile.id}`).set("projects", "{damaged");

    const { projects } = startRuntime(phone).stores.servers.getServer(profile.id);

    expect(projects.index$.peek()).toBeUndefined();
  });

  test("keeps the other profiles if one is damaged", async () => {
    const { phone, profile } = await createUsedPhone();
    phone.stores
      .get("app")
      .set("profiles", JSON.stringify({ version: 1, data: [{ id: 7 }, profile] }));

    expect(startRuntime(phone).stores.profiles.profiles$.peek()).toEqual([profile]);
  });

  test("sets authFailed if the token is missing", async () => {
    const { phone } = await createUsedPhone();
    phone.tokens.clear();

    const serverStore = startRuntime(phone).stores.servers.getActiveServer();

    expect(await waitForState(serverStore, "authFailed")).toBe(true);
  });

  test("opens no socket in the background", async () => {
    const { phone } = await createUsedPhone();
    phone.setForeground(false);

    const serverStore = startRuntime(phone).stores.servers.getActiveServer();

    expect(serverStore.status$.peek().state).toBe("disconnected");
  });

  test("deletes the tokens of a previous installation", () => {
    const phone = createFakePhone();
    phone.tokens.set("token.previous", "secret");

    startRuntime(phone);

    expect(phone.tokens.size).toBe(0);
  });
});
