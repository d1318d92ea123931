import { useSelector } from "@legendapp/state/react";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "@/components/ui/button";
import { Spinner } from "@/components/ui/spinner";
import { TextPair } from "@/components/ui/text-pair";
import { colors, spacing } from "@/constants/theme";
import { useIsConnected } from "@/hooks/use-server";
import { describeError } from "@/lib/client/error-description";
import type { EntryTextStore } from "@/state/transcript/entry-text-store";

/** A bar below a long entry, for as long as part of its text is missing. */
export function EntryTextFooter({ entryText }: { entryText: EntryTextStore }): ReactNode {
  const isConnected = useIsConnected();
  const loadedLength = useSelector(() => entryText.text$.get().length);
  const error = useSelector(entryText.error$.get);
  if (loadedLength >= entryText.fullTextLength) return null;

  const percent = Math.floor((100 * loadedLength) / entryText.fullTextLength);
  if (!isConnected) {
    return <Notice detail="The rest loads when you're online." title="This is only the start" />;
  }
  if (error === undefined) {
    return (
      <Notice detail={`${percent}% so far`} title="Loading the rest…">
        <Spinner />
      </Notice>
    );
  }
  const { title, detail } = describeError(error);
  return (
    <Notice detail={`${title}. ${detail}`} title="Couldn't load the rest">
      <Button label="Retry" onPress={entryText.refresh} variant="plain" />
    </Notice>
  );
}

interface NoticeProps {
  title: string;
  detail: string;
  children?: ReactNode;
}

function Notice({ title, detail, children }: NoticeProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.notice, { paddingBottom: insets.bottom + spacing.md }]}>
      <TextPair detail={detail} title={title} titleVariant="heading" />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
