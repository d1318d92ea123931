import type { ReactNode } from "react";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import { durations } from "@/constants/theme";

/** Fades its row in when `isActive` turns true. A recycled row is not mounted, so `entering` would not run. */
export function Reveal({
  isActive,
  children,
}: {
  isActive: boolean;
  children: ReactNode;
}): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={[animations.row, isActive && !isMotionReduced && animations.reveal]}>
      {children}
    </Animated.View>
  );
}

const animations = css.create({
  row: { flex: 1, flexDirection: "row" },
  reveal: {
    animationName: { from: { opacity: 0, transform: [{ translateY: -8 }] } },
    animationDuration: durations.transitionMs,
    animationTimingFunction: "ease-out",
  },
});
