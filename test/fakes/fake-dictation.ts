import type { Dictation, DictationOptions } from "@/adapters/dictation";
import { createSampleDictation } from "@/adapters/sample-dictation";

export const DICTATED_TEXT = "Run the tests";

/** Returns fixed text. With `isUploading`, the text comes from the server's endpoint instead. */
export function createFakeDictation({ text = DICTATED_TEXT, isUploading = false } = {}) {
  const openRecordings = new Set<DictationOptions>();
  let startCount = 0;

  const dictation: Dictation = {
    async startRecording(options) {
      const recording = await createSampleDictation(text).startRecording(options);
      startCount++;
      openRecordings.add(options);
      return {
        async transcribe() {
          const result = await recording.transcribe();
          return isUploading ? options.transcribeAudio(new Blob(["audio"])) : result;
        },
        async dispose() {
          await recording.dispose();
          openRecordings.delete(options);
        },
      };
    },
  };

  return {
    ...dictation,
    getStartCount: () => startCount,
    /** The number of recordings that still hold the microphone or their audio. */
    getOpenCount: () => openRecordings.size,
    interrupt: () => openRecordings.forEach((options) => options.onInterrupt()),
  };
}
