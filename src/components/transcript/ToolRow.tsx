import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { Chevron } from "@/components/ui/chevron";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { FADE_IN } from "@/components/ui/transitions";
import { colors, fonts, radius, sizes, spacing } from "@/constants/theme";
import type { TranscriptEntry } from "@/lib/protocol/records";
import { getFirstChunk, type ChunkLimits } from "@/lib/transcript/text-chunks";
import { countDiffLines, isUnifiedDiff } from "@/lib/transcript/tool-output";

import { ScrollingCodeLines } from "./CodeLines";
import { CopyBar } from "./CopyBar";
import { EntryOverflow } from "./EntryOverflow";
import { getToolAppearance } from "./tool-appearance";

/** An expanded row fits on a phone's screen, and the rest of its output opens in `EntryScreen`. */
const PREVIEW_LIMITS: ChunkLimits = { maxLineCount: 20, maxLength: 2000 };

interface ToolRowProps {
  entry: TranscriptEntry;
  /** Consecutive rows join into one card, from the first row to the last. */
  isFirst: boolean;
  isLast: boolean;
  isExpanded: boolean;
  onToggle: () => void;
}

export function ToolRow({ entry, isFirst, isLast, isExpanded, onToggle }: ToolRowProps): ReactNode {
  const { verb, color, summary } = getToolAppearance(entry);
  const isDiff = isUnifiedDiff(entry.text);
  const counts = isDiff && !entry.fullTextLength ? countDiffLines(entry.text) : undefined;
  const countsLabel = counts ? `, ${counts.addedCount} added, ${counts.removedCount} removed` : "";
  return (
    <View>
      {isFirst && (
        <Text color="textSecondary" style={styles.caption} variant="metadata">
          Tools
        </Text>
      )}
      <View style={[styles.segment, isFirst && styles.first, isLast && styles.last]}>
        <Touchable
          aria-expanded={isExpanded}
          aria-label={`${verb} ${summary}${countsLabel}`}
          feedback="fill"
          onPress={onToggle}
          style={styles.line}
        >
          <Text color={color} numberOfLines={1} style={styles.verb} variant="metadata">
            {verb}
          </Text>
          <Text color="textSecondary" numberOfLines={1} style={styles.summary} variant="metadata">
            {summary}
          </Text>
          {counts && (
            <>
              <Text color="success" variant="metadata">{`+${counts.addedCount}`}</Text>
              <Text color="danger" variant="metadata">{`−${counts.removedCount}`}</Text>
            </>
          )}
          <Chevron isExpanded={isExpanded} key={entry.id} size={14} />
        </Touchable>
        {isExpanded && <ToolOutput entry={entry} isDiff={isDiff} key={entry.id} />}
      </View>
    </View>
  );
}

function ToolOutput({ entry, isDiff }: { entry: TranscriptEntry; isDiff: boolean }): ReactNode {
  const preview = getFirstChunk(entry.text, PREVIEW_LIMITS);
  const noun = isDiff ? "diff" : "output";
  return (
    <Animated.View entering={FADE_IN} style={styles.output}>
      <CopyBar caption={noun} content={entry} label={`Copy ${noun}`} />
      <ScrollingCodeLines isDiff={isDiff} text={preview || "(no output)"} />
      <EntryOverflow entry={entry} isClipped={preview.length < entry.text.length} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingTop: 14, paddingBottom: 6, paddingHorizontal: 6 },
  segment: {
    overflow: "hidden",
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.md,
    borderBottomRightRadius: radius.md,
  },
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  verb: { maxWidth: "45%", fontFamily: fonts.monoMedium },
  summary: { flex: 1 },
  output: { backgroundColor: colors.terminal },
});
