import type { ReactNode } from "react";

import { ServerEditorScreen } from "@/components/servers/ServerEditorScreen";

export default function ServerEditorRoute(): ReactNode {
  return <ServerEditorScreen />;
}
