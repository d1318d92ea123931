import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { formatClockTime } from "@/lib/format";
import type { Session } from "@/lib/protocol/records";

/** Says how the agent's turn ended. */
export function StatusRow({ session }: { session: Session }): ReactNode {
  const time = formatClockTime(session.statusChangedAt, useNow());
  const isError = session.status === "error";
  return (
    <Text color={isError ? "danger" : "textSecondary"} style={styles.text} variant="metadata">
      {describeTurnEnd(session, time)}
    </Text>
  );
}

function describeTurnEnd({ status }: Session, time: string): string {
  if (status === "finished") return `Finished at ${time}`;
  if (status === "error") return `Failed at ${time}. Reply to try again.`;
  return "Waiting for you. Reply, or open the terminal.";
}

const styles = StyleSheet.create({
  text: { paddingTop: spacing.lg, paddingBottom: 6, textAlign: "center" },
});
