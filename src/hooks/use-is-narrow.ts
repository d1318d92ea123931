import { useWindowDimensions } from "react-native";

/** Returns true if text has less room than in a window of `minWidth` at the default text size. */
export function useIsNarrow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
