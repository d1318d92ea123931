import ArrowDown from "lucide-react-native/icons/arrow-down";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radius, sizes, spacing } from "@/constants/theme";

interface ScrollToEndButtonProps {
  hasInputRequest: boolean;
  onPress: () => void;
}

export function ScrollToEndButton({ hasInputRequest, onPress }: ScrollToEndButtonProps): ReactNode {
  return (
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
  );
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    bottom: spacing.sm,
    alignSelf: "center",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.selected,
  },
});
