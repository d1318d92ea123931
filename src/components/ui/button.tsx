import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { applyOpacity, colors, radius, sizes, spacing, type ColorName } from "@/constants/theme";

import { Icon, type IconSource } from "./icon";
import { Spinner } from "./spinner";
import { Text } from "./text";
import { Touchable } from "./touchable";

const TEXT_COLOR_BY_VARIANT = {
  primary: "textInverse",
  secondary: "text",
  danger: "danger",
  plain: "text",
  plainMuted: "textSecondary",
  plainDanger: "danger",
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLOR_BY_VARIANT;
  icon?: IconSource;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Disables the button without changing its look, for a state too brief to show. */
  isProtected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  isProtected = false,
  style,
}: ButtonProps): ReactNode {
  const color = isDisabled ? "textDisabled" : TEXT_COLOR_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={label}
      disabled={isDisabled || isLoading || isProtected}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isDisabled && variant === "primary" && styles.secondary,
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={color} size={16} />
      ) : (
        icon && <Icon color={color} size={16} source={icon} />
      )}
      <Text
        color={color}
        style={styles.label}
        variant={variant === "plainMuted" ? "body" : "heading"}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const plainStyle = { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md, borderWidth: 0 };

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  label: { flexShrink: 1, textAlign: "center" },
  primary: { backgroundColor: colors.text, borderColor: colors.text },
  secondary: { backgroundColor: colors.softFill, borderColor: colors.border },
  danger: {
    backgroundColor: applyOpacity(colors.danger, 0.12),
    borderColor: applyOpacity(colors.danger, 0.24),
  },
  plain: plainStyle,
  plainMuted: plainStyle,
  plainDanger: plainStyle,
});
