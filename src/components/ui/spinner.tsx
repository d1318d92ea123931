import LoaderCircle from "lucide-react-native/icons/loader-circle";
import type { ReactNode } from "react";
import Animated, { css, useReducedMotion } from "react-native-reanimated";

import type { ColorName } from "@/constants/theme";

import { Icon } from "./icon";

interface SpinnerProps {
  size?: number;
  color?: ColorName;
}

export function Spinner({ size, color }: SpinnerProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={isMotionReduced ? undefined : animations.rotation}>
      <Icon color={color} size={size} source={LoaderCircle} />
    </Animated.View>
  );
}

const animations = css.create({
  rotation: {
    animationName: {
      from: { transform: [{ rotate: "0deg" }] },
      to: { transform: [{ rotate: "360deg" }] },
    },
    animationDuration: 1200,
    animationIterationCount: "infinite",
    animationTimingFunction: "linear",
  },
});
