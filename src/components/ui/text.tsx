import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, typography, type ColorName } from "@/constants/theme";

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
}

export function Text({ variant = "body", color = "text", style, ...props }: TextProps): ReactNode {
  return <NativeText style={[styles.text(variant, color), style]} {...props} />;
}

const styles = StyleSheet.create({
  text: (variant: keyof typeof typography, color: ColorName) => ({
    ...typography[variant],
    color: colors[color],
  }),
});
