import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import type { ViewState } from "@/lib/terminal/page-events";

const MESSAGES = {
  idle: undefined,
  loading: "Loading earlier lines…",
  failed: "Couldn't load earlier lines. Swipe to try again.",
  outdated: "The terminal has changed. Go to the bottom to refresh.",
} as const;

export function HistoryNotice({ status }: { status: ViewState["historyStatus"] }): ReactNode {
  const message = MESSAGES[status];
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View style={styles.layer}>
      <Card style={styles.notice}>
        {status === "loading" && <Spinner color="textSecondary" size={14} />}
        <Text color="textSecondary" style={styles.text} variant="caption">
          {message}
        </Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    top: spacing.lg,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  notice: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flexShrink: 1 },
});
