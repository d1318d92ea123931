import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

import { useAppFonts } from "@/hooks/use-app-fonts";
import { RuntimeContext } from "@/hooks/use-stores";
import type { Runtime } from "@/state/runtime";

export function AppRoot({ runtime }: { runtime: Runtime }): ReactNode {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <ExpoRoot context={require.context("./app")} />
    </RuntimeContext>
  );
}
