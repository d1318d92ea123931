import type { LegendListRef } from "@legendapp/list/react-native";
import { useSelector } from "@legendapp/state/react";
import { router } from "expo-router";
import MessageSquare from "lucide-react-native/icons/message-square";
import Power from "lucide-react-native/icons/power";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";

import { ConnectionBanner } from "@/components/servers/ConnectionBanner";
import { FirstLoadState } from "@/components/servers/FirstLoadState";
import { FallbackBanner } from "@/components/session/FallbackBanner";
import { ScreenBanner } from "@/components/ui/banner";
import { EmptyState } from "@/components/ui/empty-state";
import { KeyboardSpacer } from "@/components/ui/keyboard-spacer";
import { useAgentName, useServer, useSession } from "@/hooks/use-server";
import type { TranscriptStore } from "@/state/transcript/transcript-store";

import { ReplyBox } from "./ReplyBox";
import { getEntryRows, getTrailingRows } from "./transcript-rows";
import { TranscriptList } from "./TranscriptList";
import { TranscriptSkeleton } from "./TranscriptSkeleton";

/** In a shorter window, banners and the keyboard together would leave no room for messages. */
const MIN_BANNER_WINDOW_HEIGHT = 600;

const ENDED_STATE = {
  icon: Power,
  title: "This session has ended",
  detail: "It's no longer on the server.",
};

interface TranscriptBodyProps {
  sessionId: string;
  agentTypeId: string | undefined;
  transcript: TranscriptStore;
}

export function TranscriptBody({
  sessionId,
  agentTypeId,
  transcript,
}: TranscriptBodyProps): ReactNode {
  const { projects, transcripts } = useServer();
  const session = useSession(sessionId);
  const agentName = useAgentName(agentTypeId);
  const isEnded = useSelector(() => projects.index$.get()?.sessions.has(sessionId) === false);
  const window = useSelector(transcript.window$.get);
  const pendingReplies = useSelector(transcripts.replies.pending$.get);
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isSpaceLimited =
    useWindowDimensions().height < MIN_BANNER_WINDOW_HEIGHT && isKeyboardVisible;
  const listRef = useRef<LegendListRef>(null);
  const [sendCount, setSendCount] = useState(0);

  // The scroll waits for the render that adds the reply's row and empties the reply box.
  useEffect(() => {
    if (sendCount > 0) void listRef.current?.scrollToEnd({ animated: false });
  }, [sendCount]);

  const replies = pendingReplies.filter((reply) => reply.sessionId === sessionId);
  const entryRows = getEntryRows(window?.entries ?? []);
  const rows = [...entryRows, ...getTrailingRows(replies, session)];
  // A question can be answered before the entries arrive, which matters on a slow link.
  const hasRows = window ? rows.length > 0 : Boolean(session?.inputRequest) || replies.length > 0;

  function renderContent(): ReactNode {
    if (hasRows) {
      return (
        <TranscriptList
          agentName={agentName}
          listRef={listRef}
          rows={rows}
          sessionId={sessionId}
          transcript={transcript}
        />
      );
    }
    if (isEnded) {
      const action = { label: "Back to projects", onPress: () => router.dismissTo("/") };
      return <EmptyState {...ENDED_STATE} action={action} />;
    }
    if (!window) return <FirstLoadState refresher={transcript} skeleton={<TranscriptSkeleton />} />;
    return (
      <EmptyState
        detail={`Tell ${agentName} what to work on.`}
        icon={MessageSquare}
        title="No messages yet"
      />
    );
  }

  return (
    <>
      <View style={isSpaceLimited && styles.hidden}>
        {isEnded && hasRows && <ScreenBanner {...ENDED_STATE} tone="neutral" />}
        {!isEnded && (window || hasRows) && <SyncBanner transcript={transcript} />}
        <FallbackBanner session={session} />
      </View>
      <View style={styles.content} testID="transcript-content">
        {renderContent()}
      </View>
      <ReplyBox
        agentName={agentName}
        isEnded={isEnded}
        onSend={() => setSendCount(sendCount + 1)}
        sessionId={sessionId}
      />
      <KeyboardSpacer />
    </>
  );
}

function SyncBanner({ transcript }: { transcript: TranscriptStore }): ReactNode {
  const syncedAt = useSelector(transcript.syncedAt$.get);
  return <ConnectionBanner refresher={transcript} syncedAt={syncedAt} />;
}

const styles = StyleSheet.create({
  hidden: { display: "none" },
  content: { flex: 1 },
});
