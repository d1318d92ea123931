import BellRing from "lucide-react-native/icons/bell-ring";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactNode } from "react";
import { Image, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { openServerEditor } from "@/components/servers/server-editor-route";
import { Button } from "@/components/ui/button";
import { IconWell } from "@/components/ui/icon-well";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { colors, radius, spacing } from "@/constants/theme";
import { useRuntime } from "@/hooks/use-stores";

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

  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content(insets.bottom)}>
        <View style={styles.introduction}>
          <Image aria-hidden source={require("../../../assets/icon.png")} style={styles.mark} />
          <View style={styles.titles}>
            <Text role="heading" variant="display">
              Panehop
            </Text>
            <Text color="textSecondary" style={styles.tagline} variant="lead">
              Your terminals and coding agents, right where you left them.
            </Text>
          </View>
          <View style={styles.features}>
            {FEATURES.map(({ icon, title, detail }) => (
              <View key={title} style={styles.feature}>
                <IconWell size={40} source={icon} />
                <View style={styles.featureText}>
                  <Text variant="label">{title}</Text>
                  <Text color="textSecondary" variant="caption">
                    {detail}
                  </Text>
                </View>
              </View>
            ))}
          </View>
        </View>
        <View style={styles.actions}>
          <Button label="Add server" onPress={() => openServerEditor()} />
          <Button label="Explore a demo" onPress={startDemo} variant="secondary" />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: (bottomInset: number) => ({
    flexGrow: 1,
    width: "100%",
    maxWidth: 480,
    alignSelf: "center",
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.lg,
    paddingBottom: bottomInset + spacing.md,
  }),
  introduction: { flexGrow: 1, justifyContent: "center", gap: spacing.xl },
  mark: {
    width: 84,
    height: 84,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
  titles: { gap: spacing.sm },
  tagline: { maxWidth: 290 },
  features: { gap: spacing.lg },
  feature: { flexDirection: "row", alignItems: "center", gap: 14 },
  featureText: { flex: 1 },
  actions: { gap: 10 },
});
