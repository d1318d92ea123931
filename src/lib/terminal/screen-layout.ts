import { sizes, spacing } from "@/constants/theme";

import type { Dimensions } from "./grid";

const BORDER_WIDTH = 1;
const KEY_ROW_HEIGHT = sizes.touchTarget + 2 * spacing.xxs;
/** A banner of two lines, and its margin. */
const BANNER_HEIGHT = 67;

interface ScreenLayout {
  window: Dimensions;
  insets: Record<"top" | "right" | "bottom" | "left", number>;
  isCompactLandscape: boolean;
  hasDemoRibbon: boolean;
  hasBanner: boolean;
}

/**
 * Returns the size that the terminal screen will measure for its WebView, without the keyboard.
 * Large system text can make the real height smaller, which costs one resize.
 */
export function estimateViewSize(layout: ScreenLayout): Dimensions {
  const { window, insets } = layout;
  const heights = [
    insets.top,
    layout.hasDemoRibbon ? sizes.demoRibbon : 0,
    sizes.header,
    layout.hasBanner ? BANNER_HEIGHT : 0,
    BORDER_WIDTH + spacing.sm,
    BORDER_WIDTH + (layout.isCompactLandscape ? KEY_ROW_HEIGHT : 2 * (KEY_ROW_HEIGHT + spacing.xs)),
    insets.bottom,
  ];
  return {
    width: window.width - insets.left - insets.right,
    height: heights.reduce((remaining, height) => remaining - height, window.height),
  };
}
