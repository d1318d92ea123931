import { useRef } from "react";

import { useCopyText } from "@/hooks/use-copy-text";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import type { TranscriptEntry } from "@/lib/protocol/records";

export type CopyableContent = string | TranscriptEntry;

/** Returns a function that copies the whole text. It downloads the rest of a truncated entry first. */
export function useCopyContent(): (content: CopyableContent) => void {
  const { toasts } = useStores();
  const { transcripts } = useServer();
  const copyText = useCopyText();
  const loadingEntryId = useRef<string>(undefined);

  return (content) => {
    if (typeof content === "string") return copyText(content);
    if (!content.fullTextLength) return copyText(content.text);
    toasts.showToast("Loading all of it to copy…");
    if (loadingEntryId.current === content.id) return;
    loadingEntryId.current = content.id;
    void transcripts
      .fetchEntryText(content)
      .then(copyText, toasts.showError)
      .finally(() => (loadingEntryId.current = undefined));
  };
}
