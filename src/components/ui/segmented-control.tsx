import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, sizes, spacing } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/use-is-narrow";

import { playSelectionHaptic } from "./haptics";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";
import { Touchable } from "./touchable";

/** Below this width, the icons would make the labels wrap. */
const MIN_ICON_WINDOW_WIDTH = 350;

export interface Segment<Value> {
  value: Value;
  label: string;
  icon: IconSource;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  isDisabled = false,
}: SegmentedControlProps<Value>): ReactNode {
  const isNarrow = useIsNarrow(MIN_ICON_WINDOW_WIDTH);

  function selectValue(nextValue: Value): void {
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const unselectedColor = isDisabled ? "textDisabled" : "textSecondary";
        const color = isSelected ? "text" : unselectedColor;
        return (
          <Touchable
            aria-checked={isSelected}
            aria-label={segment.label}
            disabled={isDisabled}
            key={segment.value}
            onPress={() => selectValue(segment.value)}
            role="radio"
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              {!isNarrow && <Icon color={color} size={16} source={segment.icon} />}
              <Text color={color} maxFontSizeMultiplier={1.2} style={styles.label} variant="label">
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const SEGMENT_INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.md, backgroundColor: colors.background },
  target: { flex: 1, minHeight: sizes.touchTarget, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    padding: spacing.xs,
    borderRadius: radius.md - SEGMENT_INSET,
  },
  selected: { backgroundColor: colors.selected },
  label: { flexShrink: 1, textAlign: "center" },
});
