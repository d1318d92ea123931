import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useEffect, useState, type ReactNode, type RefObject } from "react";

import { LinkSheet } from "@/components/ui/link-sheet";
import { LIST_KEYBOARD_PROPS } from "@/components/ui/list";
import { spacing } from "@/constants/theme";
import { useIsConnected, useSession } from "@/hooks/use-server";
import type { TranscriptStore } from "@/state/transcript/transcript-store";

import { InputRequestCard } from "./InputRequestCard";
import { AgentMessage, UserMessage } from "./Message";
import { OlderEntriesHeader } from "./OlderEntriesHeader";
import { PendingReplyMessage } from "./PendingReplyMessage";
import { ScrollToEndButton } from "./ScrollToEndButton";
import { StatusRow } from "./StatusRow";
import { ToolRow } from "./ToolRow";
import { areRowsEqual, type TranscriptRow } from "./transcript-rows";
import { useExpandedRows } from "./use-expanded-rows";
import { useIsRequestAnswerable } from "./use-is-request-answerable";

interface TranscriptListProps {
  sessionId: string;
  agentName: string;
  transcript: TranscriptStore;
  rows: TranscriptRow[];
  listRef: RefObject<LegendListRef | null>;
}

/**
 * The screen shrinks this list for the keyboard. `KeyboardAwareLegendList` is not used, because in
 * Chromium it loses the scroll offset when a page is prepended.
 */
export function TranscriptList({
  sessionId,
  agentName,
  transcript,
  rows,
  listRef,
}: TranscriptListProps): ReactNode {
  const isConnected = useIsConnected();
  const inputRequest = useSession(sessionId)?.inputRequest;
  const isRequestAnswerable = useIsRequestAnswerable(inputRequest?.id);
  const { expandedKeys, toggleRow, handleRowResize } = useExpandedRows(listRef);
  const [linkUrl, setLinkUrl] = useState<string>();
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(
    () => listRef.current?.getState().listen("isWithinMaintainScrollAtEndThreshold", setIsNearEnd),
    [listRef],
  );

  function renderRow({ item: row }: { item: TranscriptRow }): ReactNode {
    switch (row.type) {
      case "user":
        return <UserMessage entry={row.entry} isFirst={row.isFirst} />;
      case "agent":
        return (
          <AgentMessage
            agentName={agentName}
            entry={row.entry}
            isFirst={row.isFirst}
            onLinkPress={setLinkUrl}
          />
        );
      case "tool":
        return (
          <ToolRow
            entry={row.entry}
            isExpanded={expandedKeys.includes(row.key)}
            isFirst={row.isFirst}
            isLast={row.isLast}
            onToggle={() => toggleRow(row.key)}
          />
        );
      case "pendingReply":
        return <PendingReplyMessage reply={row.reply} />;
      case "inputRequest":
        return (
          <InputRequestCard
            inputRequest={row.inputRequest}
            isAnswerable={isRequestAnswerable}
            key={row.key}
            sessionId={sessionId}
          />
        );
      case "status":
        return <StatusRow session={row.session} />;
    }
  }

  return (
    <>
      <LegendList
        alignItemsAtEnd
        contentContainerStyle={CONTENT_STYLE}
        data={rows}
        drawDistance={isLoaded ? undefined : INITIAL_DRAW_DISTANCE}
        estimatedItemSize={100}
        extraData={renderRow}
        getItemType={(row) => row.type}
        initialScrollAtEnd
        itemsAreEqual={areRowsEqual}
        keyExtractor={(row) => row.key}
        ListHeaderComponent={<OlderEntriesHeader transcript={transcript} />}
        maintainScrollAtEnd={MAINTAIN_SCROLL_AT_END}
        maintainScrollAtEndThreshold={END_THRESHOLD}
        maintainVisibleContentPosition
        onItemSizeChanged={handleRowResize}
        onLoad={() => setIsLoaded(true)}
        onStartReached={isConnected ? transcript.loadOlderPage : undefined}
        onStartReachedThreshold={1}
        recycleItems
        ref={listRef}
        renderItem={renderRow}
        style={LIST_STYLE}
        {...LIST_KEYBOARD_PROPS}
      />
      {!isNearEnd && (
        <ScrollToEndButton
          hasInputRequest={inputRequest !== undefined}
          onPress={() => void listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
      {linkUrl !== undefined && <LinkSheet onClose={() => setLinkUrl(undefined)} url={linkUrl} />}
    </>
  );
}

/** A list that opens at its end otherwise mounts its off-screen rows before it shows any row. */
const INITIAL_DRAW_DISTANCE = 60;
/** The list follows new rows while its end is within this fraction of the viewport height. */
const END_THRESHOLD = 0.1;
const MAINTAIN_SCROLL_AT_END = {
  animated: false,
  on: { dataChange: true, itemLayout: true, layout: true },
};

// Plain objects, because a Unistyles style does not reach LegendList.
const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = {
  paddingLeft: spacing.lg,
  paddingRight: spacing.lg,
  paddingBottom: spacing.xs,
};
