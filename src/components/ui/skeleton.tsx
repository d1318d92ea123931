import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, spacing } from "@/constants/theme";

import { Card } from "./card";

const TITLE_WIDTHS: DimensionValue[] = ["42%", "30%", "52%", "36%"];

/** Placeholder cards, shown until the first data arrives. */
export function Skeleton(): ReactNode {
  return (
    <View accessible aria-label="Loading" role="progressbar" style={styles.list}>
      {TITLE_WIDTHS.map((width, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.bar(width, 14)} />
          <View style={styles.bar("68%", 10)} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: 10, paddingHorizontal: spacing.lg, overflow: "hidden" },
  card: { gap: spacing.sm, padding: 14 },
  bar: (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: radius.sm,
    backgroundColor: colors.softFill,
  }),
});
