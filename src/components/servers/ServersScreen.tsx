import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { spacing } from "@/constants/theme";
import { useStores } from "@/hooks/use-stores";

import { openServerEditor } from "./server-editor-route";
import { ServerCard } from "./ServerCard";

export function ServersScreen(): ReactNode {
  const { profiles } = useStores();
  const profileList = useSelector(profiles.profiles$.get);

  return (
    <Screen>
      <Header
        leading={
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => router.navigate("/settings")}
          />
        }
        title="Servers"
        trailing={<IconButton icon={Plus} label="Add server" onPress={() => openServerEditor()} />}
      />
      <ScrollView contentContainerStyle={styles.list}>
        {profileList.map((profile) => (
          <ServerCard key={profile.id} profile={profile} />
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
