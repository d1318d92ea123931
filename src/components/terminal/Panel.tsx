import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { type ColorName, colors } from "@/constants/theme";

interface PanelProps extends ViewProps {
  color: ColorName;
}

/** A section of the terminal screen. Its background and top border extend under the side insets. */
export function Panel({ color, style, ...props }: PanelProps): ReactNode {
  const insets = useSafeAreaInsets();
  return <View style={[styles.panel(color, insets.left, insets.right), style]} {...props} />;
}

const styles = StyleSheet.create({
  panel: (color: ColorName, leftInset: number, rightInset: number) => ({
    marginLeft: -leftInset,
    marginRight: -rightInset,
    paddingLeft: leftInset,
    paddingRight: rightInset,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors[color],
  }),
});
