import { ApiError } from "@/lib/protocol/api-error";
import type { TranscriptEntry } from "@/lib/protocol/records";
import { createRefresher, type Refresher } from "@/state/server/refresher";
import type { ServerContext } from "@/state/server/server-context";
import { createValue, type ReadonlyValue } from "@/state/value";

/** Downloads the rest of a truncated entry. After a failure, it resumes where it stopped. */
export interface EntryTextStore extends Refresher {
  /** Grows from `entry.text` to `fullTextLength`. */
  text$: ReadonlyValue<string>;
  fullTextLength: number;
}

export function createEntryTextStore(
  context: ServerContext,
  entry: TranscriptEntry,
): EntryTextStore {
  const text$ = createValue(entry.text);
  const fullTextLength = entry.fullTextLength ?? entry.text.length;

  const refresher = createRefresher(context.connection, async (isLatest) => {
    while (text$.peek().length < fullTextLength) {
      const part = await fetchTextPart(context, entry, text$.peek().length);
      if (!isLatest()) return;
      text$.set(text$.peek() + part);
    }
  });

  if (context.connection.getStatus().state === "connected") void refresher.refresh();

  return { ...refresher, text$, fullTextLength };
}

/** Resolves to the whole text, or rejects at the first failure. */
export async function fetchEntryText(
  context: ServerContext,
  entry: TranscriptEntry,
): Promise<string> {
  let { text } = entry;
  while (text.length < (entry.fullTextLength ?? 0)) {
    text += await fetchTextPart(context, entry, text.length);
  }
  return text;
}

async function fetchTextPart(
  { request }: ServerContext,
  { id: entryId, sessionId }: TranscriptEntry,
  offset: number,
): Promise<string> {
  const part = await request((api) => api.getEntryText(sessionId, { entryId, offset }));
  if (part === "") throw new ApiError("invalidResponse", "The server's text ends early.");
  return part;
}
