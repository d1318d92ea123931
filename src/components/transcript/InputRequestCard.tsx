import CircleAlert from "lucide-react-native/icons/circle-alert";
import SquareTerminal from "lucide-react-native/icons/square-terminal";
import { useState, type ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { playConfirmationHaptic } from "@/components/ui/haptics";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { colors, radius, spacing } from "@/constants/theme";
import { useIsInputProtected } from "@/hooks/use-is-input-protected";
import { useOpenTerminal } from "@/hooks/use-open-session";
import { useIsConnected, useServer } from "@/hooks/use-server";
import { hasErrorCode } from "@/lib/protocol/api-error";
import type { InputRequest } from "@/lib/protocol/records";
import { getFirstChunk, type ChunkLimits } from "@/lib/transcript/text-chunks";
import { isUnifiedDiff } from "@/lib/transcript/tool-output";

import { CodeLines } from "./CodeLines";

/** Two options share a row if both labels are at most this long. */
const MAX_INLINE_LABEL_LENGTH = 12;
const DETAIL_LIMITS: ChunkLimits = { maxLineCount: 100, maxLength: 10_000 };

interface InputRequestCardProps {
  sessionId: string;
  inputRequest: InputRequest;
  /** False while the card has only just replaced that of another request. */
  isAnswerable: boolean;
}

export function InputRequestCard({
  sessionId,
  inputRequest,
  isAnswerable,
}: InputRequestCardProps): ReactNode {
  const { id: inputRequestId, question, detail, options, requiresTerminal } = inputRequest;
  const { profileId, request, toasts } = useServer();
  const openTerminal = useOpenTerminal();
  const isConnected = useIsConnected();
  // A double tap on a session's row must not answer. A tap on a replacement gets a toast instead.
  const isProtected = useIsInputProtected() && isAnswerable;
  const [chosenOptionId, setChosenOptionId] = useState<string>();
  const isInline =
    options.length === 2 && options.every(({ label }) => label.length <= MAX_INLINE_LABEL_LENGTH);

  function sendAnswer(optionId: string): void {
    if (!isAnswerable) return toasts.showToast("This is a new question. Check it, then answer.");
    setChosenOptionId(optionId);
    request((api) => api.sendAnswer(sessionId, { inputRequestId, optionId })).then(
      playConfirmationHaptic,
      (error: unknown) => {
        setChosenOptionId(undefined);
        if (!hasErrorCode(error, "conflict")) return toasts.showError(error);
        toasts.showToast("That question is no longer open. Your answer wasn't used.");
      },
    );
  }

  return (
    <Card aria-label="Input request" role="group" style={styles.card} tone="warning">
      <View style={styles.questionRow}>
        <Icon color="warning" source={CircleAlert} />
        <Text style={styles.question} variant="heading">
          {question}
        </Text>
      </View>
      {detail ? <RequestDetail text={detail} /> : null}
      {requiresTerminal && (
        <Button
          icon={SquareTerminal}
          label="Answer in the terminal"
          onPress={() => openTerminal(profileId, sessionId)}
        />
      )}
      {!requiresTerminal && options.length === 0 && (
        <Text color="textSecondary" variant="caption">
          Type or dictate your answer below.
        </Text>
      )}
      {options.length > 0 && (
        <View style={[styles.options, isInline && styles.inlineOptions]}>
          {options.map(({ id, label }, index) => (
            <Button
              isDisabled={!isConnected || (chosenOptionId ?? id) !== id}
              isLoading={chosenOptionId === id}
              isProtected={isProtected}
              key={id}
              label={label}
              onPress={() => sendAnswer(id)}
              style={isInline && styles.inlineOption}
              variant={index === 0 ? "primary" : "secondary"}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

/** Wraps instead of scrolling sideways, so that no part of a command is out of sight. */
function RequestDetail({ text }: { text: string }): ReactNode {
  const preview = getFirstChunk(text, DETAIL_LIMITS);
  return (
    <>
      <ScrollView nestedScrollEnabled persistentScrollbar style={styles.detail} tabIndex={0}>
        <View style={styles.detailContent}>
          <CodeLines isDiff={isUnifiedDiff(text)} text={preview} />
        </View>
      </ScrollView>
      {preview.length < text.length && (
        <Text color="warning" variant="caption">
          This is only the start. Open the terminal to see all of it.
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginTop: 10, padding: 14, borderRadius: radius.lg },
  questionRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  question: { flex: 1 },
  detail: { maxHeight: 210, borderRadius: spacing.sm, backgroundColor: colors.terminal },
  detailContent: { paddingVertical: 10 },
  options: { gap: spacing.sm },
  inlineOptions: { flexDirection: "row-reverse" },
  inlineOption: { flex: 1 },
});
