import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useStartRoute } from "@/hooks/use-start-route";

export function NotFoundScreen(): ReactNode {
  const startRoute = useStartRoute();
  return (
    <Screen>
      <EmptyState
        action={{
          label: startRoute === "/" ? "Back to projects" : "Get started",
          onPress: () => router.dismissTo(startRoute),
        }}
        detail="That link doesn't lead anywhere in Panehop."
        icon={Compass}
        title="Nothing here"
      />
    </Screen>
  );
}
