import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { pressButton, renderConnectedApp } from "../../../test/support/render-app";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test("announces a session that starts to need input", async () => {
  const { server } = await renderConnectedApp();
  await screen.findByText("payments-api");

  server.updateSession("router-upgrade", { status: "needsInput" });

  await waitFor(() => expect(announce).toHaveBeenLastCalledWith("Upgrade the router needs you"));
});

test("announces that a lost connection is restored", async () => {
  const { phone } = await renderConnectedApp();
  phone.setNetworkAvailable(false);
  await screen.findByText("Offline");

  phone.setNetworkAvailable(true);

  await waitFor(() => expect(announce).toHaveBeenCalledWith("Connected"));
});

test("shows the server as not connected beside the Offline banner", async () => {
  const { phone } = await renderConnectedApp();

  phone.setNetworkAvailable(false);

  await screen.findByText("Offline");
  expect(screen.getByRole("status", { name: "workstation, Not connected" })).toBeOnTheScreen();
});

test("announces a toast", async () => {
  const { stores } = await renderConnectedApp();

  stores.toasts.showToast("Copied");

  await waitFor(() => expect(announce).toHaveBeenCalledWith("Copied"));
});

test("hides the screens from TalkBack only while a sheet is open", async () => {
  const findHiddenViews = () =>
    screen.UNSAFE_queryAllByProps({
      collapsable: false,
      importantForAccessibility: "no-hide-descendants",
    });
  await renderConnectedApp();
  await pressButton(/^Needs you: /);
  await pressButton("Session menu");
  await screen.findByText("Mute alerts");
  expect(findHiddenViews().length).toBeGreaterThan(0);

  await pressButton("Mute alerts");

  await waitFor(() => expect(findHiddenViews().length).toBe(0));
});

describe("a double tap opens one screen", () => {
  async function pressButtonTwice(name) {
    const button = await screen.findByRole("button", { name, disabled: false });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
  }

  test.each([
    ["New session in dotfiles", "Close"],
    [/^dev server, /, "Back"],
  ])("from Projects, on %s", async (name, exitLabel) => {
    await renderConnectedApp();

    await pressButtonTwice(name);
    await pressButton(exitLabel);

    expect(await screen.findByRole("heading", { name: "Projects" })).toBeOnTheScreen();
  });

  test("from a transcript, on Open terminal", async () => {
    await renderConnectedApp();
    await pressButton(/^Webhook retries, /);

    await pressButtonTwice("Open terminal");
    await pressButton("Back");

    expect(await screen.findByLabelText("Reply")).toBeOnTheScreen();
  });
});
