import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StatusBadge } from "@/components/session/StatusBadge";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import type { SessionStatus } from "@/lib/protocol/records";

/** Below this width, a badge leaves the metadata no room. */
const MIN_SIDE_BADGE_WIDTH = 380;

interface RowContentProps {
  title: string;
  titleVariant: "heading" | "label";
  metadata: string;
  status: SessionStatus | undefined;
}

/** The two lines and the badge of a project or session row. */
export function RowContent({ title, titleVariant, metadata, status }: RowContentProps): ReactNode {
  const isNarrow = useIsNarrow(MIN_SIDE_BADGE_WIDTH);
  const badge = status && <StatusBadge status={status} />;

  return (
    <>
      <View style={styles.lines}>
        <View style={styles.titleLine}>
          <Text numberOfLines={isNarrow ? 2 : 1} style={styles.title} variant={titleVariant}>
            {title}
          </Text>
          {isNarrow && badge}
        </View>
        <Text color="textSecondary" numberOfLines={1} variant="metadata">
          {metadata}
        </Text>
      </View>
      {!isNarrow && badge}
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, paddingVertical: 10 },
  titleLine: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  // A right-to-left title stays above its metadata.
  title: { flex: 1, minWidth: 0, textAlign: "left" },
});
