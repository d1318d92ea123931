import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, sizes, type ColorName } from "@/constants/theme";

import { Icon, type IconSource } from "./icon";
import { Touchable } from "./touchable";

const ICON_COLOR_BY_VARIANT = {
  round: "text",
  primary: "textInverse",
  plain: "text",
  plainMuted: "textSecondary",
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLOR_BY_VARIANT;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = "round",
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const isPrimary = variant === "primary" && !isDisabled;
  const isRound = variant === "round" || variant === "primary";
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.target}>
      <View style={[styles.face, isRound && styles.round, isPrimary && styles.primary]}>
        <Icon color={isDisabled ? "textDisabled" : ICON_COLOR_BY_VARIANT[variant]} source={icon} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
  face: {
    width: sizes.roundButton,
    height: sizes.roundButton,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  round: { backgroundColor: colors.softFill, borderColor: colors.border, borderWidth: 1 },
  primary: { backgroundColor: colors.text },
});
