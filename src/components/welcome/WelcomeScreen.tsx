import BellRing from "lucide-react-native/icons/bell-ring";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactNode } from "react";
import { Image, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { openServerEditor } from "@/components/servers/server-editor-route";
import { Button } from "@/components/ui/button";
import { ButtonStack } from "@/components/ui/button-stack";
import { IconWell } from "@/components/ui/icon-well";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { TextPair } from "@/components/ui/text-pair";
import { colors, radius, spacing } from "@/constants/theme";
import { useIsCompactLandscape } from "@/hooks/use-is-compact-landscape";
import { useIsNarrow } from "@/hooks/use-is-narrow";
import { useRuntime } from "@/hooks/use-stores";

/** On a smaller phone or with larger text, the app mark and wide margins would push the features out of view. */
const MIN_REGULAR_WINDOW_WIDTH = 360;

const FEATURES = [
  {
    icon: SquareTerminal,
    title: "Pick up any session",
    detail: "The same live terminal as on your desk.",
  },
  {
    icon: BellRing,
    title: "Know when an agent needs you",
    detail: "Read what it did and answer in a tap.",
  },
  {
    icon: ShieldCheck,
    title: "Straight to your server",
    detail: "No relay, no account, no tracking.",
  },
];

export function WelcomeScreen(): ReactNode {
  const { startDemo } = useRuntime();
  const insets = useSafeAreaInsets();
  const hasTwoColumns = useIsCompactLandscape();
  const isSmall = useIsNarrow(MIN_REGULAR_WINDOW_WIDTH);
  const margins = isSmall ? styles.smallMargins : styles.margins;

  return (
    <Screen>
      <View style={[styles.page(insets.bottom), !hasTwoColumns && styles.limitedWidth]}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <View style={[styles.introduction, margins, hasTwoColumns && styles.columns]}>
            <View style={[styles.titles, hasTwoColumns && styles.column]}>
              {!isSmall && (
                <Image
                  aria-hidden
                  source={require("../../../assets/icon.png")}
                  style={styles.mark}
                />
              )}
              <Text role="heading" variant="display">
                Panehop
              </Text>
              <Text color="textSecondary" style={styles.tagline} variant="lead">
                Your terminals and coding agents, right where you left them.
              </Text>
            </View>
            <View style={[styles.features, hasTwoColumns && styles.column]}>
              {FEATURES.map((feature) => (
                <Feature key={feature.title} {...feature} />
              ))}
            </View>
          </View>
        </ScrollView>
        <View style={[styles.actions, margins]}>
          <ButtonStack>
            <Button label="Add server" onPress={() => openServerEditor()} />
            <Button label="Explore a demo" onPress={startDemo} variant="secondary" />
          </ButtonStack>
        </View>
      </View>
    </Screen>
  );
}

function Feature({ icon, title, detail }: (typeof FEATURES)[number]): ReactNode {
  return (
    <View style={styles.feature}>
      <IconWell size={40} source={icon} />
      <TextPair detail={detail} title={title} titleVariant="label" />
    </View>
  );
}

const styles = StyleSheet.create({
  page: (bottomInset: number) => ({
    flex: 1,
    width: "100%",
    alignSelf: "center",
    paddingBottom: bottomInset + spacing.md,
  }),
  limitedWidth: { maxWidth: 480 },
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  introduction: { gap: spacing.xl, paddingVertical: spacing.lg },
  columns: { flexDirection: "row", alignItems: "center" },
  column: { flex: 1 },
  mark: {
    width: 84,
    height: 84,
    marginBottom: spacing.lg,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  titles: { gap: spacing.sm },
  tagline: { maxWidth: 290 },
  features: { gap: spacing.lg },
  feature: { flexDirection: "row", alignItems: "center", gap: 14 },
  margins: { paddingHorizontal: spacing.xl },
  smallMargins: { paddingHorizontal: spacing.lg },
  actions: { paddingTop: spacing.sm },
});
