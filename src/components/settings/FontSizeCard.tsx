import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card } from "@/components/ui/card";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { colors, spacing, type ColorName } from "@/constants/theme";
import { MAX_FONT_SIZE, MIN_FONT_SIZE } from "@/lib/terminal/grid";

const PREVIEW_LINE_HEIGHT_RATIO = 1.35;

const PREVIEW_LINES: [text: string, color: ColorName][][] = [
  [
    ["~/payments-api", "info"],
    [" main", "textSecondary"],
    [" $ npm test", "text"],
  ],
  [
    [" ✓", "success"],
    [" 62 passed", "text"],
  ],
];

interface FontSizeCardProps {
  fontSize: number;
  onChange: (fontSize: number) => void;
}

export function FontSizeCard({ fontSize, onChange }: FontSizeCardProps): ReactNode {
  function changeFontSize(nextFontSize: number): void {
    playSelectionHaptic();
    AccessibilityInfo.announceForAccessibility(`${nextFontSize} points`);
    onChange(nextFontSize);
  }

  return (
    <Card>
      <View style={styles.stepper}>
        <Text style={styles.label} variant="label">
          Font size
        </Text>
        <IconButton
          icon={Minus}
          isDisabled={fontSize <= MIN_FONT_SIZE}
          label="Decrease font size"
          onPress={() => changeFontSize(fontSize - 1)}
        />
        <Text variant="code">{fontSize} pt</Text>
        <IconButton
          icon={Plus}
          isDisabled={fontSize >= MAX_FONT_SIZE}
          label="Increase font size"
          onPress={() => changeFontSize(fontSize + 1)}
        />
      </View>
      <View aria-hidden style={styles.preview}>
        {PREVIEW_LINES.map((spans, lineIndex) => (
          // The terminal ignores the system text size, so its preview does too.
          <Text
            allowFontScaling={false}
            key={lineIndex}
            style={styles.previewText(fontSize)}
            variant="code"
          >
            {spans.map(([text, color]) => (
              <Text color={color} key={text} style={styles.previewText(fontSize)} variant="code">
                {text}
              </Text>
            ))}
          </Text>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.md,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  preview: { paddingHorizontal: spacing.sm, paddingVertical: 10, backgroundColor: colors.terminal },
  previewText: (fontSize: number) => ({
    fontSize,
    lineHeight: Math.round(fontSize * PREVIEW_LINE_HEIGHT_RATIO),
  }),
});
