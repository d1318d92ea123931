import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../support/render-app";
import { renderTerminal, SESSION_ID, typeText } from "../support/terminal-screen";

test("Sticky Ctrl", async () => {
  const { getSentText } = await renderTerminal();

  await pressButton("Ctrl");
  typeText("c");

  await waitFor(() => expect(getSentText()).toBe("\x03"));
  expect(screen.getByRole("button", { name: "Ctrl" })).toHaveAccessibilityValue({ text: "Off" });
});

test("Fallback banner", async () => {
  const { server } = await renderTerminal();
  expect(screen.queryByText("Using the system account")).not.toBeOnTheScreen();

  server.updateSession(SESSION_ID, { usesFallbackAccount: true });

  expect(await screen.findByText("Using the system account")).toBeOnTheScreen();
});
