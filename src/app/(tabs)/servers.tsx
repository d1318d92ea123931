import type { ReactNode } from "react";

import { ServersScreen } from "@/components/servers/ServersScreen";

export default function ServersRoute(): ReactNode {
  return <ServersScreen />;
}
