export type DictationSource = "device" | "server";

export interface DictationOptions {
  /** Uploads audio to the active server. Only the server source calls it. */
  transcribeAudio(audio: Blob): Promise<string>;
  /** `level` is between 0 and 1. */
  onLevel(level: number): void;
  onPartialText(text: string): void;
  /** The system ended the recording, for example for a phone call. */
  onInterrupt(): void;
}

export interface Recording {
  /** Stops recording and resolves to the text. It can be called again after a failed upload. */
  transcribe(): Promise<string>;
  /** Stops recording and deletes the audio. */
  dispose(): Promise<void>;
}

export interface Dictation {
  startRecording(options: DictationOptions): Promise<Recording>;
}

export type DictationSources = Record<DictationSource, Dictation>;
