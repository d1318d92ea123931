import type { Dictation } from "@/adapters/dictation";

export function createFakeDictation(): Dictation {
  return {
    startRecording: async () => ({
      transcribe: async () => "Run the tests",
      dispose: async () => {},
    }),
  };
}
