import {
  ExpoSpeechRecognitionModule as speech,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition";
import { Platform } from "react-native";

import { clamp } from "@/lib/terminal/grid";

import {
  DictationError,
  LEVEL_INTERVAL_MS,
  type DictationErrorCode,
  type DictationOptions,
  type Recording,
} from "../dictation";
import { preventScreenLock } from "./phone-screen-lock";

/** Android opens the microphone before the recogniser is ready, so a stalled start must end. */
export const START_TIMEOUT_MS = 10_000;
/** A recogniser that has received no speech since its last result may never report its end. */
export const END_TIMEOUT_MS = 3000;
/** `volumechange` ranges from -2 to 10, and a value below 0 is inaudible. */
const MAX_VOLUME = 10;

const ERROR_CODE_BY_NATIVE_CODE: Partial<
  Record<ExpoSpeechRecognitionErrorCode, DictationErrorCode>
> = {
  "audio-capture": "microphoneUnavailable",
  busy: "microphoneUnavailable",
  interrupted: "microphoneUnavailable",
  "language-not-supported": "unsupportedLanguage",
  "no-speech": "noSpeech",
  "speech-timeout": "noSpeech",
  // The microphone permission has been granted, so both of these concern the recogniser.
  "not-allowed": "recognizerDisabled",
  "service-not-allowed": "recognizerDisabled",
};

/** Adapts the module's global events to one `Recording`. Resolves once it is listening. */
export async function startRecognition(
  locale: string,
  { onLevel, onPartialText, onInterrupt }: DictationOptions,
): Promise<Recording> {
  let phase: "starting" | "listening" | "stopping" | "ended" = "starting";
  let finalText = "";
  let interimText = "";
  let failure: DictationError | undefined;
  let resolveStart: (isListening: boolean) => void;
  let resolveEnd: () => void;
  const started = new Promise<boolean>((resolve) => (resolveStart = resolve));
  const ended = new Promise<void>((resolve) => (resolveEnd = resolve));
  const getText = (): string => `${finalText} ${interimText}`.trim();

  const allowScreenLock = preventScreenLock();
  const subscriptions = [
    speech.addListener("start", () => {
      phase = "listening";
      resolveStart(true);
    }),
    speech.addListener("volumechange", ({ value }) => onLevel(clamp(value / MAX_VOLUME, 0, 1))),
    // In continuous mode each final result is one segment, and the next result starts afresh.
    speech.addListener("result", ({ isFinal, results }) => {
      interimText = results[0]?.transcript.trim() || interimText;
      if (isFinal) [finalText, interimText] = [getText(), ""];
      onPartialText(getText());
    }),
    speech.addListener("error", ({ error, message }) => {
      if (error === "aborted") return;
      failure = new DictationError(ERROR_CODE_BY_NATIVE_CODE[error] ?? "recognizerFailed", message);
      // iOS sends no "end" event if it cannot create the recogniser.
      if (phase === "starting") handleEnd();
    }),
    speech.addListener("end", handleEnd),
  ];

  function handleEnd(): void {
    const isInterrupted = phase === "listening";
    phase = "ended";
    for (const subscription of subscriptions) subscription.remove();
    allowScreenLock();
    deactivateAudioSession();
    resolveStart(false);
    resolveEnd();
    if (isInterrupted) onInterrupt();
  }

  function handleTimeout(): void {
    speech.abort();
    handleEnd();
  }

  async function endRecognition(method: "stop" | "abort"): Promise<void> {
    if (phase === "ended") return;
    phase = "stopping";
    speech[method]();
    const timer = setTimeout(handleTimeout, END_TIMEOUT_MS);
    await ended;
    clearTimeout(timer);
  }

  const startTimer = setTimeout(handleTimeout, START_TIMEOUT_MS);
  speech.start({
    lang: locale,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
  });
  const isListening = await started;
  clearTimeout(startTimer);
  if (!isListening) {
    throw failure ?? new DictationError("recognizerFailed", 'no "start" event was received');
  }

  return {
    async transcribe() {
      await endRecognition("stop");
      if (failure && !getText()) throw failure;
      return getText();
    },
    dispose: () => endRecognition("abort"),
  };
}

/** The module leaves iOS's audio session active, which keeps other apps' audio paused. */
function deactivateAudioSession(): void {
  if (Platform.OS !== "ios") return;
  try {
    speech.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch (error) {
    console.warn(error);
  }
}
