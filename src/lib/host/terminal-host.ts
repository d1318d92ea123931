import { createLruMap } from "@/lib/lru-map";
import { ApiError } from "@/lib/protocol/api-error";
import { parseRequest } from "@/lib/protocol/request-parser";
import {
  terminalInputSchema,
  terminalSizeSchema,
  type TerminalAttachment,
  type TerminalAttachRequest,
  type TerminalFrame,
} from "@/lib/protocol/terminal";

import type { Backend } from "./backend";
import { createSharedTerminal, type SharedTerminal, type Viewer } from "./shared-terminal";

/** How long output is logged after the last client left. A later attach gets a snapshot. */
export const RESUME_TIMEOUT_MS = 5 * 60_000;
/** A terminal without clients still holds its log and a backend resource, such as a tmux process. */
export const MAX_IDLE_TERMINAL_COUNT = 10;
export const MAX_INPUT_STREAM_COUNT = 1000;

/** An attachment that can be ended before it is ready. */
export interface PendingAttachment {
  attachment: Promise<TerminalAttachment>;
  detach(): void;
}

export interface TerminalHost {
  attach(
    channelId: number,
    request: TerminalAttachRequest,
    onFrame: (frame: TerminalFrame) => void,
  ): PendingAttachment;
  closeTerminal(sessionId: string): void;
  close(): void;
}

/** Opens terminals on demand, and applies each input of each input stream once. */
export function createTerminalHost(backend: Backend): TerminalHost {
  const terminals = new Map<string, SharedTerminal>();
  /** The close timers of terminals that have no viewer, longest idle first. */
  const idleTimers = new Map<string, ReturnType<typeof setTimeout>>();
  const inputStreams = createLruMap<{ lastSequence: number | null }>(MAX_INPUT_STREAM_COUNT);

  function acquireTerminal(sessionId: string): SharedTerminal {
    cancelIdleTimer(sessionId);
    const terminal =
      terminals.get(sessionId) ??
      createSharedTerminal(
        (listener) => backend.openTerminal(sessionId, listener),
        (error) => backend.reportError(error),
      );
    terminals.set(sessionId, terminal);
    return terminal;
  }

  function startIdleTimer(sessionId: string): void {
    idleTimers.set(
      sessionId,
      setTimeout(() => closeTerminal(sessionId), RESUME_TIMEOUT_MS),
    );
    Array.from(idleTimers.keys()).slice(0, -MAX_IDLE_TERMINAL_COUNT).forEach(closeTerminal);
  }

  function cancelIdleTimer(sessionId: string): void {
    clearTimeout(idleTimers.get(sessionId));
    idleTimers.delete(sessionId);
  }

  function closeTerminal(sessionId: string): void {
    cancelIdleTimer(sessionId);
    terminals.get(sessionId)?.close();
    terminals.delete(sessionId);
  }

  const attach: TerminalHost["attach"] = (channelId, request, onFrame) => {
    const { sessionId, inputStreamId, offset, columnCount, rowCount } = request;
    const streamKey = JSON.stringify([sessionId, inputStreamId]);
    const knownStream = inputStreams.get(streamKey);
    // An unknown stream with an `offset` predates a restart. It stays null until its next input,
    // because the client may miss this answer, and would take a later 0 as a request to resend.
    const stream = knownStream ?? { lastSequence: offset === undefined ? 0 : null };
    inputStreams.set(streamKey, stream);

    const terminal = acquireTerminal(sessionId);
    const size = { columnCount, rowCount };
    const viewer: Viewer = { inputStreamId, channelId, onFrame, size, state: "attaching" };

    /** A newer attachment of the same channel and stream also serves this one's input. */
    function findCurrentViewer(): Viewer | undefined {
      const current = terminal.findViewer(inputStreamId);
      return current?.channelId === channelId ? current : undefined;
    }

    function detach(): void {
      if (terminal.findViewer(inputStreamId) !== viewer) return;
      terminal.removeViewer(viewer);
      if (!terminal.hasViewers()) startIdleTimer(sessionId);
    }

    const sendInput: TerminalAttachment["sendInput"] = async (input) => {
      const { sequence, kind, data } = parseRequest(terminalInputSchema, input);
      const current = findCurrentViewer();
      if (!current) throw new ApiError("conflict", `session "${sessionId}" is not attached`);
      await terminal.runInput(current, async (backendTerminal) => {
        if (sequence <= (stream.lastSequence ?? 0)) return;
        // Recorded first: a write that fails halfway must not be repeated.
        stream.lastSequence = sequence;
        await backendTerminal.writeInput(kind, data);
      });
    };

    const attachment = terminal.addViewer(viewer, knownStream && offset).then(
      (): TerminalAttachment => ({
        lastInputSequence: knownStream ? stream.lastSequence : null,
        sendInput,
        resize(newSize) {
          const current = findCurrentViewer();
          if (current) terminal.resize(current, parseRequest(terminalSizeSchema, newSize));
        },
        // Frames are delivered by function call, so there is no backlog to control.
        acknowledgeOutput() {},
        detach,
      }),
      (error: unknown) => {
        detach();
        throw error;
      },
    );
    return { attachment, detach };
  };

  return {
    attach,
    closeTerminal,
    close() {
      for (const sessionId of terminals.keys()) closeTerminal(sessionId);
    },
  };
}
