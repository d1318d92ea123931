import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { applyOpacity, colors, radius, spacing, type ColorName } from "@/constants/theme";

import { Text } from "./text";

interface BadgeProps {
  label: string;
  color: ColorName;
  icon: ReactNode;
}

export function Badge({ label, color, icon }: BadgeProps): ReactNode {
  return (
    <View style={styles.badge(color)}>
      {icon}
      <Text color={color} maxFontSizeMultiplier={1.3} numberOfLines={1} variant="badge">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: (color: ColorName) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingLeft: 6,
    paddingRight: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.sm,
    backgroundColor: applyOpacity(colors[color], 0.12),
  }),
});
