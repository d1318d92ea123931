import { LegendList } from "@legendapp/list/react-native";
import { useSelector } from "@legendapp/state/react";
import Copy from "lucide-react-native/icons/copy";
import FileX from "lucide-react-native/icons/file-x";
import { useLayoutEffect, useState, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui/empty-state";
import { BackButton, Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { colors, spacing, typography } from "@/constants/theme";
import { useCopyText } from "@/hooks/use-copy-text";
import { useRouteParam } from "@/hooks/use-route-param";
import { useServer } from "@/hooks/use-server";
import type { TranscriptEntry } from "@/lib/protocol/records";
import { splitIntoChunks, type ChunkLimits } from "@/lib/transcript/text-chunks";
import { isUnifiedDiff } from "@/lib/transcript/tool-output";
import type { EntryTextStore } from "@/state/transcript/entry-text-store";
import { createValue } from "@/state/value";

import { CodeLines } from "./CodeLines";
import { EntryTextFooter } from "./EntryTextFooter";
import { getToolAppearance } from "./tool-appearance";
import { useTranscript } from "./use-transcript";

const CHUNK_LIMITS: ChunkLimits = { maxLineCount: 24, maxLength: 2000 };

/** Shows the whole text of one entry, whatever its size. */
export function EntryScreen(): ReactNode {
  const transcript = useTranscript(useRouteParam("sessionId") ?? "");
  const entryId = useRouteParam("entryId");
  const entry = useSelector(() =>
    transcript?.window$.get()?.entries.find(({ id }) => id === entryId),
  );
  const entryText = useEntryText(entry);
  const tool = entry?.role === "tool" ? getToolAppearance(entry) : undefined;

  return (
    <Screen isFullWidth>
      <Header
        leading={<BackButton />}
        subtitle={tool && `${tool.verb} ${tool.summary}`}
        title={tool ? "Tool output" : "Message"}
        trailing={entryText && <CopyAllButton entryText={entryText} />}
      />
      {entry ? (
        entryText && <EntryText entryText={entryText} />
      ) : (
        <EmptyState
          detail="Go back to find it in the transcript."
          icon={FileX}
          title="This entry isn't loaded"
        />
      )}
    </Screen>
  );
}

/** Loads the entry's whole text while mounted. */
function useEntryText(entry: TranscriptEntry | undefined): EntryTextStore | undefined {
  const { transcripts } = useServer();
  const [store$] = useState(() => createValue<EntryTextStore | undefined>(undefined));
  useLayoutEffect(() => {
    const store = entry && transcripts.createEntryText(entry);
    store$.set(store);
    return store?.dispose;
  }, [transcripts, entry, store$]);
  return useSelector(store$.get);
}

function CopyAllButton({ entryText }: { entryText: EntryTextStore }): ReactNode {
  const copyText = useCopyText();
  const text = useSelector(entryText.text$.get);
  const isLoading = text.length < entryText.fullTextLength;
  return (
    <IconButton
      icon={Copy}
      isDisabled={isLoading}
      label="Copy all"
      onPress={() => copyText(text)}
    />
  );
}

function EntryText({ entryText }: { entryText: EntryTextStore }): ReactNode {
  const text = useSelector(entryText.text$.get);
  const insets = useSafeAreaInsets();
  const isDiff = isUnifiedDiff(text);
  return (
    <>
      <LegendList
        contentContainerStyle={{
          paddingTop: spacing.md,
          paddingBottom: insets.bottom + spacing.md,
        }}
        data={splitIntoChunks(text, CHUNK_LIMITS)}
        estimatedItemSize={CHUNK_LIMITS.maxLineCount * typography.code.lineHeight}
        keyExtractor={(_chunk, index) => String(index)}
        recycleItems
        renderItem={({ item }) => <CodeLines isDiff={isDiff} text={item} />}
        style={LIST_STYLE}
        tabIndex={0}
      />
      <EntryTextFooter entryText={entryText} />
    </>
  );
}

// A plain object, because a Unistyles style does not reach LegendList.
const LIST_STYLE = { flex: 1, backgroundColor: colors.terminal };
