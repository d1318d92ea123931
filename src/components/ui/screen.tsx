import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { colors, sizes } from "@/constants/theme";

import { DemoRibbon } from "./demo-ribbon";

interface ScreenProps {
  children: ReactNode;
  /** Lifts the maximum content width. */
  isFullWidth?: boolean;
}

/** Applies the top and side insets. The bottom inset belongs to the screen's lowest element. */
export function Screen({ children, isFullWidth = false }: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen(insets.top)}>
      <DemoRibbon />
      <View style={styles.safeArea(insets.left, insets.right)}>
        <View style={[styles.content, !isFullWidth && styles.limitedWidth]}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: (paddingTop: number) => ({ flex: 1, paddingTop, backgroundColor: colors.background }),
  safeArea: (paddingLeft: number, paddingRight: number) => ({ flex: 1, paddingLeft, paddingRight }),
  content: { flex: 1, width: "100%", alignSelf: "center" },
  limitedWidth: { maxWidth: sizes.maxContentWidth },
});
