import ArrowDown from "lucide-react-native/icons/arrow-down";
import type { ReactNode } from "react";
import Animated from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FADE_IN, FADE_OUT } from "@/components/ui/transitions";
import { colors, radius, shadows, sizes, spacing } from "@/constants/theme";

interface ScrollToEndButtonProps {
  hasInputRequest: boolean;
  onPress: () => void;
}

export function ScrollToEndButton({ hasInputRequest, onPress }: ScrollToEndButtonProps): ReactNode {
  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={styles.position}>
      <Touchable
        aria-label={hasInputRequest ? "Needs you. Go to the question" : "Go to the newest message"}
        onPress={onPress}
        style={styles.button}
      >
        <Icon color={hasInputRequest ? "warning" : "text"} source={ArrowDown} />
        {hasInputRequest && (
          <Text color="warning" variant="label">
            Needs you
          </Text>
        )}
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  position: { position: "absolute", bottom: spacing.sm, alignSelf: "center" },
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.selected,
    boxShadow: shadows.floating,
  },
});
