import { LegendList } from "@legendapp/list/react-native";
import { useSelector } from "@legendapp/state/react";
import Copy from "lucide-react-native/icons/copy";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "@/components/ui/empty-state";
import { BackButton, Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { colors, spacing, typography } from "@/constants/theme";
import { useCopyText } from "@/hooks/use-copy-text";
import { useRouteParam } from "@/hooks/use-route-param";
import type { WindowEntry } from "@/lib/transcript/entry-window";
import { splitIntoChunks, type ChunkLimits } from "@/lib/transcript/text-chunks";
import { isUnifiedDiff } from "@/lib/transcript/tool-output";

import { CodeLines } from "./CodeLines";
import { TruncationNote } from "./EntryOverflow";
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
  const copyText = useCopyText();
  const tool = entry?.role === "tool" ? getToolAppearance(entry) : undefined;

  return (
    <Screen isFullWidth>
      <Header
        leading={<BackButton />}
        subtitle={tool && `${tool.verb} ${tool.summary}`}
        title={tool ? "Tool output" : "Message"}
        trailing={
          entry && <IconButton icon={Copy} label="Copy all" onPress={() => copyText(entry.text)} />
        }
      />
      {entry ? (
        <EntryText entry={entry} />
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

function EntryText({ entry }: { entry: WindowEntry }): ReactNode {
  const insets = useSafeAreaInsets();
  const isDiff = isUnifiedDiff(entry.text);
  return (
    <LegendList
      contentContainerStyle={{ paddingTop: spacing.md, paddingBottom: insets.bottom + spacing.md }}
      data={splitIntoChunks(entry.text, CHUNK_LIMITS)}
      estimatedItemSize={CHUNK_LIMITS.maxLineCount * typography.code.lineHeight}
      keyExtractor={(_chunk, index) => String(index)}
      ListFooterComponent={<TruncationNote entry={entry} />}
      recycleItems
      renderItem={({ item }) => <CodeLines isDiff={isDiff} text={item} />}
      style={LIST_STYLE}
      tabIndex={0}
    />
  );
}

// A plain object, because a Unistyles style does not reach LegendList.
const LIST_STYLE = { flex: 1, backgroundColor: colors.terminal };
