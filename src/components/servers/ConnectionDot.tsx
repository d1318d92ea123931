import type { ReactNode } from "react";

import { Dot } from "@/components/ui/dot";
import type { ColorName } from "@/constants/theme";
import type { ConnectionState } from "@/lib/client/connection";

export const CONNECTION_STATE_LABELS: Record<ConnectionState, string> = {
  disconnected: "Not connected",
  connecting: "Connecting…",
  connected: "Connected",
  reconnecting: "Reconnecting…",
  authFailed: "Token rejected",
};

const COLOR_BY_STATE: Record<ConnectionState, ColorName> = {
  disconnected: "textDisabled",
  connecting: "warning",
  connected: "positive",
  reconnecting: "warning",
  authFailed: "negative",
};

export function ConnectionDot({ state }: { state: ConnectionState }): ReactNode {
  return <Dot color={COLOR_BY_STATE[state]} />;
}
