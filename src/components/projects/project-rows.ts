import type { ProjectGroup } from "@/lib/project-index";

export type ProjectListRow =
  | { type: "project"; key: string; projectId: string; isExpanded: boolean; isLast: boolean }
  | { type: "session"; key: string; projectId: string; sessionId: string; isLast: boolean };

/** Flattens the cards into rows, so that a project with many sessions is virtualised too. */
export function createProjectRows(
  groups: ProjectGroup[],
  collapsedProjectIds: string[],
): ProjectListRow[] {
  return groups.flatMap((group): ProjectListRow[] => {
    const isExpanded = !collapsedProjectIds.includes(group.id);
    const sessions = isExpanded ? group.sessions : [];
    return [
      {
        type: "project",
        key: `project:${group.id}`,
        projectId: group.id,
        isExpanded,
        isLast: sessions.length === 0,
      },
      ...sessions.map(({ id }, index): ProjectListRow => ({
        type: "session",
        key: `session:${id}`,
        projectId: group.id,
        sessionId: id,
        isLast: index === sessions.length - 1,
      })),
    ];
  });
}
