import type { ReactNode } from "react";

import { ServerProvider } from "@/components/shell/ServerProvider";
import { EntryScreen } from "@/components/transcript/EntryScreen";

export default function TranscriptEntryRoute(): ReactNode {
  return (
    <ServerProvider>
      <EntryScreen />
    </ServerProvider>
  );
}
