import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { Text } from "@/components/ui/text";
import { spacing } from "@/constants/theme";
import { useIsConnected } from "@/hooks/use-server";
import { describeError } from "@/lib/client/error-description";
import type { EntryTextStore } from "@/state/transcript/entry-text-store";

/** The placeholder for the part of a long entry that has not arrived. */
export function EntryTextFooter({ entryText }: { entryText: EntryTextStore }): ReactNode {
  const isConnected = useIsConnected();
  const loadedLength = useSelector(() => entryText.text$.get().length);
  const error = useSelector(entryText.error$.get);
  if (loadedLength >= entryText.fullTextLength) return null;

  const percent = Math.floor((100 * loadedLength) / entryText.fullTextLength);
  if (!isConnected) return <Notice text="The rest loads when you're online." />;
  if (error === undefined) {
    return (
      <Notice text={`Loading the rest… ${percent}%`}>
        <Spinner />
      </Notice>
    );
  }
  return (
    <Notice text={`Couldn't load the rest. ${describeError(error).detail}`}>
      <Button label="Retry" onPress={entryText.refresh} variant="plain" />
    </Notice>
  );
}

function Notice({ text, children }: { text: string; children?: ReactNode }): ReactNode {
  return (
    <View style={styles.notice}>
      <Text color="textSecondary" style={styles.text} variant="caption">
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: "center", gap: spacing.sm, padding: spacing.lg },
  text: { textAlign: "center" },
});
