import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import type { ReactNode } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useStores } from "@/hooks/use-stores";

export function NotFoundScreen(): ReactNode {
  const { profiles } = useStores();
  return (
    <Screen>
      <EmptyState
        action={{
          label: "Go to the start",
          onPress: () => router.dismissTo(profiles.getActiveProfile() ? "/" : "/welcome"),
        }}
        detail="That link doesn't lead anywhere in Panehop."
        icon={Compass}
        title="Nothing here"
      />
    </Screen>
  );
}
