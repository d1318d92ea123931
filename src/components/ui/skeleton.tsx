import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, spacing } from "@/constants/theme";

import { Pulse } from "./pulse";

/** Fills a screen until its first data arrives. `children` have the shape of that data. */
export function Skeleton({ children }: { children: ReactNode }): ReactNode {
  return (
    <View accessible aria-label="Loading" role="progressbar" style={styles.frame}>
      <Pulse>
        <View style={styles.shapes}>{children}</View>
      </Pulse>
    </View>
  );
}

interface SkeletonBarProps {
  width: DimensionValue;
  height: number;
}

export function SkeletonBar({ width, height }: SkeletonBarProps): ReactNode {
  return <View style={styles.bar(width, height)} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, paddingHorizontal: spacing.lg, overflow: "hidden" },
  shapes: { flexGrow: 1, gap: 10 },
  bar: (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: radius.full,
    backgroundColor: colors.softFill,
  }),
});
