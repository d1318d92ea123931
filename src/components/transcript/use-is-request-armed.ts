import { useEffect, useState } from "react";

/** Longer than a reaction time or a double tap, and shorter than reading a question. */
export const ARMING_DELAY_MS = 700;

/**
 * Returns false for a moment after one input request succeeds another, because a tap in that moment
 * was aimed at the previous request.
 */
export function useIsRequestArmed(inputRequestId: string | undefined): boolean {
  const [settledId, setSettledId] = useState(inputRequestId);
  if (settledId === undefined && inputRequestId !== undefined) setSettledId(inputRequestId);
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(inputRequestId), ARMING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [inputRequestId]);
  return settledId === inputRequestId;
}
