import type { ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { RowCard } from "@/components/ui/card";
import { Skeleton, SkeletonBar } from "@/components/ui/skeleton";
import { sizes, spacing } from "@/constants/theme";

/** The title width of each row of each card. */
const CARDS: DimensionValue[][] = [
  ["42%", "52%", "64%", "34%"],
  ["30%", "56%", "26%"],
];

export function ProjectsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {CARDS.map((titleWidths, cardIndex) => (
        <RowCard key={cardIndex}>
          {titleWidths.map((width, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {rowIndex > 0 && <SkeletonBar height={32} width={32} />}
              <View style={styles.lines}>
                <SkeletonBar height={12} width={width} />
                <SkeletonBar height={8} width="46%" />
              </View>
            </View>
          ))}
        </RowCard>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: {
    height: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  lines: { flex: 1, gap: spacing.sm },
});
