import { requireNativeModule } from "expo";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { getLocales } from "expo-localization";
import { ExpoSpeechRecognitionModule } from "expo-speech-recognition";
import { Platform } from "react-native";

import { phoneDeviceDictation } from "./phone-device-dictation";
import { END_TIMEOUT_MS, START_TIMEOUT_MS } from "./phone-speech-recognition";

jest.mock("expo", () => ({ requireNativeModule: jest.fn() }));
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: {} }));

const speech = jest.mocked(ExpoSpeechRecognitionModule);
const listeners = new Map();

function emit(eventName: string, event?: object) {
  listeners.get(eventName)?.(event);
}

function emitResult(transcript: string, isFinal = false) {
  emit("result", { isFinal, results: [{ transcript }] });
}

function emitErrorAndEnd(error: string) {
  emit("error", { error, message: error });
  emit("end");
}

function setLanguage(languageTag: string) {
  const subtags = languageTag.split("-");
  const locale = { languageTag, languageCode: subtags[0], languageRegionCode: subtags.at(-1) };
  jest.mocked(getLocales).mockReturnValue([locale]);
}

function setLocales(locales: string[], installedLocales = locales) {
  speech.getSupportedLocales.mockResolvedValue({
    locales,
    installedLocales: Platform.OS === "ios" ? locales : installedLocales,
  });
  jest.mocked(requireNativeModule).mockReturnValue({
    getOnDeviceLocales: async (languageCode) =>
      installedLocales.filter((locale) => locale.startsWith(`${languageCode}-`)),
  });
}

async function startRecording() {
  const options = {
    transcribeAudio: jest.fn(),
    onLevel: jest.fn(),
    onPartialText: jest.fn(),
    onInterrupt: jest.fn(),
  };
  return { ...options, recording: await phoneDeviceDictation.startRecording(options) };
}

async function expectRefusal(code: string) {
  await expect(startRecording()).rejects.toMatchObject({ code });
  expect(speech.start).not.toHaveBeenCalled();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  jest.spyOn(Platform, "Version", "get").mockReturnValue(Platform.OS === "ios" ? "18.0" : 34);
  listeners.clear();
  Object.assign(speech, {
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    start: jest.fn(() => emit("start")),
    stop: jest.fn(() => emit("end")),
    abort: jest.fn(() => emitErrorAndEnd("aborted")),
    supportsOnDeviceRecognition: jest.fn(() => true),
    getSupportedLocales: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(async () => ({ granted: true })),
    androidTriggerOfflineModelDownload: jest.fn(),
    setAudioSessionActiveIOS: jest.fn(),
  });
  setLanguage("de-DE");
  setLocales(["de-DE", "en-US", "zh-CN"]);
});

afterEach(() => jest.useRealTimers());

test("requires on-device recognition in the phone's language", async () => {
  await startRecording();

  expect(speech.start).toHaveBeenCalledWith(
    expect.objectContaining({ lang: "de-DE", requiresOnDeviceRecognition: true }),
  );
});

test("ignores the script subtag of the phone's language", async () => {
  setLanguage("zh-Hans-CN");

  await startRecording();

  expect(speech.start).toHaveBeenCalledWith(expect.objectContaining({ lang: "zh-CN" }));
});

test("refuses to start when the microphone permission is denied", async () => {
  speech.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

  await expectRefusal("permissionDenied");
});

test("uses an installed model for another region of the language", async () => {
  setLanguage("en-GB");
  setLocales(["en-GB", "en-US"], ["en-US"]);

  await startRecording();

  expect(speech.start).toHaveBeenCalledWith(expect.objectContaining({ lang: "en-US" }));
});

test("uses another region of the language if the phone's region is not listed", async () => {
  setLanguage("en-DE");

  await startRecording();

  expect(speech.start).toHaveBeenCalledWith(expect.objectContaining({ lang: "en-US" }));
});

test("refuses to start in an unsupported language", async () => {
  setLanguage("cy-GB");

  await expectRefusal("unsupportedLanguage");
});

test("rejects when the recogniser fails to start without an end event", async () => {
  speech.start.mockImplementation(() => emit("error", { error: "not-allowed", message: "" }));

  await expect(startRecording()).rejects.toMatchObject({ code: "recognizerDisabled" });
  expect(listeners.size).toBe(0);
});

test("aborts and rejects when the recogniser never starts", async () => {
  speech.start.mockImplementation(() => {});

  const result = startRecording().catch((error) => error);
  await jest.advanceTimersByTimeAsync(START_TIMEOUT_MS);

  expect(await result).toMatchObject({ code: "recognizerFailed" });
  expect(speech.abort).toHaveBeenCalledTimes(1);
});

