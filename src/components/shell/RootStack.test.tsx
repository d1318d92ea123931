import { screen, waitFor } from "@testing-library/react-native";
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
