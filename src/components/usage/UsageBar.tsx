import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { colors, radius, spacing } from "@/constants/theme";
import type { RateLimitWindow } from "@/lib/protocol/records";
import { formatResetTime, getCurrentPercent, getUsageTone } from "@/lib/usage";

import { UsedPercent } from "./UsedPercent";

const BAR_HEIGHT = 8;

export function UsageBar({ window, now }: { window: RateLimitWindow; now: number }): ReactNode {
  const percent = getCurrentPercent(window, now);
  const resetTime = formatResetTime(window.resetsAt, now);

  return (
    <View
      accessible
      aria-label={`${window.name}, ${resetTime}`}
      aria-valuemax={100}
      aria-valuemin={0}
      aria-valuenow={percent}
      aria-valuetext={percent === undefined ? "No current figure" : `${percent}% used`}
      role="progressbar"
      style={styles.window}
    >
      <View style={styles.titleRow}>
        <Text numberOfLines={2} style={styles.name}>
          {window.name}
        </Text>
        {percent === undefined ? (
          <Text color="textSecondary" variant="caption">
            No current figure
          </Text>
        ) : (
          <UsedPercent percent={percent} />
        )}
      </View>
      <View style={styles.track}>{percent ? <View style={styles.fill(percent)} /> : null}</View>
      <Text color="textSecondary" variant="metadata">
        {resetTime}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { gap: 7 },
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  name: { flex: 1 },
  track: { height: BAR_HEIGHT, borderRadius: radius.full, backgroundColor: colors.softFill },
  fill: (percent: number) => ({
    width: `${percent}%`,
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors[getUsageTone(percent)],
  }),
});
