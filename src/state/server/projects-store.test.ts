import { when } from "@legendapp/state";

import { createDemoServer } from "@/lib/demo/demo-server";
import { ApiError } from "@/lib/protocol/api-error";
import { createToastStore } from "@/state/toast-store";

import { createFakePhone } from "../../../test/fakes/fake-phone";
import { addCleanup } from "../../../test/support/cleanup";
import { waitUntil } from "../../../test/support/wait-until";
import { createServerStore } from "./server-store";

async function createFixture(phone = createFakePhone()) {
  const backend = createDemoServer({ isAutoplayEnabled: false });
  const api = { ...backend.api };
  const server = createServerStore({
    profileId: "1",
    api,
    adapters: phone.adapters,
    toasts: createToastStore(),
  });
  addCleanup(backend.close);
  addCleanup(server.dispose);
  server.connection.start();
  await when(() => server.projects.index$.get() !== undefined);
  const getStatus = () => server.projects.index$.get()?.sessions.get("postgres-17")?.status;
  return { api, backend, server, getStatus };
}

afterEach(() => jest.useRealTimers());

test("does not let a response overwrite a newer event", async () => {
  const { api, backend, server, getStatus } = await createFixture();
  api.getProjects = async () => {
    const staleList = await backend.api.getProjects();
    backend.updateSession("postgres-17", { status: "finished" });
    await when(() => getStatus() === "finished");
    return staleList;
  };

  await server.projects.refresh();

  expect(getStatus()).toBe("finished");
});

test("does not let an earlier response overwrite a later one", async () => {
  const { api, backend, server, getStatus } = await createFixture();
  server.connection.stop();
  const staleList = await backend.api.getProjects();
  backend.updateSession("postgres-17", { status: "finished" });
  const laterRefresh = () => server.projects.refresh();
  api.getProjects = async () => {
    api.getProjects = backend.api.getProjects;
    await laterRefresh();
    return staleList;
  };

  await server.projects.refresh();

  expect(getStatus()).toBe("finished");
});

test("applies the events of a restarted server, whose revisions are lower", async () => {
  const { api, server, getStatus } = await createFixture();
  const restarted = createDemoServer({ isAutoplayEnabled: false, hasSampleData: false });
  addCleanup(restarted.close);
  server.connection.stop();
  Object.assign(api, restarted.api);
  server.connection.start();
  await when(() => getStatus() === undefined);

  restarted.addProject({ id: "api", name: "api" });

  expect(await when(() => server.projects.index$.get()?.projects.get("api")?.name)).toBe("api");
});

test("does not keep a new session that ended before its response arrived", async () => {
  const { api, backend, server } = await createFixture();
  api.createSession = async (request) => {
    const session = await backend.api.createSession(request);
    backend.removeSession(session.id);
    return session;
  };
  const { projectId } = backend.getSession("postgres-17");

  const { id } = await server.projects.createSession({
    requestId: "1",
    projectId,
    kind: "terminal",
  });

  await waitUntil(() => expect(server.projects.index$.get()?.sessions.has(id)).toBe(false));
});

test("keeps the cached list when a refresh fails", async () => {
  const { api, server, getStatus } = await createFixture();
  api.getProjects = () => Promise.reject(new ApiError("serverError", "failed"));

  await server.projects.refresh();

  expect(getStatus()).toBe("running");
  expect(server.projects.error$.peek()).toMatchObject({ code: "serverError" });
});

test("drops the error of an offline refresh as soon as it reconnects", async () => {
  const { api, server } = await createFixture();
  server.connection.stop();
  api.getProjects = () => Promise.reject(new ApiError("network", "offline"));
  await server.projects.refresh();
  api.getProjects = () => new Promise(() => {});

  server.connection.start();
  await when(() => server.status$.get().state === "connected");

  expect(server.projects.error$.peek()).toBeUndefined();
});

test("retries a failed refresh after 1, 2, 4, 8 and 30 seconds", async () => {
  const { api, server } = await createFixture();
  jest.useFakeTimers({ now: 0 });
  const requestTimes = [];
  api.getProjects = async () => {
    requestTimes.push(Date.now());
    throw new ApiError("serverError", "failed");
  };

  await server.projects.refresh();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(requestTimes).toEqual([0, 1000, 3000, 7000, 15_000, 45_000]);
});

test("sets authFailed when a refresh gets a 401", async () => {
  const { api, server } = await createFixture();
  api.getProjects = () => Promise.reject(new ApiError("unauthorized", "refused"));

  await server.projects.refresh();

  expect(server.status$.peek().state).toBe("authFailed");
});
