import type { ProjectGroup } from "@/lib/project-index";

export type ProjectListRow = { key: string; groupIndex: number; isLast: boolean } & (
  | { type: "project"; projectId: string; isExpanded: boolean }
  | { type: "session"; sessionId: string }
);

/** Flattens the cards into rows, so that a project with many sessions is virtualised too. */
export function createProjectRows(
  groups: ProjectGroup[],
  collapsedProjectIds: string[],
): ProjectListRow[] {
  return groups.flatMap((group, groupIndex): ProjectListRow[] => {
    const isExpanded = !collapsedProjectIds.includes(group.id);
    const sessions = isExpanded ? group.sessions : [];
    return [
      {
        type: "project",
        key: `project:${group.id}`,
        groupIndex,
        projectId: group.id,
        isExpanded,
        isLast: sessions.length === 0,
      },
      ...sessions.map(({ id }, index): ProjectListRow => ({
        type: "session",
        key: `session:${id}`,
        groupIndex,
        sessionId: id,
        isLast: index === sessions.length - 1,
      })),
    ];
  });
}
