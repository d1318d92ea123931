import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Dot } from "@/components/ui/dot";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { MAX_RECORDING_MS } from "@/lib/protocol/limits";

const COUNTDOWN_MS = 30_000;

/** Shows the elapsed time, and the remaining time when the limit is near. */
export function RecordingTimer({ startedAt }: { startedAt: number }): ReactNode {
  const elapsedMs = useNow(250) - startedAt;
  const remainingMs = MAX_RECORDING_MS - elapsedMs;
  const isNearLimit = remainingMs <= COUNTDOWN_MS;
  return (
    <View accessible role="timer" style={styles.timer}>
      <Dot color="negative" />
      <Text color={isNearLimit ? "warning" : "textSecondary"} variant="metadata">
        {isNearLimit ? `${formatDuration(remainingMs)} left` : formatDuration(elapsedMs)}
      </Text>
    </View>
  );
}

function formatDuration(durationMs: number): string {
  const secondCount = Math.max(0, Math.floor(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}

const styles = StyleSheet.create({
  timer: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
});
