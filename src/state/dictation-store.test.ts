import { DictationError } from "@/adapters/dictation";
import { INPUT_PROTECTION_MS } from "@/constants/input-protection";
import { ApiError } from "@/lib/protocol/api-error";
import { MAX_RECORDING_MS } from "@/lib/protocol/limits";

import { createFakeDictation, DICTATED_TEXT } from "../../test/fakes/fake-dictation";
import { createFakePhone } from "../../test/fakes/fake-phone";
import { createDictationStore, LEVEL_COUNT, SOURCE_LOCK_DELAY_MS } from "./dictation-store";
import { createToastStore } from "./toast-store";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createStore({ text = DICTATED_TEXT } = {}) {
  const phone = createFakePhone();
  const device = createFakeDictation({ text });
  const server = createFakeDictation({ isUploading: true });
  const transcribeAudio = jest.fn().mockResolvedValue("Deploy to staging");
  const toasts = createToastStore();
  const store = createDictationStore(
    {
      adapters: { ...phone.adapters, dictation: { device, server } },
      request: (send) => send({ transcribeAudio }),
      toasts,
    },
    "device",
  );
  return { store, phone, device, server, transcribeAudio, toasts };
}

async function createStoreInReview() {
  const context = createStore();
  await context.store.startRecording();
  await context.store.stopRecording();
  await jest.advanceTimersByTimeAsync(INPUT_PROTECTION_MS);
  return context;
}

async function createStoreWithFailedUpload() {
  const context = createStore();
  context.transcribeAudio.mockRejectedValueOnce(new ApiError("network", "connection reset"));
  await context.store.startRecording("server");
  await context.store.stopRecording();
  return context;
}

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

test("keeps only the latest levels", async () => {
  const { store } = createStore();
  await store.startRecording();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(store.levels$.peek()).toHaveLength(LEVEL_COUNT);
});

test("deletes the recording once its text is in review", async () => {
  const { device } = await createStoreInReview();

  expect(device.getOpenCount()).toBe(0);
});

test("still records just before the time limit", async () => {
  const { store } = createStore();
  await store.startRecording();

  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS - 1);

  expect(store.state$.peek().type).toBe("recording");
});

test("stops at the time limit and keeps the text", async () => {
  const { store } = createStore();
  await store.startRecording();

  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);

  expect(store.state$.peek()).toEqual({
    type: "review",
    text: DICTATED_TEXT,
    stopReason: "timeLimit",
  });
});

test("keeps the text after an interruption", async () => {
  const { store, device } = createStore();
  await store.startRecording();

  device.interrupt();
  await flushPromises();

  expect(store.state$.peek()).toMatchObject({ text: DICTATED_TEXT, stopReason: "interruption" });
});

test("stops and keeps the text when the app enters the background", async () => {
  const { store, phone } = createStore();
  await store.startRecording();

  phone.setForeground(false);
  await flushPromises();

  expect(store.state$.peek()).toMatchObject({ text: DICTATED_TEXT, stopReason: "interruption" });
});

test("continues to start while a permission dialog backgrounds the app", async () => {
  const { store, phone } = createStore();
  const starting = store.startRecording();

  phone.setForeground(false);
  phone.setForeground(true);
  await starting;

  expect(store.state$.peek().type).toBe("recording");
});

test("reports noSpeech for a blank transcription", async () => {
  const { store } = createStore({ text: " \n" });
  await store.startRecording();

  await store.stopRecording();

  expect(store.state$.peek()).toMatchObject({ type: "failed", error: { code: "noSpeech" } });
});

test("retries a failed upload with the same recording", async () => {
  const { store, server } = await createStoreWithFailedUpload();

  await store.retryUpload();

  expect(store.state$.peek()).toMatchObject({ type: "review", text: "Deploy to staging" });
  expect(server.getStartCount()).toBe(1);
});

test("keeps the recording of a failed upload until it is discarded", async () => {
  const { store, server } = await createStoreWithFailedUpload();
  await flushPromises();
  expect(server.getOpenCount()).toBe(1);

  store.discard();
  await flushPromises();

  expect(server.getOpenCount()).toBe(0);
});

test("uploads nothing when a server recording is discarded", async () => {
  const { store, transcribeAudio } = createStore();
  await store.startRecording("server");

  store.discard();
  await jest.advanceTimersByTimeAsync(MAX_RECORDING_MS);

  expect(transcribeAudio).not.toHaveBeenCalled();
});

test("ignores a transcription that arrives after a discard", async () => {
  const { store } = createStore();
  await store.startRecording("server");
  const stopping = store.stopRecording();

  store.discard();
  await stopping;

  expect(store.state$.peek().type).toBe("discarded");
});

test("releases a microphone that opens after a discard", async () => {
  const { store, device } = createStore();
  const { startRecording } = device;
  jest.spyOn(device, "startRecording").mockImplementation((options) => {
    store.discard();
    return startRecording(options);
  });

  await store.startRecording();
  await flushPromises();

  expect([device.getStartCount(), device.getOpenCount()]).toEqual([1, 0]);
});

test("holds one recording after rapid changes of source", async () => {
  const { store, device, server } = createStore();
  await store.startRecording();

  await Promise.all(["server", "device", "server"].map(store.startRecording));

  expect([device.getOpenCount(), server.getOpenCount()]).toEqual([0, 1]);
});

test("does not fall back to the other source when a start fails", async () => {
  const { store, device, server } = createStore();
  const error = new DictationError("unsupportedLanguage", "locale cy-GB is not supported");
  jest.spyOn(device, "startRecording").mockRejectedValue(error);

  await store.startRecording();

  expect(store.state$.peek()).toEqual({ type: "failed", error });
  expect(server.getStartCount()).toBe(0);
});

test.each([
  [true, "modelInstalled"],
  [false, "modelScheduled"],
])("does not record after downloadModel resolves to %s", async (isInstalled, expectedType) => {
  const { store, device } = createStore();
  device.downloadModel = async () => isInstalled;

  await store.downloadModel();

  expect(store.state$.peek().type).toBe(expectedType);
  expect(device.getStartCount()).toBe(0);
});

test("locks the source once the recording is long", async () => {
  const { store } = createStore();
  await store.startRecording();
  expect(store.canChangeSource()).toBe(true);

  await jest.advanceTimersByTimeAsync(SOURCE_LOCK_DELAY_MS);

  expect(store.canChangeSource()).toBe(false);
});

test("locks the source while a failed upload can be retried", async () => {
  const { store } = await createStoreWithFailedUpload();

  expect(store.canChangeSource()).toBe(false);
});

test("sends nothing on the second tap of a double tap on Stop", async () => {
  const { store } = createStore();
  const send = jest.fn();
  await store.startRecording();
  await store.stopRecording();

  store.sendText(DICTATED_TEXT, send);

  expect(send).not.toHaveBeenCalled();
});

test("sends trimmed text once, however often sendText is called", async () => {
  const { store } = await createStoreInReview();
  const send = jest.fn();

  store.sendText(" git status\n", send);
  store.sendText(" git status\n", send);

  expect(send.mock.calls).toEqual([["git status"]]);
});

test("stays in review after a refusal", async () => {
  const { store } = await createStoreInReview();

  const refusal = store.sendText(DICTATED_TEXT, () => "You're offline.");

  expect([refusal, store.state$.peek().type]).toEqual(["You're offline.", "review"]);
});
