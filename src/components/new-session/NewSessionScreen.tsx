import type { ReactNode } from "react";

import { BackButton, Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";

export function NewSessionScreen(): ReactNode {
  return (
    <Screen>
      <Header leading={<BackButton />} title="NewSession" />
    </Screen>
  );
}
