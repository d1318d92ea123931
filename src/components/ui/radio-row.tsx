import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, sizes, spacing } from "@/constants/theme";

import { playSelectionHaptic } from "./haptics";
import { Text } from "./text";
import { Touchable } from "./touchable";

const MARK_SIZE = 20;

interface RadioRowProps {
  label: string;
  /** Shown at the end of the row. */
  trailing?: ReactNode;
  /** What a screen reader says for `trailing`. */
  trailingLabel?: string;
  isSelected: boolean;
  isDisabled: boolean;
  /** Not called if the row is already selected. */
  onSelect: () => void;
}

/** One option of a `RowCard` that has the role "radiogroup". */
export function RadioRow({
  label,
  trailing,
  trailingLabel,
  isSelected,
  isDisabled,
  onSelect,
}: RadioRowProps): ReactNode {
  function handlePress(): void {
    if (isSelected) return;
    playSelectionHaptic();
    onSelect();
  }

  return (
    <Touchable
      aria-checked={isSelected}
      aria-label={trailingLabel ? `${label}, ${trailingLabel}` : label}
      disabled={isDisabled}
      feedback="fill"
      onPress={handlePress}
      role="radio"
      style={styles.row}
    >
      <View style={[styles.mark, isSelected && styles.selectedMark]}>
        {isSelected && <Check aria-hidden color={colors.textInverse} size={13} strokeWidth={3.5} />}
      </View>
      <Text numberOfLines={1} style={styles.label} variant="label">
        {label}
      </Text>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.control - 2,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  selectedMark: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flex: 1 },
});
