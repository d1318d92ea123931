import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, type ColorName } from "@/constants/theme";

export function Dot({ color }: { color: ColorName }): ReactNode {
  return <View style={styles.dot(color)} />;
}

const styles = StyleSheet.create({
  dot: (color: ColorName) => ({
    width: 8,
    height: 8,
    borderRadius: radius.full,
    backgroundColor: colors[color],
  }),
});
