import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Text } from "@/components/ui/text";
import { sizes } from "@/constants/theme";
import { useIsConnected } from "@/hooks/use-server";
import type { TranscriptStore } from "@/state/transcript/transcript-store";

/** The placeholder for the entries that precede the first row. */
export function OlderEntriesHeader({ transcript }: { transcript: TranscriptStore }): ReactNode {
  const isConnected = useIsConnected();
  const window = useSelector(transcript.window$.get);
  const state = useSelector(transcript.olderPageState$.get);
  const hasSyncError = useSelector(() => transcript.error$.get() !== undefined);

  // The header keeps its height, because removing it would shift the list away from its end.
  if (window ? !window.hasOlder : hasSyncError) return <View style={styles.header} />;
  return (
    <View style={styles.header}>
      {isConnected ? (
        <Button
          isLoading={!window || state === "loading"}
          label={state === "failed" ? "Couldn't load earlier messages. Retry" : "Earlier messages"}
          onPress={transcript.loadOlderPage}
          variant="plainMuted"
        />
      ) : (
        <Text color="textSecondary" style={styles.note} variant="caption">
          Earlier messages need a connection.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, justifyContent: "center" },
  note: { textAlign: "center" },
});
