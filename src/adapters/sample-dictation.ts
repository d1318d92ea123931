import { LEVEL_INTERVAL_MS, type Dictation } from "./dictation";

const LEVELS = [
  0.2, 0.75, 0.9, 0.45, 0.3, 0.55, 0.25, 0.1, 0.35, 0.6, 1, 0.7, 0.15, 0.8, 0.5, 0.3, 0.4,
];
const TICKS_PER_WORD = 3;

/** Plays `text` back as if it were being spoken. It never uses the microphone. */
export function createSampleDictation(text: string): Dictation {
  const words = text.split(" ");
  return {
    async startRecording({ onLevel, onPartialText }) {
      let tickCount = 0;
      const timer = setInterval(() => {
        onLevel(LEVELS[tickCount++ % LEVELS.length] ?? 0);
        onPartialText(words.slice(0, Math.ceil(tickCount / TICKS_PER_WORD)).join(" "));
      }, LEVEL_INTERVAL_MS);
      return {
        async transcribe() {
          clearInterval(timer);
          return text;
        },
        dispose: async () => clearInterval(timer),
      };
    },
  };
}
