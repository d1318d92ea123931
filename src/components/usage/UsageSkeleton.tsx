import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { Skeleton, SkeletonBar } from "@/components/ui/skeleton";
import { spacing } from "@/constants/theme";

const TITLE_WIDTHS = ["24%", "32%", "20%"] as const;

export function UsageSkeleton(): ReactNode {
  return (
    <Skeleton>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={styles.card}>
          <SkeletonBar height={14} width={width} />
          <WindowSkeleton />
          <WindowSkeleton />
        </Card>
      ))}
    </Skeleton>
  );
}

function WindowSkeleton(): ReactNode {
  return (
    <View style={styles.window}>
      <SkeletonBar height={12} width="18%" />
      <SkeletonBar height={8} width="100%" />
      <SkeletonBar height={10} width="36%" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 20, paddingHorizontal: 14, paddingVertical: spacing.lg },
  window: { gap: 11 },
});
