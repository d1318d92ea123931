import { router } from "expo-router";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useServer } from "@/hooks/use-server";
import type { WindowEntry } from "@/lib/transcript/entry-window";

interface EntryOverflowProps {
  entry: WindowEntry;
  /** True if the row shows only the start of the entry's text. */
  isClipped: boolean;
}

/** Leads to the part of an entry that its row does not show. */
export function EntryOverflow({ entry, isClipped }: EntryOverflowProps): ReactNode {
  const { profileId } = useServer();
  if (!isClipped) return <TruncationNote entry={entry} />;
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

export function TruncationNote({ entry }: { entry: WindowEntry }): ReactNode {
  if (!entry.isTruncated) return null;
  return (
    <Text color="textSecondary" style={styles.note} variant="caption">
      Only the start is saved on this phone. The rest loads when you're online.
    </Text>
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.md, textAlign: "center" },
});
