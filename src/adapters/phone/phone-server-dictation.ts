import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioRecorder,
} from "expo-audio";
import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";

import { clamp } from "@/lib/terminal/grid";

import {
  DictationError,
  LEVEL_INTERVAL_MS,
  type Dictation,
  type DictationOptions,
  type Recording,
} from "../dictation";
import { preventScreenLock } from "./phone-screen-lock";

/**
 * Mono AAC at 32 kbit/s is 1.2 MB for five minutes. The recorder's constructor takes the platform's
 * options at the top level.
 */
const RECORDER_OPTIONS = {
  extension: ".m4a",
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...(Platform.OS === "ios"
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: "mpeg4", audioEncoder: "aac" }),
};
/** expo-audio writes to this directory of the cache, and never deletes a file. */
const RECORDING_DIRECTORY_NAME = Platform.OS === "ios" ? "ExpoAudio" : "Audio";
/** The meter is empty at this level, which is about that of a quiet room. */
const SILENCE_DBFS = -50;

/** Records to a file for the user's server. Deletes the recordings that an earlier run left. */
export function createPhoneServerDictation(): Dictation {
  deleteRecordingDirectory();
  return {
    async startRecording(options) {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) throw new DictationError("permissionDenied", "microphone permission is denied");
      const recorder = await startRecorder().catch(async (error: unknown) => {
        await deactivateAudioSession();
        deleteRecordingDirectory();
        throw new DictationError("microphoneUnavailable", String(error));
      });
      return createRecording(recorder, options);
    },
  };
}

async function startRecorder(): Promise<AudioRecorder> {
  await setAudioModeAsync({
    allowsRecording: true,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
  });
  const recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
    // iOS does not throw if the recorder fails to start.
    if (!recorder.isRecording) throw new Error("recorder.isRecording is false after record()");
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

function createRecording(
  recorder: AudioRecorder,
  { transcribeAudio, onLevel, onInterrupt }: DictationOptions,
): Recording {
  const file = new File(recorder.uri ?? "");
  const allowScreenLock = preventScreenLock();
  let stopping: Promise<void> | undefined;

  // An interruption pauses the recorder without an event, and the system would later resume it.
  const timer = setInterval(() => {
    const { isRecording, metering = SILENCE_DBFS } = recorder.getStatus();
    if (isRecording) onLevel(clamp(1 - metering / SILENCE_DBFS, 0, 1));
    else handleInterruption();
  }, LEVEL_INTERVAL_MS);
  // Android reports a recorder error by this event only.
  const subscription = recorder.addListener("recordingStatusUpdate", handleInterruption);

  function handleInterruption(): void {
    clearInterval(timer);
    onInterrupt();
  }

  async function stopRecorder(): Promise<void> {
    clearInterval(timer);
    subscription.remove();
    allowScreenLock();
    try {
      await recorder.stop();
    } finally {
      recorder.release();
      await deactivateAudioSession();
    }
  }

  return {
    async transcribe() {
      await (stopping ??= stopRecorder());
      return file.exists && file.size > 0 ? transcribeAudio(file) : "";
    },
    async dispose() {
      try {
        await (stopping ??= stopRecorder());
      } finally {
        if (file.exists) file.delete();
      }
    },
  };
}

/** Lets other apps' audio resume. A failure must not cost the user the recording. */
async function deactivateAudioSession(): Promise<void> {
  await setIsAudioActiveAsync(false).catch(console.warn);
  await setAudioModeAsync({ allowsRecording: false }).catch(console.warn);
}

/** A failure must not stop the app from launching. */
function deleteRecordingDirectory(): void {
  try {
    const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
    if (directory.exists) directory.delete();
  } catch (error) {
    console.warn(error);
  }
}
