import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Skeleton } from "@/components/ui/skeleton";
import { colors, radius, spacing } from "@/constants/theme";

export function TranscriptSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View style={styles.list}>
        <View style={[styles.bubble("64%", 62), styles.user]} />
        <View style={styles.bubble("100%", 120)} />
        <View style={[styles.bubble("44%", 42), styles.user]} />
        <View style={styles.bubble("100%", 84)} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    justifyContent: "flex-end",
    gap: spacing.xl,
    paddingBottom: spacing.xs,
  },
  bubble: (width: DimensionValue, height: number) => ({
    width,
    height,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  }),
  user: { alignSelf: "flex-end", backgroundColor: colors.selected },
});
