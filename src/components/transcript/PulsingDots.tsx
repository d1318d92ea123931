import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { css, useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { Dot } from "@/components/ui/dot";

const DELAYS_MS = [0, 200, 400];

export function PulsingDots(): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.dots}>
      {DELAYS_MS.map((animationDelay) => (
        <Animated.View
          key={animationDelay}
          style={isMotionReduced ? undefined : [animations.pulse, { animationDelay }]}
        >
          <Dot color="info" />
        </Animated.View>
      ))}
    </View>
  );
}

const animations = css.create({
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.3 } },
    animationDirection: "alternate",
    animationDuration: 600,
    animationIterationCount: "infinite",
  },
});

const styles = StyleSheet.create({
  dots: { flexDirection: "row", gap: 3, transform: [{ scale: 0.75 }] },
});
