import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, type ColorName } from "@/constants/theme";

import { Icon, type IconSource } from "./icon";

interface IconWellProps {
  source: IconSource;
  size: number;
  color?: ColorName;
}

/** A decorative icon on a round fill. */
export function IconWell({ source, size, color }: IconWellProps): ReactNode {
  return (
    <View style={styles.well(size)}>
      <Icon color={color} size={Math.round(size * 0.46)} source={source} />
    </View>
  );
}

const styles = StyleSheet.create({
  well: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.softFill,
  }),
});