test("maps the volume to a level between 0 and 1", async () => {
  const { onLevel } = await startRecording();

  for (const value of [-2, 5, 12]) emit("volumechange", { value });

  expect(onLevel.mock.calls).toEqual([[0], [0.5], [1]]);
});

test("joins final segments and replaces interim results", async () => {
  const { onPartialText } = await startRecording();

  emitResult("Run the");
  emitResult("Run the tests.", true);
  emitResult(" Then");
  emitResult(" Then deploy");

  expect(onPartialText).toHaveBeenLastCalledWith("Run the tests. Then deploy");
});

test("does not repeat a segment when iOS ends with an empty final result", async () => {
  const { recording } = await startRecording();

  emitResult("Run the tests.", true);
  emit("result", { isFinal: true, results: [] });

  expect(await recording.transcribe()).toBe("Run the tests.");
});

test("waits for the final result that follows stop", async () => {
  const { recording } = await startRecording();
  speech.stop.mockImplementation(() => {});
  emitResult("run the test");

  const transcribing = recording.transcribe();
  emitResult("Run the tests.", true);
  emit("end");

  expect(await transcribing).toBe("Run the tests.");
});

test("aborts and keeps the text when no end event follows stop", async () => {
  const { recording } = await startRecording();
  speech.stop.mockImplementation(() => {});
  emitResult("Run the tests");

  const transcribing = recording.transcribe();
  await jest.advanceTimersByTimeAsync(END_TIMEOUT_MS);

  expect(await transcribing).toBe("Run the tests");
  expect(speech.abort).toHaveBeenCalledTimes(1);
});

test("reports an interruption and keeps the text", async () => {
  const { recording, onInterrupt } = await startRecording();
  emitResult("Run the");

  emitErrorAndEnd("interrupted");

  expect(onInterrupt).toHaveBeenCalledTimes(1);
  expect(await recording.transcribe()).toBe("Run the");
});

test("rejects with noSpeech when the recogniser detected no speech", async () => {
  const { recording } = await startRecording();

  emitErrorAndEnd("no-speech");

  await expect(recording.transcribe()).rejects.toMatchObject({ code: "noSpeech" });
});

test("aborts on dispose without reporting an interruption", async () => {
  const { recording, onInterrupt } = await startRecording();

  await recording.dispose();

  expect(speech.abort).toHaveBeenCalledTimes(1);
  expect(onInterrupt).not.toHaveBeenCalled();
  expect(listeners.size).toBe(0);
});

test("keeps the screen on until recognition ends", async () => {
  const { recording } = await startRecording();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await recording.transcribe();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

if (Platform.OS === "ios") {
  test("refuses a language that only Apple's servers recognise", async () => {
    setLocales(["de-DE"], []);

    await expectRefusal("unsupportedLanguage");
  });

  test("deactivates the audio session when recognition ends", async () => {
    const { recording } = await startRecording();

    await recording.transcribe();

    expect(speech.setAudioSessionActiveIOS).toHaveBeenCalledWith(false, {
      notifyOthersOnDeactivation: true,
    });
  });
}

if (Platform.OS === "android") {
  test("refuses to start on a phone without on-device recognition", async () => {
    speech.supportsOnDeviceRecognition.mockReturnValue(false);

    await expectRefusal("unsupportedDevice");
  });

  test("refuses to start below API level 33", async () => {
    jest.spyOn(Platform, "Version", "get").mockReturnValue(32);

    await expectRefusal("unsupportedDevice");
  });

  test("reports a missing model without downloading it", async () => {
    setLocales(["de-DE"], []);

    await expectRefusal("modelMissing");
    expect(speech.androidTriggerOfflineModelDownload).not.toHaveBeenCalled();
  });

  test.each([
    ["download_success", true],
    ["download_scheduled", false],
    ["opened_dialog", false],
  ])("maps the download status %s to %s", async (status, isInstalled) => {
    setLocales(["de-DE"], []);
    speech.androidTriggerOfflineModelDownload.mockResolvedValue({ status });

    expect(await phoneDeviceDictation.downloadModel()).toBe(isInstalled);
    expect(speech.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({ locale: "de-DE" });
  });

  test("rejects with modelDownloadFailed when the download fails", async () => {
    speech.androidTriggerOfflineModelDownload.mockRejectedValue(new Error("error_2"));

    await expect(phoneDeviceDictation.downloadModel()).rejects.toMatchObject({
      code: "modelDownloadFailed",
    });
  });
}
