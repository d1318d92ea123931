import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { colors, durations, radius, shadows, sizes, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStores } from "@/hooks/use-stores";

import { Text } from "./text";
import { FADE_OUT } from "./transitions";

/** Shows the current toast below the header, where the keyboard cannot cover it. */
export function Toast(): ReactNode {
  const { isDemo, toasts } = useStores();
  const message = useSelector(toasts.message$.get);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  // The layer stays mounted, so that a toast can fade out.
  return (
    <View style={styles.layer(insets.top + (isDemo ? sizes.demoRibbon : 0))}>
      {message && (
        <Animated.View
          entering={FadeInUp.duration(durations.transitionMs)}
          exiting={FADE_OUT}
          key={message}
        >
          <View role="alert" style={styles.toast}>
            <Text color="textInverse" variant="label">
              {message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: (headerTop: number) => ({
    position: "absolute",
    top: headerTop + sizes.header + spacing.xs,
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
    boxShadow: shadows.floating,
  },
});
