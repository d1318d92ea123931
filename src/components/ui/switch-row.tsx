import type { ReactNode } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { colors, durations, radius, sizes, spacing } from "@/constants/theme";

import { playSelectionHaptic } from "./haptics";
import { TextPair } from "./text-pair";
import { Touchable } from "./touchable";

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  detail: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

/** A row of a `RowCard`. The whole row is the switch's touch target. */
export function SwitchRow({
  label,
  detail,
  isOn,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactNode {
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.pressMs }) },
    ],
  }));

  function toggleSwitch(): void {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <Touchable
      accessibilityHint={detail}
      aria-checked={isOn}
      aria-label={label}
      disabled={isDisabled}
      feedback="fill"
      onPress={toggleSwitch}
      role="switch"
      style={styles.row}
    >
      <TextPair detail={detail} title={label} titleVariant="label" />
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={thumbPosition}>
          <View style={[styles.thumb, isDisabled && styles.thumbDisabled]} />
        </Animated.View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    alignItems: "flex-start",
    padding: spacing.xxs,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.positive },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.switchThumb,
  },
  thumbDisabled: { backgroundColor: colors.textSecondary },
});
