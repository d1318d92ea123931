import { ApiError, toServerError } from "@/lib/protocol/api-error";
import { parseRequest } from "@/lib/protocol/request-parser";
import { EVENTS } from "@/lib/protocol/routes";
import type { ChannelListener, ServerChannel } from "@/lib/protocol/server-api";
import { terminalAttachRequestSchema } from "@/lib/protocol/terminal";

import type { SessionRegistry } from "./session-registry";
import type { PendingAttachment, TerminalHost } from "./terminal-host";

interface HostChannelOptions {
  channelId: number;
  registry: SessionRegistry;
  terminals: TerminalHost;
  listener: ChannelListener;
  onClose(): void;
}

export function createHostChannel(options: HostChannelOptions): ServerChannel {
  const { channelId, registry, terminals, listener } = options;
  const transcriptSessionIds = new Set<string>();
  const pendingRejections = new Set<(error: ApiError) => void>();
  let pendingAttachment: PendingAttachment | undefined;
  let state: "opening" | "open" | "closed" = "opening";

  const unsubscribe = registry.subscribe((event) => {
    if (state !== "open") return;
    const isEntry = event.type === EVENTS.transcriptAppended;
    if (!isEntry || transcriptSessionIds.has(event.entry.sessionId)) listener.onEvent(event);
  });

  void Promise.resolve().then(() => {
    if (state === "closed") return;
    state = "open";
    listener.onOpen();
  });

  /** Starts `task` synchronously, which keeps calls in order, and rejects if the channel closes. */
  function runWhileOpen<Result>(task: () => Promise<Result>): Promise<Result> {
    if (state === "closed") return Promise.reject(createClosedError());
    return new Promise((resolve, reject) => {
      pendingRejections.add(reject);
      task()
        .then(resolve, (error: unknown) => reject(toServerError(error)))
        .finally(() => pendingRejections.delete(reject));
    });
  }

  return {
    ping: () => runWhileOpen(async () => {}),
    attachTranscript: (sessionId) =>
      runWhileOpen(async () => {
        transcriptSessionIds.add(registry.getSession(sessionId).id);
      }),
    detachTranscript(sessionId) {
      transcriptSessionIds.delete(sessionId);
    },
    attachTerminal: (request, onFrame) =>
      runWhileOpen(async () => {
        const validRequest = parseRequest(terminalAttachRequestSchema, request);
        registry.getSession(validRequest.sessionId);
        const previous = pendingAttachment;
        pendingAttachment = terminals.attach(channelId, validRequest, onFrame);
        previous?.detach();
        const attachment = await pendingAttachment.attachment;
        return {
          ...attachment,
          sendInput: (input) => runWhileOpen(() => attachment.sendInput(input)),
        };
      }),
    close() {
      state = "closed";
      unsubscribe();
      pendingAttachment?.detach();
      for (const reject of pendingRejections) reject(createClosedError());
      options.onClose();
    },
  };
}

function createClosedError(): ApiError {
  return new ApiError("network", "the channel is closed");
}
