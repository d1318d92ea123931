import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { colors, radius, spacing } from "@/constants/theme";
import { useCopyText } from "@/hooks/use-copy-text";
import { useStores } from "@/hooks/use-stores";

import { Button } from "./button";
import { ButtonRow } from "./button-row";
import { Sheet } from "./sheet";
import { Text } from "./text";

/** Any other scheme could start an action in another app, and a server's output is not trusted. */
const WEB_URL_PATTERN = /^https?:\/\//i;

/** Shows the destination of a link before it is opened. */
export function LinkSheet({ url, onClose }: { url: string; onClose: () => void }): ReactNode {
  const { adapters, toasts } = useStores();
  const copyText = useCopyText();
  const isWebUrl = WEB_URL_PATTERN.test(url);

  function handleCopy(): void {
    copyText(url);
    onClose();
  }

  function handleOpen(): void {
    adapters.links.openUrl(url).catch(toasts.showError);
    onClose();
  }

  return (
    <Sheet onClose={onClose} title={isWebUrl ? "Open this link?" : "Not a web link"}>
      <View style={styles.url}>
        <Text variant="code">{url}</Text>
      </View>
      <ButtonRow>
        <Button label="Copy link" onPress={handleCopy} variant="secondary" />
        {isWebUrl && <Button label="Open" onPress={handleOpen} />}
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  url: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.terminal },
});
