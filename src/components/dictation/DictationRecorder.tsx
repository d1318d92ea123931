import { useSelector } from "@legendapp/state/react";
import Square from "lucide-react-native/icons/square";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { playSelectionHaptic } from "@/components/ui/haptics";
import { Text } from "@/components/ui/text";
import type { DictationStore } from "@/state/dictation-store";

import { LevelMeter } from "./LevelMeter";

/** Fits one line on a narrow phone. Only iOS can truncate the start of a line by itself. */
const MAX_PARTIAL_TEXT_LENGTH = 38;

const CAPTIONS = {
  device: { recording: "Listening…", transcribing: "Transcribing on this phone…" },
  server: {
    recording: "Recording. Tap Stop to transcribe.",
    transcribing: "Transcribing on your server…",
  },
};

interface DictationRecorderProps {
  store: DictationStore;
  onDiscard: () => void;
}

export function DictationRecorder({ store, onDiscard }: DictationRecorderProps): ReactNode {
  const { type } = useSelector(store.state$.get);
  const source = useSelector(store.source$.get);
  const partialText = useSelector(store.partialText$.get);

  function getCaption(): string {
    if (type === "transcribing") return CAPTIONS[source].transcribing;
    if (type !== "recording") return "Starting the microphone…";
    return truncateStart(partialText) || CAPTIONS[source].recording;
  }

  function handleStop(): void {
    playSelectionHaptic();
    void store.stopRecording();
  }

  return (
    <>
      <LevelMeter isActive={type === "recording"} levels$={store.levels$} />
      <Text color="textSecondary" numberOfLines={1} style={styles.caption}>
        {getCaption()}
      </Text>
      <ButtonRow>
        <Button label="Discard" onPress={onDiscard} variant="secondary" />
        <Button
          icon={Square}
          isDisabled={type === "starting"}
          isLoading={type === "transcribing"}
          label={type === "transcribing" ? "Transcribing" : "Stop"}
          onPress={handleStop}
        />
      </ButtonRow>
    </>
  );
}

/** Keeps the latest words. Text without spaces, such as Chinese, is cut between characters. */
function truncateStart(text: string): string {
  if (text.length <= MAX_PARTIAL_TEXT_LENGTH) return text;
  return `…${text.slice(-MAX_PARTIAL_TEXT_LENGTH).replace(/^\S* /, "")}`;
}

const styles = StyleSheet.create({
  caption: { textAlign: "center" },
});
