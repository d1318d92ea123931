import type { ReactNode } from "react";

import { ServerProvider } from "@/components/shell/ServerProvider";
import { TranscriptScreen } from "@/components/transcript/TranscriptScreen";

export default function TranscriptRoute(): ReactNode {
  return (
    <ServerProvider>
      <TranscriptScreen />
    </ServerProvider>
  );
}
