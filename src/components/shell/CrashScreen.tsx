import type { ErrorBoundaryProps } from "expo-router";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen>
      <EmptyState
        action={{ label: "Try again", onPress: retry }}
        detail="Panehop couldn't show this screen. Your sessions are still running on your server."
        icon={TriangleAlert}
        iconColor="danger"
        title="Something went wrong"
      />
    </Screen>
  );
}
