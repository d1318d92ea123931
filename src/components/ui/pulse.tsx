import type { ReactNode } from "react";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

interface PulseProps {
  children: ReactNode;
  delayMs?: number;
}

/** Fades its children out and in for as long as it is mounted. */
export function Pulse({ children, delayMs = 0 }: PulseProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        animations.frame,
        !isMotionReduced && [animations.pulse, { animationDelay: delayMs }],
      ]}
    >
      {children}
    </Animated.View>
  );
}

const animations = css.create({
  frame: { flexGrow: 1 },
  pulse: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.35 } },
    animationDirection: "alternate",
    animationDuration: 700,
    animationIterationCount: "infinite",
  },
});
