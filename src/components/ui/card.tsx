import { Children, Fragment, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius } from "@/constants/theme";

import { getToneColors, type Tone } from "./tone";

interface CardProps extends ViewProps {
  tone?: Tone;
}

export function Card({ tone = "neutral", style, ...props }: CardProps): ReactNode {
  return <View style={[styles.card(tone), style]} {...props} />;
}

/** A card that draws a divider between its children. */
export function RowCard({ children, ...props }: CardProps): ReactNode {
  return (
    <Card {...props}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: (tone: Tone) => ({
    ...getToneColors(tone),
    borderRadius: radius.md,
    borderWidth: 1,
    overflow: "hidden",
  }),
  divider: { height: 1, backgroundColor: colors.divider },
});
