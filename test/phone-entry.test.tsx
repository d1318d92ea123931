// Runs the phone entry as a launch for the periodic task does: real adapters, and no view.
import { AppState } from "react-native";

const mockStoredValues = new Map();
const mockNativeRequests = [];
let mockResponseBody;

jest.mock("react-native-mmkv", () => ({
  existsMMKV: () => false,
  createMMKV: ({ id }) => ({
    getString: (key) => mockStoredValues.get(`${id}/${key}`),
    set: (key, value) => mockStoredValues.set(`${id}/${key}`, value),
    getAllKeys: () => ["profiles"],
  }),
}));
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => "secret" }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  getPermissionsAsync: async () => ({ status: "granted" }),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: {},
  registerTaskAsync: jest.fn(),
}));
jest.mock("react-native-background-actions", () => ({ on: jest.fn() }));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@/adapters/phone/phone-device-dictation", () => ({}));
jest.mock("@/adapters/phone/phone-server-dictation", () => ({ createPhoneServerDictation() {} }));
jest.mock("@/adapters/phone/phone-terminal-web-view", () => ({}));

/** Leaves the JavaScript of expo/fetch and React Native's Request in place, as on a phone. */
function installNativeFetch() {
  const { Headers, Request, Response } = require("whatwg-fetch");
  Object.assign(globalThis, { Headers, Request, Response });
  const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
  NativeRequest.prototype.start = async (url, init) => mockNativeRequests.push({ url, ...init });
  Object.assign(NativeResponse.prototype, {
    _rawHeaders: [["content-type", "application/json"]],
    status: 200,
    text: async () => JSON.stringify(mockResponseBody),
  });
}

function setAgentStatus(status, statusChangedAt) {
  const session = {
    id: "agent",
    projectId: "api",
    kind: "agent",
    title: "Retries",
    status,
    statusChangedAt,
  };
  mockResponseBody = {
    revision: 1,
    projects: [{ id: "api", name: "api", sessionCount: 1, agentCount: 1 }],
    sessions: [{ ...session, usesFallbackAccount: false, lastActivityAt: statusChangedAt }],
  };
}

beforeAll(async () => {
  jest.useFakeTimers();
  const profile = { id: "1", name: "box", baseUrl: "https://box.example", keychainKey: "token.1" };
  mockStoredValues.set("app/profiles", JSON.stringify({ version: 1, data: [profile] }));
  AppState.currentState = "background";
  installNativeFetch();

  require("../index");

  const [, runPeriodicTask] = require("expo-task-manager").defineTask.mock.calls[0];
  setAgentStatus("running", "2027-01-01T09:00:00Z");
  await runPeriodicTask();
  setAgentStatus("finished", "2027-01-01T09:05:00Z");
  await runPeriodicTask();
});

test("the periodic task posts a banner without a mounted view", () => {
  expect(require("expo-notifications").scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: "Finished: Retries" } }],
  ]);
});

test("a request reaches the native module with the token, and without redirects or cookies", () => {
  expect(mockNativeRequests[0]).toMatchObject({
    url: "https://box.example/projects",
    redirect: "manual",
    credentials: "omit",
    headers: expect.arrayContaining([["authorization", "Bearer secret"]]),
  });
});
