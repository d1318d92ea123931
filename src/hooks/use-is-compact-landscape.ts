import { useWindowDimensions } from "react-native";

/** A phone on its side. A tablet in landscape still has room for the portrait layout. */
const MAX_COMPACT_HEIGHT = 500;

export function useIsCompactLandscape(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height <= MAX_COMPACT_HEIGHT;
}
