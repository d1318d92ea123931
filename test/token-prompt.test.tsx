import { act, screen, waitFor } from "@testing-library/react-native";

import { ApiError } from "@/lib/protocol/api-error";

import { fillField, pressButton } from "./support/render-app";
import { renderTerminal, typeText } from "./support/terminal/terminal-screen";

async function saveNewTokenAfterTyping(text: string) {
  const app = await renderTerminal();
  act(() => app.serverStore.connection.reportError(new ApiError("unauthorized", "invalid token")));
  await screen.findByText("Token rejected");
  typeText(text);
  await pressButton("Enter token");
  await fillField("Access token", app.server.token);
  await pressButton("Save");
  return app;
}

test("returns to the terminal that asked for a new token", async () => {
  await saveNewTokenAfterTyping("ls");

  expect(await screen.findByRole("button", { name: "Esc" })).toBeOnTheScreen();
});

test("sends the keys that were typed while the token was rejected", async () => {
  const { getSentText } = await saveNewTokenAfterTyping("ls");

  await waitFor(() => expect(getSentText()).toBe("ls"));
});
