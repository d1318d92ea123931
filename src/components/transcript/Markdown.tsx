import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactNode } from "react";
import {
  EnrichedMarkdownText,
  type MarkdownRenderers,
  type Md4cFlags,
} from "react-native-enriched-markdown";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { colors, radius, sizes, spacing } from "@/constants/theme";
import { escapeMarkdown, restoreTabs } from "@/lib/transcript/markdown-escapes";

import { CodeBlock } from "./CodeBlock";
import { MARKDOWN_STYLE } from "./markdown-style";

/** Agents write "$HOME and $PATH", which is not mathematics, and mean their line breaks. */
const PARSER_FLAGS: Md4cFlags = { latexMath: false, hardSoftBreaks: true, admonitions: false };

interface MarkdownProps {
  source: string;
  onLinkPress: (url: string) => void;
}

/** Renders an agent's Markdown without requesting any URL in it. */
export function Markdown({ source, onLinkPress }: MarkdownProps): ReactNode {
  const renderers: MarkdownRenderers = {
    code: ({ code, language }) => <CodeBlock code={restoreTabs(code)} language={language} />,
    image: ({ altText, url }) => (
      <MediaLink label={altText || "Image"} onPress={() => onLinkPress(url)} />
    ),
    video: ({ url }) => <MediaLink label="Video" onPress={() => onLinkPress(url)} />,
  };

  return (
    <EnrichedMarkdownText
      enableLinkPreview={false}
      enableTaskListItemToggle={false}
      flavor="github"
      markdown={escapeMarkdown(source)}
      markdownStyle={MARKDOWN_STYLE}
      md4cFlags={PARSER_FLAGS}
      onLinkLongPress={({ url }) => onLinkPress(url)}
      onLinkPress={({ url }) => onLinkPress(url)}
      renderers={renderers}
      resolveImageSource={() => ({ uri: "" })}
    />
  );
}

function MediaLink({ label, onPress }: { label: string; onPress: () => void }): ReactNode {
  return (
    <Touchable aria-label={`${label}, not loaded`} onPress={onPress} style={styles.mediaLink}>
      <Icon color="textSecondary" size={16} source={ImageOff} />
      <Text numberOfLines={1} style={styles.mediaLabel} variant="caption">
        {label}
      </Text>
      <Text color="textSecondary" variant="caption">
        Not loaded
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mediaLink: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  mediaLabel: { flex: 1 },
});
