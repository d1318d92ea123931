import { useSelector } from "@legendapp/state/react";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Mic from "lucide-react-native/icons/mic";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DictationSheet } from "@/components/dictation/DictationSheet";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { colors, radius, spacing } from "@/constants/theme";
import { useIsConnected, useServer, useSession } from "@/hooks/use-server";

import { ReplyField } from "./ReplyField";
import { RunningBar } from "./RunningBar";

interface ReplyBoxProps {
  sessionId: string;
  agentName: string;
  /** An ended session has a reply box only if a draft remains, so that the draft can be copied. */
  isEnded: boolean;
  onSend: () => void;
}

export function ReplyBox({ sessionId, agentName, isEnded, onSend }: ReplyBoxProps): ReactNode {
  const { drafts, replies } = useServer().transcripts;
  const session = useSession(sessionId);
  const draft = useSelector(() => drafts.getDraft(sessionId));
  const canSend = useIsConnected() && !isEnded;
  const [isFocused, setIsFocused] = useState(false);
  const [isDictating, setIsDictating] = useState(false);
  const isDraftBlank = draft.trim() === "";

  function sendDraft(): void {
    playSelectionHaptic();
    replies.sendDraft(sessionId);
    onSend();
  }

  function sendDictatedText(text: string): string | undefined {
    if (isEnded) return "This session has ended.";
    replies.sendReply(sessionId, text);
    onSend();
    return undefined;
  }

  return (
    <View style={styles.dock}>
      {canSend && session?.status === "running" && <RunningBar session={session} />}
      {!(isEnded && isDraftBlank) && (
        <View style={[styles.box, isFocused && styles.focused]}>
          <ReplyField
            onBlur={() => setIsFocused(false)}
            onChangeText={(text) => drafts.setDraft(sessionId, text)}
            onFocus={() => setIsFocused(true)}
            placeholder={`Reply to ${agentName}`}
            value={draft}
          />
          <IconButton
            icon={Mic}
            isDisabled={!canSend}
            label="Dictate"
            onPress={() => setIsDictating(true)}
          />
          <IconButton
            icon={ArrowUp}
            isDisabled={!canSend || isDraftBlank}
            label="Send reply"
            onPress={sendDraft}
            variant="primary"
          />
        </View>
      )}
      {isDictating && (
        <DictationSheet onClose={() => setIsDictating(false)} onSend={sendDictatedText} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: spacing.sm },
  box: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: spacing.xxs,
    padding: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.borderStrong },
});
