import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius } from "@/constants/theme";

import { CopyBar } from "./CopyBar";
import type { CopyableContent } from "./use-copy-content";

interface MessageBubbleProps {
  author: "user" | "agent";
  caption: string;
  /** What the copy button copies. */
  content: CopyableContent;
  children: ReactNode;
}

export function MessageBubble({
  author,
  caption,
  content,
  children,
}: MessageBubbleProps): ReactNode {
  const alignment = author === "user" ? "end" : "start";
  return (
    <View>
      <CopyBar alignment={alignment} caption={caption} content={content} label="Copy message" />
      <View style={[styles.bubble, styles[author]]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  user: { maxWidth: "84%", alignSelf: "flex-end", backgroundColor: colors.selected },
  agent: { backgroundColor: colors.surfaceLow },
});
