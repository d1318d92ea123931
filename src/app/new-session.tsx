import type { ReactNode } from "react";

import { NewSessionScreen } from "@/components/new-session/NewSessionScreen";
import { ServerProvider } from "@/components/shell/ServerProvider";

export default function NewSessionRoute(): ReactNode {
  return (
    <ServerProvider>
      <NewSessionScreen />
    </ServerProvider>
  );
}
