import ArrowUp from "lucide-react-native/icons/arrow-up";
import CircleX from "lucide-react-native/icons/circle-x";
import { useState, type ReactNode } from "react";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { playConfirmationHaptic } from "@/components/ui/haptics";
import { Text } from "@/components/ui/text";
import { TextField } from "@/components/ui/text-field";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useCopyText } from "@/hooks/use-copy-text";
import { useAdapters } from "@/hooks/use-stores";
import { MAX_RECORDING_MS } from "@/lib/protocol/limits";
import type { SendText, StopReason } from "@/state/dictation-store";

const HINT_BY_STOP_REASON: Record<StopReason, string> = {
  user: "Tap to edit. Nothing is sent until you tap Send.",
  interruption: "The recording was interrupted. This is what was heard until then.",
  timeLimit: `The recording stopped at the ${MAX_RECORDING_MS / 60_000}-minute limit. This is what was heard until then.`,
};

interface DictationReviewProps {
  canSend: boolean;
  initialText: string;
  stopReason: StopReason;
  onSend: SendText;
  onDiscard: () => void;
}

export function DictationReview({
  canSend,
  initialText,
  stopReason,
  onSend,
  onDiscard,
}: DictationReviewProps): ReactNode {
  const { SheetTextInput } = useAdapters();
  const copyText = useCopyText();
  const [text, setText] = useState(initialText);
  const [refusal, setRefusal] = useState<string>();
  useAnnouncement(initialText);

  function handleSend(): void {
    const nextRefusal = onSend(text);
    if (nextRefusal === undefined) playConfirmationHaptic();
    setRefusal(nextRefusal);
  }

  return (
    <>
      {/* The text can be a shell command, which automatic correction would alter. */}
      <TextField
        autoCapitalize="none"
        autoCorrect={false}
        Input={SheetTextInput}
        label="Dictated text"
        multiline
        onChangeText={setText}
        value={text}
      />
      {refusal ? (
        <Banner
          action={{ label: "Copy", onPress: () => copyText(text) }}
          detail={refusal}
          icon={CircleX}
          title="Not sent"
          tone="danger"
        />
      ) : (
        <Text color={stopReason === "user" ? "textSecondary" : "warning"} variant="caption">
          {HINT_BY_STOP_REASON[stopReason]}
        </Text>
      )}
      <ButtonRow>
        <Button label="Discard" onPress={onDiscard} variant="secondary" />
        <Button
          icon={ArrowUp}
          isDisabled={!canSend || !text.trim()}
          label="Send"
          onPress={handleSend}
        />
      </ButtonRow>
    </>
  );
}
