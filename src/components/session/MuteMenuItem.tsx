import { useSelector } from "@legendapp/state/react";
import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import type { ReactNode } from "react";

import { MenuItem } from "@/components/ui/menu-item";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import type { Session } from "@/lib/protocol/records";

interface MuteMenuItemProps {
  session: Session;
  onDone: () => void;
}

export function MuteMenuItem({ session, onDone }: MuteMenuItemProps): ReactNode {
  const { alerts, toasts } = useStores();
  const reference = { profileId: useServer().profileId, sessionId: session.id };
  const isMuted = useSelector(() => alerts.isMuted(reference));

  function toggleMute(): void {
    alerts.setMuted(reference, !isMuted);
    toasts.showToast(
      isMuted ? "Alerts are on for this session." : "Alerts are muted for this session.",
    );
    onDone();
  }

  return (
    <MenuItem
      icon={isMuted ? Bell : BellOff}
      label={isMuted ? "Unmute alerts" : "Mute alerts"}
      onPress={toggleMute}
    />
  );
}
