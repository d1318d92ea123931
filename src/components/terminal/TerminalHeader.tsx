import { router } from "expo-router";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactNode } from "react";

import { ConnectionSubtitle } from "@/components/servers/ConnectionSubtitle";
import { SessionMenuButton } from "@/components/session/SessionMenuButton";
import { BackButton, Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { useIsNetworkAvailable } from "@/hooks/use-is-network-available";
import { useLastDefined } from "@/hooks/use-last-defined";
import { getSessionHref } from "@/hooks/use-open-session";
import { useProjectName, useServer } from "@/hooks/use-server";
import type { Session } from "@/lib/protocol/records";

export function TerminalHeader({ session }: { session: Session | undefined }): ReactNode {
  const { profileId } = useServer();
  // A removed session keeps its title.
  const lastSession = useLastDefined(session);
  const projectName = useProjectName(lastSession?.projectId);
  const isNetworkAvailable = useIsNetworkAvailable();

  return (
    <Header
      leading={<BackButton />}
      secondaryAction={
        session?.kind === "agent" && (
          <IconButton
            icon={MessagesSquare}
            label="Open transcript"
            onPress={() => router.dismissTo(getSessionHref("transcript", profileId, session.id))}
          />
        )
      }
      subtitle={<ConnectionSubtitle showsRetries={isNetworkAvailable} text={projectName} />}
      title={lastSession?.title ?? "Terminal"}
      trailing={<SessionMenuButton session={session} />}
    />
  );
}
