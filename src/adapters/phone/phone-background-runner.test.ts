import { waitFor } from "@testing-library/react-native";
import { registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from "react-native";

import { createPhoneBackgroundRunner } from "./phone-background-runner";

jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: "success" },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
// The library's JavaScript runs unchanged, over a fake of its native module.
jest.mock("react-native-background-actions", () => {
  require("react-native").NativeModules.RNBackgroundActions = {
    start: jest.fn(),
    stop: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual("react-native-background-actions");
});

const nativeService = NativeModules.RNBackgroundActions;
const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation();

/** On Android, the service runs the headless task after it has called startForeground. */
function runHeadlessTask() {
  void registerHeadlessTask.mock.lastCall?.[1]()({});
}

async function createStartedRunner() {
  const runner = createPhoneBackgroundRunner();
  await runner.startKeepAlive();
  runHeadlessTask();
  return runner;
}

beforeEach(() => jest.clearAllMocks());

test("starts one special-use service however often it is requested", async () => {
  const runner = await createStartedRunner();

  await runner.startKeepAlive();

  expect(nativeService.start.mock.calls).toEqual([
    [expect.objectContaining({ foregroundServiceType: ["specialUse"] })],
  ]);
});

test("stops the service on request", async () => {
  const runner = await createStartedRunner();

  await runner.stopKeepAlive();

  await waitFor(() => expect(nativeService.stop).toHaveBeenCalledTimes(1));
});

test("does not stop the service before its task has begun", async () => {
  const runner = createPhoneBackgroundRunner();

  const start = runner.startKeepAlive();
  await runner.stopKeepAlive();
  expect(nativeService.stop).not.toHaveBeenCalled();
  await start;
  runHeadlessTask();

  await waitFor(() => expect(nativeService.stop).toHaveBeenCalledTimes(1));
});

test("starts again after the system has ended the grace period", async () => {
  const runner = await createStartedRunner();
  DeviceEventEmitter.emit("expiration");
  await waitFor(() => expect(nativeService.stop).toHaveBeenCalled());

  await runner.startKeepAlive();

  expect(nativeService.start).toHaveBeenCalledTimes(2);
});

test("starts again after the system has refused a start", async () => {
  const runner = createPhoneBackgroundRunner();
  nativeService.start.mockRejectedValueOnce(new Error("Start not allowed"));
  await expect(runner.startKeepAlive()).rejects.toThrow("Start not allowed");

  await runner.startKeepAlive();

  expect(nativeService.start).toHaveBeenCalledTimes(2);
});

test("has a foreground service on Android only", () => {
  expect(createPhoneBackgroundRunner().hasForegroundService).toBe(Platform.OS === "android");
});

test("runs the periodic task to completion before it reports success", async () => {
  const task = jest.fn(async () => {});
  createPhoneBackgroundRunner().definePeriodicTask(task);
  const [, executeTask] = jest.mocked(defineTask).mock.calls[0];

  expect(await executeTask({})).toBe("success");
  expect(task).toHaveBeenCalledTimes(1);
});

test("schedules the defined task every 15 minutes, and cancels the same task", async () => {
  const runner = createPhoneBackgroundRunner();
  runner.definePeriodicTask(async () => {});
  const [taskName] = jest.mocked(defineTask).mock.calls[0];

  await runner.schedulePeriodicTask();
  await runner.cancelPeriodicTask();

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});
