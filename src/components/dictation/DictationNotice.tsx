import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Action } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { IconWell } from "@/components/ui/icon-well";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useStores } from "@/hooks/use-stores";
import type { DictationStore } from "@/state/dictation-store";

import type { Notice, RecoveryAction } from "./dictation-notices";

interface DictationNoticeProps {
  notice: Notice;
  store: DictationStore;
  canTranscribe: boolean;
  onClose: () => void;
}

/** Says why there is no text yet, and offers the next step. */
export function DictationNotice({
  notice: { icon, title, detail, recoveryAction },
  store,
  canTranscribe,
  onClose,
}: DictationNoticeProps): ReactNode {
  const { adapters, toasts } = useStores();
  const isDownloading = useSelector(() => store.state$.get().type === "modelDownloading");
  useAnnouncement(`${title}. ${detail}`);

  const buttonByRecoveryAction: Record<RecoveryAction, Action | undefined> = {
    record: { label: "Start", onPress: () => store.startRecording() },
    retry: { label: "Try again", onPress: () => store.startRecording() },
    retryUpload: { label: "Upload again", onPress: store.retryUpload },
    download: { label: "Download", onPress: store.downloadModel },
    openSettings: {
      label: "Open settings",
      // The sheet closes, so that the next tap on the microphone checks the permission again.
      onPress: () => adapters.links.openSystemSettings().then(onClose, toasts.showError),
    },
    useServer: canTranscribe
      ? { label: "Use my server", onPress: () => store.startRecording("server") }
      : undefined,
  };
  const action = buttonByRecoveryAction[recoveryAction];

  return (
    <>
      <View style={styles.message}>
        <IconWell size={44} source={icon} />
        <Text style={[styles.text, styles.title]} variant="heading">
          {title}
        </Text>
        <Text color="textSecondary" style={styles.text} variant="caption">
          {detail}
        </Text>
      </View>
      <ButtonRow>
        <Button
          label={recoveryAction === "retryUpload" ? "Discard" : "Close"}
          onPress={onClose}
          variant="secondary"
        />
        {action && <Button {...action} isLoading={isDownloading} />}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: "center", gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.xs },
  text: { maxWidth: 320, textAlign: "center" },
});
