import { INPUT_PROTECTION_MS } from "@/constants/input-protection";

import { useHasElapsed } from "./use-has-elapsed";

/** Returns true while a tap on the newly mounted component was probably aimed at what it replaced. */
export function useIsInputProtected(): boolean {
  return !useHasElapsed(INPUT_PROTECTION_MS);
}
