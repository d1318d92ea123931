import { useSelector } from "@legendapp/state/react";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SessionMenu } from "@/components/session/SessionMenu";
import { EmptyState } from "@/components/ui/empty-state";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { List } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { durations, sizes, spacing } from "@/constants/theme";
import { useServer } from "@/hooks/use-server";
import { filterGroups, type ProjectGroup } from "@/lib/project-index";

import { CardSegment } from "./CardSegment";
import { createProjectRows, type ProjectListRow } from "./project-rows";
import { ProjectRow } from "./ProjectRow";
import { Reveal } from "./Reveal";
import { SessionRow } from "./SessionRow";
import { WaitingSection } from "./WaitingSection";

export function ProjectList({
  groups,
  query,
}: {
  groups: ProjectGroup[];
  query: string;
}): ReactNode {
  const { connection, projects } = useServer();
  const collapsedProjectIds = useSelector(projects.collapsedProjectIds$.get);
  const [menuSessionId, setMenuSessionId] = useState<string>();
  const menuSession = useSelector(
    () => menuSessionId && projects.index$.get()?.sessions.get(menuSessionId),
  );
  const isSearching = query.trim() !== "";
  const rows = isSearching
    ? createProjectRows(filterGroups(groups, query), [])
    : createProjectRows(groups, collapsedProjectIds);
  const [toggledProjectId, setToggledProjectId] = useState<string>();

  // Rows that scroll into view after the transition must not fade in.
  useEffect(() => {
    if (!toggledProjectId) return;
    const timer = setTimeout(() => setToggledProjectId(undefined), 2 * durations.transitionMs);
    return () => clearTimeout(timer);
  }, [toggledProjectId]);

  function toggleProject(projectId: string): void {
    // Search results are always expanded, so a toggle would only take effect after the search.
    if (isSearching) return;
    playSelectionHaptic();
    setToggledProjectId(projectId);
    projects.toggleCollapsed(projectId);
  }

  function refreshProjects(): Promise<void> {
    connection.retryNow();
    return projects.refresh();
  }

  function renderRow({ item }: { item: ProjectListRow }): ReactNode {
    return (
      <CardSegment isFirst={item.type === "project"} isLast={item.isLast}>
        {item.type === "project" ? (
          <ProjectRow
            isExpanded={item.isExpanded}
            onToggle={toggleProject}
            projectId={item.projectId}
          />
        ) : (
          <Reveal isActive={item.projectId === toggledProjectId}>
            <SessionRow onOpenMenu={setMenuSessionId} sessionId={item.sessionId} />
          </Reveal>
        )}
      </CardSegment>
    );
  }

  if (rows.length === 0) {
    return (
      <EmptyState
        detail="Try another project name or session title."
        icon={SearchX}
        title="No matches"
      />
    );
  }
  return (
    <>
      <List
        data={rows}
        estimatedItemSize={sizes.row}
        extraData={toggledProjectId}
        getItemType={(row) => row.type}
        keyExtractor={(row) => row.key}
        ListHeaderComponent={isSearching ? undefined : ListHeader}
        onRefresh={refreshProjects}
        renderItem={renderRow}
      />
      {menuSession && (
        <SessionMenu onClose={() => setMenuSessionId(undefined)} session={menuSession} />
      )}
    </>
  );
}

function ListHeader(): ReactNode {
  return (
    <View style={styles.header}>
      <WaitingSection />
      <Section label="Projects" />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.sm },
});
