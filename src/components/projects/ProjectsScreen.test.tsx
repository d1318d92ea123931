import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { fillField, pressButton, renderConnectedApp } from "../../../test/support/render-app";
import { addProfile, startServerForTest } from "../../../test/support/test-runtime";

async function openSessionMenu(title) {
  fireEvent(await screen.findByRole("button", { name: new RegExp(`^${title},`) }), "longPress");
}

function findButton(name) {
  return screen.findByRole("button", { name });
}

test("says that a server has no projects", async () => {
  await renderConnectedApp({ hasSampleData: false });

  expect(await screen.findByText("No projects on this server yet.")).toBeOnTheScreen();
});

test("updates a card's counts when the server adds a session", async () => {
  const { server } = await renderConnectedApp();

  server.addSession({
    id: "new",
    projectId: "dotfiles",
    kind: "agent",
    title: "Tidy up",
    status: "running",
  });

  expect(await findButton("dotfiles, 2 sessions, 1 agent, Running")).toBeOnTheScreen();
});

test("shows the cached projects read-only when the network is lost", async () => {
  const { phone } = await renderConnectedApp();

  phone.setNetworkAvailable(false);

  expect(await screen.findByText(/^Last synced \d+:\d\d\. Read-only for now\.$/)).toBeOnTheScreen();
  expect(await findButton("New session in payments-api")).toBeDisabled();
});

test("shows a status that changed while the app was disconnected", async () => {
  const { phone, server } = await renderConnectedApp();
  phone.setNetworkAvailable(false);
  server.updateSession("router-upgrade", { status: "finished" });

  phone.setNetworkAvailable(true);

  expect(await findButton(/^Upgrade the router, Finished/)).toBeOnTheScreen();
  expect(await findButton("storefront, 2 sessions, 1 agent")).toBeOnTheScreen();
});

test("fetches the projects on pull to refresh", async () => {
  const { phone, server } = await renderConnectedApp();
  await screen.findByText("payments-api");
  phone.requestedUrls.length = 0;

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

  await waitFor(() => expect(phone.requestedUrls).toContain(`${server.url}/projects`));
});

test("finds a session inside a collapsed card", async () => {
  await renderConnectedApp();
  await pressButton(/^storefront,/);
  await pressButton("Search");

  await fillField("Search projects and sessions", " ROUTER ");

  expect(await screen.findByText("Upgrade the router")).toBeOnTheScreen();
  expect(screen.queryByText("payments-api")).toBeNull();
});

describe("Needs you", () => {
  async function renderWithTwoServers() {
    const app = await renderConnectedApp();
    const otherServer = await startServerForTest({ hasSampleData: false });
    await addProfile(app.runtime, otherServer, "build-box");
    return { ...app, otherServer };
  }

  test("lists the sessions of every profile, longest wait first", async () => {
    const { otherServer } = await renderWithTwoServers();
    otherServer.addProject({ id: "ci", name: "ci" });

    otherServer.addSession({
      id: "deploy",
      projectId: "ci",
      kind: "agent",
      title: "Deploy",
      status: "needsInput",
    });

    await screen.findByRole("tab", { name: "Projects, 2 waiting" });
    const rows = screen.getAllByRole("button", { name: /^Needs you: / });
    expect(within(rows[0]).getByText(/^\u200eworkstation · .*db:migrate/)).toBeOnTheScreen();
    expect(within(rows[1]).getByText("Deploy")).toBeOnTheScreen();
  });

  test("switches to the server of a tapped session", async () => {
    const { stores } = await renderWithTwoServers();

    await pressButton(/^Needs you: Webhook retries/);

    expect(stores.profiles.getActiveProfile().name).toBe("workstation");
  });
});

describe("the session menu", () => {
  test("renames a session", async () => {
    await renderConnectedApp();
    await openSessionMenu("dev server");
    await pressButton("Rename");
    await fillField("Title", "  api server ");

    await pressButton("Save");

    expect(await findButton(/^api server, Idle/)).toBeOnTheScreen();
  });

  test("keeps the typed title if renaming fails", async () => {
    const { server } = await renderConnectedApp();
    await openSessionMenu("dev server");
    await pressButton("Rename");
    await fillField("Title", "api server");
    await server.close();

    await pressButton("Save");

    expect(await screen.findByText(/^Can't reach this server/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Title")).toHaveDisplayValue("api server");
  });

  test("ends a session only after confirmation", async () => {
    const { server } = await renderConnectedApp();
    await openSessionMenu("dev server");
    await pressButton("End session");
    await screen.findByText("End “dev server”?");
    expect(server.getSession("dev-server")).toBeDefined();

    await pressButton("End session");

    await waitFor(() => expect(screen.queryByText("dev server")).not.toBeOnTheScreen());
  });

  test("disables Rename and End session while offline", async () => {
    const { phone } = await renderConnectedApp();
    await openSessionMenu("dev server");

    phone.setNetworkAvailable(false);

    await waitFor(async () => expect(await findButton("Rename")).toBeDisabled());
    expect(await findButton("End session")).toBeDisabled();
  });

  test("goes from the second waiting session to the third", async () => {
    const { server } = await renderConnectedApp();
    server.updateSession("postgres-17", { status: "needsInput" });
    server.updateSession("router-upgrade", { status: "needsInput" });
    await screen.findByRole("tab", { name: "Projects, 3 waiting" });
    await openSessionMenu("Migrate to Postgres 17");

    await pressButton("Next that needs you");

    expect(await screen.findByRole("heading", { name: "Upgrade the router" })).toBeOnTheScreen();
  });

  test("opens the next session that needs input", async () => {
    await renderConnectedApp();
    await openSessionMenu("dev server");

    await pressButton("Next that needs you");

    expect(await screen.findByRole("heading", { name: "Webhook retries" })).toBeOnTheScreen();
  });
});
