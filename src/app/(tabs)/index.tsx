import type { ReactNode } from "react";

import { ProjectsScreen } from "@/components/projects/ProjectsScreen";
import { ServerProvider } from "@/components/shell/ServerProvider";

export default function ProjectsRoute(): ReactNode {
  return (
    <ServerProvider>
      <ProjectsScreen />
    </ServerProvider>
  );
}
