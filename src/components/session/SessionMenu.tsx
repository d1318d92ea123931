import { useSelector } from "@legendapp/state/react";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Pencil from "lucide-react-native/icons/pencil";
import Power from "lucide-react-native/icons/power";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { RowCard } from "@/components/ui/card";
import { MenuItem } from "@/components/ui/menu-item";
import { Sheet } from "@/components/ui/sheet";
import { colors } from "@/constants/theme";
import { useOpenSession } from "@/hooks/use-open-session";
import { useIsConnected, useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import type { Session } from "@/lib/protocol/records";
import { findNextWaitingSession } from "@/state/server/waiting-sessions";

import { EndSessionSheet } from "./EndSessionSheet";
import { MuteMenuItem } from "./MuteMenuItem";
import { RenameSessionSheet } from "./RenameSessionSheet";

interface SessionMenuProps {
  session: Session;
  onClose: () => void;
}

export function SessionMenu({ session, onClose }: SessionMenuProps): ReactNode {
  const [step, setStep] = useState<"menu" | "rename" | "end">("menu");
  const { waitingSessions$ } = useStores();
  const { profileId } = useServer();
  const isConnected = useIsConnected();
  const openSession = useOpenSession();
  const next = useSelector(() =>
    findNextWaitingSession(waitingSessions$.get(), { profileId, sessionId: session.id }),
  );

  if (step === "rename") return <RenameSessionSheet onClose={onClose} session={session} />;
  if (step === "end") return <EndSessionSheet onClose={onClose} session={session} />;
  return (
    <Sheet onClose={onClose} title={session.title}>
      <RowCard style={styles.menu}>
        {next && (
          <MenuItem
            icon={CircleAlert}
            label="Next that needs you"
            onPress={() => {
              onClose();
              openSession(next.profileId, next.session);
            }}
          />
        )}
        {session.kind === "agent" && <MuteMenuItem onDone={onClose} session={session} />}
        <MenuItem
          icon={Pencil}
          isDisabled={!isConnected}
          label="Rename"
          onPress={() => setStep("rename")}
        />
        <MenuItem
          icon={Power}
          isDestructive
          isDisabled={!isConnected}
          label="End session"
          onPress={() => setStep("end")}
        />
      </RowCard>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: colors.selected },
});
