import { startRuntime } from "../../test/support/test-runtime";

test.each([
  [9, 10],
  [10, 10],
  [20, 20],
  [21, 20],
])("stores the font size %i as %i", (fontSize, expectedFontSize) => {
  const { settings } = startRuntime().stores;

  settings.updateSettings({ fontSize });

  expect(settings.settings$.peek().fontSize).toBe(expectedFontSize);
});

test("keeps the other settings if a stored one is invalid", () => {
  const { phone, runtime } = startRuntime();
  runtime.dispose();
  const data = { fontSize: 99, notifyFinished: false };
  phone.stores.get("app").set("settings", JSON.stringify({ version: 1, data }));

  const { settings } = startRuntime(phone).stores;

  expect(settings.settings$.peek()).toMatchObject({ fontSize: 13, notifyFinished: false });
});
