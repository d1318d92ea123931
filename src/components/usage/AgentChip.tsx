import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { applyOpacity, colors, radius, spacing, type ColorName } from "@/constants/theme";
import { useAgentName, useServer } from "@/hooks/use-server";

/** Assigned in the order of the server's agent types, because a hash could give two the same. */
const CHIP_COLORS: ColorName[] = ["violet", "teal", "pink", "sand", "info"];

export function AgentChip({ agentTypeId }: { agentTypeId: string }): ReactNode {
  const { accounts } = useServer();
  const name = useAgentName(agentTypeId);
  const index = useSelector(
    () => accounts.list$.get()?.agentTypes.findIndex(({ id }) => id === agentTypeId) ?? -1,
  );
  const color = CHIP_COLORS[index % CHIP_COLORS.length] ?? "textSecondary";

  return (
    <View style={styles.chip(color)}>
      <Text color={color} maxFontSizeMultiplier={1.3} numberOfLines={1} variant="metadata">
        {name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: (color: ColorName) => ({
    maxWidth: "50%",
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: applyOpacity(colors[color], 0.32),
  }),
});
