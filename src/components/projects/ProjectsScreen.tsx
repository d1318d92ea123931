import { useSelector } from "@legendapp/state/react";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ConnectionBanner } from "@/components/servers/ConnectionBanner";
import { ConnectionSubtitle } from "@/components/servers/ConnectionSubtitle";
import { FirstLoadState } from "@/components/servers/FirstLoadState";
import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { TextField } from "@/components/ui/text-field";
import { spacing } from "@/constants/theme";
import { useServer } from "@/hooks/use-server";

import { ProjectList } from "./ProjectList";
import { ProjectsSkeleton } from "./ProjectsSkeleton";
import { WaitingSection } from "./WaitingSection";

export function ProjectsScreen(): ReactNode {
  const { projects } = useServer();
  const groups = useSelector(() => projects.index$.get()?.groups);
  /** Undefined while the search field is hidden. */
  const [query, setQuery] = useState<string>();

  return (
    <Screen>
      <Header
        subtitle={<ConnectionSubtitle />}
        title="Projects"
        trailing={
          query === undefined ? (
            <IconButton
              icon={Search}
              isDisabled={!groups?.length}
              label="Search"
              onPress={() => setQuery("")}
            />
          ) : (
            <IconButton icon={X} label="Close search" onPress={() => setQuery(undefined)} />
          )
        }
      />
      {query !== undefined && (
        <View style={styles.margins}>
          <TextField
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            label="Search projects and sessions"
            onChangeText={setQuery}
            placeholder="Search projects and sessions"
            returnKeyType="search"
            value={query}
          />
        </View>
      )}
      {groups && <ConnectionBanner refresher={projects} />}
      {groups?.length ? (
        <ProjectList groups={groups} query={query ?? ""} />
      ) : (
        <>
          <WaitingSection style={styles.margins} />
          {groups ? (
            <EmptyState
              action={{ label: "Refresh", onPress: projects.refresh }}
              detail="Start a session on it to see it here."
              icon={FolderOpen}
              title="No projects on this server yet."
            />
          ) : (
            <FirstLoadState refresher={projects} skeleton={<ProjectsSkeleton />} />
          )}
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
