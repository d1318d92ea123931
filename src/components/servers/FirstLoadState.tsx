import { useSelector } from "@legendapp/state/react";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { EmptyState, ErrorState } from "@/components/ui/empty-state";
import { useServer } from "@/hooks/use-server";
import { describeError } from "@/lib/client/error-description";
import type { Refresher } from "@/state/server/refresher";

import { describeTokenRejection } from "./token-rejection";

const NO_NETWORK_DESCRIPTION = {
  title: "Offline",
  detail: "This will load when you're back online.",
};

/** Fills a screen that has no cached data yet: loading, offline, token rejected or failed. */
export function FirstLoadState({
  refresher,
  skeleton,
}: {
  refresher: Pick<Refresher, "error$" | "refresh">;
  skeleton: ReactNode;
}): ReactNode {
  const { profileId, connection, status$ } = useServer();
  const { state, error } = useSelector(status$.get);
  const refreshError = useSelector(refresher.error$.get);

  if (state === "authFailed") {
    return <EmptyState {...describeTokenRejection(profileId)} iconColor="danger" />;
  }
  if (state === "connected") {
    return refreshError ? (
      <ErrorState error={refreshError} onRetry={refresher.refresh} />
    ) : (
      skeleton
    );
  }
  if (state === "connecting" && !error) return skeleton;
  return (
    <EmptyState
      {...(error ? describeError(error) : NO_NETWORK_DESCRIPTION)}
      action={{ label: "Retry", onPress: connection.retryNow }}
      icon={WifiOff}
    />
  );
}
