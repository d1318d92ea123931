import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { playSelectionHaptic } from "@/components/ui/haptics";
import { Icon, type IconSource } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable, type TouchableProps } from "@/components/ui/touchable";
import { colors, radius, sizes, spacing } from "@/constants/theme";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

interface KeyProps extends Omit<TouchableProps, "aria-label" | "children" | "onPress"> {
  label: string;
  face: string | IconSource;
  onPress: () => void;
  variant?: "primary" | "secondary" | "latched" | "locked";
  /** Calls `onPress` repeatedly while the key is held. */
  isRepeating?: boolean;
}

export function Key({
  label,
  face,
  onPress,
  variant = "primary",
  isRepeating = false,
  ...props
}: KeyProps): ReactNode {
  const [isHeld, setIsHeld] = useState(false);
  const repeatPress = useEffectEvent(onPress);
  const color = variant === "latched" || variant === "locked" ? "textInverse" : "text";

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  function startRepeating(): void {
    handlePress();
    setIsHeld(true);
  }

  return (
    <Touchable
      aria-label={label}
      delayLongPress={REPEAT_DELAY_MS}
      feedback="fill"
      onLongPress={isRepeating ? startRepeating : undefined}
      onPress={handlePress}
      onPressOut={() => setIsHeld(false)}
      style={styles.target}
      {...props}
    >
      <View style={[styles.cap, styles[variant]]}>
        {typeof face === "string" ? (
          <Text
            adjustsFontSizeToFit
            color={color}
            maxFontSizeMultiplier={1.2}
            numberOfLines={1}
            selectable={false}
            style={NATURAL_LINE_HEIGHT}
            variant={face.length > 3 && variant === "secondary" ? "metadata" : "code"}
          >
            {face}
          </Text>
        ) : (
          <Icon color={color} size={16} source={face} />
        )}
        {variant === "locked" && <View style={styles.lockMark} />}
      </View>
    </Touchable>
  );
}

// A fixed line height does not shrink with the font. If iOS rounds the frame below it,
// `adjustsFontSizeToFit` reduces the text to 4 points (react/react-native#52642).
const NATURAL_LINE_HEIGHT = { lineHeight: undefined };

const styles = StyleSheet.create({
  target: {
    flex: 1,
    minWidth: sizes.touchTarget,
    padding: spacing.xxs,
    borderRadius: radius.sm + spacing.xxs,
  },
  cap: {
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  primary: { backgroundColor: colors.softFill },
  secondary: { backgroundColor: colors.transparent },
  latched: { backgroundColor: colors.text },
  locked: { backgroundColor: colors.info },
  lockMark: {
    position: "absolute",
    bottom: 6,
    width: 18,
    height: 2,
    borderRadius: radius.full,
    backgroundColor: colors.textInverse,
  },
});
