import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { ButtonRow } from "@/components/ui/button-row";
import { Card } from "@/components/ui/card";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { colors, spacing } from "@/constants/theme";
import { useStores } from "@/hooks/use-stores";

interface LinkSheetProps {
  url: string;
  onCopy: (text: string) => void;
  onClose: () => void;
}

export function LinkSheet({ url, onCopy, onClose }: LinkSheetProps): ReactNode {
  const { adapters, toasts } = useStores();

  function copyUrl(): void {
    onCopy(url);
    onClose();
  }

  function openUrl(): void {
    adapters.links.openUrl(url).then(onClose, toasts.showError);
  }

  return (
    <Sheet onClose={onClose} title="Link">
      <Card style={styles.url}>
        <Text variant="code">{url}</Text>
      </Card>
      <ButtonRow>
        <Button icon={Copy} label="Copy" onPress={copyUrl} variant="secondary" />
        <Button icon={ExternalLink} label="Open" onPress={openUrl} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  url: { padding: spacing.md, backgroundColor: colors.terminal },
});
