import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { sizes, spacing } from "@/constants/theme";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

interface MenuItemProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

/** One action of a `RowCard` in a sheet. */
export function MenuItem({
  icon,
  label,
  onPress,
  isDestructive,
  isDisabled,
}: MenuItemProps): ReactNode {
  const enabledColor = isDestructive ? "danger" : "text";
  const color = isDisabled ? "textDisabled" : enabledColor;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      feedback="fill"
      onPress={onPress}
      style={styles.item}
    >
      <Icon color={color} source={icon} />
      <Text color={color} style={styles.label} variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  label: { flex: 1 },
});
