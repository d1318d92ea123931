import { applyOpacity, colors } from "@/constants/theme";

export type Tone = "neutral" | "warning" | "danger" | "success";

/** Returns the fill and border of a card or banner. */
export function getToneColors(tone: Tone): { backgroundColor: string; borderColor: string } {
  if (tone === "neutral") return { backgroundColor: colors.surface, borderColor: colors.border };
  return {
    backgroundColor: applyOpacity(colors[tone], 0.07),
    borderColor: applyOpacity(colors[tone], 0.28),
  };
}
