import { openSettings, openURL } from "expo-linking";
import { AppState } from "react-native";

import { phoneClipboard, phoneLifecycle, phoneLinks } from "./phone-system";

jest.mock("expo-linking", () => ({ openSettings: jest.fn(), openURL: jest.fn() }));
jest.mock("expo-clipboard", () => {
  let content = "";
  return {
    getStringAsync: async () => content,
    setStringAsync: async (text: string) => void (content = text),
  };
});

function collectLifecycleReports(...states) {
  const reports: boolean[] = [];
  AppState.currentState = "active";
  phoneLifecycle.subscribe((isForeground) => reports.push(isForeground));
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of states) emitState(state);
  return reports;
}

test("reports leaving and returning once each", () => {
  const reports = collectLifecycleReports("inactive", "background", "inactive", "active");

  expect(reports).toEqual([false, true]);
});

test("stays in the foreground under a system dialog", () => {
  expect(collectLifecycleReports("inactive", "active")).toEqual([]);
});

test("is in the background during a headless start", () => {
  AppState.currentState = "background";

  expect(phoneLifecycle.isForeground()).toBe(false);
});

test("reads the text that was copied", async () => {
  await phoneClipboard.setText("7f3a9c");

  expect(await phoneClipboard.getText()).toBe("7f3a9c");
});

test("rejects a URL that no app can open", async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error("No activity found"));

  await expect(phoneLinks.openUrl("https://example.com")).rejects.toThrow("No activity found");
});

test("opens the app's page in the system settings", async () => {
  await phoneLinks.openSystemSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
