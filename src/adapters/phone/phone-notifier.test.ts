import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createPhoneNotifier } from "./phone-notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: "high" },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const isAndroid = Platform.OS === "android";
const SESSION = { profileId: "profile-1", sessionId: "session-1" };
const CONTENT = { profileId: "profile-1", title: "Webhook retries", body: "Run this command?" };

function createResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function getScheduledIdentifiers() {
  return native.scheduleNotificationAsync.mock.calls.map(([request]) => request.identifier);
}

beforeEach(() => jest.clearAllMocks());

test("posts a banner at once, on the channel of its kind", async () => {
  await createPhoneNotifier().notify("session-1", "needsInput", CONTENT);

  expect(native.scheduleNotificationAsync.mock.calls[0][0]).toMatchObject({
    content: { title: "Webhook retries", body: "Run this command?", data: SESSION },
    trigger: { channelId: "needsInput" },
  });
});

test("replaces and dismisses a session's banner by one identifier", async () => {
  const notifier = createPhoneNotifier();

  await notifier.notify("session-1", "needsInput", CONTENT);
  await notifier.notify("session-1", "finished", CONTENT);
  await notifier.dismiss(SESSION);

  const [dismissedIdentifier] = native.dismissNotificationAsync.mock.calls[0];
  expect(getScheduledIdentifiers()).toEqual([dismissedIdentifier, dismissedIdentifier]);
});

test("keeps separate banners for equal session ids on two servers", async () => {
  const notifier = createPhoneNotifier();

  await notifier.notify("session-1", "finished", CONTENT);
  await notifier.notify("session-1", "finished", { ...CONTENT, profileId: "profile-2" });

  expect(new Set(getScheduledIdentifiers()).size).toBe(2);
});

test("sets the badge on iOS only, because a count of 0 cancels every banner on Android", async () => {
  await createPhoneNotifier().setBadge(0);

  expect(native.setBadgeCountAsync.mock.calls).toEqual(isAndroid ? [] : [[0]]);
});

test("creates Android's channels before it requests permission", async () => {
  let channelIds;
  native.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = native.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
    return { status: "granted" };
  });

  await createPhoneNotifier().requestPermission();

  expect(channelIds).toEqual(isAndroid ? ["needsInput", "finished"] : []);
});

test.each([
  ["an allowed app", "granted", { status: "granted", granted: true, canAskAgain: true }],
  ["iOS before a request", "undetermined", { status: "undetermined", canAskAgain: true }],
  ["Android 13 before a request", "undetermined", { status: "denied", canAskAgain: true }],
  ["a refused request", "denied", { status: "denied", granted: false, canAskAgain: false }],
  ["a blocked Android app", "denied", { status: "denied", granted: true, canAskAgain: true }],
])("reports the permission of %s as %s", async (_description, expected, response) => {
  native.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await createPhoneNotifier().permission()).toBe(expected);
});

test("reports and clears the tap that launched the app", () => {
  native.getLastNotificationResponse.mockReturnValueOnce(createResponse(SESSION));
  const listener = jest.fn();

  createPhoneNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[SESSION]]);
  expect(native.clearLastNotificationResponse).toHaveBeenCalled();
});

test("reports every later tap that names a session", () => {
  const listener = jest.fn();
  createPhoneNotifier().subscribeToTaps(listener);
  const [emitResponse] = native.addNotificationResponseReceivedListener.mock.calls[0];

  for (const data of [SESSION, { sessionId: 7 }, SESSION]) emitResponse(createResponse(data));

  expect(listener.mock.calls).toEqual([[SESSION], [SESSION]]);
});
