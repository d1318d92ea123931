import type { ReactNode } from "react";

import { BackButton, Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <Header leading={<BackButton />} title="Settings" />
    </Screen>
  );
}
