import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { durations } from "@/constants/theme";

import { Icon } from "./icon";

/** Turns to point down when its row expands. In a recycled row, give it the row's key. */
export function Chevron({ isExpanded, size }: { isExpanded: boolean; size?: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={{
        transform: [{ rotate: isExpanded ? "90deg" : "0deg" }],
        transitionProperty: "transform",
        transitionDuration: isMotionReduced ? 0 : durations.transitionMs,
      }}
    >
      <Icon color="textSecondary" size={size} source={ChevronRight} />
    </Animated.View>
  );
}
