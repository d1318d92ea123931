import { useSelector } from "@legendapp/state/react";
import CircleX from "lucide-react-native/icons/circle-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";

import { ScreenBanner } from "@/components/ui/banner";
import { useNow } from "@/hooks/use-now";
import { useServer } from "@/hooks/use-server";
import { describeError } from "@/lib/client/error-description";
import { formatClockTime } from "@/lib/format";
import type { Refresher } from "@/state/server/refresher";

import { isOffline } from "./offline-status";
import { describeTokenRejection } from "./token-rejection";

interface ConnectionBannerProps {
  /** When the data on screen was last current. Defaults to the last sync of the projects. */
  syncedAt?: number;
  /** The source of the data on screen. Its failure is shown while the connection is up. */
  refresher?: Pick<Refresher, "error$" | "refresh">;
}

/** Says why the data below it is not live. It renders nothing while the data is live. */
export function ConnectionBanner({ syncedAt, refresher }: ConnectionBannerProps): ReactNode {
  const { profileId, connection, status$, projects } = useServer();
  const status = useSelector(status$.get);
  const refreshError = useSelector(() => refresher?.error$.get());
  const now = useNow();

  if (status.state === "authFailed") {
    return <ScreenBanner {...describeTokenRejection(profileId)} tone="danger" />;
  }

  if (status.state === "connected") {
    if (!refresher || !refreshError) return null;
    return (
      <ScreenBanner
        {...describeError(refreshError)}
        action={{ label: "Retry", onPress: refresher.refresh }}
        icon={CircleX}
        tone="danger"
      />
    );
  }

  if (!isOffline(status)) return null;
  const lastSyncTime = syncedAt ?? projects.syncedAt$.peek();
  return (
    <ScreenBanner
      action={{ label: "Retry", onPress: connection.retryNow }}
      detail={`${lastSyncTime ? `Last synced ${formatClockTime(lastSyncTime, now)}. ` : ""}Read-only for now.`}
      icon={WifiOff}
      title="Offline"
      tone="neutral"
    />
  );
}
