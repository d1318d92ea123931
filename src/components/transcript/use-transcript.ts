import { useSelector } from "@legendapp/state/react";
import { useLayoutEffect } from "react";

import { useServer } from "@/hooks/use-server";
import type { TranscriptStore } from "@/state/transcript/transcript-store";

/** Keeps the transcript open while mounted. It is undefined only before the first layout effect. */
export function useTranscript(sessionId: string): TranscriptStore | undefined {
  const { transcripts } = useServer();
  useLayoutEffect(() => transcripts.openTranscript(sessionId), [transcripts, sessionId]);
  return useSelector(() => transcripts.getTranscript(sessionId));
}
