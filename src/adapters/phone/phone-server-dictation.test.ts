import { AudioModule, requestRecordingPermissionsAsync, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import { LEVEL_INTERVAL_MS } from "../dictation";
import { createPhoneServerDictation } from "./phone-server-dictation";

const mockSizeByUri = new Map<string, number>();

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

jest.mock("expo-audio", () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: async () => {},
}));

jest.mock("expo-file-system", () => {
  function createEntry(...segments) {
    const uri = segments.join("/");
    const getUris = () => Array.from(mockSizeByUri.keys()).filter((key) => key.startsWith(uri));
    return {
      uri,
      get exists() {
        return getUris().length > 0;
      },
      get size() {
        return mockSizeByUri.get(uri) ?? 0;
      },
      delete: () => getUris().forEach((key) => mockSizeByUri.delete(key)),
    };
  }
  return { Directory: createEntry, File: createEntry, Paths: { cache: "file:///cache" } };
});

const RECORDING_URI = `file:///cache/${Platform.OS === "ios" ? "ExpoAudio" : "Audio"}/recording-1.m4a`;

/** As on a phone, the file is complete only after `stop`. */
function createFakeRecorder() {
  const listeners = new Set<() => void>();
  const recorder = {
    uri: RECORDING_URI,
    isRecording: false,
    metering: -160,
    prepareToRecordAsync: jest.fn(async () => void mockSizeByUri.set(RECORDING_URI, 0)),
    record: jest.fn(() => void (recorder.isRecording = true)),
    stop: jest.fn(async () => {
      recorder.isRecording = false;
      mockSizeByUri.set(RECORDING_URI, 4000);
    }),
    release: jest.fn(),
    getStatus: () => ({ isRecording: recorder.isRecording, metering: recorder.metering }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitStatusUpdate: () => listeners.forEach((listener) => listener()),
  };
  return recorder;
}

let recorder: ReturnType<typeof createFakeRecorder>;

async function startRecording() {
  const options = {
    transcribeAudio: jest.fn().mockResolvedValue("Run the tests"),
    onLevel: jest.fn(),
    onPartialText: jest.fn(),
    onInterrupt: jest.fn(),
  };
  return { ...options, recording: await createPhoneServerDictation().startRecording(options) };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
  mockSizeByUri.clear();
  recorder = createFakeRecorder();
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => recorder);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: true });
});

afterEach(() => jest.useRealTimers());

test("deletes the recordings of an earlier run, and no other file", () => {
  mockSizeByUri.set(RECORDING_URI, 4000).set("file:///cache/font.ttf", 100);

  createPhoneServerDictation();

  expect(Array.from(mockSizeByUri.keys())).toEqual(["file:///cache/font.ttf"]);
});

test("refuses to start when the microphone permission is denied", async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted: false });

  await expect(startRecording()).rejects.toMatchObject({ code: "permissionDenied" });
  expect(AudioModule.AudioRecorder).not.toHaveBeenCalled();
});

test("records mono AAC with metering", async () => {
  await startRecording();

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: ".m4a",
      numberOfChannels: 1,
      isMeteringEnabled: true,
      outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4",
    }),
  );
});

test("rejects and leaves no file when the recorder does not start", async () => {
  recorder.record.mockImplementation(() => {});

  await expect(startRecording()).rejects.toMatchObject({ code: "microphoneUnavailable" });
  expect(recorder.release).toHaveBeenCalledTimes(1);
  expect(mockSizeByUri.size).toBe(0);
});

test.each([
  [-160, 0],
  [-25, 0.5],
  [0, 1],
])("maps %i dBFS to the level %d", async (metering, expectedLevel) => {
  const { onLevel } = await startRecording();
  recorder.metering = metering;

  jest.advanceTimersByTime(LEVEL_INTERVAL_MS);

  expect(onLevel.mock.calls).toEqual([[expectedLevel]]);
});

test("uploads the finished file and resolves to the server's text", async () => {
  const { recording, transcribeAudio } = await startRecording();

  expect(await recording.transcribe()).toBe("Run the tests");
  expect(transcribeAudio.mock.calls).toMatchObject([[{ uri: RECORDING_URI, size: 4000 }]]);
});

test("uploads the same file again after a failed upload", async () => {
  const { recording, transcribeAudio } = await startRecording();
  transcribeAudio.mockRejectedValueOnce(new Error("connection reset"));
  await expect(recording.transcribe()).rejects.toThrow("connection reset");

  expect(await recording.transcribe()).toBe("Run the tests");
  expect(recorder.stop).toHaveBeenCalledTimes(1);
});

test("does not upload an empty file", async () => {
  const { recording, transcribeAudio } = await startRecording();
  recorder.stop.mockResolvedValue();

  expect(await recording.transcribe()).toBe("");
  expect(transcribeAudio).not.toHaveBeenCalled();
});

test("reports one interruption when the system pauses the recorder", async () => {
  const { onInterrupt } = await startRecording();

  recorder.isRecording = false;
  jest.advanceTimersByTime(5 * LEVEL_INTERVAL_MS);

  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

test("reports an interruption when the recorder emits an error", async () => {
  const { onInterrupt } = await startRecording();

  recorder.emitStatusUpdate();

  expect(onInterrupt).toHaveBeenCalledTimes(1);
});

test("deletes the file on dispose without uploading it", async () => {
  const { recording, transcribeAudio } = await startRecording();

  await recording.dispose();

  expect(mockSizeByUri.size).toBe(0);
  expect(transcribeAudio).not.toHaveBeenCalled();
});

test("deletes the file also when the recorder fails to stop", async () => {
  const { recording } = await startRecording();
  recorder.stop.mockRejectedValue(new Error("permission revoked"));

  await expect(recording.dispose()).rejects.toThrow("permission revoked");

  expect(mockSizeByUri.size).toBe(0);
});

test("leaves the recording audio mode after it stops", async () => {
  const { recording } = await startRecording();

  await recording.transcribe();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
});
