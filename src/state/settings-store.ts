import { z } from "zod";

import { clamp, MAX_FONT_SIZE, MIN_FONT_SIZE } from "@/lib/terminal/grid";

import type { Persistence } from "./persistence";
import type { ReadonlyValue } from "./value";

/** A missing or damaged field takes its default and does not affect the other fields. */
const settingsSchema = z.object({
  notifyFinished: z.boolean().catch(true),
  notifyNeedsInput: z.boolean().catch(true),
  isKeepAliveEnabled: z.boolean().catch(true),
  dictationDefault: z.enum(["device", "server"]).catch("device"),
  fontSize: z.int().min(MIN_FONT_SIZE).max(MAX_FONT_SIZE).catch(13),
});

export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsStore {
  settings$: ReadonlyValue<Settings>;
  /** Clamps `fontSize` to its range. */
  updateSettings: (changes: Partial<Settings>) => void;
}

export function createSettingsStore(persistence: Persistence): SettingsStore {
  const settings$ = persistence.createStoredValue(
    "settings",
    settingsSchema,
    settingsSchema.parse({}),
  );
  return {
    settings$,
    updateSettings(changes) {
      const settings = { ...settings$.peek(), ...changes };
      const fontSize = clamp(Math.round(settings.fontSize), MIN_FONT_SIZE, MAX_FONT_SIZE);
      settings$.set({ ...settings, fontSize });
    },
  };
}
