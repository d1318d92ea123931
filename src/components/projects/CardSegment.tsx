import type { ReactNode } from "react";
import { View, type ViewStyle } from "react-native";
import Animated, { type CSSStyle } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius } from "@/constants/theme";

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  animation: CSSStyle<ViewStyle> | undefined;
  children: ReactNode;
}

/** One list row of a card. Consecutive segments join into one bordered card. */
export function CardSegment({ isFirst, isLast, animation, children }: CardSegmentProps): ReactNode {
  return (
    <Animated.View style={animation}>
      <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { marginBottom: 10, borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
});
