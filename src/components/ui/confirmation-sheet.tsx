import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { spacing } from "@/constants/theme";
import { useIsInputProtected } from "@/hooks/use-is-input-protected";

import { Button } from "./button";
import { ButtonRow } from "./button-row";
import { playConfirmationHaptic } from "./haptics";
import { Sheet } from "./sheet";
import { Text } from "./text";

interface ConfirmationSheetProps {
  title: string;
  detail: string;
  confirmLabel: string;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  title,
  detail,
  confirmLabel,
  isLoading,
  onConfirm,
  onCancel,
}: ConfirmationSheetProps): ReactNode {
  // The confirm button can appear under the finger that opened the sheet.
  const isProtected = useIsInputProtected();

  function handleConfirm(): void {
    playConfirmationHaptic();
    onConfirm();
  }

  return (
    <Sheet onClose={onCancel} title={title}>
      <Text color="textSecondary" style={styles.detail}>
        {detail}
      </Text>
      <ButtonRow>
        <Button label="Cancel" onPress={onCancel} variant="secondary" />
        <Button
          isLoading={isLoading}
          isProtected={isProtected}
          label={confirmLabel}
          onPress={handleConfirm}
          variant="danger"
        />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
