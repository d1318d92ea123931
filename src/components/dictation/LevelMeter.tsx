import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, spacing } from "@/constants/theme";
import { LEVEL_COUNT } from "@/state/dictation-store";
import type { ReadonlyValue } from "@/state/value";

const BAR_WIDTH = 4;
const MAX_BAR_HEIGHT = 56;

interface LevelMeterProps {
  levels$: ReadonlyValue<number[]>;
  isActive: boolean;
}

/** Fills from the left with one bar for each level, then scrolls. */
export function LevelMeter({ levels$, isActive }: LevelMeterProps): ReactNode {
  const levels = useSelector(levels$.get);
  return (
    <View accessible aria-label="Microphone level" role="img" style={styles.meter}>
      {Array.from({ length: LEVEL_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            isActive && index < levels.length && styles.activeBar,
            { height: Math.max(BAR_WIDTH, (levels[index] ?? 0) * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: {
    width: "100%",
    maxWidth: 360,
    height: MAX_BAR_HEIGHT + spacing.lg,
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    justifyContent: "space-between",
    paddingHorizontal: spacing.md,
  },
  bar: { width: BAR_WIDTH, borderRadius: radius.full, backgroundColor: colors.borderStrong },
  activeBar: { backgroundColor: colors.text },
});
