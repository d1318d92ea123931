import { useSelector } from "@legendapp/state/react";
import Constants from "expo-constants";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { DictationSourceControl } from "@/components/dictation/DictationSourceControl";
import { Card } from "@/components/ui/card";
import { BackButton, Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useStores } from "@/hooks/use-stores";

import { FontSizeCard } from "./FontSizeCard";
import { NotificationSection } from "./NotificationSection";

const SERVER_DICTATION_HINT = "If a server can't transcribe, this phone does.";

export function SettingsScreen(): ReactNode {
  const { settings$, updateSettings } = useStores().settings;
  const { dictationDefault, fontSize } = useSelector(settings$.get);
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <Header leading={<BackButton />} title="Settings" />
      <ScrollView>
        <View style={styles.sections(insets.bottom)}>
          <NotificationSection />
          <Section
            hint={dictationDefault === "server" ? SERVER_DICTATION_HINT : undefined}
            label="Dictation"
          >
            <Card style={styles.dictation}>
              <DictationSourceControl
                onChange={(source) => updateSettings({ dictationDefault: source })}
                value={dictationDefault}
              />
            </Card>
          </Section>
          <Section label="Terminal">
            <FontSizeCard
              fontSize={fontSize}
              onChange={(size) => updateSettings({ fontSize: size })}
            />
          </Section>
          <Text color="textSecondary" style={styles.version} variant="metadata">
            Panehop {Constants.expoConfig?.version}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: (bottomInset: number) => ({
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: bottomInset + spacing.lg,
  }),
  dictation: { padding: spacing.sm },
  version: { marginTop: spacing.sm, textAlign: "center" },
});
