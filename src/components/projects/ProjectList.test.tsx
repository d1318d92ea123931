import { screen } from "@testing-library/react-native";

import { renderConnectedApp } from "../../../test/support/render-app";

test("re-renders only the row and the card of a session whose status changes", async () => {
  const rowContent = jest.spyOn(require("./RowContent"), "RowContent");
  const { server } = await renderConnectedApp();
  await screen.findByRole("button", { name: /^Upgrade the router, Running/ });
  rowContent.mockClear();

  server.updateSession("router-upgrade", { status: "finished" });

  await screen.findByRole("button", { name: /^Upgrade the router, Finished/ });
  const renderedTitles = rowContent.mock.calls.map(([props]) => props.title);
  expect(new Set(renderedTitles)).toEqual(new Set(["storefront", "Upgrade the router"]));
});
