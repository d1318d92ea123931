import { router } from "expo-router";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { sizes, spacing } from "@/constants/theme";
import { useStartRoute } from "@/hooks/use-start-route";

import { IconButton } from "./icon-button";
import { Text } from "./text";

interface HeaderProps {
  title: string;
  /** A string is shown as monospace metadata. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A second button, before `trailing`. */
  secondaryAction?: ReactNode;
}

export function Header({
  title,
  subtitle,
  leading,
  trailing,
  secondaryAction,
}: HeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <View style={styles.actions}>{leading}</View>
      <View style={styles.center}>
        {secondaryAction && <View style={styles.spacer} />}
        <View style={styles.titles}>
          <Text
            maxFontSizeMultiplier={1.5}
            numberOfLines={1}
            role="heading"
            style={styles.title}
            variant="title"
          >
            {title}
          </Text>
          {typeof subtitle === "string" ? <HeaderSubtitle text={subtitle} /> : subtitle}
        </View>
      </View>
      <View style={styles.actions}>
        {secondaryAction}
        {trailing}
      </View>
    </View>
  );
}

export function HeaderSubtitle({ text }: { text: string }): ReactNode {
  return (
    <Text
      color="textSecondary"
      maxFontSizeMultiplier={1.5}
      numberOfLines={1}
      style={styles.title}
      variant="metadata"
    >
      {text}
    </Text>
  );
}

export function BackButton(): ReactNode {
  return <IconButton icon={ArrowLeft} label="Back" onPress={() => router.back()} />;
}

export function CloseButton(): ReactNode {
  const startRoute = useStartRoute();

  function closeScreen(): void {
    // Exiting the demo from a form removes every screen below it.
    if (router.canGoBack()) router.back();
    else router.replace(startRoute);
  }

  return <IconButton icon={X} label="Close" onPress={closeScreen} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: spacing.lg - (sizes.touchTarget - sizes.roundButton) / 2,
    paddingVertical: spacing.sm,
  },
  actions: { minWidth: sizes.touchTarget, flexDirection: "row", gap: spacing.xs },
  center: { flex: 1, flexDirection: "row", justifyContent: "center" },
  // As wide as the secondary action, which centres the title. A long title takes its space.
  spacer: { flexShrink: 1, width: sizes.touchTarget + spacing.xs },
  titles: { maxWidth: "100%", alignItems: "center", gap: spacing.xxs },
  title: { maxWidth: "100%", flexShrink: 1 },
});
