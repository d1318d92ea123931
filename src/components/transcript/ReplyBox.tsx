import { useSelector } from "@legendapp/state/react";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Square from "lucide-react-native/icons/square";
import { useState, type ReactNode } from "react";
import { TextInput, useWindowDimensions, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { playSelectionHaptic } from "@/components/ui/haptics";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { colors, radius, sizes, spacing, typography } from "@/constants/theme";
import { useIsConnected, useServer } from "@/hooks/use-server";
import type { Session } from "@/lib/protocol/records";

/** The field grows to this fraction of the window height, and then scrolls. */
const MAX_HEIGHT_FRACTION = 0.18;
/** More text than this always exceeds the maximum height. */
const MAX_MEASURED_LENGTH = 1500;

interface ReplyBoxProps {
  sessionId: string;
  /** Undefined once the session has ended. A draft then remains, so that it can be copied. */
  session: Session | undefined;
  agentName: string;
  onSend: () => void;
}

export function ReplyBox({ sessionId, session, agentName, onSend }: ReplyBoxProps): ReactNode {
  const { drafts, replies } = useServer().transcripts;
  const draft = useSelector(() => drafts.getDraft(sessionId));
  const canSend = useIsConnected() && session !== undefined;
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  const [isFocused, setIsFocused] = useState(false);
  const isDraftBlank = draft.trim() === "";
  const isRunning = session?.status === "running";

  function handleSend(): void {
    playSelectionHaptic();
    replies.sendDraft(sessionId);
    onSend();
  }

  if (!session && isDraftBlank) return <View style={styles.dock(insets.bottom)} />;
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={styles.dock(insets.bottom)}>
        <View style={[styles.box, isFocused && styles.focused]}>
          <View style={styles.field(maxHeight)}>
            {/* An invisible copy of the draft gives the field its height on every platform. */}
            <Text aria-hidden style={[styles.text, styles.measure]}>
              {`${draft.slice(0, MAX_MEASURED_LENGTH)} `}
            </Text>
            <TextInput
              aria-label="Reply"
              keyboardAppearance="dark"
              multiline
              onBlur={() => setIsFocused(false)}
              onChangeText={(text) => drafts.setDraft(sessionId, text)}
              onFocus={() => setIsFocused(true)}
              placeholder={`Reply to ${agentName}`}
              placeholderTextColor={colors.textSecondary}
              selectionColor={colors.info}
              style={[styles.text, styles.input]}
              value={draft}
            />
          </View>
          {isRunning && <StopButton isDisabled={!canSend} sessionId={sessionId} />}
          {!(isRunning && isDraftBlank) && (
            <IconButton
              icon={ArrowUp}
              isDisabled={!canSend || isDraftBlank}
              label="Send reply"
              onPress={handleSend}
              variant="primary"
            />
          )}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

function StopButton({
  sessionId,
  isDisabled,
}: {
  sessionId: string;
  isDisabled: boolean;
}): ReactNode {
  const { request, toasts } = useServer();
  const [isStopping, setIsStopping] = useState(false);

  function handlePress(): void {
    playSelectionHaptic();
    setIsStopping(true);
    request((api) => api.interruptSession(sessionId))
      .catch(toasts.showError)
      .finally(() => setIsStopping(false));
  }

  return (
    <IconButton
      icon={Square}
      isDisabled={isDisabled || isStopping}
      label="Stop"
      onPress={handlePress}
    />
  );
}

const styles = StyleSheet.create({
  dock: (bottomInset: number) => ({
    paddingHorizontal: spacing.lg,
    paddingTop: 6,
    paddingBottom: bottomInset + spacing.sm,
    backgroundColor: colors.background,
  }),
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
  field: (maxHeight: number) => ({
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight,
    overflow: "hidden",
  }),
  text: { ...typography.body, paddingHorizontal: 10, paddingTop: 12, paddingBottom: 11 },
  measure: { opacity: 0 },
  input: {
    position: "absolute",
    inset: 0,
    color: colors.text,
    textAlignVertical: "top",
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
