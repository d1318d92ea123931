import type { ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors } from "@/constants/theme";

export interface TouchableProps extends Omit<PressableProps, "style" | "children"> {
  "aria-label": string;
  children: ReactNode;
  /** "fill" suits rows and "fade" suits controls that have their own fill. */
  feedback?: "fill" | "fade";
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it requires a label and shows that it is pressed. */
export function Touchable({ feedback = "fade", style, ...props }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [style, pressed && styles[feedback]]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  fade: { opacity: 0.7 },
  fill: { backgroundColor: colors.softFill },
});
