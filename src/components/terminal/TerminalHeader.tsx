import { router } from "expo-router";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import type { ReactNode } from "react";

import { ConnectionSubtitle } from "@/components/servers/ConnectionSubtitle";
import { SessionMenuButton } from "@/components/session/SessionMenuButton";
import { BackButton, Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { useLastDefined } from "@/hooks/use-last-defined";
import { getSessionHref } from "@/hooks/use-open-session";
import { useProjectName, useServer } from "@/hooks/use-server";
import type { Session } from "@/lib/protocol/records";

export function TerminalHeader({ session }: { session: Session | undefined }): ReactNode {
  const { profileId } = useServer();
  // A removed session keeps its title.
  const lastSession = useLastDefined(session);
  const projectName = useProjectName(lastSession?.projectId);

  return (
    <Header
      leading={<BackButton />}
      subtitle={<ConnectionSubtitle text={projectName} />}
      title={lastSession?.title ?? "Terminal"}
      trailing={
        <>
          {session?.kind === "agent" && (
            <IconButton
              icon={MessagesSquare}
              label="Open transcript"
              onPress={() => router.dismissTo(getSessionHref("transcript", profileId, session.id))}
            />
          )}
          <SessionMenuButton session={session} />
        </>
      }
    />
  );
}
