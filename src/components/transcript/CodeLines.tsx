import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { applyOpacity, colors, spacing, type ColorName } from "@/constants/theme";
import { formatOutput, parseDiffLines, type DiffLineKind } from "@/lib/transcript/tool-output";

const COLOR_BY_KIND: Record<DiffLineKind, ColorName> = {
  added: "success",
  removed: "danger",
  header: "textSecondary",
  context: "text",
};

interface CodeLinesProps {
  text: string;
  isDiff: boolean;
}

/** Monospace text that wraps at the width of its parent. */
export function CodeLines({ text, isDiff }: CodeLinesProps): ReactNode {
  const output = formatOutput(text);
  if (!isDiff) {
    return (
      <Text selectable style={styles.line} variant="code">
        {output}
      </Text>
    );
  }
  return parseDiffLines(output).map(({ kind, text: line }, index) => (
    <Text
      color={COLOR_BY_KIND[kind]}
      key={index}
      style={[styles.line, styles[kind]]}
      variant="code"
    >
      {line || " "}
    </Text>
  ));
}

/** Monospace text that scrolls sideways. */
export function ScrollingCodeLines(props: CodeLinesProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} horizontal tabIndex={0}>
      <View style={styles.lines}>
        <CodeLines {...props} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  lines: { flexGrow: 1, paddingBottom: 10 },
  line: { paddingHorizontal: spacing.md },
  added: { backgroundColor: applyOpacity(colors.success, 0.1) },
  removed: { backgroundColor: applyOpacity(colors.danger, 0.1) },
  header: {},
  context: {},
});
