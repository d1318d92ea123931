import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { colors, durations, radius, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStores } from "@/hooks/use-stores";

import { Text } from "./text";

/** Shows the current toast below the header, where the keyboard cannot cover it. */
export function Toast(): ReactNode {
  const { toasts } = useStores();
  const message = useSelector(toasts.message$.get);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  if (!message) return null;
  return (
    <View style={styles.layer(insets.top)}>
      <Animated.View entering={FadeInUp.duration(durations.transitionMs)}>
        <View role="alert" style={styles.toast}>
          <Text color="textInverse" variant="label">
            {message}
          </Text>
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: (topInset: number) => ({
    position: "absolute",
    top: topInset + 68,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: "center",
    pointerEvents: "none",
  }),
  toast: {
    maxWidth: 420,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
  },
});
