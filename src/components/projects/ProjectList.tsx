import { useSelector } from "@legendapp/state/react";
import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { SessionMenu } from "@/components/session/SessionMenu";
import { EmptyState } from "@/components/ui/empty-state";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { List } from "@/components/ui/list";
import { Section } from "@/components/ui/section";
import { sizes, spacing } from "@/constants/theme";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import { filterGroups, type ProjectGroup } from "@/lib/project-index";

import { CardSegment } from "./CardSegment";
import { createProjectRows, type ProjectListRow } from "./project-rows";
import { ProjectRow } from "./ProjectRow";
import { SessionRow } from "./SessionRow";
import { useToggleAnimation } from "./use-toggle-animation";
import { estimateWaitingSectionHeight, WaitingSection } from "./WaitingSection";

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
  const { waitingSessions$ } = useStores();
  // The estimate keeps the first render from mounting rows that the header pushes off the screen.
  const [headerHeight] = useState(() =>
    estimateWaitingSectionHeight(waitingSessions$.peek().length),
  );
  const isSearching = query.trim() !== "";
  const rows = isSearching
    ? createProjectRows(filterGroups(groups, query), [])
    : createProjectRows(groups, collapsedProjectIds);
  const { startAnimation, getRowAnimation } = useToggleAnimation();

  function toggleProject(projectId: string): void {
    // Search results are always expanded, so a toggle would only take effect after the search.
    if (isSearching) return;
    playSelectionHaptic();
    const groupIndex = groups.findIndex(({ id }) => id === projectId);
    const rowCount = groups[groupIndex]?.sessions.length ?? 0;
    startAnimation(groupIndex, collapsedProjectIds.includes(projectId) ? rowCount : -rowCount);
    projects.toggleCollapsed(projectId);
  }

  function refreshProjects(): Promise<void> {
    connection.retryNow();
    return projects.refresh();
  }

  function renderRow({ item }: { item: ProjectListRow }): ReactNode {
    return (
      <CardSegment
        animation={getRowAnimation(item)}
        isFirst={item.type === "project"}
        isLast={item.isLast}
      >
        {item.type === "project" ? (
          <ProjectRow
            isExpanded={item.isExpanded}
            onToggle={toggleProject}
            projectId={item.projectId}
          />
        ) : (
          <SessionRow onOpenMenu={setMenuSessionId} sessionId={item.sessionId} />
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
        estimatedHeaderSize={isSearching ? 0 : headerHeight}
        estimatedItemSize={sizes.row}
        extraData={getRowAnimation}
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
