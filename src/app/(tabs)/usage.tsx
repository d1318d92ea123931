import type { ReactNode } from "react";

import { ServerProvider } from "@/components/shell/ServerProvider";
import { UsageScreen } from "@/components/usage/UsageScreen";

export default function UsageRoute(): ReactNode {
  return (
    <ServerProvider>
      <UsageScreen />
    </ServerProvider>
  );
}
