import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useIsConnected, useServer, useSession } from "@/hooks/use-server";
import type { PendingReply } from "@/lib/transcript/pending-reply";
import { getFirstChunk } from "@/lib/transcript/text-chunks";

import { SHORT_PREVIEW_LIMITS } from "./Message";
import { MessageBubble } from "./MessageBubble";

/** A failed reply may have arrived if only the response was lost, so its label does not say "Not sent". */
const LABEL_BY_STATE = { sending: "Sending…", sent: "Sent", failed: "Not confirmed" };

export function PendingReplyMessage({ reply }: { reply: PendingReply }): ReactNode {
  const preview = getFirstChunk(reply.text, SHORT_PREVIEW_LIMITS);
  return (
    <View>
      <MessageBubble
        author="user"
        caption={`You · ${LABEL_BY_STATE[reply.state]}`}
        content={reply.text}
      >
        <Text selectable>{preview === reply.text ? preview : `${preview}…`}</Text>
      </MessageBubble>
      {reply.state === "failed" && <FailureActions reply={reply} />}
    </View>
  );
}

function FailureActions({
  reply: { sessionId, requestId, failure },
}: {
  reply: PendingReply;
}): ReactNode {
  const { replies } = useServer().transcripts;
  const isConnected = useIsConnected();
  const session = useSession(sessionId);
  useAnnouncement(`Reply not confirmed. ${failure}`);
  return (
    <View style={styles.actions}>
      <Icon color="danger" size={14} source={CircleX} />
      <Text color="danger" style={styles.failure} variant="caption">
        {failure}
      </Text>
      <Button label="Edit" onPress={() => replies.moveToDraft(requestId)} variant="plainMuted" />
      <Button
        isDisabled={!isConnected || !session}
        label="Retry"
        onPress={() => replies.retryReply(requestId)}
        variant="plain"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", alignItems: "center", justifyContent: "flex-end" },
  failure: { flexShrink: 1, marginLeft: 6, marginRight: spacing.xs },
});
