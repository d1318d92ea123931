import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createFakeBackgroundRunner } from "../../../test/fakes/fake-background-runner";
import { createFakePhone } from "../../../test/fakes/fake-phone";
import { pressButton, pressTab, renderConnectedApp } from "../../../test/support/render-app";

async function openSettings() {
  await pressTab("Servers");
  await pressButton("Settings");
  await screen.findByRole("heading", { name: "Settings" });
}

async function renderSettings({ permission = "granted", hasForegroundService = false } = {}) {
  const phone = createFakePhone();
  phone.adapters.notifier.setPermission(permission);
  phone.adapters.backgroundRunner = createFakeBackgroundRunner({ hasForegroundService });
  const app = await renderConnectedApp({ phone });
  await openSettings();
  return app;
}

async function pressSwitch(name) {
  fireEvent.press(await screen.findByRole("switch", { name }));
}

function returnFromSystemSettings(phone, permission) {
  phone.setForeground(false);
  phone.adapters.notifier.setPermission(permission);
  phone.setForeground(true);
}

test("keeps every setting across a restart", async () => {
  const { restart } = await renderSettings();
  await pressSwitch("Finished");
  fireEvent.press(screen.getByRole("radio", { name: "On my server" }));
  await pressButton("Increase font size");

  restart();
  await openSettings();

  expect(screen.getByRole("switch", { name: "Needs you" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Finished" })).not.toBeChecked();
  expect(screen.getByRole("radio", { name: "On my server" })).toBeChecked();
  expect(screen.getByText("14 pt")).toBeOnTheScreen();
});

test.each([
  [11, "Decrease font size", "10 pt"],
  [19, "Increase font size", "20 pt"],
])("from %d, %s stops at %s", async (fontSize, buttonName, expected) => {
  const { stores } = await renderSettings();
  stores.settings.updateSettings({ fontSize });
  await screen.findByText(`${fontSize} pt`);

  await pressButton(buttonName);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: buttonName })).toBeDisabled();
});

test("shows both switches as off, with a link, while permission is denied", async () => {
  const { phone } = await renderSettings({ permission: "denied" });

  await pressButton("Open system settings");

  expect(screen.getAllByText("Off in system settings")).toHaveLength(2);
  expect(screen.getAllByRole("switch", { checked: false, disabled: true })).toHaveLength(2);
  expect(phone.openedUrls).toEqual(["app-settings:"]);
});

test("turns the switches on after permission is granted in the system settings", async () => {
  const { phone } = await renderSettings({ permission: "denied" });

  returnFromSystemSettings(phone, "granted");

  expect(await screen.findAllByRole("switch", { checked: true })).toHaveLength(2);
});

test("requests permission on the screen while the system can still ask", async () => {
  const { phone } = await renderSettings();
  returnFromSystemSettings(phone, "undetermined");

  await pressButton("Allow notifications");

  expect(await screen.findAllByRole("switch", { checked: true })).toHaveLength(2);
});

test("states the time limit on a phone that has no foreground service", async () => {
  await renderSettings();

  expect(screen.getByText(/pauses the app about 30 seconds/)).toBeOnTheScreen();
  expect(screen.queryByRole("switch", { name: "Stay connected" })).toBeNull();
});

test("stops the foreground service when Stay connected is turned off", async () => {
  const { phone } = await renderSettings({ hasForegroundService: true });
  const { backgroundRunner } = phone.adapters;
  await waitFor(() => expect(backgroundRunner.isKeepAliveRunning()).toBe(true));

  await pressSwitch("Stay connected");

  await waitFor(() => expect(backgroundRunner.isKeepAliveRunning()).toBe(false));
});
