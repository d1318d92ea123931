import { fireEvent, screen } from "@testing-library/react-native";

import { pressButton, renderConnectedApp } from "./support/render-app";

// The protection outlasts each test, however slow the machine is.
jest.mock("@/constants/input-protection", () => ({ INPUT_PROTECTION_MS: 3_600_000 }));

test("a double tap on End session cannot confirm it", async () => {
  await renderConnectedApp();
  fireEvent(await screen.findByRole("button", { name: /^dev server, / }), "longPress");

  await pressButton("End session");

  await screen.findByText("End “dev server”?");
  expect(screen.getByRole("button", { name: "End session" })).toBeDisabled();
});

test("a double tap on a waiting session cannot answer its request", async () => {
  await renderConnectedApp();

  await pressButton(/^Needs you: /);

  expect(await screen.findByRole("button", { name: "Allow" })).toBeDisabled();
});
