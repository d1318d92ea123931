import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./text";

interface TextPairProps {
  title: string;
  detail: string;
  titleVariant: "heading" | "label";
  style?: StyleProp<ViewStyle>;
}

/** A title above its detail. It takes the free width of a row. */
export function TextPair({ title, detail, titleVariant, style }: TextPairProps): ReactNode {
  return (
    <View style={[styles.pair, style]}>
      <Text variant={titleVariant}>{title}</Text>
      <Text color="textSecondary" variant="caption">
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flex: 1 },
});
