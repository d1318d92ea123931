import SquareTerminal from "lucide-react-native/icons/square-terminal";
import type { ReactNode } from "react";

import { SessionMenuButton } from "@/components/session/SessionMenuButton";
import { getStatusLabel, StatusBadge } from "@/components/session/StatusBadge";
import { BackButton, Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useLastDefined } from "@/hooks/use-last-defined";
import { useMarkSessionOpen } from "@/hooks/use-mark-session-open";
import { useOpenTerminal } from "@/hooks/use-open-session";
import { useRouteParam } from "@/hooks/use-route-param";
import { useServer, useSession } from "@/hooks/use-server";
import type { Session } from "@/lib/protocol/records";

import { TranscriptBody } from "./TranscriptBody";
import { useTranscript } from "./use-transcript";

export function TranscriptScreen(): ReactNode {
  const sessionId = useRouteParam("sessionId") ?? "";
  const { profileId } = useServer();
  const openTerminal = useOpenTerminal();
  const session = useSession(sessionId);
  const lastSession = useLastDefined(session);
  const transcript = useTranscript(sessionId);
  useMarkSessionOpen(sessionId);
  useAnnouncement(session && describeStatus(session));

  return (
    <Screen>
      <Header
        leading={<BackButton />}
        secondaryAction={
          session && (
            <IconButton
              icon={SquareTerminal}
              label="Open terminal"
              onPress={() => openTerminal(profileId, sessionId)}
            />
          )
        }
        subtitle={session && <StatusBadge status={session.status} />}
        title={lastSession?.title ?? "Transcript"}
        trailing={session && <SessionMenuButton session={session} />}
      />
      {transcript && (
        <TranscriptBody
          agentTypeId={lastSession?.agentType}
          key={sessionId}
          sessionId={sessionId}
          transcript={transcript}
        />
      )}
    </Screen>
  );
}

function describeStatus({ status, inputRequest }: Session): string {
  const label = getStatusLabel(status);
  return inputRequest ? `${label}. ${inputRequest.question}` : label;
}
