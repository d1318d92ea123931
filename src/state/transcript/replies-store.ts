import { z } from "zod";

import { describeError } from "@/lib/client/error-description";
import { hasErrorCode } from "@/lib/protocol/api-error";
import { getByteLength, MAX_TEXT_BYTES } from "@/lib/protocol/limits";
import type { TranscriptEntry } from "@/lib/protocol/records";
import { createTaskQueue } from "@/lib/task-queue";
import { pendingReplySchema, type PendingReply } from "@/lib/transcript/pending-reply";
import { hasReplyArrived, includesReply } from "@/lib/transcript/reply-lookup";
import type { ProjectsStore } from "@/state/server/projects-store";
import type { ServerContext } from "@/state/server/server-context";
import type { ReadonlyValue } from "@/state/value";

import type { DraftsStore } from "./drafts-store";

const QUESTION_PENDING_MESSAGE = "Answer the agent's question first.";
const ALREADY_ARRIVED_MESSAGE = "That reply had already arrived, so it wasn't sent again.";
const TOO_LARGE_MESSAGE = "A reply can be up to 1 MB.";

/** Delivers replies once and in order. A reply's text is always in a draft or in `pending$`. */
export interface RepliesStore {
  pending$: ReadonlyValue<PendingReply[]>;
  sendDraft: (sessionId: string) => void;
  /** Sends text that is not the draft. If it is refused, it is added to the draft. */
  sendReply: (sessionId: string, text: string) => void;
  /** A reply that did arrive is not delivered again. */
  retryReply: (requestId: string) => void;
  moveToDraft: (requestId: string) => void;
  /** Removes the pending replies that these entries replace. */
  confirmReplies: (entries: TranscriptEntry[]) => void;
  retainReplies: (isRetained: (reply: PendingReply) => boolean) => void;
}

export function createRepliesStore(
  { adapters, connection, persistence, request, toasts }: ServerContext,
  projects: ProjectsStore,
  drafts: DraftsStore,
  getLastEntryId: (sessionId: string) => string | undefined,
): RepliesStore {
  const pending$ = persistence.createStoredValue("replies", z.array(pendingReplySchema), []);
  const enqueue = createTaskQueue();

  function findReply(requestId: string): PendingReply | undefined {
    return pending$.peek().find((reply) => reply.requestId === requestId);
  }

  function setState(requestId: string, state: PendingReply["state"], failure?: string): void {
    const reply = findReply(requestId);
    if (!reply) return;
    pending$.set(
      pending$.peek().map((other) => (other === reply ? { ...reply, state, failure } : other)),
    );
  }

  function retainReplies(isRetained: (reply: PendingReply) => boolean): void {
    if (!pending$.peek().every(isRetained)) pending$.set(pending$.peek().filter(isRetained));
  }

  function addToDraft(sessionId: string, text: string): void {
    drafts.saveDraft(sessionId, [text, drafts.getDraft(sessionId)].filter(Boolean).join("\n\n"));
  }

  function moveToDraft(requestId: string): void {
    const reply = findReply(requestId);
    if (!reply) return;
    addToDraft(reply.sessionId, reply.text);
    retainReplies((other) => other !== reply);
  }

  function isApprovalPending(sessionId: string): boolean {
    return Boolean(projects.index$.peek()?.sessions.get(sessionId)?.inputRequest?.options.length);
  }

  function showRefusal(reason: string): void {
    toasts.showToast(`${reason} Your draft is kept.`);
  }

  async function postReply({ sessionId, requestId, text }: PendingReply): Promise<void> {
    await request((api) => api.sendReply(sessionId, { requestId, text }));
    setState(requestId, "sent");
  }

  /** The search can mistake an older entry for the reply, so it is only for a server that needs it. */
  async function repostReply(reply: PendingReply): Promise<void> {
    if (connection.getStatus().health?.keepsRequestIds) return postReply(reply);
    if (!(await request((api) => hasReplyArrived(api, reply)))) return postReply(reply);
    retainReplies(({ requestId }) => requestId !== reply.requestId);
    toasts.showToast(ALREADY_ARRIVED_MESSAGE);
  }

  async function deliverReply(requestId: string, post: () => Promise<void>): Promise<void> {
    try {
      await enqueue(post);
    } catch (error) {
      if (!hasErrorCode(error, "conflict")) {
        return setState(requestId, "failed", describeError(error).title);
      }
      moveToDraft(requestId);
      showRefusal(error.message);
    }
  }

  /** Returns undefined if the reply is queued, and otherwise a sentence for the user. */
  function queueReply(sessionId: string, input: string): string | undefined {
    const text = input.replace(/\r\n?/g, "\n").trim();
    // The second tap of a double tap finds the draft already cleared.
    if (text === "") return undefined;
    if (getByteLength(text) > MAX_TEXT_BYTES) return TOO_LARGE_MESSAGE;
    if (isApprovalPending(sessionId)) return QUESTION_PENDING_MESSAGE;
    const requestId = adapters.createUuid();
    const previousEntryId = getLastEntryId(sessionId);
    const reply: PendingReply = { sessionId, requestId, text, previousEntryId, state: "sending" };
    pending$.set([...pending$.peek(), reply]);
    void deliverReply(requestId, () => postReply(reply));
    return undefined;
  }

  // The previous process ended before these requests did, so their outcome is unknown.
  for (const { requestId, state } of pending$.peek()) {
    if (state === "sending") setState(requestId, "failed", "The app was closed");
  }

  return {
    pending$,
    sendDraft(sessionId) {
      const refusal = queueReply(sessionId, drafts.getDraft(sessionId));
      if (refusal) showRefusal(refusal);
      else drafts.saveDraft(sessionId, "");
    },
    sendReply(sessionId, text) {
      const refusal = queueReply(sessionId, text);
      if (!refusal) return;
      addToDraft(sessionId, text);
      showRefusal(refusal);
    },
    retryReply(requestId) {
      const reply = findReply(requestId);
      if (reply?.state !== "failed") return;
      setState(requestId, "sending");
      void deliverReply(requestId, () => repostReply(reply));
    },
    moveToDraft,
    confirmReplies(entries) {
      // Equal text is enough only for a reply that the server has accepted, which cannot be lost.
      retainReplies((reply) =>
        reply.state === "sent"
          ? !includesReply(entries, reply)
          : !entries.some(({ requestId }) => requestId === reply.requestId),
      );
    },
    retainReplies,
  };
}
