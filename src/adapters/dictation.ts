export type DictationSource = "device" | "server";

/** How often a recording calls `onLevel`. */
export const LEVEL_INTERVAL_MS = 100;

export interface DictationOptions {
  /** Uploads audio to the user's server. Only the server source calls it. */
  transcribeAudio(audio: Blob): Promise<string>;
  /** `level` is between 0 and 1. */
  onLevel(level: number): void;
  /** Receives all the text that has been recognised so far. */
  onPartialText(text: string): void;
  /** The system ended the recording, for example for a phone call. */
  onInterrupt(): void;
}

export interface Recording {
  /** Stops recording and resolves to the text. It can be called again after a failed upload. */
  transcribe(): Promise<string>;
  /** Stops recording and deletes the audio. Resolves once the microphone is released. */
  dispose(): Promise<void>;
}

export interface Dictation {
  /** Asks for permission if necessary. No callback of `options` is called before it resolves. */
  startRecording(options: DictationOptions): Promise<Recording>;
  /** Resolves `modelMissing`. Resolves to false if the system finishes the download later. */
  downloadModel?(): Promise<boolean>;
}

export type DictationSources = Record<DictationSource, Dictation>;

export type DictationErrorCode =
  | "permissionDenied"
  | "unsupportedDevice"
  | "unsupportedLanguage"
  | "recognizerDisabled"
  | "recognizerFailed"
  | "modelMissing"
  | "modelDownloadFailed"
  | "microphoneUnavailable"
  | "noSpeech";

/** A failure on the phone. A failed upload is an `ApiError` instead. */
export class DictationError extends Error {
  override readonly name = "DictationError";
  readonly code: DictationErrorCode;

  constructor(code: DictationErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
