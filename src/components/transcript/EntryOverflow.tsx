import { router } from "expo-router";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import type { ReactNode } from "react";

import { Button } from "@/components/ui/button";
import { useServer } from "@/hooks/use-server";
import type { TranscriptEntry } from "@/lib/protocol/records";

interface EntryOverflowProps {
  entry: TranscriptEntry;
  /** True if the row shows only the start of the entry's text. */
  isClipped: boolean;
}

/** Leads to the part of an entry that its row does not show. */
export function EntryOverflow({ entry, isClipped }: EntryOverflowProps): ReactNode {
  const { profileId } = useServer();
  if (!isClipped && !entry.fullTextLength) return null;
  const params = { profileId, sessionId: entry.sessionId, entryId: entry.id };
  return (
    <Button
      icon={Maximize2}
      label="Show all"
      onPress={() => router.navigate({ pathname: "/transcript-entry", params })}
      variant="plain"
    />
  );
}
