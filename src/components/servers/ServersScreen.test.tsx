import { screen, within } from "@testing-library/react-native";

import { pressButton, pressTab, renderConnectedApp } from "../../../test/support/render-app";
import { addProfile, startServerForTest } from "../../../test/support/test-runtime";
import { ConnectionDot } from "./ConnectionDot";

async function renderWithTwoServers() {
  const app = await renderConnectedApp();
  await addProfile(app.runtime, await startServerForTest({ hasSampleData: false }), "build-box");
  await pressTab("Servers");
  return app;
}

test("shows when an inactive profile was last connected", async () => {
  await renderWithTwoServers();

  expect(
    await screen.findByRole("button", { name: /^workstation, Last connected/ }),
  ).toBeOnTheScreen();
});

test.each([
  ["build-box", "connected"],
  ["workstation", "disconnected"],
])("gives %s the dot for %s", async (name, state) => {
  await renderWithTwoServers();

  const card = await screen.findByRole("button", {
    name: new RegExp(`^${name}, .*(version|Last)`),
  });

  expect(within(card).UNSAFE_getByType(ConnectionDot).props).toEqual({ state });
});

test("activates and connects a tapped profile", async () => {
  await renderWithTwoServers();

  await pressButton(/^workstation,/);

  expect(
    await screen.findByRole("button", { name: /^workstation, active, Connected/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^build-box, Last connected/ })).toBeOnTheScreen();
});

test("prompts for the token of an inactive profile whose poll is rejected", async () => {
  const { phone, stores, serverStore } = await renderWithTwoServers();
  phone.tokens.set(stores.profiles.getProfile(serverStore.profileId).keychainKey, "revoked");
  await serverStore.projects.refresh();

  await pressButton("workstation, Token rejected. Tap to enter a new one.");

  expect(
    await screen.findByText("The saved token no longer works. Enter a new one."),
  ).toBeOnTheScreen();
});
