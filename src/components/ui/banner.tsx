import type { ReactNode } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { colors, sizes, spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";

import { Button } from "./button";
import { Card } from "./card";
import { Icon, type IconSource } from "./icon";
import { TextPair } from "./text-pair";
import type { Tone } from "./tone";
import { FADE_IN } from "./transitions";

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  icon: IconSource;
  title: string;
  detail: string;
  action?: Action;
}

export function Banner({ tone, icon, title, detail, action }: BannerProps): ReactNode {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <Animated.View entering={FADE_IN}>
      <Card style={[styles.banner, tone === "neutral" && styles.neutral]} tone={tone}>
        <Icon color={tone === "neutral" ? "textSecondary" : tone} source={icon} />
        <TextPair detail={detail} style={styles.message} title={title} titleVariant="heading" />
        {action && <Button label={action.label} onPress={action.onPress} variant="plain" />}
      </Card>
    </Animated.View>
  );
}

/** A banner directly below the header, inside the screen margins. */
export function ScreenBanner(props: BannerProps): ReactNode {
  return (
    <View style={styles.screenMargins}>
      <Banner {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  screenMargins: { paddingHorizontal: spacing.lg, paddingBottom: 10 },
  banner: {
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  neutral: { backgroundColor: colors.selected },
  message: { paddingVertical: spacing.sm, paddingLeft: 10, paddingRight: spacing.sm },
});
