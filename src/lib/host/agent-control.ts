import { ApiError } from "@/lib/protocol/api-error";
import type { Session } from "@/lib/protocol/records";
import type { AnswerRequest, ReplyRequest } from "@/lib/protocol/requests";
import { createTaskQueue, type Enqueue } from "@/lib/task-queue";

import type { Backend } from "./backend";
import { createRequestCache } from "./request-cache";
import type { SessionRegistry } from "./session-registry";

interface AgentControl {
  sendReply(sessionId: string, request: ReplyRequest): Promise<void>;
  sendAnswer(sessionId: string, request: AnswerRequest): Promise<void>;
  interruptSession(sessionId: string): Promise<void>;
  removeSession(sessionId: string): void;
}

/** Ensures that an answer reaches only its own question, and that a reply is never an approval. */
export function createAgentControl(registry: SessionRegistry, backend: Backend): AgentControl {
  const queues = new Map<string, Enqueue>();
  const runReplyOnce = createRequestCache<void>();

  /** `task` sees the session as the previous task left it. */
  async function enqueueAgentTask(
    sessionId: string,
    task: (session: Session) => Promise<void>,
  ): Promise<void> {
    if (registry.getSession(sessionId).kind !== "agent") {
      throw new ApiError("conflict", `session "${sessionId}" is not an agent session`);
    }
    const enqueue = queues.get(sessionId) ?? createTaskQueue();
    queues.set(sessionId, enqueue);
    await enqueue(() => task(registry.getSession(sessionId)));
  }

  return {
    sendReply: (sessionId, request) =>
      runReplyOnce(JSON.stringify([sessionId, request.requestId]), () =>
        enqueueAgentTask(sessionId, async () => {
          if (await backend.hasEarlierReply?.(sessionId, request.requestId)) return;
          const { inputRequest } = registry.getSession(sessionId);
          // The app shows these two messages to the user.
          if (inputRequest?.requiresTerminal) {
            throw new ApiError("conflict", "Answer the agent's question in the terminal first.");
          }
          if (inputRequest?.options.length) {
            throw new ApiError("conflict", "Answer the agent's question first.");
          }
          await backend.sendReply(sessionId, request);
        }),
      ),
    sendAnswer: (sessionId, request) =>
      enqueueAgentTask(sessionId, async ({ inputRequest }) => {
        const { inputRequestId, optionId } = request;
        if (inputRequest?.id !== inputRequestId) {
          throw new ApiError("conflict", `input request "${inputRequestId}" is not pending`);
        }
        if (!inputRequest.options.some((option) => option.id === optionId)) {
          throw new ApiError("invalidRequest", `optionId "${optionId}" is not an option`);
        }
        await backend.sendAnswer(sessionId, request);
        // A real agent reports its next status later. A second answer must already be refused.
        if (registry.findSession(sessionId)?.inputRequest?.id === inputRequestId) {
          registry.updateSession(sessionId, { status: "running" });
        }
      }),
    interruptSession: (sessionId) =>
      enqueueAgentTask(sessionId, async ({ status }) => {
        if (status === "running" || status === "needsInput") {
          await backend.interruptSession(sessionId);
        }
      }),
    removeSession(sessionId) {
      queues.delete(sessionId);
    },
  };
}
