import Copy from "lucide-react-native/icons/copy";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { Touchable } from "@/components/ui/touchable";
import { sizes } from "@/constants/theme";

import { useCopyContent, type CopyableContent } from "./use-copy-content";

interface CopyBarProps {
  caption: string;
  /** The accessibility label of the copy button. */
  label: string;
  content: CopyableContent;
  /** "apart" puts the button at the far end. The others keep it next to the caption. */
  alignment?: "apart" | "start" | "end";
}

/** A caption and a copy button, above the content that they describe. */
export function CopyBar({ caption, label, content, alignment = "apart" }: CopyBarProps): ReactNode {
  const copyContent = useCopyContent();
  return (
    <View style={[styles.bar, styles[alignment]]}>
      <Text color="textSecondary" numberOfLines={1} style={styles.caption} variant="metadata">
        {caption}
      </Text>
      <Touchable aria-label={label} onPress={() => copyContent(content)} style={styles.button}>
        <Icon color="textSecondary" size={13} source={Copy} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target extends over the top of the content.
  bar: { flexDirection: "row", alignItems: "center", marginBottom: -8, zIndex: 1 },
  apart: { justifyContent: "space-between", paddingLeft: 12, paddingRight: 6 },
  start: { paddingLeft: 6 },
  end: { flexDirection: "row-reverse", paddingRight: 6 },
  caption: { flexShrink: 1 },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: -6,
  },
});
