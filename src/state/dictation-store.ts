import { DictationError, type DictationSource, type Recording } from "@/adapters/dictation";
import { INPUT_PROTECTION_MS } from "@/constants/input-protection";
import { ApiError } from "@/lib/protocol/api-error";
import { MAX_RECORDING_MS } from "@/lib/protocol/limits";
import { createTaskQueue } from "@/lib/task-queue";

import type { ServerContext } from "./server/server-context";
import { createValue, type ReadonlyValue } from "./value";

export const LEVEL_COUNT = 42;
/** A change of source restarts the recording, so a longer one is protected from an accidental tap. */
export const SOURCE_LOCK_DELAY_MS = 10_000;

export type StopReason = "user" | "interruption" | "timeLimit";

export type DictationState =
  | { type: "starting" | "transcribing" | "sent" | "discarded" }
  | { type: "modelDownloading" | "modelScheduled" | "modelInstalled" }
  | { type: "recording"; startedAt: number }
  | { type: "review"; text: string; stopReason: StopReason }
  /** The audio is kept, so `retryUpload` needs no new recording. */
  | { type: "uploadFailed"; error: unknown }
  | { type: "failed"; error: unknown };

/** Returns undefined if it took `text`, and otherwise a sentence that tells the user why not. */
export type SendText = (text: string) => string | undefined;

/** One dictation, from the first recording to Send or Discard. No method rejects. */
export interface DictationStore {
  source$: ReadonlyValue<DictationSource>;
  state$: ReadonlyValue<DictationState>;
  /** The latest `LEVEL_COUNT` levels, oldest first. */
  levels$: ReadonlyValue<number[]>;
  partialText$: ReadonlyValue<string>;
  /** Tracked. False while a change of source would discard more than a few words. */
  canChangeSource: () => boolean;
  /** Tracked. True from `INPUT_PROTECTION_MS` after the review begins until the text is sent. */
  canSend: () => boolean;
  /** Discards the current recording, if there is one. */
  startRecording: (source?: DictationSource) => Promise<void>;
  stopRecording: () => Promise<void>;
  retryUpload: () => Promise<void>;
  downloadModel: () => Promise<void>;
  /** Does nothing unless `canSend`. Returns the refusal of `send`, after which the review stays. */
  sendText: (text: string, send: SendText) => string | undefined;
  discard: () => void;
}

export function createDictationStore(
  { adapters, request, toasts }: Pick<ServerContext, "adapters" | "request" | "toasts">,
  initialSource: DictationSource,
): DictationStore {
  const source$ = createValue(initialSource);
  const state$ = createValue<DictationState>({ type: "starting" });
  const levels$ = createValue<number[]>([]);
  const partialText$ = createValue("");
  const isLongRecording$ = createValue(false);
  const canSend$ = createValue(false);
  let recording: Recording | undefined;
  let stopReason: StopReason = "user";
  /** The timers and subscriptions of the current state. */
  const stateDisposers: (() => void)[] = [];
  /** The microphone serves one recording at a time, so starts and disposals run in order. */
  const enqueue = createTaskQueue();

  /** Returns a function that is true until the next transition, to detect a stale result. */
  function setState(state: DictationState): () => boolean {
    for (const dispose of stateDisposers.splice(0)) dispose();
    isLongRecording$.set(false);
    canSend$.set(false);
    state$.set(state);
    return () => state$.peek() === state;
  }

  /** The next transition cancels the timeout. */
  function setStateTimeout(callback: () => void, delayMs: number): void {
    const timer = setTimeout(callback, delayMs);
    stateDisposers.push(() => clearTimeout(timer));
  }

  function disposeRecording(): void {
    enqueue(async () => {
      const previousRecording = recording;
      recording = undefined;
      return previousRecording?.dispose();
    }).catch(toasts.showError);
  }

  function startRecording(source = source$.peek()): Promise<void> {
    const isCurrent = setState({ type: "starting" });
    source$.set(source);
    disposeRecording();
    levels$.set([]);
    partialText$.set("");
    return enqueue(async () => (isCurrent() ? openMicrophone(source, isCurrent) : undefined)).catch(
      (error: unknown) => {
        if (isCurrent()) setState({ type: "failed", error });
      },
    );
  }

  async function openMicrophone(source: DictationSource, isCurrent: () => boolean): Promise<void> {
    let isRecording = (): boolean => false;
    recording = await adapters.dictation[source].startRecording({
      transcribeAudio: (audio) => request((api) => api.transcribeAudio(audio)),
      onLevel(level) {
        if (isRecording()) levels$.set([...levels$.peek(), level].slice(-LEVEL_COUNT));
      },
      onPartialText(text) {
        if (isRecording()) partialText$.set(text);
      },
      onInterrupt: () => void stopRecording("interruption"),
    });
    // The transition that made this start stale has also queued the recording's disposal.
    if (!isCurrent()) return;

    isRecording = setState({ type: "recording", startedAt: Date.now() });
    setStateTimeout(() => isLongRecording$.set(true), SOURCE_LOCK_DELAY_MS);
    setStateTimeout(() => stopRecording("timeLimit"), MAX_RECORDING_MS);
    const unsubscribe = adapters.lifecycle.subscribe((isForeground) => {
      if (!isForeground) void stopRecording("interruption");
    });
    stateDisposers.push(unsubscribe);
  }

  async function stopRecording(reason: StopReason): Promise<void> {
    if (state$.peek().type !== "recording") return;
    stopReason = reason;
    await transcribeRecording();
  }

  async function transcribeRecording(): Promise<void> {
    const isCurrent = setState({ type: "transcribing" });
    const result = await getTranscriptionResult();
    if (!isCurrent()) return;
    setState(result);
    // Send appears where Stop was, so the second tap of a double tap must not reach it.
    if (result.type === "review") setStateTimeout(() => canSend$.set(true), INPUT_PROTECTION_MS);
    if (result.type !== "uploadFailed") disposeRecording();
  }

  async function getTranscriptionResult(): Promise<DictationState> {
    try {
      const text = (await recording?.transcribe())?.trim();
      if (text) return { type: "review", text, stopReason };
      return { type: "failed", error: new DictationError("noSpeech", "transcription is empty") };
    } catch (error) {
      return { type: error instanceof ApiError ? "uploadFailed" : "failed", error };
    }
  }

  async function downloadModel(): Promise<void> {
    const isCurrent = setState({ type: "modelDownloading" });
    try {
      const isInstalled = await adapters.dictation[source$.peek()].downloadModel?.();
      // A download can take minutes, so the microphone opens only on another tap.
      if (isCurrent()) setState({ type: isInstalled ? "modelInstalled" : "modelScheduled" });
    } catch (error) {
      if (isCurrent()) setState({ type: "failed", error });
    }
  }

  return {
    source$,
    state$,
    levels$,
    partialText$,
    canChangeSource: () =>
      !isLongRecording$.get() && !["transcribing", "uploadFailed"].includes(state$.get().type),
    canSend: canSend$.get,
    startRecording,
    stopRecording: () => stopRecording("user"),
    async retryUpload() {
      if (state$.peek().type === "uploadFailed") await transcribeRecording();
    },
    downloadModel,
    sendText(text, send) {
      if (!canSend$.peek()) return undefined;
      const refusal = send(text.trim());
      if (refusal === undefined) setState({ type: "sent" });
      return refusal;
    },
    discard() {
      setState({ type: "discarded" });
      disposeRecording();
    },
  };
}
