import Bot from "lucide-react-native/icons/bot";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { getStatusLabel } from "@/components/session/StatusBadge";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { IconWell } from "@/components/ui/icon-well";
import { Touchable } from "@/components/ui/touchable";
import { sizes } from "@/constants/theme";
import { useNow } from "@/hooks/use-now";
import { useOpenSession } from "@/hooks/use-open-session";
import { useAgentName, useServer, useSession } from "@/hooks/use-server";
import { formatTimeAgo } from "@/lib/format";

import { RowContent } from "./RowContent";

interface SessionRowProps {
  sessionId: string;
  onOpenMenu: (sessionId: string) => void;
}

export function SessionRow({ sessionId, onOpenMenu }: SessionRowProps): ReactNode {
  const { profileId } = useServer();
  const session = useSession(sessionId);
  const agentName = useAgentName(session?.agentType);
  const openSession = useOpenSession();
  const now = useNow();
  if (!session) return null;

  const isAgent = session.kind === "agent";
  const metadata = [isAgent ? agentName : "Terminal", formatTimeAgo(session.lastActivityAt, now)];

  function openMenu(): void {
    playSelectionHaptic();
    onOpenMenu(sessionId);
  }

  return (
    <Touchable
      accessibilityActions={[{ name: "longpress", label: "Session menu" }]}
      aria-label={[session.title, getStatusLabel(session.status), ...metadata].join(", ")}
      feedback="fill"
      onAccessibilityAction={openMenu}
      onLongPress={openMenu}
      onPress={() => openSession(profileId, session)}
      style={styles.row}
    >
      <IconWell color="textSecondary" size={32} source={isAgent ? Bot : SquareTerminal} />
      <RowContent
        metadata={metadata.join(" · ")}
        status={session.status}
        title={session.title}
        titleVariant="label"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: "row",
    alignItems: "center",
    gap: 11,
    paddingHorizontal: 14,
  },
});
