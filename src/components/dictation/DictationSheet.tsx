import { useSelector } from "@legendapp/state/react";
import { useEffect, useState, type ReactNode } from "react";

import { Sheet } from "@/components/ui/sheet";
import { useServer } from "@/hooks/use-server";
import { useStores } from "@/hooks/use-stores";
import { createDictationStore, type SendText } from "@/state/dictation-store";

import { getNotice } from "./dictation-notices";
import { DictationNotice } from "./DictationNotice";
import { DictationRecorder } from "./DictationRecorder";
import { DictationReview } from "./DictationReview";
import { DictationSourceControl } from "./DictationSourceControl";
import { RecordingTimer } from "./RecordingTimer";

interface DictationSheetProps {
  /** Called only by Send. After a refusal the sheet stays open and keeps the text. */
  onSend: SendText;
  onClose: () => void;
}

/** Records from the moment that it is mounted. */
export function DictationSheet({ onSend, onClose }: DictationSheetProps): ReactNode {
  const server = useServer();
  const { settings } = useStores();
  const [canTranscribe] = useState(() => server.status$.peek().health?.canTranscribe ?? false);
  const [store] = useState(() =>
    createDictationStore(
      server,
      canTranscribe ? settings.settings$.peek().dictationDefault : "device",
    ),
  );
  const source = useSelector(store.source$.get);
  const state = useSelector(store.state$.get);
  const canChangeSource = useSelector(store.canChangeSource);
  const canSend = useSelector(store.canSend);

  useEffect(() => {
    void store.startRecording();
    return store.discard;
  }, [store]);

  function handleSend(text: string): string | undefined {
    const refusal = store.sendText(text, onSend);
    if (refusal === undefined) onClose();
    return refusal;
  }

  if (state.type === "sent" || state.type === "discarded") return null;
  const notice = getNotice(state);
  const hasSpeech = !notice || state.type === "uploadFailed";

  return (
    <Sheet
      accessory={state.type === "recording" && <RecordingTimer startedAt={state.startedAt} />}
      isDismissible={!hasSpeech}
      onClose={onClose}
      title={state.type === "review" ? "Review" : "Dictate"}
    >
      {canTranscribe && state.type !== "review" && (
        <DictationSourceControl
          isDisabled={!canChangeSource}
          onChange={store.startRecording}
          value={source}
        />
      )}
      {state.type === "review" ? (
        <DictationReview
          canSend={canSend}
          initialText={state.text}
          onDiscard={onClose}
          onSend={handleSend}
          stopReason={state.stopReason}
        />
      ) : notice ? (
        <DictationNotice
          canTranscribe={canTranscribe}
          notice={notice}
          onClose={onClose}
          store={store}
        />
      ) : (
        <DictationRecorder onDiscard={onClose} store={store} />
      )}
    </Sheet>
  );
}
