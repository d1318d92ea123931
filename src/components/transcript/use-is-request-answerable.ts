import { useEffect, useState } from "react";

import { INPUT_PROTECTION_MS } from "@/constants/input-protection";

/**
 * Returns false for a moment after one input request succeeds another, because a tap in that moment
 * was intended for the previous request.
 */
export function useIsRequestAnswerable(inputRequestId: string | undefined): boolean {
  const [answerableId, setAnswerableId] = useState(inputRequestId);
  if (answerableId === undefined && inputRequestId !== undefined) setAnswerableId(inputRequestId);
  useEffect(() => {
    const timer = setTimeout(() => setAnswerableId(inputRequestId), INPUT_PROTECTION_MS);
    return () => clearTimeout(timer);
  }, [inputRequestId]);
  return answerableId === inputRequestId;
}
