import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ButtonRow } from "./button-row";

/** In a shorter window, stacked buttons and the keyboard would leave no room for a field. */
const MIN_STACK_WINDOW_HEIGHT = 600;

/** A screen's main buttons: one above the other, or side by side in a short window. */
export function ButtonStack({ children }: { children: ReactNode }): ReactNode {
  const { height } = useWindowDimensions();
  if (height < MIN_STACK_WINDOW_HEIGHT) return <ButtonRow>{children}</ButtonRow>;
  return <View style={styles.stack}>{children}</View>;
}

const styles = StyleSheet.create({
  stack: { gap: 10 },
});
