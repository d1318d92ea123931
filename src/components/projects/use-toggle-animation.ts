import { useEffect, useState } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { useReducedMotion, type CSSStyle } from "react-native-reanimated";

import { durations, sizes } from "@/constants/theme";

import type { ProjectListRow } from "./project-rows";

interface Toggle {
  groupIndex: number;
  /** Where the rows of the later projects start, relative to their new position. */
  offset: number;
}

interface ToggleAnimation {
  startAnimation: (groupIndex: number, addedRowCount: number) => void;
  getRowAnimation: (row: ProjectListRow) => CSSStyle<ViewStyle> | undefined;
}

const TIMING = { animationDuration: durations.transitionMs };
/** The sessions stay faint until the cards below have moved out of their way. */
const FADE: CSSStyle<ViewStyle> = {
  ...TIMING,
  animationName: { from: { opacity: 0 } },
  animationTimingFunction: "ease-in",
};

/**
 * Fades in the sessions of a toggled project, and slides the cards below it. The list's
 * `itemLayoutAnimation` is not used, because it also slides every row when it is first measured.
 */
export function useToggleAnimation(): ToggleAnimation {
  const [toggle, setToggle] = useState<Toggle>();
  const isMotionReduced = useReducedMotion();
  const { height } = useWindowDimensions();

  // Rows that scroll into view afterwards must not animate.
  useEffect(() => {
    if (!toggle) return;
    const timer = setTimeout(() => setToggle(undefined), 2 * durations.transitionMs);
    return () => clearTimeout(timer);
  }, [toggle]);

  return {
    startAnimation(groupIndex, addedRowCount) {
      if (isMotionReduced) return;
      setToggle({ groupIndex, offset: Math.min(-addedRowCount * sizes.row, height) });
    },
    getRowAnimation(row) {
      if (!toggle || row.groupIndex < toggle.groupIndex) return undefined;
      if (row.groupIndex === toggle.groupIndex) return row.type === "session" ? FADE : undefined;
      return {
        ...TIMING,
        animationName: { from: { transform: [{ translateY: toggle.offset }] } },
        animationTimingFunction: "ease-out",
      };
    },
  };
}
