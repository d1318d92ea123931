import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getStatusLabel } from "@/components/session/StatusBadge";
import { Chevron } from "@/components/ui/chevron";
import { IconButton } from "@/components/ui/icon-button";
import { Touchable } from "@/components/ui/touchable";
import { spacing } from "@/constants/theme";
import { useIsConnected, useServer } from "@/hooks/use-server";
import { formatCount } from "@/lib/format";
import { getProjectStatus } from "@/lib/project-index";

import { RowContent } from "./RowContent";

interface ProjectRowProps {
  projectId: string;
  isExpanded: boolean;
  onToggle: (projectId: string) => void;
}

export function ProjectRow({ projectId, isExpanded, onToggle }: ProjectRowProps): ReactNode {
  const { profileId, projects } = useServer();
  const isConnected = useIsConnected();
  const project = useSelector(() => projects.index$.get()?.projects.get(projectId));
  const status = useSelector(() => {
    const index = projects.index$.get();
    return index && getProjectStatus(index, projectId);
  });
  if (!project) return null;

  const counts = [
    formatCount(project.sessionCount, "session"),
    formatCount(project.agentCount, "agent"),
  ];
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        aria-label={[project.name, ...counts, ...(status ? [getStatusLabel(status)] : [])].join(
          ", ",
        )}
        onPress={() => onToggle(projectId)}
        style={styles.row}
      >
        <Chevron isExpanded={isExpanded} key={projectId} />
        <RowContent
          metadata={counts.join(" · ")}
          status={status}
          title={project.name}
          titleVariant="heading"
        />
      </Touchable>
      <View style={styles.action}>
        <IconButton
          icon={Plus}
          isDisabled={!isConnected}
          label={`New session in ${project.name}`}
          onPress={() =>
            router.navigate({ pathname: "/new-session", params: { profileId, projectId } })
          }
          variant="plain"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: 60,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.md,
  },
  action: { paddingHorizontal: spacing.xs },
});
