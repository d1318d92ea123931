import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createDeferred } from "../../../test/support/deferred";
import {
  fillField,
  fillServerForm,
  pressButton,
  pressTab,
  renderApp,
  renderConnectedApp,
} from "../../../test/support/render-app";
import { startServerForTest } from "../../../test/support/test-runtime";

async function renderNewServerForm() {
  const app = renderApp();
  await pressButton("Add server");
  return app;
}

test("shows the server's version after a test", async () => {
  await renderNewServerForm();
  await fillServerForm(await startServerForTest());

  await pressButton("Test connection");

  expect(await screen.findByText(/^Server version \d/)).toBeOnTheScreen();
});

test("shows a validation error beside its field and sends no request", async () => {
  const { phone } = await renderNewServerForm();
  await fillServerForm({ url: "ftp://127.0.0.1", token: "secret" });

  await pressButton("Save");

  expect(await screen.findByRole("alert")).toHaveTextContent(/https:\/\//);
  expect(phone.requestedUrls).toEqual([]);
});

test("rejects the address of another profile", async () => {
  const { server } = await renderConnectedApp();
  await pressTab("Servers");
  await pressButton("Add server");
  await fillServerForm({ name: "copy", url: `${server.url}/`, token: server.token });

  await pressButton("Save");

  expect(await screen.findByText("“workstation” already uses this address.")).toBeOnTheScreen();
});

test("clears a test result when a token is pasted", async () => {
  const { phone } = await renderNewServerForm();
  await fillServerForm(await startServerForTest());
  await pressButton("Test connection");
  await screen.findByText("Connection works");
  await phone.adapters.clipboard.setText("another-token");

  await pressButton("Paste");

  await waitFor(() => expect(screen.queryByText("Connection works")).not.toBeOnTheScreen());
});

test("keeps the form when the server is unreachable", async () => {
  const server = await startServerForTest();
  await server.close();
  await renderNewServerForm();
  await fillServerForm(server);

  await pressButton("Save");

  expect(await screen.findByText("Can't reach this server")).toBeOnTheScreen();
  expect(screen.getByLabelText("Server address")).toHaveDisplayValue(server.url);
});

test("masks the token until Show token is pressed", async () => {
  await renderNewServerForm();
  expect(await screen.findByLabelText("Access token")).toHaveProp("secureTextEntry", true);

  await pressButton("Show token");

  expect(screen.getByLabelText("Access token")).toHaveProp("secureTextEntry", false);
});

test("pastes a token without its surrounding whitespace", async () => {
  const { phone } = await renderNewServerForm();
  await phone.adapters.clipboard.setText(" secret\r\n");

  await pressButton("Paste");

  expect(
    await screen.findByDisplayValue(/^secret$/, { normalizer: (text) => text }),
  ).toBeOnTheScreen();
});

test("asks before discarding typed text", async () => {
  await renderNewServerForm();
  await fillField("Name", "desk");

  await pressButton("Close");
  await pressButton("Discard");

  expect(await screen.findByRole("button", { name: "Explore a demo" })).toBeOnTheScreen();
});

test("reconnects with a new token after the saved one is rejected", async () => {
  const { phone, server, restart } = await renderConnectedApp();
  for (const key of phone.tokens.keys()) phone.tokens.set(key, "revoked");
  restart();
  await pressButton("Enter token");
  await fillField("Access token", server.token);

  await pressButton("Save");

  expect(await screen.findByLabelText("workstation, Connected")).toBeOnTheScreen();
});

test("keeps the profile and its token when Delete is cancelled", async () => {
  const { phone, stores } = await renderConnectedApp();
  await pressTab("Servers");
  await pressButton("Edit workstation");
  await pressButton("Delete server");

  await pressButton("Cancel");

  await waitFor(() => expect(screen.queryByText("Delete “workstation”?")).not.toBeOnTheScreen());
  expect(stores.profiles.profiles$.peek()).toHaveLength(1);
  expect(phone.tokens.size).toBe(1);
});

test("returns to Welcome after the last server is deleted", async () => {
  await renderConnectedApp();
  await pressTab("Servers");
  await pressButton("Edit workstation");
  await pressButton("Delete server");

  await pressButton("Delete");

  expect(await screen.findByRole("button", { name: "Explore a demo" })).toBeOnTheScreen();
});

test("closes to Welcome after the demo was exited from the editor", async () => {
  renderApp();
  await pressButton("Explore a demo");
  await pressTab("Servers");
  await pressButton("Add server");
  await pressButton("Exit and add a server");
  await screen.findByLabelText("Server address");

  await pressButton("Close");

  expect(await screen.findByRole("button", { name: "Explore a demo" })).toBeOnTheScreen();
});

describe("while Save tests the connection", () => {
  /** Holds every health request until the returned function has let the saves finish. */
  function suspendSaves({ server, stores }) {
    const { promise, resolve } = createDeferred();
    const { getHealth } = server.api;
    jest.spyOn(server.api, "getHealth").mockImplementation(() => promise.then(getHealth));
    const saveServer = jest.spyOn(stores.servers, "saveServer");
    return async () => {
      await waitFor(() => expect(saveServer).toHaveBeenCalled());
      resolve();
      await act(() => Promise.all(saveServer.mock.results.map(({ value }) => value)));
    };
  }

  async function renderFilledForm() {
    const server = await startServerForTest();
    const app = await renderNewServerForm();
    await fillServerForm(server);
    return { ...app, finishSaves: suspendSaves({ ...app, server }) };
  }

  test("a second tap saves no second profile", async () => {
    const { stores, finishSaves } = await renderFilledForm();
    const button = screen.getByRole("button", { name: "Save" });

    fireEvent.press(button);
    fireEvent.press(button);
    await finishSaves();

    expect(stores.profiles.profiles$.peek()).toHaveLength(1);
  });

  test("Discard saves nothing", async () => {
    const { stores, finishSaves } = await renderFilledForm();
    await pressButton("Save");

    await pressButton("Close");
    await pressButton("Discard");
    await screen.findByRole("button", { name: "Explore a demo" });
    await finishSaves();

    expect(stores.profiles.profiles$.peek()).toEqual([]);
  });

  test("Delete leaves no token in the keychain", async () => {
    const app = await renderConnectedApp();
    const finishSaves = suspendSaves(app);
    await pressTab("Servers");
    await pressButton("Edit workstation");
    await fillField("Access token", app.server.token);
    await pressButton("Save");

    await pressButton("Delete server");
    await pressButton("Delete");
    await screen.findByRole("button", { name: "Explore a demo" });
    await finishSaves();

    expect(app.phone.tokens.size).toBe(0);
  });
});
