import type { ReactNode } from "react";

import { ServerProvider } from "@/components/shell/ServerProvider";
import { TerminalScreen } from "@/components/terminal/TerminalScreen";

export default function TerminalRoute(): ReactNode {
  return (
    <ServerProvider>
      <TerminalScreen />
    </ServerProvider>
  );
}
