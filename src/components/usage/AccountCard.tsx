import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import type { Account } from "@/lib/protocol/records";

import { AgentChip } from "./AgentChip";
import { UsageBar } from "./UsageBar";

export function AccountCard({ account }: { account: Account }): ReactNode {
  const now = useNow();
  return (
    <View style={styles.item}>
      <Card style={styles.card}>
        <View style={styles.titleRow}>
          <Text numberOfLines={1} role="heading" style={styles.title} variant="heading">
            {account.label}
          </Text>
          <AgentChip agentTypeId={account.agentType} />
        </View>
        <View style={styles.windows}>
          {account.windows.map((window, index) => (
            <UsageBar key={index} now={now} window={window} />
          ))}
          {account.windows.length === 0 && (
            <Text color="textSecondary" variant="caption">
              No rate limits reported.
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: 10 },
  card: { gap: 10, paddingHorizontal: 14, paddingTop: spacing.md, paddingBottom: 14 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  title: { flex: 1 },
  windows: { gap: 14 },
});
