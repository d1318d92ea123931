import type { ReactNode } from "react";

import { Text } from "@/components/ui/text";
import { useNow } from "@/hooks/use-now";
import { formatClockTime } from "@/lib/format";
import type { TranscriptEntry } from "@/lib/protocol/records";
import { getFirstChunk, type ChunkLimits } from "@/lib/transcript/text-chunks";

import { EntryOverflow } from "./EntryOverflow";
import { Markdown } from "./Markdown";
import { MessageBubble } from "./MessageBubble";

// Higher limits show more of a message inline, and lengthen the task that lays out its row.
export const SHORT_PREVIEW_LIMITS: ChunkLimits = { maxLineCount: 30, maxLength: 2000 };
const LONG_PREVIEW_LIMITS: ChunkLimits = { maxLineCount: 120, maxLength: 10_000 };
/** A longer agent message is collapsed to a short preview, since most of it is out of view anyway. */
const COLLAPSED_MESSAGE_LENGTH = 30_000;

interface MessageProps {
  entry: TranscriptEntry;
  /** Only the first message of a group names its author. */
  isFirst: boolean;
}

export function UserMessage({ entry, isFirst }: MessageProps): ReactNode {
  const caption = useCaption(entry, isFirst ? "You" : undefined);
  const preview = getFirstChunk(entry.text, SHORT_PREVIEW_LIMITS);
  return (
    <MessageBubble author="user" caption={caption} content={entry}>
      <Text selectable>{preview.trimEnd()}</Text>
      <EntryOverflow entry={entry} isClipped={preview.length < entry.text.length} />
    </MessageBubble>
  );
}

interface AgentMessageProps extends MessageProps {
  agentName: string;
  onLinkPress: (url: string) => void;
}

export function AgentMessage({
  entry,
  isFirst,
  agentName,
  onLinkPress,
}: AgentMessageProps): ReactNode {
  const caption = useCaption(entry, isFirst ? agentName : undefined);
  const isCollapsed = (entry.fullTextLength ?? entry.text.length) > COLLAPSED_MESSAGE_LENGTH;
  const preview = getFirstChunk(
    entry.text,
    isCollapsed ? SHORT_PREVIEW_LIMITS : LONG_PREVIEW_LIMITS,
  );
  return (
    <MessageBubble author="agent" caption={caption} content={entry}>
      {/* The key keeps a recycled row from inheriting a scroll offset or a selection. */}
      <Markdown key={entry.id} onLinkPress={onLinkPress} source={preview} />
      <EntryOverflow entry={entry} isClipped={preview.length < entry.text.length} />
    </MessageBubble>
  );
}

function useCaption({ createdAt }: TranscriptEntry, authorName: string | undefined): string {
  const time = formatClockTime(createdAt, useNow(60_000));
  return authorName ? `${authorName} · ${time}` : time;
}
