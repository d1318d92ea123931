import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { sizes, spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { useIsConnected } from "@/hooks/use-server";
import { formatClockTime, formatElapsedTime } from "@/lib/format";
import type { Session } from "@/lib/protocol/records";

import { PulsingDots } from "./PulsingDots";

/** Ends the transcript with what the agent is doing, or how its turn ended. */
export function StatusRow({ session }: { session: Session }): ReactNode {
  const isConnected = useIsConnected();
  const now = useNow();
  return (
    <View style={styles.row}>
      {session.status === "running" && isConnected && <PulsingDots />}
      <Text
        color={session.status === "error" ? "danger" : "textSecondary"}
        style={styles.text}
        variant="metadata"
      >
        {describeTurn(session, isConnected, now)}
      </Text>
    </View>
  );
}

function describeTurn(
  { status, statusChangedAt }: Session,
  isConnected: boolean,
  now: number,
): string {
  const time = formatClockTime(statusChangedAt, now);
  if (status === "finished") return `Finished at ${time}`;
  if (status === "error") return `Failed at ${time}. Reply to try again.`;
  if (status === "needsInput") return "Waiting for you. Reply, or open the terminal.";
  if (!isConnected) return "Was working when last synced";
  const elapsedTime = formatElapsedTime(statusChangedAt, now);
  return elapsedTime === "now" ? "Working…" : `Working for ${elapsedTime}…`;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingTop: spacing.sm,
  },
  text: { flexShrink: 1, textAlign: "center" },
});
